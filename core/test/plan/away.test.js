import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR, MINUTE, SECOND } from '../../index.js';
import { has, refuses } from '../support/checks.js';
import { dropFor, quirkFirstZone, simulatedHome } from '../support/units.js';

const switches = (home) => home.state.zones.map(({ on }) => Number(on)).join('');

test('Away switches every zone off, and its end returns each to its schedule or what it had', () => {
  const home = simulatedHome('ducted', { timeZone: 'Europe/Rome' });
  home.schedule(5, [['08:00', '12:00', 22]]);
  home.setZone(3, { runForMinutes: 240 });
  home.away({ until: '2027-01-04T09:00' });
  assert.deepEqual([switches(home), home.state.power], ['000000', true]);
  has(home.zone(3), { controlledBy: 'away', timerUntil: null, next: null });
  assert.deepEqual(home.zone(5).next, { at: home.state.away.until, on: true, targetC: 22 });
  home.passTo('2027-01-04T09:00+01:00');
  assert.deepEqual([switches(home), home.state.away], ['110110', null]);
});

test('Away holds the temperature of the mode in force, where a zone has a thermostat', () => {
  const home = simulatedHome();
  quirkFirstZone(home, { targetC: null });
  home.away({ heatC: 12, coolC: 28 });
  assert.deepEqual([switches(home), home.zone(2).targetC], ['011111', 12]);
  home.command('mode', { mode: 'cool' });
  assert.equal(home.zone(2).targetC, 28);
  home.command('mode', { mode: 'auto' });
  assert.equal(switches(home), '000000');
  home.send({ type: 'endAway' });
  home.pass(0);
  assert.deepEqual(
    [switches(home), home.zone(2).targetC, home.zone(3).targetC],
    ['110100', 21, 19],
  );
});

test('a change by hand during Away lasts 4 hours, or until it is resumed', () => {
  const home = simulatedHome();
  home.away({});
  for (const index of [1, 2]) home.setZone(index, { on: true });
  home.away({});
  home.command('resume', { zoneId: home.idOf(2) });
  home.pass(4 * HOUR - 1);
  assert.equal(switches(home), '100000');
  home.pass(1);
  assert.equal(switches(home), '000000');
});

test('an Away set for later ends overrides at its start, and returns to what zones had then', () => {
  const home = simulatedHome();
  home.schedule(1, [['06:00', '20:00', 21]]);
  home.away({ from: '2027-01-04T07:00', until: '2027-01-04T08:00' });
  home.setZone(1, { targetC: 25 });
  home.unit.atWall({ zones: [{ index: 6, on: true }] });
  home.pass(HOUR);
  assert.equal(switches(home), '000000');
  home.pass(HOUR);
  assert.deepEqual([switches(home), home.zone(1).targetC], ['110101', 21]);
});

test('Away can be set while the unit is offline', () => {
  const home = simulatedHome();
  home.unit.connected = false;
  home.pass(10 * MINUTE);
  home.away({});
  dropFor(home, MINUTE);
  home.pass(SECOND);
  assert.equal(switches(home), '000000');
});

test('an end that is past, before the start or no date is refused', () => {
  const home = simulatedHome();
  refuses(() => home.away({ until: '2027-01-03T10:00' }), 'invalid', /in the future/);
  refuses(
    () => home.away({ from: '2027-02-02T10:00', until: '2027-02-01T10:00' }),
    'invalid',
    /after it starts/,
  );
  for (const until of ['2027-02-31T10:00', '2027-13-01T10:00', '9999-12-31T23:59', 'Friday']) {
    refuses(() => home.away({ until }), 'invalid', /such as/);
  }
});

test('Away’s temperature does not outlive it in a zone that is between slots', () => {
  const home = simulatedHome();
  home.schedule(1, [['18:00', '20:00', 21]]);
  home.away({ until: '2027-01-04T07:00', heatC: 12 });
  home.pass(2 * HOUR);
  has(home.zone(1), { on: false, targetC: 21, controlledBy: 'schedule' });
});

test('ending Away undoes no change by hand, which can then be resumed', () => {
  const home = simulatedHome();
  home.away({});
  home.setZone(3, { on: true, targetC: 23 });
  home.send({ type: 'endAway' });
  home.pass(HOUR);
  has(home.zone(3), { on: true, targetC: 23, controlledBy: 'override' });
  home.command('resume', { zoneId: home.idOf(3) });
  has(home.zone(3), { on: false, targetC: 19, controlledBy: null });
});
