import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  nameSchema,
  newSystemSchema,
  parse,
  readTypedTarget,
  registerSchema,
  signInSchema,
} from '../../index.js';
import { refuses } from '../support/checks.js';

const SYSTEM = { serial: 'A1B2C3D4E5F6', pairingCode: '004217', name: 'Home' };
const nameOf = (name) => parse(nameSchema, { name }).name;
const register = (fields) =>
  parse(registerSchema, { email: 'a@example.com', password: 'long enough', ...fields });

test('an email ignores case and outer spaces, and a password is taken as typed', () => {
  const typed = { email: '\u200b Ana@Example.COM\u00a0', password: ' Pass word ' };
  assert.deepEqual(parse(signInSchema, typed), {
    email: 'ana@example.com',
    password: ' Pass word ',
  });
  for (const email of ['ana', 'ana@example', 'ana@example,com', 'a na@example.com', '']) {
    refuses(() => register({ email }), 'invalid', /email address/);
  }
});

test('a password has 8 to 200 characters, and no message repeats it', () => {
  assert.equal(register({ password: '🔑'.repeat(200) }).password.length, 400);
  for (const password of ['🔑'.repeat(7), 'x'.repeat(201)])
    refuses(() => register({ password }), 'invalid', /8 to 200/);
  refuses(() => register({ password: 12345678 }), 'invalid', /^The password must be text$/);
});

test('serials and codes may have any case, spaces, hyphens and full-width digits', () => {
  const typed = { serial: ' a1b2-c3d4 – e5f6\n', pairingCode: '００４ 217', name: ' Home ' };
  assert.deepEqual(parse(newSystemSchema, typed), SYSTEM);
  refuses(() => parse(newSystemSchema, { ...SYSTEM, pairingCode: '4217' }), 'invalid', /6 digits/);
  refuses(() => parse(newSystemSchema, { ...SYSTEM, serial: 'A1B2' }), 'invalid', /12 letters/);
});

test('a name may be in any script, and is counted in code points after NFC', () => {
  assert.equal(nameOf('e\u0301'.repeat(30)), 'é'.repeat(30));
  for (const name of ['🏠'.repeat(30), '寝室', '👩‍👧', '<b>${path}</b>'])
    assert.equal(nameOf(name), name);
  refuses(() => nameOf('🏠'.repeat(31)), 'invalid', /at most 30/);
});

test('a name that shows nothing is refused', () => {
  for (const name of ['', ' \t', '\u200b', '\u200d', '\u3164', '\ufe0f', null, undefined]) {
    refuses(() => nameOf(name), 'invalid', /Enter a name/);
  }
});

test('a temperature may have a decimal comma, a degree sign or its own unit', () => {
  for (const typed of ['21.5', ' 21,5 ', '21,5°', '21.5 °c', '71F'])
    assert.equal(readTypedTarget(typed, 'C'), 21.5);
  assert.deepEqual(
    ['70', '21 °C', 'warm', ''].map((typed) => readTypedTarget(typed, 'F')),
    [21, 21, NaN, NaN],
  );
});
