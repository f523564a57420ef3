import { MAX_SLOTS_PER_DAY, TARGET_RANGE } from '../limits.js';
import { formatTemperature, inUnit, targetFromUnit } from '../temperature.js';
import { exactNumber, flag, isRecord, list, record, targetC, typedText, within } from './fields.js';

export const SLOT_LIMIT_MESSAGE = `Maximum ${MAX_SLOTS_PER_DAY} slots per day`;
const WEEKDAY_MESSAGE = 'The weekday must be 0 (Sunday) to 6';

const padded = (typed) => typed.trim().replace('.', ':').replace(/^\d:/, '0$&');

const START = /^([01]\d|2[0-3]):[0-5]\d$/;
const END = /^(([01]\d|2[0-3]):[0-5]\d|24:00)$/;

const start = typedText('The start', padded)
  .required('Choose a start time')
  .matches(START, 'The start must be a time such as 07:30');

const end = typedText('The end', (typed) => padded(typed).replace('00:00', '24:00'))
  .required('Choose an end time')
  .matches(END, 'The end must be a time such as 09:00');

// Order and overlap are judged only on real times, so that a mistyped one is named as such.
const isTime = (value, form) => typeof value === 'string' && form.test(value);
const hasTimes = (slot) => isRecord(slot) && isTime(slot.start, START) && isTime(slot.end, END);

const inOrder = {
  name: 'order',
  test: (slot, { createError }) =>
    !hasTimes(slot) ||
    slot.start < slot.end ||
    createError({ path: 'end', message: 'The start time must be earlier than the end time' }),
};

const weekday = within(exactNumber('The weekday').integer(WEEKDAY_MESSAGE), 0, 6, WEEKDAY_MESSAGE);

const slotSchema = record(
  {
    weekday: weekday.required(WEEKDAY_MESSAGE),
    start,
    end,
    targetC: targetC.required('Enter a target'),
  },
  'A slot',
).test(inOrder);

/** Why `slot` cannot join the other slots of its day, or null. */
function clashOf(slot, others) {
  if (others.length >= MAX_SLOTS_PER_DAY) return SLOT_LIMIT_MESSAGE;
  const overlap = others.find((other) => other.start < slot.end && slot.start < other.end);
  return overlap ? `Slots must not overlap: ${overlap.start}–${overlap.end} is taken` : null;
}

function clashWithin(slots, { createError }) {
  const timed = (slots ?? []).filter(hasTimes);
  for (const [position, slot] of timed.entries()) {
    const earlier = timed.slice(0, position).filter((other) => other.weekday === slot.weekday);
    const message = slot.start < slot.end && clashOf(slot, earlier);
    if (message) return createError({ message: () => message });
  }
  return true;
}

export const scheduleSchema = record({
  enabled: flag('enabled').required('enabled is missing'),
  slots: list(slotSchema, 'slots', 7 * MAX_SLOTS_PER_DAY)
    .required('slots is missing')
    .test('clash', clashWithin),
  version: exactNumber('version').integer('version must be a whole number'),
});

const TYPED_TEMPERATURE = /^(-?\d+(?:[.,]\d+)?) ?[°º]? ?([CF])?$/i;

/** A typed temperature such as "21,5" or "70 °F" as a stored target, or NaN. */
export function readTypedTarget(typed, unit) {
  const [, digits, typedUnit = unit] = TYPED_TEMPERATURE.exec(typed.trim()) ?? [];
  const value = Number(digits?.replace(',', '.'));
  return typedUnit.toUpperCase() === 'F' ? targetFromUnit(value, 'F') : value;
}

function typedTargetProblem(typed, unit) {
  const { minC, maxC } = TARGET_RANGE;
  const value = readTypedTarget(typed, unit);
  if (Number.isNaN(value)) return `Enter a temperature, such as ${formatTemperature(21, unit)}`;
  if (value < minC || value > maxC) {
    return `Target must be between ${inUnit(minC, unit)} and ${inUnit(maxC, unit)} °${unit}`;
  }
  return targetC.isValidSync(value) ? null : 'Use whole or half degrees';
}

/** The slot form: the same rules, with the target as typed and the rest of the day given. */
export const slotFormSchema = (others, unit) =>
  record({
    start,
    end,
    target: typedText('The target').test('target', (typed, { createError }) => {
      const message = typedTargetProblem(typed ?? '', unit);
      return !message || createError({ message });
    }),
  })
    .test(inOrder)
    .test('clash', (slot, { createError }) => {
      const message = hasTimes(slot) && slot.start < slot.end && clashOf(slot, others);
      return !message || createError({ path: 'end', message });
    });
