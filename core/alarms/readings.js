import { THRESHOLDS } from './thresholds.js';

const { minC, maxC, jumpC, jumpWithin, repeatC } = THRESHOLDS.reading;

function isPlausible({ goodC, goodAt, doubtedC }, ambientC, now) {
  // A room can get anywhere by small steps. A broken probe gets there at once.
  if (Math.abs(ambientC - goodC) <= jumpC) return true;
  if (ambientC < minC || ambientC > maxC) return false;
  const jumped = Math.abs(now - goodAt) < jumpWithin;
  return !jumped || Math.abs(ambientC - doubtedC) <= repeatC;
}

/** The reading, or null if no room could have given it. Keeps the last good one in `watch`. */
export function plausibleReading(watch, ambientC, now) {
  if (ambientC === null) return null;
  if (!isPlausible(watch, ambientC, now)) {
    watch.doubtedC = ambientC;
    return null;
  }
  if (watch.doubtedC !== undefined) watch.doubtedC = undefined;
  watch.goodC = ambientC;
  watch.goodAt = now;
  return ambientC;
}
