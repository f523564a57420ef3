import { DAY, HOUR, MINUTE, SECOND, formatDuration } from '@hvac-zone-control/core';

export function age(isoTime, now) {
  const ms = Math.max(0, now - Date.parse(isoTime));
  if (ms < 2 * SECOND) return 'just now';
  if (ms < MINUTE) return `${Math.floor(ms / SECOND)} s ago`;
  if (ms < HOUR) return `${Math.floor(ms / MINUTE)} min ago`;
  return ms < 2 * DAY ? `${Math.floor(ms / HOUR)} h ago` : `${Math.floor(ms / DAY)} days ago`;
}

export function timeLeft(isoTime, now) {
  const minutes = Math.round((Date.parse(isoTime) - now) / MINUTE);
  return minutes >= 1 ? `${formatDuration(minutes)} left` : 'ending';
}
