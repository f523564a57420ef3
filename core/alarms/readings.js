import { THRESHOLDS } from './thresholds.js';

const { minC, maxC, jumpC, jumpWithin } = THRESHOLDS.reading;

/** The reading, or null if no room could have given it. Keeps the last good one in `watch`. */
export function plausibleReading(watch, ambientC, now) {
  if (ambientC === null || ambientC < minC || ambientC > maxC) return null;
  if (now - watch.goodAt < jumpWithin && Math.abs(ambientC - watch.goodC) > jumpC) return null;
  watch.goodC = ambientC;
  watch.goodAt = now;
  return ambientC;
}
