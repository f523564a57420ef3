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

test('a jump of over 8 °C is believed only once the last good reading is 15 minutes old', () => {
  const home = scriptedHome({ on: false });
  home.unit.reads(14.5, 29.1);
  assert.equal(home.zone(1).ambientC, null);
  home.unit.hold(0.5);
  assert.equal(home.zone(1).ambientC, 29.1);
});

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

for (const [code, limitC, side] of [
  ['Z05', 5, -1],
  ['Z06', 35, 1],
]) {
  const beyond = (degrees) => limitC + side * degrees;

  test(`${code} is raised after 15 minutes beyond ${limitC} °C with power off, and clears 2 °C inside`, () => {
    const home = scriptedHome({ ambientC: beyond(0.1) }, { power: false });
    home.unit.hold(15);
    home.unit.reads(30, beyond(-1.9), null);
    assert.equal(home.history[0].severity, 'fault');
    assert.ok(home.active.includes(code));
    home.unit.reads(0, beyond(-2));
    assert.deepEqual(home.active, []);
  });

  test(`${code} is not raised at ${limitC} °C, nor by 14 minutes beyond it`, () => {
    const home = scriptedHome({ ambientC: limitC }, { power: false });
    home.unit.hold(60);
    home.unit.reads(14, beyond(1), limitC, beyond(1));
    assert.deepEqual(home.notices, []);
  });
}
