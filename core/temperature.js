import { TARGET_RANGE } from './limits.js';

export const roundTo = (value, perUnit) => Math.round(value * perUnit) / perUnit;

const toFahrenheit = (celsius) => (celsius * 9) / 5 + 32;
export const toCelsius = (fahrenheit) => ((fahrenheit - 32) * 5) / 9;

export const inTempUnit = (celsius, tempUnit) =>
  tempUnit === 'F' ? toFahrenheit(celsius) : celsius;

/** The target that is stored for a number that the owner chose in their own unit. */
export const targetFromTempUnit = (value, tempUnit) =>
  roundTo(tempUnit === 'F' ? toCelsius(value) : value, 2);

export const temperatureDigits = (celsius, tempUnit) =>
  tempUnit === 'F' ? String(Math.round(toFahrenheit(celsius))) : roundTo(celsius, 10).toFixed(1);

export const formatDegrees = (celsius, tempUnit) =>
  celsius == null ? '–' : `${temperatureDigits(celsius, tempUnit)}°`;

export const formatTemperature = (celsius, tempUnit) =>
  celsius == null ? '–' : `${temperatureDigits(celsius, tempUnit)} °${tempUnit}`;

export const formatDifference = (celsius, tempUnit) =>
  `${(tempUnit === 'F' ? celsius * 1.8 : celsius).toFixed(1)} °${tempUnit}`;

/** Every target that both we and the zone's equipment can hold, rising. */
export function holdableTargets(range) {
  const { minC, maxC, stepC } = range ?? TARGET_RANGE;
  const targets = new Set();
  // A Fahrenheit step is no exact number of degrees Celsius, hence the slack at the top.
  for (let value = minC; value <= maxC + 0.1; value += stepC) targets.add(roundTo(value, 2));
  return [...targets].filter((value) => value >= TARGET_RANGE.minC && value <= TARGET_RANGE.maxC);
}

export const nearest = (values, wanted) =>
  values.reduce((best, value) =>
    Math.abs(value - wanted) < Math.abs(best - wanted) ? value : best,
  );

export const fitTarget = (targetC, range) => nearest(holdableTargets(range), targetC);

/** The stops of the dial and the stepper: one holdable target for each number that can be shown. */
export function targetStops(range, tempUnit) {
  const stops = new Map();
  for (const target of holdableTargets(range)) {
    const digits = temperatureDigits(target, tempUnit);
    if (!stops.has(digits) || target === targetFromTempUnit(Number(digits), tempUnit)) {
      stops.set(digits, target);
    }
  }
  return [...stops.values()];
}

/** The next stop above (direction 1) or below (-1), or null at the end of the range. */
export function stepTarget(targetC, direction, range, tempUnit) {
  const shown = (celsius) => Number(temperatureDigits(celsius, tempUnit));
  const beyond = targetStops(range, tempUnit).filter(
    (stop) => (shown(stop) - shown(targetC)) * direction > 0,
  );
  return beyond.length ? nearest(beyond, targetC) : null;
}
