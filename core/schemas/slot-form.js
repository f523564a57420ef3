import { TARGET_RANGE } from '../limits.js';
import { formatTemperature, inTempUnit, targetFromTempUnit } from '../temperature.js';
import { record, targetC, typedText } from './fields.js';
import { clashOf, hasTimes, slotEnd, slotInOrder, slotStart } from './schedule.js';

const TYPED_TEMPERATURE = /^(-?\d+(?:[.,]\d+)?) ?[°º]? ?([CF])?$/i;

/** A typed temperature such as "21,5" or "70 °F" as a stored target, or NaN. */
export function readTypedTarget(typed, tempUnit) {
  const [, digits, typedTempUnit = tempUnit] = TYPED_TEMPERATURE.exec(typed.trim()) ?? [];
  const value = Number(digits?.replace(',', '.'));
  return typedTempUnit.toUpperCase() === 'F' ? targetFromTempUnit(value, 'F') : value;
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

/** The slot form: the same rules, with the target as typed and the rest of the day given. */
export const slotFormSchema = (others, tempUnit) =>
  record({
    start: slotStart,
    end: slotEnd,
    target: typedText('The target').test('target', (typed, { createError }) => {
      const message = typedTargetProblem(typed ?? '', tempUnit);
      return !message || createError({ message });
    }),
  })
    .test(slotInOrder)
    .test('clash', (slot, { createError }) => {
      const message = hasTimes(slot) && slot.start < slot.end && clashOf(slot, others);
      return !message || createError({ path: 'end', message });
    });
