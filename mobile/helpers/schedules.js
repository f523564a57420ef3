import {
  clockOfMinutes,
  formatTemperature,
  isCoolingMode,
  minutesOfClock,
} from '@hvac-zone-control/core';

export const WORKDAYS = [1, 2, 3, 4, 5];
export const WEEKEND = [6, 0];
export const EVERY_DAY = [...WORKDAYS, ...WEEKEND];

export const USUAL_TARGETS = { targetC: 21, coolTargetC: 25 };

/** Also where the app cannot set the mode: it may still be changed at the wall. */
export const canCool = ({ mode, modes }) => mode !== null && [mode, ...modes].some(isCoolingMode);

export const hoursOf = (slot) => `${slot.start}–${slot.end}`;

export function targetsOf({ targetC, coolTargetC }, tempUnit) {
  const target = formatTemperature(targetC, tempUnit);
  if (coolTargetC == null) return [target];
  return [`heat to ${target}`, `cool to ${formatTemperature(coolTargetC, tempUnit)}`];
}

/** A slot to start from: up to two free hours of a day whose `slots` are in order. */
export function newSlotAmong(slots, cools) {
  const starts = [...slots.map((slot) => slot.start), '24:00'];
  const ends = [slots.length ? '00:00' : '07:00', ...slots.map((slot) => slot.end)];
  const gaps = ends.map((from, position) => ({ from, until: starts[position] }));
  const { from, until } = gaps.filter((gap) => gap.from < gap.until).pop() ?? gaps[0];
  return {
    start: from,
    end: clockOfMinutes(Math.min(minutesOfClock(from) + 120, minutesOfClock(until))),
    targetC: USUAL_TARGETS.targetC,
    coolTargetC: cools ? USUAL_TARGETS.coolTargetC : null,
  };
}

const slotKey = (slot) => [slot.weekday, hoursOf(slot), slot.targetC, slot.coolTargetC].join();

const weekKey = ({ enabled, slots }) =>
  [enabled && slots.length > 0, ...slots.map(slotKey).sort()].join(' ');

export const isSameSchedule = (a, b) => weekKey(a) === weekKey(b);
