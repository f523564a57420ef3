import { Temporal } from 'temporal-polyfill';
import { DAY, Refusal } from '#core';

const NANOSECONDS_PER_MINUTE = 60e9;
const DAYS_REMEMBERED = 400;

const zoned = (instant, timeZone) =>
  Temporal.Instant.fromEpochMilliseconds(instant).toZonedDateTimeISO(timeZone);

const offsetOf = (time) => time.offsetNanoseconds / NANOSECONDS_PER_MINUTE;

/** A UTC day's offsets, and the instant of the change if the clocks change during it. */
function offsetsOfDay(day, timeZone) {
  const start = zoned(day * DAY, timeZone);
  const before = offsetOf(start);
  const after = offsetOf(zoned((day + 1) * DAY, timeZone));
  const change = before === after ? 0 : start.getTimeZoneTransition('next').epochMilliseconds;
  return { before, change, after };
}

// The rules ask many times in each event, and Temporal takes far longer than they do.
function rememberingOffsets(timeZone) {
  const days = new Map();
  return (instant) => {
    const day = Math.floor(instant / DAY);
    if (!days.has(day)) {
      if (days.size >= DAYS_REMEMBERED) days.clear();
      days.set(day, offsetsOfDay(day, timeZone));
    }
    const { before, change, after } = days.get(day);
    return instant < change ? before : after;
  };
}

const calendars = new Map();

/** The `offsetAt(instant)` that the rules need, for a time zone. */
export function calendarOf(timeZone) {
  if (!calendars.has(timeZone)) calendars.set(timeZone, rememberingOffsets(timeZone));
  return calendars.get(timeZone);
}

/** A time zone's proper name, from one typed in any case and with spaces. */
export function timeZoneNamed(typed) {
  try {
    return zoned(0, typed.replace(/ ?\/ ?/g, '/').replaceAll(' ', '_')).timeZoneId;
  } catch (error) {
    if (!(error instanceof RangeError)) throw error;
    throw new Refusal('invalid', `There is no time zone ${typed}. Enter one such as Europe/Rome`);
  }
}
