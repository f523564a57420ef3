import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { DAY, MINUTE, SECOND, advance, readReport } from '../../index.js';
import { forAll, has, unlessRefused } from '../support/checks.js';
import { simulatedHome } from '../support/units.js';

const zone = fc.integer({ min: 1, max: 2 });
const target = fc.integer({ min: 18, max: 23 });
const lag = fc.constantFrom(0, 2 * SECOND, 9 * SECOND, 15 * SECOND);
const step = (act, ...values) => fc.tuple(fc.constant(act), ...values);

const STEPS = fc.oneof(
  step((home, index, on) => home.setZone(index, { on }), zone, fc.boolean()),
  step((home, index, targetC) => home.setZone(index, { targetC }), zone, target),
  step((home, index) => home.setZone(index, { runForMinutes: 30 }), zone),
  step((home) => home.command('resume', { zoneId: home.idOf(1) })),
  step((home, index, on) => home.unit.atWall({ zones: [{ index, on }] }), zone, fc.boolean()),
  step((home, commandLag) => Object.assign(home.unit, { commandLag }), lag),
  step((home, reportLag) => Object.assign(home.unit, { reportLag }), lag),
  step((home, connected) => Object.assign(home.unit, { connected }), fc.boolean()),
  step((home) => home.unit.restart()),
  step((home, ms) => home.pass(ms), fc.constantFrom(50, 3 * SECOND, 40 * SECOND, 6 * MINUTE)),
);

test('after any taps, delays, drops and restarts, everything settles and nothing ran late', () => {
  const settles = (steps) => {
    const home = simulatedHome('floor');
    home.schedule(1, [
      ['06:05', '06:15', 22],
      ['06:15', '07:30', 19],
    ]);
    for (const [act, ...values] of steps) unlessRefused(() => act(home, ...values));
    Object.assign(home.unit, { connected: true, commandLag: 0, reportLag: 0 });
    home.passTo('2027-01-04T07:40Z');

    const { messages, commands } = home.effects;
    assert.deepEqual(commands.map(({ id }) => id).sort(), messages.map(({ id }) => id).sort());
    for (const { id, at } of home.unit.applied) {
      assert.ok(at - home.outcomeOf({ id }).createdAt <= 10 * SECOND);
    }
    for (const { index, on, targetC } of home.unit.equipment.zones) {
      has(home.zone(index), { on, targetC, timerUntil: null });
    }
    if (home.zone(1).overrideUntil === null) {
      has(home.zone(1), { on: false });
    }
  };
  forAll(fc.array(STEPS, { maxLength: 25, size: 'max' }), settles, 50);
});

test('a system gives the same outcome whether or not it was stored as JSON', () => {
  const home = simulatedHome();
  home.unit.fault('E03');
  let kept = home.system;
  for (let minute = 0; minute < 130; minute++) {
    const event = { type: 'report', report: readReport(home.unit.rawReport()) };
    const host = { ...home.host, now: home.now + minute * MINUTE, newId: () => `at${minute}` };
    const stored = advance(JSON.parse(JSON.stringify(kept)), event, host);
    const direct = advance(kept, event, host);
    assert.equal(JSON.stringify(stored.effects), JSON.stringify(direct.effects));
    assert.deepEqual(
      JSON.parse(JSON.stringify(stored.system)),
      JSON.parse(JSON.stringify(direct.system)),
    );
    kept = direct.system;
  }
  assert.ok(kept.alarms.some(({ code }) => code === 'Z03'));
});

for (const [type, mode] of [
  ['ducted', 'heat'],
  ['ducted', 'cool'],
  ['floor_gen2', 'heat'],
]) {
  test(`a healthy ${type} system in ${mode} mode raises nothing in more than a day`, () => {
    const home = simulatedHome(type);
    home.unit.atWall({ mode });
    home.schedule(3, [
      ['07:00', '08:30', 21],
      ['18:00', '22:00', 22],
    ]);
    home.pass(1.2 * DAY);
    assert.deepEqual(home.notices, []);
  });
}
