import { mixed } from 'yup';
import { MAX_SLOTS_PER_DAY, MAX_ZONES } from '../limits.js';
import {
  exactNumber,
  exactText,
  flag,
  isRecord,
  list,
  record,
  targetC,
  typedText,
  within,
} from './fields.js';

export const SLOT_LIMIT_MESSAGE = `Maximum ${MAX_SLOTS_PER_DAY} slots per day`;
const WEEKDAY_MESSAGE = 'The weekday must be 0 (Sunday) to 6';

const padded = (typed) => typed.trim().replace('.', ':').replace(/^\d:/, '0$&');

const START = /^([01]\d|2[0-3]):[0-5]\d$/;
const END = /^(([01]\d|2[0-3]):[0-5]\d|24:00)$/;

export const slotStart = typedText('The start', padded)
  .required('Choose a start time')
  .matches(START, 'The start must be a time such as 07:30');

export const slotEnd = typedText('The end', (typed) => padded(typed).replace('00:00', '24:00'))
  .required('Choose an end time')
  .matches(END, 'The end must be a time such as 09:00');

// Order and overlap are judged only on real times, so that a mistyped one is named as such.
const isTime = (value, form) => typeof value === 'string' && form.test(value);
export const hasTimes = (slot) =>
  isRecord(slot) && isTime(slot.start, START) && isTime(slot.end, END);

export const slotInOrder = {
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
    start: slotStart,
    end: slotEnd,
    targetC: targetC.required('Enter a target'),
    coolTargetC: targetC.nullable(),
  },
  'A slot',
).test(slotInOrder);

/** Why `slot` cannot join the other slots of its day, or null. */
export function clashOf(slot, others) {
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

const version = exactNumber('version').integer('version must be a whole number');

export const scheduleSchema = record({
  enabled: flag('enabled').required('enabled is missing'),
  slots: list(slotSchema, 'slots', 7 * MAX_SLOTS_PER_DAY)
    .required('slots is missing')
    .test('clash', clashWithin),
  version,
});

const ZONES_MESSAGE = `Choose 1 to ${MAX_ZONES} zones to copy to`;

export const scheduleCopySchema = record({
  zoneIds: within(
    list(exactText('A zone id').required('A zone id is missing'), 'zoneIds', MAX_ZONES),
    1,
    MAX_ZONES,
    ZONES_MESSAGE,
  ).required(ZONES_MESSAGE),
  versions: mixed().test(
    'versions',
    'versions must give a whole number for each zone id',
    (value) =>
      value === undefined || (isRecord(value) && Object.values(value).every(Number.isInteger)),
  ),
});

export const coolTargetsSchema = record({
  coolTargetC: targetC.required('Enter a cooling target'),
});
