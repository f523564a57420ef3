import { ValidationError, array, boolean, number, object, string } from 'yup';
import { MAX_NAME_LENGTH, OUTLET_STEP, TARGET_RANGE } from '../limits.js';
import { Refusal } from '../refusal.js';
import { cleanText, lengthOf } from '../text.js';

// Every field has its own type message, as yup's would print the value, which may be a password.

export const isRecord = (value) =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

const knownKeysOf = (value, shape) =>
  Object.fromEntries(
    Object.keys(shape)
      .filter((key) => value[key] !== undefined)
      .map((key) => [key, value[key]]),
  );

export function record(shape, label = 'The request') {
  const message = `${label} must be a JSON object`;
  return object(shape)
    .transform((value) => (isRecord(value) ? knownKeysOf(value, shape) : value))
    .default(undefined)
    .typeError(message)
    .required(message);
}

/** One item past `max` is enough to refuse, so the rest of a huge list is never looked at. */
export const list = (item, label, max) =>
  array(item)
    .transform((items) => (Array.isArray(items) ? items.slice(0, max + 1) : items))
    .typeError(`${label} must be a list`);

export const exactText = (label) => string().strict().typeError(`${label} must be text`);

// yup's own cast calls `toString`, which a JSON object can replace with something that is no function.
const uncastText = () => Object.assign(string(), { transforms: [] });

export const typedText = (label, clean = cleanText) =>
  uncastText()
    .transform((typed) => (typeof typed === 'string' ? clean(typed) : typed))
    .typeError(`${label} must be text`);

export const flag = (label) => boolean().strict().typeError(`${label} must be true or false`);

export const exactNumber = (label) => number().strict().typeError(`${label} must be a number`);

export const choice = (label, choices) =>
  exactText(label).oneOf(choices, `${label} must be one of: ${choices.join(', ')}`);

export const within = (schema, min, max, message) => schema.min(min, message).max(max, message);

export const inSteps = (schema, step, message) =>
  schema.test('step', message, (value) => value == null || value % step === 0);

const ISO_TIME = /^\d{4}-\d\d-\d\dT\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d:\d\d)$/;

export const isoTime = (label) =>
  exactText(label).test(
    'iso',
    `${label} must be an ISO 8601 time with an offset`,
    (value) => value == null || (ISO_TIME.test(value) && !Number.isNaN(Date.parse(value))),
  );

// Joiners, variation selectors and fillers belong inside a name, but alone they show nothing.
const BLANK = /^(?:[ \u2800\u3164\u200c]|\u200d|[\ufe00-\ufe0f])*$/;

export const name = typedText('The name')
  .test('blank', 'Enter a name', (value) => value == null || !BLANK.test(value))
  .test(
    'length',
    `Use at most ${MAX_NAME_LENGTH} characters`,
    (value) => value == null || lengthOf(value) <= MAX_NAME_LENGTH,
  )
  .nonNullable('Enter a name');

const { minC, maxC, stepC } = TARGET_RANGE;

export const targetC = inSteps(
  within(exactNumber('The target'), minC, maxC, `Target must be between ${minC} and ${maxC} °C`),
  stepC,
  `Target must be in steps of ${stepC} °C`,
);

const OUTLET_MESSAGE = `Outlet output must be 0 to 100% in steps of ${OUTLET_STEP}`;

export const outputPct = inSteps(
  within(exactNumber('outputPct'), 0, 100, OUTLET_MESSAGE),
  OUTLET_STEP,
  OUTLET_MESSAGE,
);

/** The clean value, or a Refusal that names the first thing wrong. */
export function parse(schema, input) {
  try {
    return schema.validateSync(input, { disableStackTrace: true });
  } catch (error) {
    throw ValidationError.isError(error) ? new Refusal('invalid', error.message) : error;
  }
}
