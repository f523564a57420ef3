import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR } from '../../index.js';
import { scriptedHome } from '../support/units.js';
import { ductedHome, minutesUntil } from './house.js';

const CLIMB = [20, 21, 22, 23, 24, 25, 26, 27, 28, 29];

function climbingRoom(zone, system) {
  const home = scriptedHome({ ambientC: 20, targetC: 20, demand: null, ...zone }, system);
  home.unit.reads(45, ...CLIMB);
  return home;
}

for (const [name, zone] of [
  ['with no call', {}],
  ['where the unit tells no demand', { demand: undefined }],
  ['while it is switched off', { on: false }],
]) {
  test(`a room that climbs from its target of 20 to 29 °C ${name} raises Z07`, () => {
    const home = climbingRoom(zone);
    assert.deepEqual(home.notices, ['Z07']);
    assert.match(home.textOf('Z07').message, /target of 20.0 °C with no call for heat.*is 29.0 °C/);
  });
}

for (const [name, zone, system] of [
  ['the power is off', {}, { power: false }],
  ['the system is cooling', {}, { mode: 'cool' }],
  ['only the fan runs', {}, { mode: 'fan' }],
  ['it takes the duct’s spare air', { spill: true }],
]) {
  test(`a room that climbs to 29 °C raises no Z07 if ${name}`, () => {
    assert.deepEqual(climbingRoom(zone, system).notices, []);
  });
}

test('Z07 ends when the room has come back 2 °C, and not because it was switched off', () => {
  const home = climbingRoom();
  home.unit.hold(60, { on: false, ambientC: 27.1 }, { power: false });
  assert.match(home.textOf('Z07').message, /is 27.1 °C; the highest was 29.0 °C/);
  home.unit.reads(0, 27);
  assert.deepEqual(home.active, []);
});

for (const mode of ['heat', 'cool']) {
  test(`a damper that lets a room ${mode} to 5 °C past its target is noticed within a day`, () => {
    const home = ductedHome({ mode, rate: 4.2, lossPerHour: 0.2, rooms: [{ stuckOpen: true }] });
    assert.ok(minutesUntil(home, 'Z07') < 16 * 60);
    home.pass(6 * HOUR);
    assert.deepEqual(home.notices, ['Z07']);
  });
}

test('with no mode to tell, the last call says what an open damper would let in', () => {
  const home = ductedHome({ mode: 'cool' });
  home.unit.hold(180, {}, { mode: null });
  home.house.rooms[0].stuckOpen = true;
  minutesUntil(home, 'Z07');
  assert.match(home.textOf('Z07').message, /cooled far past/);
});

for (const [name, lossPerHour, ratesByHour] of [
  ['sun', 0.05, [0.5, 1, 1.5, 2, 2.2, 2.2, 2, 1.5, 1, 0.5]],
  ['sun on a well insulated house', 0.015, [0.3, 0.7, 1, 1.2, 1.2, 1, 0.7, 0.3]],
  ['cooking', 0.05, [3, 3, 2]],
]) {
  test(`${name} on three days in a row raises nothing`, () => {
    const home = ductedHome({ lossPerHour });
    for (let day = 0; day < 3; day++) {
      for (const extraRate of [...ratesByHour, 0]) {
        home.house.rooms[0].extraRate = extraRate;
        home.pass(HOUR);
      }
      assert.ok(home.zone(1).ambientC >= 24);
      home.pass(DAY - (ratesByHour.length + 1) * HOUR);
    }
    assert.deepEqual(home.notices, []);
  });
}

test('a lowered target, and mild weather that lifts the house slowly, raise nothing', () => {
  const home = scriptedHome({ ambientC: 20, targetC: 12, demand: null });
  home.unit.reads(4 * 60, ...Array.from({ length: 12 }, (_, step) => 20 + step / 2));
  assert.deepEqual(home.notices, []);
});

test('a room that is warmed by its neighbour, up to that one’s target, raises nothing', () => {
  const home = ductedHome({ rooms: [{}, { ambientC: 12, targetC: 10, extraRate: 0.8 }] });
  home.pass(DAY);
  assert.deepEqual(home.notices, []);
});

test('a cold front in cool mode raises nothing, where it takes every room along', () => {
  const home = ductedHome({ mode: 'cool', rooms: [{}, {}] });
  home.pass(2 * HOUR);
  home.house.outsideC = 10;
  home.pass(30 * HOUR);
  assert.ok(home.zone(1).ambientC < 13);
  assert.deepEqual(home.notices, []);
});

test('a cold front in cool mode raises nothing, where the equipment had long stood idle', () => {
  const home = ductedHome({ mode: 'cool' });
  for (const [outsideC, hours] of [
    [37, 2],
    [21, 6],
    [10, 30],
  ]) {
    home.house.outsideC = outsideC;
    home.pass(hours * HOUR);
  }
  assert.deepEqual(home.notices, []);
});

test('a stuck damper is noticed while its neighbour keeps to its target', () => {
  const home = ductedHome({ rooms: [{ stuckOpen: true, outputPct: 70 }, {}] });
  minutesUntil(home, 'Z07', 36);
  assert.deepEqual(
    home.history.map(({ code, zoneId }) => [code, zoneId]),
    [['Z07', home.idOf(1)]],
  );
});
