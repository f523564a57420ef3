import { fitTarget } from './temperature.js';
import { DAY, MINUTE, instantOfWallTime, minutesOfClock, wallTimeAt } from './time.js';

export const bySlotOrder = (a, b) =>
  a.weekday - b.weekday || minutesOfClock(a.start) - minutesOfClock(b.start);

/** The slot in force at `now` (or null) and the instant of the next edge. `slots` are in order. */
export function periodAt(slots, now, offsetAt) {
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

/** What a zone is set to when nobody overrides it: its slot's target, or off. */
export function scheduledSettings(zone, now, offsetAt) {
  const slot = zone.schedule.enabled && periodAt(zone.schedule.slots, now, offsetAt).slot;
  if (!slot) return { on: false };
  if (zone.targetC === null) return { on: true };
  return { on: true, targetC: fitTarget(slot.targetC, zone.targetRange) };
}

/** The slots with one weekday's copied over each of `weekdays`. */
export function copyDay(slots, from, weekdays) {
  const source = slots.filter((slot) => slot.weekday === from);
  return [
    ...slots.filter((slot) => !weekdays.includes(slot.weekday)),
    ...weekdays.flatMap((weekday) => source.map((slot) => ({ ...slot, weekday }))),
  ];
}
