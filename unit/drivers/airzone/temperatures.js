import { inTempUnit, roundTo, targetFromTempUnit, toCelsius } from '#core';
import { AUTO, modeCodesOf } from './modes.js';

const USUAL = { C: { min: 15, max: 30, step: 0.5 }, F: { min: 60, max: 86, step: 1 } };
const WATER_C = { from: 5, above: 40 };

const tempUnitOf = (raw) => (raw.units ? 'F' : 'C');
const celsiusOf = (value, raw) => (tempUnitOf(raw) === 'F' ? toCelsius(value) : value);
const positive = (value) => (Number.isFinite(value) && value > 0 ? value : null);

/** A limit of 0 is unknown, and one in Fahrenheit may be out by a factor of ten. */
function limitIn(raw, key) {
  const limit = positive(raw[key]);
  if (limit === null || tempUnitOf(raw) === 'C') return limit;
  const lowered = limit >= 140 ? limit / 10 : limit;
  return lowered <= 32 ? lowered * 10 : lowered;
}

/** In the zone's own unit. */
function limitsOf(raw) {
  const usual = USUAL[tempUnitOf(raw)];
  return {
    min: limitIn(raw, 'minTemp') ?? usual.min,
    max: limitIn(raw, 'maxTemp') ?? usual.max,
    step: positive(raw.temp_step) ?? usual.step,
  };
}

export function heatsWater(raw) {
  const { min, max } = limitsOf(raw);
  const highest = Math.max(max, limitIn(raw, 'heatmaxtemp'));
  return celsiusOf(min, raw) <= WATER_C.from || celsiusOf(highest, raw) > WATER_C.above;
}

export function rangeOf(raw) {
  const { min, max, step } = limitsOf(raw);
  return {
    minC: celsiusOf(min, raw),
    maxC: celsiusOf(max, raw),
    stepC: tempUnitOf(raw) === 'F' ? (step * 5) / 9 : step,
  };
}

export const ambientOf = (raw) =>
  Number.isFinite(raw.roomTemp) ? roundTo(celsiusOf(raw.roomTemp, raw), 10) : null;

function hasTwoTargets(raw, master) {
  const bothGiven = 'coolsetpoint' in raw && 'heatsetpoint' in raw;
  return (
    master.mode === AUTO && (raw.double_sp ?? (bothGiven && modeCodesOf(master).includes(AUTO)))
  );
}

/** Null where no one target holds. Fahrenheit lands on our half degrees, as commands do. */
export function targetOf(raw, master) {
  const target = positive(raw.setpoint);
  if (target === null || target > limitsOf(raw).max || hasTwoTargets(raw, master)) return null;
  return tempUnitOf(raw) === 'F' ? targetFromTempUnit(target, 'F') : roundTo(target, 10);
}

export function setpointFor(targetC, raw) {
  const { min, step } = limitsOf(raw);
  const steps = Math.round((inTempUnit(targetC, tempUnitOf(raw)) - min) / step);
  return roundTo(min + steps * step, 10);
}
