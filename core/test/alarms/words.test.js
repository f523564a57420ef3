import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DETECTED_CODES } from '../../alarms/catalogue.js';
import { describeAlarm, groupAlarms, isUrgent } from '../../index.js';
import { has } from '../support/checks.js';

const messageOf = (code, evidence, tempUnit = 'C') =>
  describeAlarm({ origin: 'server', code, evidence }, tempUnit).message;

const frost = (zoneName, ambientC, fields) => ({
  id: zoneName,
  systemId: 'home',
  origin: 'server',
  code: 'Z05',
  severity: 'fault',
  zoneId: zoneName,
  zoneName,
  evidence: { ambientC },
  raisedAt: 0,
  clearedAt: null,
  acknowledged: false,
  ...fields,
});

const zonesOf = (alarms) => groupAlarms(alarms, 'C').map(({ zones }) => zones);

test('the same code in several zones is one entry, with a line for each', () => {
  const [group, ...rest] = groupAlarms(
    [frost('Hall', 4, { acknowledged: true }), frost('Loft', 1)],
    'C',
  );
  has(group, { title: 'Frost risk', zones: 'Hall and Loft', urgent: true, acknowledged: false });
  assert.match(group.message, /^Hall: .*4.0 °C.*\nLoft: .*1.0 °C/);
  assert.deepEqual(rest, []);
});

test('words that are the same for every zone are given once', () => {
  const [{ message }] = groupAlarms([frost('Hall', 4), frost('Loft', 4)], 'F');
  assert.equal(message, 'The latest reading is 39 °F. Pipes may freeze.');
});

test('another system, code or origin is another entry, and so is an alarm that has ended', () => {
  for (const other of [
    { systemId: 'cabin' },
    { code: 'Z06' },
    { origin: 'unit' },
    { clearedAt: 5 },
  ]) {
    assert.deepEqual(zonesOf([frost('Hall', 4), frost('Loft', 4, other)]), ['Hall', 'Loft']);
  }
});

test('alarms that have ended go together if their times overlapped', () => {
  const from = (zoneName, start, end) =>
    frost(zoneName, 4, {
      raisedAt: `2027-01-04T${start}+01:00`,
      clearedAt: `2027-01-04T${end}+01:00`,
    });
  assert.deepEqual(
    zonesOf([
      from('Den', '09:00', '10:00'),
      from('Hall', '02:00', '05:00'),
      from('Loft', '01:00', '03:00'),
    ]),
    ['Den', 'Hall and Loft'],
  );
});

test('faults, S01 and Z08 are urgent, but not a unit’s warning that is spelled the same', () => {
  const urgent = Object.entries(DETECTED_CODES).filter(([code, { severity }]) =>
    isUrgent({ origin: 'server', code, severity }),
  );
  assert.deepEqual(
    urgent.map(([code]) => code),
    ['S01', 'Z05', 'Z06', 'Z08'],
  );
  assert.equal(isUrgent({ origin: 'unit', code: 'S01', severity: 'warning' }), false);
});

test('S01 says what goes on without the link, and no more', () => {
  const since = '2027-01-04T06:00:00.000+00:00';
  assert.match(messageOf('S01', { since }), /Schedules and frost alerts are paused/);
  assert.match(
    messageOf('S01', { since, keepsPlan: true }),
    /If the unit has power.*timers and Away\./,
  );
  assert.match(
    messageOf('S01', { since, keepsPlan: true, frostGuard: true }),
    /and the frost guard\./,
  );
});

test('S03 says what was wanted and why it failed, and S04 names each change', () => {
  assert.equal(
    messageOf('S03', { source: 'schedule', on: true, targetC: 21, reason: 'Unit did not respond' }),
    'The schedule wants this zone on at 21.0 °C. Unit did not respond.',
  );
  const changes = [
    { zoneName: null, field: 'power', from: false, to: true },
    { zoneName: 'Hall', field: 'targetC', from: 20, to: 28 },
  ];
  assert.equal(
    messageOf('S04', { changes }, 'F'),
    'The unit restarted and came back with power on (was off) and Hall 82 °F (was 68 °F).',
  );
});

test('a code from a newer server still has words', () => {
  assert.match(messageOf('Z99', {}), /no description/);
});
