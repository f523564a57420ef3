import { SETTINGS } from '../settings.js';
import { capitalised, formatDuration } from '../text.js';
import { isoLocal } from '../time.js';

export const SOURCE_NAMES = {
  app: 'App',
  schedule: 'Schedule',
  timer: 'Timer',
  away: 'Away',
  frost_guard: 'Frost guard',
  wall: 'Wall thermostat',
  unit: 'Unit',
};

// What an entry can tell of besides settings.
const NOTES = {
  runForMinutes: ({ value }) => `for ${formatDuration(value)}`,
  resume: () => 'schedule resumed',
  away: ({ value }) => (value ? 'away set' : 'away ended'),
  restarted: () => 'restarted',
  late: () => 'applied after the time limit',
};

/** What an entry changed: one line for the system, and one for each zone. */
export function describeActivity({ changes }, tempUnit) {
  const byZone = new Map();
  for (const change of changes) {
    const zoneName = change.zoneName ?? null;
    const phrase = SETTINGS[change.field]?.phrase ?? NOTES[change.field];
    byZone.set(zoneName, [...(byZone.get(zoneName) ?? []), phrase(change, tempUnit)]);
  }
  return [...byZone].map(([zoneName, phrases]) =>
    zoneName === null ? capitalised(phrases.join(', ')) : `${zoneName}: ${phrases.join(', ')}`,
  );
}

/** `entry` is one of `effects.activity`, with the `id` that its host gave it. */
export const activityView = (entry, offsetAt) => ({ ...entry, at: isoLocal(entry.at, offsetAt) });
