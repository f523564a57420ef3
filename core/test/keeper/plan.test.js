import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  DAY,
  HOUR,
  MAX_MESSAGE_BYTES,
  MINUTE,
  SECOND,
  createEquipment,
  planRemoval,
  readReport,
} from '../../index.js';
import { calendarFrom, offsetsFrom } from '../../plan/offsets.js';
import { forAll, has, spoiled } from '../support/checks.js';
import { offsetIn } from '../support/home.js';
import { keepingHome } from '../support/keeping-unit.js';
import { dropFor, simulatedHome } from '../support/units.js';

function morningHome(options) {
  const home = keepingHome(options);
  home.schedule(3, [['07:00', '08:00', 22]]);
  return home;
}

const logOf = (home) =>
  home.effects.activity.map(
    ({ at, source }) => `${new Date(at).toISOString().slice(11, 16)} ${source}`,
  );

test('the state says whether the unit has the latest plan', () => {
  assert.equal(simulatedHome().state.planOnUnit, null);
  const home = morningHome();
  assert.equal(home.state.planOnUnit, 'current');
  home.unit.connected = false;
  home.away({});
  assert.equal(home.state.planOnUnit, 'behind');
  dropFor(home, MINUTE);
  home.pass(0);
  assert.deepEqual([home.state.planOnUnit, home.zone(1).on], ['current', false]);
});

test('what a unit did while it was cut off is logged at its time, under its cause', () => {
  const home = morningHome();
  home.setZone(5, { runForMinutes: 30 });
  home.unit.connected = false;
  home.pass(90 * MINUTE);
  home.unit.atWall({ zones: [{ index: 3, targetC: 25 }] });
  dropFor(home, 10 * MINUTE);
  home.pass(MINUTE);
  assert.deepEqual(logOf(home), ['06:00 app', '06:30 timer', '07:00 schedule', '07:30 wall']);
  has(home.zone(3), { targetC: 25, overrideUntil: '2027-01-04T08:00:00.000+00:00' });
  assert.deepEqual([home.unit.latest.plan.log, home.active], [[], []]);
});

test('a timer ends, or stays ended, if the link is cut just after its command', () => {
  const home = keepingHome();
  home.setZone(5, { runForMinutes: 30 });
  const zones = [
    { zoneId: home.idOf(3), runForMinutes: 30 },
    { zoneId: home.idOf(5), on: true },
  ];
  home.send({ type: 'command', kind: 'zones', payload: { zones } });
  home.unit.connected = false;
  home.pass(MINUTE);
  home.unit.own.restart();
  assert.equal(home.unit.zone(3).on, true);
  home.pass(30 * MINUTE);
  assert.deepEqual([home.unit.zone(3).on, home.unit.zone(5).on], [false, true]);
});

test('a restart does not bring back a timer’s end that is done', () => {
  const home = keepingHome();
  home.setZone(3, { runForMinutes: 30 });
  home.pass(HOUR);
  home.setZone(3, { on: true });
  home.unit.connected = false;
  home.unit.own.restart();
  home.pass(MINUTE);
  assert.equal(home.unit.zone(3).on, true);
});

test('a restart applies only the changes not yet done', () => {
  const home = morningHome();
  home.unit.connected = false;
  home.pass(HOUR + MINUTE);
  home.unit.own.restart((equipment) => ({
    ...createEquipment('ducted'),
    clockMs: equipment.clockMs,
  }));
  home.pass(10 * MINUTE);
  assert.equal(home.unit.zone(3).on, false);
});

test('the server steps in after 15 s where the unit has not', () => {
  const home = morningHome();
  home.pass(HOUR + MINUTE);
  home.unit.own.restart(() => createEquipment('ducted'));
  home.pass(15 * SECOND - 1);
  assert.equal(home.zone(3).on, false);
  home.pass(1);
  assert.equal(home.zone(3).on, true);
});

test('with no server a restart goes on from the stored time, and the server’s replaces any', () => {
  const home = morningHome();
  home.pass(HOUR);
  home.unit.connected = false;
  home.unit.clockErrorMs = -20 * 365 * DAY;
  home.unit.own.restart();
  assert.equal(home.unit.latest.plan.time, home.now);
  home.unit.clockErrorMs = 5 * HOUR;
  dropFor(home, MINUTE);
  home.pass(0);
  assert.deepEqual([home.unit.latest.plan.time, home.zone(3).on], [home.now, true]);
});

test('an idle unit stores only its time, once an hour', () => {
  const saves = [];
  const home = keepingHome({ onSave: (kind) => saves.push(kind) });
  saves.length = 0;
  home.setZone(3, { on: true });
  home.pass(3 * HOUR);
  assert.deepEqual(saves, ['progress', 'progress', 'progress']);
});

