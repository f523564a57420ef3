import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE, setHeaterDead } from '../../index.js';
import { has } from '../support/checks.js';
import { scriptedHome, simulatedHome } from '../support/units.js';

function coldRoomWithAlarm() {
  const home = scriptedHome({ ambientC: 17 });
  home.unit.hold(120);
  assert.deepEqual(home.active, ['Z03']);
  return home;
}

for (const [name, minutes, zone, system] of [
  ['a room 2 °C under target', 120, { ambientC: 19 }],
  ['a floor system', 240, { ambientC: 19 }, { type: 'floor' }],
  ['a room that does not cool', 120, { ambientC: 23, demand: 'cool' }, { mode: 'cool' }],
  [
    'a room whose unit has a fault',
    120,
    { ambientC: 19, demand: null },
    { faults: [{ code: 'E03' }] },
  ],
]) {
  test(`Z03 is raised for ${name} after ${minutes} minutes and no sooner`, () => {
    const home = scriptedHome(zone, system);
    home.unit.hold(minutes - 1);
    assert.ok(!home.notices.includes('Z03'));
    home.unit.hold(1);
    assert.equal(home.textOf('Z03').title, system?.mode ? 'Room not cooling' : 'Room not warming');
  });
}

for (const [name, zone, system] of [
  ['is 1.9 °C short', { ambientC: 19.1 }],
  ['is off', { ambientC: 17, on: false }],
  ['has no power', { ambientC: 17 }, { power: false }],
  ['is not calling, by the unit’s word', { ambientC: 17, demand: null }],
  ['is in fan mode', { ambientC: 17 }, { mode: 'fan' }],
  ['is above target in heat mode', { ambientC: 25 }],
]) {
  test(`Z03 is not raised for a room that ${name}`, () => {
    const home = scriptedHome(zone, system);
    home.unit.hold(300);
    assert.deepEqual(home.notices, []);
  });
}

test('0.3 °C in 2 hours is progress, and 0.2 °C is not', () => {
  const [warming, stalled] = [17.3, 17.2].map((ambientC) => {
    const home = scriptedHome({ ambientC: 17 });
    home.unit.reads(110, 17, ambientC);
    return home.notices;
  });
  assert.deepEqual([warming, stalled], [[], ['Z03']]);
});

test('a half-degree sensor that flickers does not pass for progress', () => {
  const home = scriptedHome({ ambientC: 17.5 });
  home.unit.reads(20, 17.5, 17, 17.5, 17, 17.5, 17);
  assert.deepEqual(home.notices, ['Z03']);
});

test('a room that slides from its target is announced as soon as it is 2 °C short', () => {
  const home = scriptedHome({ ambientC: 20.5 });
  home.unit.reads(45, 20.5, 20, 19.5);
  assert.deepEqual(home.notices, []);
  home.unit.reads(0, 19);
  assert.deepEqual(home.notices, ['Z03']);
});

test('hours spent just under one target do not count against a higher one', () => {
  const home = scriptedHome({ ambientC: 20.2 });
  home.unit.hold(300);
  home.unit.hold(119, { targetC: 24 });
  assert.deepEqual(home.notices, []);
  home.unit.hold(1);
  assert.deepEqual(home.notices, ['Z03']);
});

test('a dead heater is found in the second 90-minute slot, and stays one alarm', () => {
  const home = simulatedHome();
  home.unit.change(setHeaterDead, true);
  home.unit.atWall({ zones: [1, 2, 4].map((index) => ({ index, on: false })) });
  home.schedule(
    3,
    ['07', '12', '18'].map((hour) => [`${hour}:00`, `${Number(hour) + 1}:30`, 21]),
  );
  home.passTo('2027-01-04T12:00Z');
  assert.deepEqual(home.notices, []);
  home.pass(40 * MINUTE);
  has(home.history[0], { code: 'Z03', zoneId: home.idOf(3) });
  home.passTo('2027-01-04T20:00Z');
  assert.deepEqual([home.notices, home.active], [['Z03'], ['Z03']]);
  home.unit.change(setHeaterDead, false);
  home.setZone(3, { on: true });
  home.pass(240 * MINUTE);
  assert.deepEqual(home.active, []);
});

test('a room that warms a little and stalls again keeps its one alarm', () => {
  const home = coldRoomWithAlarm();
  home.unit.reads(150, 18, 18.5);
  assert.deepEqual([home.notices, home.active], [['Z03'], ['Z03']]);
});

test('Z03 ends at the target, and a later stall is announced afresh', () => {
  const home = coldRoomWithAlarm();
  home.unit.reads(30, 19, 21);
  assert.deepEqual(home.active, []);
  home.unit.hold(120, { targetC: 24 });
  assert.deepEqual(home.notices, ['Z03', 'Z03']);
});

test('Z03 ends after an hour just under the target, or two days of not being far short', () => {
  for (const [minutes, zone] of [
    [60, { ambientC: 20.6 }],
    [48 * 60, { on: false }],
  ]) {
    const home = coldRoomWithAlarm();
    home.unit.hold(minutes - 1, zone);
    assert.ok(home.active.includes('Z03'));
    home.unit.hold(1);
    assert.ok(!home.active.includes('Z03'));
  }
});

test('a room that falls 3 °C further while its alarm is open is announced again', () => {
  const home = coldRoomWithAlarm();
  home.unit.reads(60, 16, 15, 14.1);
  assert.deepEqual(home.notices, ['Z03']);
  home.unit.reads(60, 14, 13);
  assert.deepEqual([home.notices, home.active], [['Z03', 'Z03'], ['Z03']]);
  assert.match(home.textOf('Z03').message, /latest reading is 13\.0 °C/);
});
