import { MAX_SLOTS_PER_DAY, MAX_ZONES, TARGET_RANGE } from '../limits.js';
import { slotsOf } from '../plan/week.js';
import { isRecord } from '../schemas/fields.js';
import { hasTimes } from '../schemas/schedule.js';
import { between, insisting, isInstant } from './reading.js';

const insist = insisting('Plan');

const orNull = (check, value) => value === null || check(value);

const isTarget = (value) => between(value, TARGET_RANGE.minC, TARGET_RANGE.maxC) !== null;

const isOffset = (offset) =>
  Array.isArray(offset) && Number.isInteger(offset[0]) && between(offset[1], -1440, 1440) !== null;

const isAway = (away) =>
  isInstant(away?.from) &&
  orNull(isInstant, away.until) &&
  orNull(isTarget, away.heatC) &&
  orNull(isTarget, away.coolC);

const isHold = (hold) => isInstant(hold?.since) && isInstant(hold.until);

const isSettings = (settings) =>
  typeof settings?.on === 'boolean' && orNull(Number.isFinite, settings.targetC);

function isSlot(slot, at, slots) {
  const before = slots[at - 1] ?? { weekday: -1 };
  return (
    [0, 1, 2, 3, 4, 5, 6].includes(slot.weekday) &&
    hasTimes(slot) &&
    slot.start < slot.end &&
    (before.weekday < slot.weekday ||
      (before.weekday === slot.weekday && before.end <= slot.start)) &&
    [slot.targetC, slot.coolTargetC ?? slot.targetC].every(isTarget)
  );
}

function isSchedule(schedule) {
  if (typeof schedule?.enabled !== 'boolean' || typeof schedule.week !== 'string') return false;
  const slots = slotsOf(schedule);
  return slots.length <= 7 * MAX_SLOTS_PER_DAY && slots.every(isSlot);
}

function checkZone(index, zone) {
  insist(between(Number(index), 1, MAX_ZONES), `zones are numbered 1 to ${MAX_ZONES}`);
  insist(isSchedule(zone?.schedule), `the schedule of zone ${Number(index)} cannot be read`);
  insist(
    [zone.timer, zone.override].every((hold) => orNull(isHold, hold)) &&
      [zone.returnAt, zone.settledAt].every((time) => orNull(isInstant, time)) &&
      orNull(isSettings, zone.beforeAway),
    `the timer, override or return of zone ${Number(index)} cannot be read`,
  );
}

/** Throws a Refusal unless the whole of a unit's copy of a plan can be followed. */
export function checkPlanCopy(copy) {
  insist(isRecord(copy) && isInstant(copy.version), 'it has no version');
  insist(typeof copy.frostGuard === 'boolean', 'frostGuard must be true or false');
  const { offsets, away, zones } = copy;
  insist(
    Array.isArray(offsets) && offsets.length > 0 && offsets.every(isOffset),
    'its offsets cannot be read',
  );
  insist(orNull(isAway, away), 'its Away cannot be read');
  insist(isRecord(zones), 'it has no zones');
  for (const [index, zone] of Object.entries(zones)) checkZone(index, zone);
}
