import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  newSystemSchema,
  parse,
  parseCommand,
  passwordChangeSchema,
  presetEditSchema,
  profileSchema,
  registerSchema,
  scheduleSchema,
} from '../../index.js';
import { forAll, refuses, spoiled, unlessRefused } from '../support/checks.js';

const zones = (...changes) => ({ kind: 'zones', payload: { zones: changes } });
const change = (fields) => zones({ zoneId: 'z', ...fields });
const outlets = (...outputs) => ({
  outlets: outputs.map((outputPct) => ({ outletId: 'o', outputPct })),
});
const by = (schema) => (input) => parse(schema, input);
const SOON = '2027-01-04T07:00Z';

for (const [name, read, valid] of [
  [
    'command',
    parseCommand,
    { ...change({ on: true, targetC: 21, runUntil: SOON, ...outlets(50) }), expiresAt: SOON },
  ],
  [
    'schedule',
    by(scheduleSchema),
    {
      enabled: true,
      version: 1,
      slots: [{ weekday: 1, start: '07:00', end: '09:00', targetC: 21 }],
    },
  ],
  ['registration', by(registerSchema), { email: 'a@example.com', password: 'long enough' }],
  ['password change', by(passwordChangeSchema), { password: 'old', newPassword: 'long enough' }],
  ['profile', by(profileSchema), { tempUnit: 'F', pushToken: 'token' }],
  [
    'system',
    by(newSystemSchema),
    { serial: 'A1B2C3D4E5F6', pairingCode: '004217', name: 'Home', timeZone: 'UTC' },
  ],
  ['preset', by(presetEditSchema), { name: 'Evening', overwrite: true }],
]) {
  test(`a malformed ${name} is refused or cleaned, and never crashes`, () => {
    const extras = JSON.parse('{"constructor":1,"__proto__":{"on":1},"toString":1}');
    assert.deepEqual(read({ ...valid, ...extras }), valid);
    forAll(
      spoiled(valid),
      (input) => {
        const clean = unlessRefused(() => read(input));
        if (clean) assert.deepEqual(read(clean), clean);
      },
      400,
    );
  });
}

test('a command that is off its range or contradicts itself is refused, with the cause', () => {
  for (const [command, cause] of [
    [{ kind: 'constructor', payload: {} }, /kind must be one of/],
    [{ kind: 'power', payload: { power: 'true' } }, /true or false/],
    [{ kind: 'power', payload: [] }, /JSON object/],
    [{ kind: 'mode', payload: { mode: 'turbo' } }, /mode must be one of/],
    [{ ...change({ on: true }), expiresAt: '2027-01-04T07:00' }, /with an offset/],
    [change({ targetC: 21.3 }), /steps of 0.5/],
    [change({ targetC: 9.5 }), /between 10 and 30/],
    [change({ targetC: '21' }), /must be a number/],
    [change(outlets(35)), /steps of 10/],
    [change(outlets(110)), /0 to 100/],
    [change(outlets(10, 20)), /each outlet only once/],
    [change({ runForMinutes: 29 }), /30 to 240/],
    [change({ runForMinutes: 30, on: false }), /off cannot run/],
    [change({ runForMinutes: 30, runUntil: SOON }), /not both/],
    [change({}), /Give each zone/],
    [zones(), /1 to 8 zones/],
    [zones({ zoneId: 'z', on: true }, { zoneId: 'z', on: false }), /each zone only once/],
  ]) {
    refuses(() => parseCommand(command), 'invalid', cause);
  }
});

test('a huge list is refused without reading its items', () => {
  let reads = 0;
  const huge = Array(50000).fill(new Proxy({}, { get: () => void reads++ }));
  refuses(() => parseCommand({ kind: 'zones', payload: { zones: huge } }), 'invalid');
  refuses(() => parseCommand(change({ outlets: huge })), 'invalid');
  refuses(() => parse(scheduleSchema, { enabled: true, slots: huge }), 'invalid');
  assert.ok(reads < 5000, `${reads} reads`);
});
