import { DAY, MINUTE, instantOfWallTime, minutesOfClock, wallTimeAt } from './time.js';

export const bySlotOrder = (a, b) =>
  a.weekday - b.weekday || minutesOfClock(a.start) - minutesOfClock(b.start);

function singlePeriodAt(slots, now, offsetAt) {
  const today = Math.floor(wallTimeAt(now, offsetAt) / DAY);
  // Two weeks, as a zone's only slot may fall in an hour that the clocks skip.
  for (let day = today; day <= today + 14; day++) {
    const weekday = new Date(day * DAY).getUTCDay();
    const instantOf = (clock) =>
      instantOfWallTime(day * DAY + minutesOfClock(clock) * MINUTE, offsetAt);
    for (const slot of slots) {
      if (slot.weekday !== weekday) continue;
      const end = instantOf(slot.end);
      if (end <= now) continue;
      const start = instantOf(slot.start);
      if (start <= now) return { slot, until: end };
      if (start < end) return { slot: null, until: start };
    }
  }
  return { slot: null, until: null };
}

const continues = (slot, next) =>
  next.weekday === (slot.weekday + 1) % 7 &&
  slot.end === '24:00' &&
  next.start === '00:00' &&
  next.targetC === slot.targetC &&
  (next.coolTargetC ?? next.targetC) === (slot.coolTargetC ?? slot.targetC);

/**
 * The slot in force at `now` (or null) and the instant of the next edge. `slots` are in order. Two
 * that touch at midnight with the same targets count as one, unless that one would never end.
 */
export function periodAt(slots, now, offsetAt) {
  const first = singlePeriodAt(slots, now, offsetAt);
  let last = first;
  for (let days = 0; days < 7; days++) {
    const { slot, until } = last;
    if (!slot || !slots.some((next) => continues(slot, next))) return { slot: first.slot, until };
    last = singlePeriodAt(slots, until, offsetAt);
    // The clocks may skip the whole of a short slot after midnight.
    if (!last.slot) return { slot: first.slot, until };
  }
  return first;
}

/** The slots with one weekday's copied over each of `weekdays`. */
export function copyDay(slots, from, weekdays) {
  const source = slots.filter((slot) => slot.weekday === from);
  return [
    ...slots.filter((slot) => !weekdays.includes(slot.weekday)),
    ...weekdays.flatMap((weekday) => source.map((slot) => ({ ...slot, weekday }))),
  ];
}
