import { array } from 'yup';
import { TARGET_RANGE } from '../limits.js';
import {
  formatTemperature,
  inTempUnit,
  targetFromTempUnit,
  temperatureDigits,
} from '../temperature.js';
import { record, targetC, typedText } from './fields.js';
import { clashOf, hasTimes, slotEnd, slotInOrder, slotStart } from './schedule.js';

const TYPED_TEMPERATURE = /^(-?\d+(?:[.,]\d+)?) ?[°º]? ?([CF])?$/i;
const DAY_NAMES = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];

/** A typed temperature such as "21,5" or "70 °F" as a stored target, or NaN. */
export function readTypedTarget(typed, tempUnit) {
  const [, digits, typedTempUnit = tempUnit] = TYPED_TEMPERATURE.exec(typed.trim()) ?? [];
  const value = Number(digits?.replace(',', '.'));
  return typedTempUnit.toUpperCase() === 'F' ? targetFromTempUnit(value, 'F') : value;
}

/** A stored target as the text of its field. */
export const targetText = (celsius, tempUnit) =>
  celsius == null ? '' : temperatureDigits(celsius, tempUnit);

/** The target in a field that began with `storedC`, or undefined if the field is empty. */
export function editedTarget(typed, storedC, tempUnit) {
  if (!typed) return undefined;
  // A target that was not touched stays, though its Fahrenheit number may stand for another too.
  return typed === targetText(storedC, tempUnit) ? storedC : readTypedTarget(typed, tempUnit);
}

function typedTargetProblem(typed, tempUnit) {
  const { minC, maxC } = TARGET_RANGE;
  const value = readTypedTarget(typed, tempUnit);
  if (Number.isNaN(value)) return `Enter a temperature, such as ${formatTemperature(21, tempUnit)}`;
  if (value < minC || value > maxC) {
    return `Target must be between ${inTempUnit(minC, tempUnit)} and ${inTempUnit(maxC, tempUnit)} °${tempUnit}`;
  }
  return targetC.isValidSync(value) ? null : 'Use whole or half degrees';
}

export const typedTarget = (tempUnit, { optional = false } = {}) =>
  typedText('The target').test('target', (typed, { createError }) => {
    const message = optional && !typed ? null : typedTargetProblem(typed ?? '', tempUnit);
    return !message || createError({ message });
  });

/** Whether the times, as picked, end on the day after they start. */
export function isOvernight({ start, end }) {
  const slot = { start: slotStart.cast(start), end: slotEnd.cast(end) };
  return hasTimes(slot) && slot.end < slot.start;
}

/** A slot stays within its day, so a night becomes two. */
function splitAtMidnight(slot) {
  if (!isOvernight(slot)) return [slot];
  const nextDay = (slot.weekday + 1) % 7;
  return [
    { ...slot, end: '24:00' },
    { ...slot, weekday: nextDay, start: '00:00' },
  ];
}

/**
 * What the slot form does to a week's `slots`: on each of `weekdays` its slot is `added`, in place of
 * any with the hours of `edited`. The rest are `kept`.
 */
export function placeSlot(slots, edited, { weekdays, ...slot }) {
  const isReplaced = ({ weekday, start, end }) =>
    weekdays.includes(weekday) && start === edited?.start && end === edited.end;
  return {
    kept: slots.filter((other) => !isReplaced(other)),
    added: weekdays.flatMap((weekday) => splitAtMidnight({ ...slot, weekday })),
  };
}

function firstClash({ kept, added }) {
  const week = [...kept];
  for (const slot of added) {
    const sameDay = week.filter(({ weekday }) => weekday === slot.weekday);
    const clash = clashOf(slot, sameDay);
    if (clash) return `${DAY_NAMES[slot.weekday]}: ${clash}`;
    week.push(slot);
  }
  return null;
}

/** The slot form: a schedule's rules, with targets as typed and the week's `slots` given. */
export const slotFormSchema = ({ slots, edited, tempUnit, needsCoolTarget }) =>
  record({
    weekdays: array(),
    start: slotStart,
    end: slotEnd,
    target: typedTarget(tempUnit),
    coolTarget: typedTarget(tempUnit, { optional: !needsCoolTarget }),
  })
    .test('order', (form, context) => isOvernight(form) || slotInOrder.test(form, context))
    .test('clash', (form, { createError }) => {
      const hasLength = hasTimes(form) && form.start !== form.end;
      const message = hasLength && firstClash(placeSlot(slots, edited, form));
      return !message || createError({ path: 'end', message });
    });
