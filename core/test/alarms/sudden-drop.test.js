import assert from 'node:assert/strict';
import { test } from 'node:test';
import { scriptedHome } from '../support/units.js';

/** The notices for readings 10 minutes apart, in a room with a target of 21 °C. */
function noticesFor(readings, zone, system) {
  const home = scriptedHome({ ambientC: readings[0], ...zone }, system);
  home.unit.reads(10, ...readings);
  return home.notices;
}

for (const [name, readings] of [
  ['from under the target', [20, 19.3, 18.5]],
  ['from the target', [21, 20.2, 19.5]],
  ['from just above the target', [21.4, 20.7, 19.9]],
  ['across a missing reading', [21, null, 19.5]],
  ['while the room was warming', [18, 18.7, 19.4, 17.9]],
]) {
  test(`Z04 is raised by a fall of 1.5 °C in 20 minutes ${name}`, () => {
    assert.deepEqual(
      noticesFor(readings).filter((code) => code !== 'Z01'),
      ['Z04'],
    );
  });
}

for (const [name, ...room] of [
  ['a fall of 1.4 °C', [20, 19.3, 18.6]],
  ['a slower fall', [20.5, 20.1, 19.7, 19.3, 18.9, 18.5]],
  ['a fall that stays above the target', [25, 23, 21.5]],
  ['the warmth of a shower wearing off', [19.5, 23, 21, 19.3]],
  ['a zone that is off', [20, 18], { on: false }],
  ['a room that is being cooled', [22, 20], {}, { mode: 'cool' }],
]) {
  test(`Z04 is not raised by ${name}`, () => assert.deepEqual(noticesFor(...room), []));
}

test('Z04 counts the part of the fall that came before the unit began to call', () => {
  const home = scriptedHome({ ambientC: 21.2, demand: null });
  home.unit.reads(5, 21.2, 20.8);
  home.unit.hold(0, { ambientC: 19.7, demand: 'heat' });
  assert.match(home.textOf('Z04', 'F').message, /Fell 2.7 °F within 20 minutes.*67 °F/);
});

test('Z04 stays one alarm while the room falls, and ends when it recovers', () => {
  const home = scriptedHome();
  home.unit.reads(10, 21, 19, 17, 17.4);
  assert.deepEqual(home.active, ['Z04']);
  home.unit.reads(0, 17.5);
  assert.deepEqual([home.notices, home.active], [['Z04'], []]);
});
