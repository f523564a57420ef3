export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** The first of some instants, of which any may be missing. Null if all are. */
export function earliest(instants) {
  const known = instants.filter((instant) => instant != null);
  return known.length ? Math.min(...known) : null;
}

/** A copy of `item` with the instants in its `fields` moved by `byMs`. */
export function shifted(item, fields, byMs) {
  const copy = { ...item };
  for (const field of fields) if (copy[field] != null) copy[field] += byMs;
  return copy;
}

const twoDigits = (number) => String(number).padStart(2, '0');

export const minutesOfClock = (clock) => Number(clock.slice(0, 2)) * 60 + Number(clock.slice(3));

export const clockOfMinutes = (minutes) =>
  `${twoDigits(Math.floor(minutes / 60))}:${twoDigits(minutes % 60)}`;

export const isoUtc = (instant) => (instant == null ? null : new Date(instant).toISOString());

/** `offsetAt(instant)` is the home's offset from UTC in minutes: the whole of a host's calendar. */
export function isoLocal(instant, offsetAt) {
  if (instant == null) return null;
  const offset = offsetAt(instant);
  const wall = isoUtc(instant + offset * MINUTE).slice(0, -1);
  return `${wall}${offset < 0 ? '-' : '+'}${clockOfMinutes(Math.abs(offset))}`;
}

/** The home's wall clock at an instant, counted like UTC milliseconds. */
export const wallTimeAt = (instant, offsetAt) => instant + offsetAt(instant) * MINUTE;

/**
 * The first instant at which the wall clock shows `wallTime` or later. A repeated time is its first
 * pass and a skipped time is the moment of the jump, so order is kept and nothing happens twice.
 */
export function instantOfWallTime(wallTime, offsetAt) {
  const before = offsetAt(wallTime - DAY);
  const after = offsetAt(wallTime + DAY);
  if (before === after) return wallTime - before * MINUTE;
  let instant = wallTime - Math.max(before, after) * MINUTE;
  while (wallTimeAt(instant, offsetAt) < wallTime) instant += MINUTE;
  return instant;
}