test('the largest plan fits a packet', () => {
  const factory = createEquipment('ducted');
  const zones = Array.from({ length: 8 }, (_, at) => ({ ...factory.zones[0], index: at + 1 }));
  const home = keepingHome({ equipment: { ...factory, zones } });
  const day = ['01', '07', '13', '19'].map((hour) => [`${hour}:00`, `${hour}:45`, 20.5, 25.5]);
  home.away({ from: '2027-02-01T10:00', until: '2027-03-01T10:00', heatC: 12.5, coolC: 28.5 });
  for (const { index } of zones) home.schedule(index, day);
  for (const { index } of zones) home.setZone(index, { runForMinutes: 30 });
  const sizes = home.effects.messages.map((message) => JSON.stringify(message).length);
  assert.ok(Math.max(...sizes) < MAX_MESSAGE_BYTES / 4);
  assert.equal(home.state.planOnUnit, 'current');
});

test('a plan that cannot be read is refused, and the old one stays', () => {
  const home = morningHome();
  home.unit.connected = false;
  const message = home.effects.messages.at(-1);
  let refused = 0;
  let count = 0;
  forAll(spoiled(message.plan.copy), (copy) => {
    const { plan } = home.unit.own.stored;
    home.unit.own.receive({ ...message, id: `bad${++count}`, plan: { ...message.plan, copy } });
    if (home.unit.latest.result.ok) return;
    refused += 1;
    assert.match(home.unit.latest.result.reason, /^Plan refused/);
    assert.equal(home.unit.own.stored.plan, plan);
  });
  assert.ok(refused > 100);
});

test('nothing in a report’s plan can break the server', () => {
  const home = morningHome();
  home.unit.connected = false;
  home.unit.atWall({ zones: [{ index: 3, on: true }] });
  const guard = {
    heating: [3],
    held: [3],
    putBack: { mode: 'cool', zones: [{ index: 3, on: false }] },
  };
  const { system } = home;
  forAll(spoiled({ ...home.unit.latest.plan, guard }), (plan) => {
    home.system = system;
    home.hear({ ...home.unit.latest, plan });
    assert.equal(home.zone(3).on, true);
  });
});

test('a unit whose system is gone follows its plan no more', () => {
  const home = morningHome();
  home.unit.connected = false;
  home.unit.own.receive(planRemoval(readReport(home.unit.latest), 'removal'));
  home.unit.own.restart();
  home.pass(HOUR + MINUTE);
  assert.equal(home.unit.zone(3).on, false);
  assert.equal(planRemoval(readReport(home.unit.latest), 'again'), null);
});

test('a unit’s offsets match the calendar for 400 days', () => {
  const now = Date.parse('2027-01-04T06:00Z');
  for (const timeZone of ['Europe/Rome', 'Australia/Lord_Howe', 'Africa/Casablanca']) {
    const offsetAt = offsetIn(timeZone);
    const offsets = offsetsFrom(now, offsetAt);
    const days = Array.from({ length: 401 }, (_, day) => now + day * DAY);
    const instants = [...days, ...offsets.flatMap(([from]) => [from - 1, from])];
    assert.deepEqual(instants.map(calendarFrom(offsets)), instants.map(offsetAt));
  }
});

test('a report fits a packet however much has happened in a cut', () => {
  const factory = createEquipment('ducted');
  const eight = (item) => Array.from({ length: 8 }, (_, at) => ({ ...item, index: at + 1 }));
  const zones = eight({ ...factory.zones[0], outlets: eight(factory.zones[0].outlets[0]) });
  const home = keepingHome({ equipment: { ...factory, zones } });
  home.unit.connected = false;
  for (let outputPct = 0; outputPct < 70; outputPct++) {
    home.unit.atWall({ zones: eight({ outlets: eight({ outputPct }) }) });
  }
  assert.ok(JSON.stringify(home.unit.latest).length < MAX_MESSAGE_BYTES);
  assert.equal(home.unit.latest.plan.log.at(-1).n, 70);
});

test('of two unanswered timers, the one that the unit took counts', () => {
  const home = keepingHome();
  home.send({
    type: 'command',
    kind: 'zones',
    payload: { zones: [{ zoneId: home.idOf(3), runForMinutes: 30 }] },
  });
  home.unit.connected = false;
  home.setZone(3, { runForMinutes: 240 });
  dropFor(home, MINUTE);
  assert.equal(home.zone(3).timerUntil, '2027-01-04T06:30:00.000+00:00');
});
