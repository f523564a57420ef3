import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR, MINUTE, SECOND, isoUtc, outletIdOf, scheduleView } from '../../index.js';
import { has, refuses } from '../support/checks.js';
import { dropFor, restartWith, simulatedHome } from '../support/units.js';

const SLOT_END = '2027-01-04T10:00:00.000+01:00';

/** It is 08:00 in Rome, within zone 1's slot. */
function scheduledHome() {
  const home = simulatedHome('ducted', { start: '2027-01-04T07:00Z', timeZone: 'Europe/Rome' });
  home.schedule(1, [
    ['07:00', '10:00', 21],
    ['18:00', '22:00', 20],
  ]);
  return home;
}

test('an override lasts to the slot’s end by the home’s clock', () => {
  const home = scheduledHome();
  home.setZone(1, { targetC: 23 });
  assert.equal(Date.parse(home.zone(1).overrideUntil), Date.parse('2027-01-04T09:00Z'));
  home.pass(2 * HOUR - 1);
  has(home.zone(1), { on: true, targetC: 23 });
  home.pass(1);
  has(home.zone(1), { on: false, overrideUntil: null });
});

test('between slots an override lasts to the next start', () => {
  const home = scheduledHome();
  home.pass(3 * HOUR);
  home.setZone(1, { on: true });
  assert.equal(home.zone(1).overrideUntil, '2027-01-04T18:00:00.000+01:00');
});

test('resuming, undoing and editing the schedule each restore the slot’s target', () => {
  for (const end of [
    (home) => home.command('resume', { zoneId: home.idOf(1) }),
    (home) => home.setZone(1, { on: true, followSchedule: true }),
    (home) => home.schedule(1, [['07:00', '11:00', 21]]),
  ]) {
    const home = scheduledHome();
    home.setZone(1, { on: false, targetC: 23 });
    end(home);
    has(home.zone(1), { on: true, targetC: 21, overrideUntil: null });
  }
});

test('an override starts only when its command is confirmed', () => {
  const home = scheduledHome();
  home.unit.commandLag = SECOND;
  home.setZone(1, { on: false });
  assert.equal(home.zone(1).overrideUntil, null);
  home.pass(SECOND);
  assert.equal(home.zone(1).overrideUntil, SLOT_END);
});

test('an outlet and the power switch start no override', () => {
  const home = scheduledHome();
  home.setZone(1, { outlets: [{ outletId: outletIdOf(home.idOf(1), 1), outputPct: 50 }] });
  home.command('power', { power: false });
  home.pass(MINUTE);
  has(home.zone(1), { targetC: 21, overrideUntil: null });
  home.pass(11 * HOUR);
  assert.equal(home.state.power, false);
});

test('a change at the wall is an override, unless the target moved with the mode', () => {
  const home = scheduledHome();
  home.unit.atWall({ mode: 'cool', zones: [{ index: 1, targetC: 26 }] });
  assert.equal(home.zone(1).overrideUntil, null);
  home.unit.atWall({ zones: [{ index: 1, targetC: 24 }] });
  assert.equal(home.zone(1).overrideUntil, SLOT_END);
});

test('after a restart the schedule is applied again', () => {
  const home = scheduledHome();
  restartWith(home, { zones: [{ index: 1, on: false, targetC: 17 }] });
  has(home.zone(1), { on: true, targetC: 21, overrideUntil: null });
});

test('a restart keeps an override that it left standing, and ends one that it wiped', () => {
  const home = scheduledHome();
  home.setZone(1, { targetC: 23 });
  restartWith(home, { zones: [] });
  has(home.zone(1), { targetC: 23, overrideUntil: SLOT_END });
  restartWith(home, { zones: [{ index: 1, on: false }] });
  has(home.zone(1), { on: true, targetC: 21, overrideUntil: null });
});

test('a timer turns a zone on, and off again on time', () => {
  const home = simulatedHome();
  home.setZone(3, { runForMinutes: 30 });
  home.pass(30 * MINUTE - 1);
  has(home.zone(3), { on: true, timerUntil: '2027-01-04T06:30:00.000+00:00' });
  home.pass(1);
  has(home.zone(3), { on: false, timerUntil: null });
  assert.equal(home.lastActivity.source, 'timer');
});

test('a timer outlasts slot edges, then hands back to the schedule', () => {
  const home = scheduledHome();
  home.passTo('2027-01-04T17:00+01:00');
  home.setZone(1, { runForMinutes: 120, targetC: 24 });
  home.pass(119 * MINUTE);
  assert.equal(home.zone(1).targetC, 24);
  home.pass(MINUTE);
  has(home.zone(1), { on: true, targetC: 20, timerUntil: null, overrideUntil: null });
});

test('a new target keeps a timer, and switching by hand ends it', () => {
  const home = simulatedHome();
  home.setZone(3, { runForMinutes: 60 });
  home.setZone(3, { targetC: 22 });
  assert.notEqual(home.zone(3).timerUntil, null);
  home.setZone(3, { on: true });
  home.pass(2 * HOUR);
  has(home.zone(3), { on: true, timerUntil: null });
});

test('a zone that goes off at the wall shows no time left', () => {
  const home = simulatedHome();
  home.setZone(3, { runForMinutes: 60 });
  home.unit.atWall({ zones: [{ index: 3, on: false }] });
  has(home.zone(3), { on: false, timerUntil: null });
});

test('a timer runs on after a power cut that left its zone off', () => {
  const home = simulatedHome();
  home.setZone(3, { runForMinutes: 60 });
  restartWith(home, { zones: [{ index: 3, on: false }] });
  has(home.zone(3), { on: true, controlledBy: 'timer' });
  home.pass(HOUR);
  assert.deepEqual([home.zone(3).on, home.notices], [false, []]);
});

test('a timer that ended while the unit was offline is honoured on its return', () => {
  const home = simulatedHome();
  home.setZone(3, { runForMinutes: 30 });
  dropFor(home, HOUR);
  home.pass(0);
  assert.equal(home.zone(3).on, false);
});

test('a timer can be put back with its old end, if that is still ahead', () => {
  const home = simulatedHome();
  home.setZone(3, { runUntil: isoUtc(home.now + 7 * MINUTE) });
  assert.equal(Date.parse(home.zone(3).timerUntil), home.now + 7 * MINUTE);
  for (const ms of [0, 5 * HOUR])
    refuses(() => home.setZone(3, { runUntil: isoUtc(home.now + ms) }), 'invalid');
});

test('saving another day’s slots leaves an override standing', () => {
  const home = scheduledHome();
  home.setZone(1, { targetC: 23 });
  const { slots } = scheduleView(home.system, home.idOf(1));
  home.send({ type: 'schedule', zoneId: home.idOf(1), enabled: true, slots: slots.slice(0, -1) });
  home.pass(MINUTE);
  has(home.zone(1), { targetC: 23, overrideUntil: SLOT_END });
});

test('an override passes midnight where two slots touch there with the same target', () => {
  const home = simulatedHome('ducted', { start: '2027-01-04T23:00Z' });
  home.schedule(1, [
    ['22:00', '24:00', 18],
    ['00:00', '06:00', 18],
  ]);
  home.schedule(2, [['00:00', '24:00', 18]]);
  for (const index of [1, 2]) home.setZone(index, { targetC: 20 });
  home.pass(2 * HOUR);
  has(home.zone(1), { targetC: 20, overrideUntil: '2027-01-05T06:00:00.000+00:00' });
  has(home.zone(2), { targetC: 18, next: null });
});
