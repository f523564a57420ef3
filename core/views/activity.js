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
  targetC: ({ value }, unit) => `target ${formatTemperature(value, unit)}`,
  valveOpen: ({ value }) => (value ? 'valve open' : 'valve closed'),
  outputPct: ({ value, outletName }) => `${outletName} ${value}%`,
  runForMinutes: ({ value }) => `for ${formatDuration(value)}`,
  resume: () => 'schedule resumed',
  restarted: () => 'restarted',
  late: () => 'applied after the time limit',
};

/** What an entry changed: one line for the system, and one for each zone. */
export function describeActivity({ changes }, unit) {
  const places = new Map();
  for (const change of changes) {
    const place = change.zoneName ?? null;
    places.set(place, [...(places.get(place) ?? []), PHRASES[change.field](change, unit)]);
  }
  return [...places].map(([place, phrases]) =>
    place === null ? capitalised(phrases.join(', ')) : `${place}: ${phrases.join(', ')}`,
  );
}

/** `entry` is one of `effects.activity`, with the `id` that its host gave it. */
export const activityView = (entry, offsetAt) => ({ ...entry, at: isoLocal(entry.at, offsetAt) });
