import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR, MINUTE, inTempUnit, roundTo, setHeaterDead, toCelsius } from '../../index.js';
import { dropFor, simulatedHome } from '../support/units.js';
import { ductedHome, minutesUntil } from './house.js';

const SENSORS = Object.entries({
  tenths: (ambientC) => roundTo(ambientC, 10),
  'half degrees': (ambientC) => roundTo(ambientC, 2),
  'whole °F': (ambientC) => toCelsius(Math.round(inTempUnit(ambientC, 'F'))),
});

function passUntilCalling(home, calling) {
  while (home.house.rooms[0].calling !== calling) home.pass(MINUTE);
}

/** A home whose first room has been learned, and is idle. */
function knownHome(settings) {
  const home = ductedHome(settings);
  while (!(home.system.zones[0].learned?.[home.system.mode].hours >= 3)) home.pass(10 * MINUTE);
  passUntilCalling(home, false);
  return home;
}

function failAtNextCall(home) {
  home.house.rate = 0;
  passUntilCalling(home, true);
  return minutesUntil(home, 'Z03');
}

for (const [sensor, read] of SENSORS) {
  for (const mode of ['heat', 'cool']) {
    test(`equipment that fails to ${mode} is noticed within the hour, by a sensor of ${sensor}`, () => {
      const minutes = failAtNextCall(knownHome({ mode, read }));
      assert.ok(minutes >= 25 && minutes <= 60, `${minutes} minutes`);
    });
  }

  test(`a defrost that costs 0.8 °C raises nothing, by a sensor of ${sensor}`, () => {
    const home = knownHome({ read });
    // Each comes at another point of a call, the first at its very start.
    for (const minutes of [0, 10, 5, 0]) {
      passUntilCalling(home, true);
      home.pass(minutes * MINUTE);
      home.house.rate = -4;
      home.pass(10 * MINUTE);
      home.house.rate = 3;
      home.pass(HOUR);
    }
    assert.deepEqual(home.notices, []);
  });

  test(`a duct shared with more rooms than usual raises nothing, by a sensor of ${sensor}`, () => {
    const cold = { on: false, ambientC: 14 };
    const home = knownHome({ read, rate: 5, rooms: [{ extraRate: -0.7 }, cold, cold, cold, cold] });
    for (const room of home.house.rooms) room.on = true;
    home.pass(6 * HOUR);
    assert.ok(home.zone(1).ambientC <= 19);
    assert.deepEqual(home.notices, []);
  });
}

test('a heater that dies in a well insulated house is noticed within the hour', () => {
  const minutes = failAtNextCall(knownHome({ lossPerHour: 0.015, rate: 1.5 }));
  assert.ok(minutes <= 60, `${minutes} minutes`);
});

test('a heater that dies while the room is warming up is noticed within the hour', () => {
  const home = knownHome();
  home.house.rooms[0].targetC = 24;
  home.pass(30 * MINUTE);
  assert.ok(failAtNextCall(home) <= 60);
});

test('a dead heater is noticed in each room, though they all come to call at once', () => {
  const home = knownHome({ rate: 6, rooms: [{}, { ambientC: 21.3 }, { ambientC: 20.8 }] });
  home.pass(6 * HOUR);
  assert.ok(failAtNextCall(home) <= 60);
  home.pass(HOUR);
  assert.deepEqual(home.active, ['Z03', 'Z03', 'Z03']);
});

test('the evidence compares the room with its usual self, and stays up to date', () => {
  const home = knownHome();
  failAtNextCall(home);
  assert.match(
    home.textOf('Z03').message,
    /^Usually gains 2.\d °C an hour; lost 0.4 °C in 3\d min/,
  );
  home.pass(2 * HOUR);
  assert.match(
    home.textOf('Z03').message,
    /lost 1.\d °C in 2 h 3\d min.*latest reading is 18.\d °C/,
  );
});

test('a repair ends the alarm long before the target, and the failure is not learned as usual', () => {
  const home = knownHome();
  const { rate } = home.system.zones[0].learned.heat;
  failAtNextCall(home);
  home.pass(3 * HOUR);
  home.house.rate = 3;
  home.pass(30 * MINUTE);
  assert.deepEqual(home.active, []);
  assert.ok(home.zone(1).ambientC < 20);
  passUntilCalling(home, false);
  assert.equal(home.system.zones[0].learned.heat.rate, rate);
  assert.ok(failAtNextCall(home) <= 60);
});

for (const hours of [0, 24]) {
  test(`the simulator’s heater, failed after ${hours} hours, has no alarm an hour after its repair`, () => {
    const home = simulatedHome();
    home.pass(hours * HOUR);
    home.unit.change(setHeaterDead, true);
    home.pass(6 * HOUR);
    assert.deepEqual(home.active, ['Z03', 'Z03', 'Z03']);
    home.unit.change(setHeaterDead, false);
    home.pass(HOUR);
    assert.deepEqual(home.active, []);
  });
}

for (const outputPct of [0, 10, 20, 30, 50]) {
  test(`an outlet turned down to ${outputPct}% raises nothing`, () => {
    const home = knownHome({ outsideC: 12 });
    home.house.rooms[0].outputPct = outputPct;
    home.pass(20 * HOUR);
    assert.deepEqual(home.notices, []);
  });
}

test('a dead heater behind a turned-down outlet is noticed once the room is 5 °C short', () => {
  const home = knownHome();
  home.house.rooms[0].outputPct = 20;
  failAtNextCall(home);
  assert.equal(home.zone(1).ambientC, 16);
});

test('a room is learned afresh at its new outlet setting', () => {
  const home = knownHome();
  home.house.rooms[0].outputPct = 50;
  home.pass(8 * HOUR);
  passUntilCalling(home, false);
  assert.ok(failAtNextCall(home) <= 60);
  assert.match(home.textOf('Z03').message, /^Usually gains 0.[78] °C/);
});

test('the long climb after a power cut raises nothing, and does not dull the rule', () => {
  const home = knownHome();
  passUntilCalling(home, true);
  home.house.rate = 0;
  dropFor(home, 8 * HOUR);
  home.house.rate = 3;
  passUntilCalling(home, false);
  assert.deepEqual(home.notices, ['S01']);
  assert.ok(failAtNextCall(home) <= 60);
});

test('a resting compressor raises nothing', () => {
  const home = knownHome();
  passUntilCalling(home, true);
  home.house.resting = true;
  home.pass(HOUR);
  home.house.resting = false;
  home.pass(HOUR);
  assert.deepEqual(home.notices, []);
});

test('equipment that is too weak each afternoon is announced twice, and again when it dies', () => {
  const home = knownHome({ mode: 'cool' });
  const weakDay = () => {
    home.house.rate = 0.7;
    home.pass(8 * HOUR);
    home.house.rate = 3;
    home.pass(16 * HOUR);
  };
  for (let day = 0; day < 4; day++) weakDay();
  assert.deepEqual([home.notices.length, home.active], [2, ['Z03']]);
  assert.match(home.textOf('Z03').message, /keeps happening/);
  home.house.rate = 0;
  home.pass(3 * HOUR);
  assert.equal(home.notices.length, 3);
});
