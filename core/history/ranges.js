import { SAMPLE_INTERVAL } from '../limits.js';
import { Refusal } from '../refusal.js';
import { DAY, HOUR, MINUTE } from '../time.js';

/** A chart has a point for each `step` of its `span`. Run time is given for the home's last `days`. */
export const HISTORY_RANGES = {
  '24h': { span: DAY, step: SAMPLE_INTERVAL, days: 2 },
  '7d': { span: 7 * DAY, step: 30 * MINUTE, days: 7 },
  '30d': { span: 30 * DAY, step: 2 * HOUR, days: 30 },
};

export function rangeOf(range) {
  const names = Object.keys(HISTORY_RANGES);
  if (names.includes(range)) return HISTORY_RANGES[range];
  throw new Refusal('invalid', `The range must be one of: ${names.join(', ')}`);
}

/** The times of the samples in a range. One that was stamped by a clock that ran ahead is outside. */
export function historyPeriod(range, now) {
  const { span, step } = rangeOf(range);
  return { from: now - (now % step) + step - span, until: now };
}

export const inPeriod = (records, { from, until }) =>
  records.filter(({ at }) => at >= from && at <= until);
