import { zoneById } from '../system.js';
import { SAMPLE_INTERVAL } from '../limits.js';
import { Refusal } from '../refusal.js';
import { roundTo } from '../temperature.js';
import { DAY, HOUR, MINUTE, isoLocal } from '../time.js';

export const HISTORY_RANGES = {
  '24h': { span: DAY, step: SAMPLE_INTERVAL },
  '7d': { span: 7 * DAY, step: 30 * MINUTE },
  '30d': { span: 30 * DAY, step: 2 * HOUR },
};

function rangeOf(range) {
  const names = Object.keys(HISTORY_RANGES);
  if (names.includes(range)) return HISTORY_RANGES[range];
  throw new Refusal('invalid', `The range must be one of: ${names.join(', ')}`);
}

/** The time of the oldest sample that `historyView` needs. */
export function historyStart(range, now) {
  const { span, step } = rangeOf(range);
  return now - (now % step) + step - span;
}

function meanOf(rows, column) {
  const values = rows.map((row) => row[column]).filter((value) => value !== null);
  return values.length ? roundTo(values.reduce((a, b) => a + b) / values.length, 10) : null;
}

function pointOf(rows) {
  const calls = rows.map(([, , , call]) => call).filter(Boolean);
  return {
    ambientC: meanOf(rows, 1),
    targetC: meanOf(rows, 2),
    call: calls[0] ?? null,
    callingShare: rows.length ? roundTo(calls.length / rows.length, 100) : 0,
  };
}

/** One point for every step of the range, oldest first. A step with no reading holds nulls. */
export function historyView(system, zoneId, range, samples, { now, offsetAt }) {
  const { index } = zoneById(system, zoneId);
  const { span, step } = rangeOf(range);
  const start = historyStart(range, now);
  const steps = Array.from({ length: span / step }, () => []);
  for (const sample of samples) {
    const row = sample.zones.find(([zone]) => zone === index);
    if (row) steps[Math.floor((sample.at - start) / step)]?.push(row);
  }
  return steps.map((rows, position) => ({
    at: isoLocal(start + position * step, offsetAt),
    ...pointOf(rows),
  }));
}
