import { instantOfWallTime } from '../time.js';
import { exactText, record, targetC } from './fields.js';

const TIME = /^((?:19|20)\d\d-\d\d-\d\d)T\d\d:\d\d(?::\d\d(?:\.\d+)?)?(Z|[+-]\d\d:\d\d)?$/;

const hasOffset = (time) => Boolean(TIME.exec(time)[2]);

// `Date.parse` takes 31 February for a day in March.
function isRealTime(time) {
  const [, date] = TIME.exec(time) ?? [];
  if (!date || Number.isNaN(Date.parse(hasOffset(time) ? time : `${time}Z`))) return false;
  return new Date(date).toISOString().startsWith(date);
}

/** With no offset, it is a time on the home's own clock. */
export const homeTime = (label) =>
  exactText(label)
    .nullable()
    .test(
      'time',
      `${label} must be a date and time such as 2027-02-01T18:00`,
      (value) => value == null || isRealTime(value),
    );

/** The instant of a `homeTime`, or null if none was given. */
export function instantOfTime(time, offsetAt) {
  if (time == null) return null;
  return hasOffset(time) ? Date.parse(time) : instantOfWallTime(Date.parse(`${time}Z`), offsetAt);
}

export const awaySchema = record({
  from: homeTime('from'),
  until: homeTime('until'),
  heatC: targetC.nullable(),
  coolC: targetC.nullable(),
}).default({});
