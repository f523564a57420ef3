import { formatTemperature } from '../temperature.js';
import { capitalised, formatDuration } from '../text.js';
import { isoLocal } from '../time.js';

export const SOURCE_NAMES = {
  app: 'App',
  schedule: 'Schedule',
  timer: 'Timer',
  wall: 'Wall thermostat',
  unit: 'Unit',
};

const onOrOff = (on) => (on ? 'on' : 'off');

const PHRASES = {
  power: ({ value }) => `power ${onOrOff(value)}`,
  mode: ({ value }) => `mode ${value}`,
  fancoilSpeed: ({ value }) => `fan coil ${value}`,
  on: ({ value }) => onOrOff(value),
  targetC: ({ value }, tempUnit) => `target ${formatTemperature(value, tempUnit)}`,
  valveOpen: ({ value }) => (value ? 'valve open' : 'valve closed'),
  outputPct: ({ value, outletName }) => `${outletName} ${value}%`,
  runForMinutes: ({ value }) => `for ${formatDuration(value)}`,
  resume: () => 'schedule resumed',
  restarted: () => 'restarted',
  late: () => 'applied after the time limit',
};

/** What an entry changed: one line for the system, and one for each zone. */
export function describeActivity({ changes }, tempUnit) {
  const byZone = new Map();
  for (const change of changes) {
    const zoneName = change.zoneName ?? null;
    byZone.set(zoneName, [
      ...(byZone.get(zoneName) ?? []),
      PHRASES[change.field](change, tempUnit),
    ]);
  }
  return [...byZone].map(([zoneName, phrases]) =>
    zoneName === null ? capitalised(phrases.join(', ')) : `${zoneName}: ${phrases.join(', ')}`,
  );
}

/** `entry` is one of `effects.activity`, with the `id` that its host gave it. */
export const activityView = (entry, offsetAt) => ({ ...entry, at: isoLocal(entry.at, offsetAt) });
