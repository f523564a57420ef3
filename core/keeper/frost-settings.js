import { TARGET_RANGE } from '../limits.js';
import { fitTarget, holdableTargets } from '../temperature.js';

// What it takes to keep a room from freezing. `own(setting)` gives a setting's value as its people
// left it, before any change by the guard.

export const FROST = { startC: 7, stopC: 9, targetC: TARGET_RANGE.minC };

// A room that never gains, with a window open, must not drive its neighbour ever hotter.
const HIGHEST_PUSH_C = 25;

const hasHeatMode = (reading) => reading.supportsModeControl && reading.modes.includes('heat');

const heatsIn = (mode) => mode === 'heat' || mode === 'auto' || mode === null;

export const canHeat = (reading) => hasHeatMode(reading) || heatsIn(reading.mode);

export const lowestTarget = (zone) => fitTarget(FROST.targetC, zone.targetRange);

/** The target just above a zone's reading, at which it calls for heat. */
export const pushedTarget = (zone) =>
  holdableTargets(zone.targetRange).find(
    (targetC) => targetC > zone.ambientC || targetC >= HIGHEST_PUSH_C,
  );

export function systemSettings(reading, own) {
  const [power, mode] = [own({ field: 'power' }), own({ field: 'mode' })];
  if (power && heatsIn(mode)) return [];
  const heatMode = hasHeatMode(reading) ? [{ field: 'mode', value: 'heat' }] : [];
  return [{ field: 'power', value: true }, ...heatMode];
}

/** The switch, the valve and closed outlets: all that lets heat into a zone. */
export function openings(reading, { index: zone, valveOpen, outlets }, own) {
  const wideOpen = outlets
    .filter(({ adjustable }) => adjustable)
    .map(({ index: outlet }) => ({ zone, outlet, field: 'outputPct', value: 100 }));
  const hasValve = reading.type === 'floor_gen2' && valveOpen !== null;
  return [
    { zone, field: 'on', value: true },
    ...(hasValve ? [{ zone, field: 'valveOpen', value: true }] : []),
    ...(wideOpen.every((setting) => own(setting) === 0) ? wideOpen : []),
  ];
}

export const heatsByItself = (reading, zone, own) =>
  systemSettings(reading, own).length === 0 &&
  openings(reading, zone, own).every((setting) => own(setting) === setting.value) &&
  (own({ zone: zone.index, field: 'targetC' }) ?? Infinity) >= FROST.stopC;

/**
 * The order of the guard's writes. The power goes on only once other zones are off, and they come
 * back only once it is off. Targets are set in heat mode, as thermostats may keep one for each mode.
 */
export function rankOf({ zone, field, value, isPutBack }) {
  if (field === 'targetC') return 3;
  if (!zone) return isPutBack ? 4 : 2;
  return (isPutBack ? 5 : 0) + (value ? 0 : 1);
}
