import { Refusal } from '../refusal.js';
import { cleanText, cutTo } from '../text.js';

// Messages are read by hand rather than by a schema: a bad optional value must cost only itself, and
// a fleet sends hundreds of reports a second.

export const insisting = (what) => (condition, problem) => {
  if (!condition) throw new Refusal('invalid', `${what} refused: ${problem}`);
};

export const between = (value, min, max) =>
  typeof value === 'number' && value >= min && value <= max ? value : null;

export const oneOf = (value, choices) => (choices.includes(value) ? value : null);

export const text = (value, length) =>
  (typeof value === 'string' && cutTo(cleanText(value.slice(0, 4 * length)), length)) || null;

export const idOrNull = (value) =>
  typeof value === 'string' && value.length <= 100 ? value : null;

/** Milliseconds since 1970, before the year 10000. */
export const isInstant = (value) => Number.isInteger(value) && value >= 0 && value < 2.5e14;
