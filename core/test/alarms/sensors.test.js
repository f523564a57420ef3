import assert from 'node:assert/strict';
import { test } from 'node:test';
import { scriptedHome } from '../support/units.js';

test('a zone that never had a sensor has no reading and no alarm', () => {
  for (const ambientC of [154.7, null]) {
    const home = scriptedHome({ ambientC });
    home.unit.hold(180);
    assert.deepEqual([home.zone(1).ambientC, home.notices], [null, []]);
  }
});

test('one wild reading is a gap in the samples, and no alarm', () => {
  const home = scriptedHome();
  home.unit.reads(9.75, 21);
  home.unit.reads(0.5, -295.6);
  home.unit.reads(15, 21);
  assert.deepEqual(
    home.effects.samples.map(({ zones }) => zones[0].ambientC),
    [21, null, 21],
  );
  assert.deepEqual(home.notices, []);
});

test('a jump of over 8 °C is believed once it repeats, and the battery is not blamed', () => {
  const home = scriptedHome({ on: false });
  home.unit.reads(0, 29.1);
  assert.equal(home.zone(1).ambientC, null);
  home.unit.reads(0, 29.4);
  assert.equal(home.zone(1).ambientC, 29.4);
  home.unit.hold(30);
  assert.deepEqual(home.notices, []);
});

test('wild readings are not believed if they differ, or have a good one between them', () => {
  const home = scriptedHome({ on: false });
  for (const ambientC of [2, 40, 2, 21, 2]) {
    home.unit.reads(0, ambientC);
    assert.equal(home.zone(1).ambientC, ambientC === 21 ? 21 : null);
  }
});

for (const [code, readings] of [
  ['Z06', [28, 34, 41, 48, 54, 60, 66]],
  ['Z05', [14, 7, 0, -7, -14, -20]],
]) {
  test(`a room that goes steadily to ${readings.at(-1)} °C raises ${code}, and keeps its reading`, () => {
    const home = scriptedHome({ on: false });
    home.unit.reads(2, ...readings);
    home.unit.hold(30);
    assert.deepEqual([home.zone(1).ambientC, home.notices], [readings.at(-1), [code]]);
  });
}

for (const code of ['E01', 'E02']) {
  test(`${code} in a zone is its one alarm, and Z01 follows only if the reading stays away`, () => {
    const home = scriptedHome();
    home.unit.hold(60, { ambientC: null }, { faults: [{ code, zone: 1 }] });
    assert.deepEqual(home.notices, [code]);
    home.unit.hold(10, {}, { faults: [] });
    assert.deepEqual(home.active, ['Z01']);
  });
}

test('a dead battery that reads −19 raises Z01 after 10 minutes, and never frost', () => {
  const home = scriptedHome();
  home.unit.reads(9.5, -19);
  assert.deepEqual(home.notices, []);
  home.unit.hold(0.5);
  assert.equal(home.textOf('Z01').message, 'Last reading 21.0 °C at 06:00.');
  home.unit.hold(180);
  assert.deepEqual(home.notices, ['Z01']);
  home.unit.reads(0, 20.8);
  assert.deepEqual(home.active, []);
});

test('Z02 is raised by one value for 24 hours, not by less, and ends when it moves', () => {
  const home = scriptedHome();
  home.unit.hold(24 * 60 - 1);
  assert.deepEqual(home.notices, []);
  home.unit.hold(1);
  assert.match(home.textOf('Z02').message, /exactly 21.0 °C for 24 h/);
  home.unit.reads(0, 21.1);
  assert.deepEqual(home.active, []);
});

function cycleHeat(home, hours) {
  for (let hour = 0; hour < hours; hour++) {
    home.unit.hold(20, { demand: 'heat' });
    home.unit.hold(40, { demand: null });
  }
}

test('a thermostat that holds 68 °F for a day while the heat cycles is not stuck', () => {
  const home = scriptedHome({ ambientC: 20, targetC: 20 });
  cycleHeat(home, 26);
  assert.deepEqual(home.notices, []);
});

test('a sensor that shows tenths and holds one for a day is stuck, though the heat cycles', () => {
  const home = scriptedHome({ ambientC: 20.1, targetC: 20 });
  home.unit.reads(0, 20);
  cycleHeat(home, 25);
  assert.deepEqual(home.notices, ['Z02']);
});

test('a sensor with coarse steps is given three days', () => {
  const home = scriptedHome({ ambientC: 20.6, on: false });
  home.unit.reads(72 * 60 - 1, 20);
  assert.deepEqual(home.notices, []);
  home.unit.hold(1);
  assert.deepEqual(home.notices, ['Z02']);
});
