export const phoneTimeZone = () => Intl.DateTimeFormat().resolvedOptions().timeZone ?? 'UTC';
