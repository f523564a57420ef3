import { DAY, MINUTE } from '../time.js';

// A unit has no calendar. It gets the home's offsets from UTC as `[from, minutes]`, in order.

const DAYS_AHEAD = 400;
// Clocks never change twice in a week.
const WEEK = 7 * DAY;

/** The minute between two instants at which the offset changes. */
function changeBetween(from, to, offsetAt) {
  let [before, after] = [from, to];
  while (after - before > MINUTE) {
    const middle = before + Math.floor((after - before) / MINUTE / 2) * MINUTE;
    if (offsetAt(middle) === offsetAt(from)) before = middle;
    else after = middle;
  }
  return after;
}

export function offsetsFrom(now, offsetAt) {
  const start = now - (now % WEEK) - WEEK;
  const offsets = [[start, offsetAt(start)]];
  for (let at = start; at < now + DAYS_AHEAD * DAY; at += WEEK) {
    const next = offsetAt(at + WEEK);
    if (next !== offsetAt(at)) offsets.push([changeBetween(at, at + WEEK, offsetAt), next]);
  }
  return offsets;
}

/** The `offsetAt` of such a list. Outside it, the nearest offset holds. */
export const calendarFrom = (offsets) => (instant) => {
  let [[, minutes]] = offsets;
  for (const [from, offset] of offsets) if (from <= instant) minutes = offset;
  return minutes;
};
