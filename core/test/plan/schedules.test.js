import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR, MINUTE, SECOND, scheduleView } from '../../index.js';
import { has, refuses } from '../support/checks.js';
import { offsetIn } from '../support/home.js';
import { dropFor, quirkFirstZone, simulatedHome } from '../support/units.js';

function morningHome(options) {
  const home = simulatedHome('ducted', options);
  home.schedule(1, [['07:00', '10:00', 22]]);
  return home;
}

const switchingsOf = (home) =>
  home.effects.activity.map(({ at, changes }) => [new Date(at).toISOString(), changes[0].value]);

test('a zone is off outside its slots, and on at the slot’s target inside them', () => {
  const home = morningHome();
  assert.equal(home.zone(1).on, false);
  home.pass(HOUR);
  has(home.zone(1), { on: true, targetC: 22, overrideUntil: null });
  assert.equal(home.lastActivity.source, 'schedule');
  home.pass(3 * HOUR);
  assert.equal(home.zone(1).on, false);
  assert.equal(home.effects.messages.length, 3);
});

test('slots that touch at midnight leave no off moment', () => {
  const home = simulatedHome('floor', { start: '2027-01-04T23:00Z' });
  home.schedule(1, [
    ['22:00', '00:00', 21],
    ['00:00', '06:00', 18],
  ]);
  home.pass(2 * HOUR);
  assert.deepEqual(
    switchingsOf(home).map(([, on]) => on),
    [true, true],
  );
  assert.equal(home.zone(1).targetC, 18);
});

test('a slot starts by the home’s clock on both days when the clocks change', () => {
  for (const [day, hour] of [
    ['2027-03-28', '05'],
    ['2027-10-31', '06'],
  ]) {
    const home = morningHome({ start: `${day}T00:00Z`, timeZone: 'Europe/Rome' });
    home.pass(7 * HOUR);
    assert.deepEqual(switchingsOf(home)[1], [`${day}T${hour}:00:00.000Z`, true]);
  }
});

test('a slot in the skipped hour does not run, and one in the repeated hour runs once', () => {
  for (const [day, runs] of [
    ['2027-03-28', 0],
    ['2027-10-31', 1],
  ]) {
    const home = simulatedHome('floor', { start: `${day}T00:00Z`, timeZone: 'Europe/Rome' });
    home.schedule(3, [['02:10', '02:40', 21]]);
    home.pass(3 * HOUR);
    assert.equal(switchingsOf(home).filter(([, on]) => on).length, runs);
  }
});

test('a slot applies within a minute of a 30 s drop across its start', () => {
  const home = morningHome();
  home.pass(HOUR - 15 * SECOND);
  dropFor(home, 30 * SECOND);
  home.pass(MINUTE);
  assert.equal(home.zone(1).on, true);
});

test('what is wanted is worked out afresh when the unit returns', () => {
  const home = simulatedHome();
  home.schedule(3, [
    ['07:00', '08:00', 25],
    ['08:00', '10:00', 20],
  ]);
  dropFor(home, 3 * HOUR);
  assert.deepEqual(
    home.effects.messages.map(({ set }) => set),
    [{ zones: [{ index: 3, on: true, targetC: 20 }] }],
  );
});

test('an edge that passed while the host was down is made up', () => {
  const home = morningHome();
  home.sleep(2 * HOUR);
  home.pass(30 * SECOND);
  assert.equal(home.zone(1).on, true);
});

test('an edge waits for the zone’s pending command', () => {
  const home = morningHome();
  home.pass(HOUR - SECOND);
  home.unit.commandLag = 3 * SECOND;
  home.setZone(1, { on: true, targetC: 25 });
  home.pass(5 * MINUTE);
  has(home.zone(1), { targetC: 25, overrideUntil: '2027-01-04T10:00:00.000+00:00' });
});

test('a slot’s target is fitted to what the equipment holds', () => {
  const home = simulatedHome();
  quirkFirstZone(home, { targetRange: { minC: 16, maxC: 28, stepC: 1 } });
  home.schedule(1, [['06:00', '10:00', 12.5]]);
  assert.equal(home.zone(1).targetC, 16);
});

test('a schedule needs a slot to be on, and goes off with its last one', () => {
  const home = morningHome();
  refuses(() => home.schedule(2, []), 'invalid', /Add a time slot first/);
  home.schedule(1, []);
  has(scheduleView(home.system, home.idOf(1)), { enabled: false, slots: [], version: 2 });
});

test('a schedule that is off does nothing', () => {
  const home = simulatedHome('floor');
  home.schedule(1, [['07:00', '10:00', 22]], { enabled: false });
  home.pass(DAY / 4);
  assert.deepEqual(home.effects.messages, []);
});

test('a save over someone else’s newer one is refused', () => {
  const home = morningHome();
  refuses(() => home.schedule(1, [['08:00', '09:00', 20]], { version: 0 }), 'stale_version');
});

test('a new time zone moves the schedule at once', () => {
  const home = morningHome();
  home.offsetAt = offsetIn('Europe/Athens');
  home.send({ type: 'editSystem', timeZone: 'Europe/Athens' });
  home.pass(0);
  assert.equal(home.zone(1).on, true);
  home.pass(2 * HOUR);
  assert.equal(home.zone(1).on, false);
});

test('a cooling target serves cool and dry, and a slot without one uses its target', () => {
  const home = simulatedHome();
  home.schedule(1, [['06:00', '10:00', 16, 26]]);
  home.schedule(2, [['06:00', '10:00', 16]]);
  for (const [mode, targetC] of Object.entries({ cool: 26, heat: 16, dry: 26 })) {
    home.command('mode', { mode });
    assert.deepEqual([home.zone(1).targetC, home.zone(2).targetC], [targetC, 16]);
  }
  assert.equal(home.zone(2).lacksCoolTargets, true);
  home.send({ type: 'addCoolTargets', coolTargetC: 24 });
  home.pass(0);
  has(home.zone(2), { targetC: 24, lacksCoolTargets: false });
  has(home.zone(1), { targetC: 26, scheduleVersion: 1 });
});

test('a schedule is copied to all the chosen zones, or to none', () => {
  const home = morningHome();
  const copy = (indexes, versions) =>
    home.send({
      type: 'copySchedule',
      zoneId: home.idOf(1),
      zoneIds: indexes.map((index) => home.idOf(index)),
      versions,
    });
  refuses(() => copy([2, 8]), 'not_found');
  refuses(() => copy([2, 3], { [home.idOf(3)]: 4 }), 'stale_version');
  assert.equal(home.zone(2).scheduleEnabled, false);
  copy([2, 3]);
  home.pass(HOUR);
  for (const index of [2, 3]) has(home.zone(index), { on: true, targetC: 22 });
});

test('a zone’s next change passes over edges that change nothing', () => {
  const home = simulatedHome();
  home.schedule(1, [
    ['06:00', '07:00', 21],
    ['07:00', '08:00', 21],
  ]);
  home.setZone(3, { runForMinutes: 30 });
  assert.deepEqual(
    [1, 2, 3].map((index) => home.zone(index).next),
    [
      { at: '2027-01-04T08:00:00.000+00:00', on: false, targetC: null },
      null,
      { at: '2027-01-04T06:30:00.000+00:00', on: false, targetC: null },
    ],
  );
});
