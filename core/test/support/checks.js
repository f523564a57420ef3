import assert from 'node:assert/strict';
import fc from 'fast-check';
import { Refusal } from '../../index.js';

export const refuses = (action, code, message = /./) =>
  assert.throws(action, { name: 'Refusal', code, message });

export const forAll = (arbitrary, check, numRuns = 200) =>
  fc.assert(
    fc.property(arbitrary, (value) => void check(value)),
    { seed: 2027, numRuns },
  );

/** The action's result, or undefined if it was refused. Any other error is a crash. */
export function unlessRefused(action) {
  try {
    return action();
  } catch (error) {
    assert.ok(error instanceof Refusal, error);
    return undefined;
  }
}

/** Asserts the named fields, and ignores the others. */
export const has = (actual, expected) =>
  assert.deepEqual(
    Object.fromEntries(Object.keys(expected).map((key) => [key, actual[key]])),
    expected,
  );

const AWKWARD = ['{"toString":1}', '{"constructor":{}}', '{"__proto__":{"a":1}}', '[[]]', '[null]'];

const junk = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  fc.constantFrom(
    ...AWKWARD.map((text) => JSON.parse(text)),
    'constructor',
    undefined,
    null,
    1e308,
  ),
);

/** `valid`, with the value at one place in it replaced by junk. */
export function spoiled(valid) {
  if (typeof valid !== 'object' || valid === null) return junk;
  const within = Object.keys(valid).map((key) =>
    spoiled(valid[key]).map((value) =>
      Object.assign(Array.isArray(valid) ? [] : {}, valid, { [key]: value }),
    ),
  );
  return fc.oneof(junk, ...within, ...within);
}
