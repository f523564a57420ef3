import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR, MINUTE, SECOND, isoUtc } from '../../index.js';
import { has } from '../support/checks.js';
import { simulatedHome } from '../support/units.js';

const YEAR = 365 * DAY;
const restarted = (behind) => ({ id: 'second', stepMs: 0, unsettled: true, behind });

function wrongForAMinute(home, ms) {
  home.step(ms);
  home.pass(MINUTE);
  home.step(-ms);
  home.pass(MINUTE);
}

test('a clock that is wrong for a minute costs no timer, override or command', () => {
  for (const ms of [YEAR, -5 * HOUR]) {
    const home = simulatedHome();
    home.schedule(1, [['06:00', '08:00', 21]]);
    home.setZone(1, { targetC: 23 });
    home.setZone(3, { runForMinutes: 30 });
    home.unit.commandLag = SECOND;
    const command = home.setZone(5, { on: true });
    wrongForAMinute(home, ms);
    has(home.zone(1), { targetC: 23, overrideUntil: '2027-01-04T08:00:00.000+00:00' });
    has(home.zone(3), { on: true, timerUntil: '2027-01-04T06:30:00.000+00:00' });
    home.pass(2 * HOUR);
    assert.deepEqual([home.zone(1).on, home.zone(3).on, home.notices], [false, false, []]);
    assert.equal(home.outcomeOf(command).status, 'confirmed');
  }
});

test('a clock that runs past the end of Away, or past its start, changes neither', () => {
  for (const [edge, on] of [
    ['until', false],
    ['from', true],
  ]) {
    const home = simulatedHome();
    home.away({ [edge]: isoUtc(home.now + DAY) });
    wrongForAMinute(home, YEAR);
    assert.deepEqual([home.zone(1).on, home.state.away !== null], [on, true]);
  }
});

test('a clock that is set back does not bring back an Away that has ended', () => {
  const home = simulatedHome();
  home.away({ until: isoUtc(home.now + 2 * HOUR) });
  home.pass(HOUR);
  // This zone's return waits for its override, which outlasts the Away.
  home.setZone(3, { on: true });
  home.pass(2 * HOUR);
  home.step(-YEAR);
  home.pass(MINUTE);
  assert.deepEqual([home.zone(1).on, home.state.away], [true, null]);
  home.step(YEAR);
  home.pass(3 * HOUR);
  assert.deepEqual([home.zone(1).on, home.zone(3).on], [true, false]);
});

test('a server that starts hours behind leaves the zones alone, and raises no S01', () => {
  const home = simulatedHome();
  home.schedule(1, [['06:00', '08:00', 21]]);
  home.setZone(3, { runForMinutes: 30 });
  home.step(-5 * HOUR, restarted(true));
  home.pass(8 * MINUTE);
  home.step(5 * HOUR);
  home.pass(10 * MINUTE);
  assert.deepEqual([home.effects.messages.length, home.notices], [1, []]);
  assert.equal(home.zone(3).timerUntil, '2027-01-04T06:30:00.000+00:00');
});

test('a timer that was stored with the clock a year ahead still ends', () => {
  const home = simulatedHome();
  home.setZone(3, { runForMinutes: 30 });
  home.step(-YEAR, restarted(false));
  home.pass(31 * MINUTE);
  assert.deepEqual([home.zone(3).on, home.state.connection], [false, 'online']);
});
