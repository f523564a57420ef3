import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  fitTarget,
  formatDegrees,
  formatTemperature,
  holdableTargets,
  stepTarget,
  targetFromTempUnit,
  targetStops,
} from '../index.js';
import { forAll } from './support/checks.js';
import { scriptedHome } from './support/units.js';

test('every whole °F from 50 to 86 reads back the same, and steps by one', () => {
  for (let degrees = 50; degrees <= 86; degrees++) {
    const targetC = targetFromTempUnit(degrees, 'F');
    assert.equal(formatTemperature(targetC, 'F'), `${degrees} °F`);
    assert.equal(
      stepTarget(targetC, 1, null, 'F'),
      degrees < 86 ? targetFromTempUnit(degrees + 1, 'F') : null,
    );
  }
  assert.equal(targetStops(null, 'F').length, 37);
});

test('a missing reading is never shown as 0', () => {
  assert.deepEqual([formatDegrees(null, 'F'), formatTemperature(null, 'C')], ['–', '–']);
  assert.equal(formatTemperature(-0.04, 'C'), '0.0 °C');
});

test('the stepper moves to the next value that the equipment holds', () => {
  const range = { minC: 16, maxC: 32, stepC: 1 };
  const steps = [
    [21, 1],
    [21.3, -1],
    [32, -1],
    [30, 1],
    [16, -1],
  ];
  assert.deepEqual(
    steps.map(([from, way]) => stepTarget(from, way, range, 'C')),
    [22, 21, 30, null, null],
  );
});

test('any range that a unit reports leaves a target that we can send', () => {
  const tenths = (min, max) => fc.integer({ min, max }).map((value) => value / 10);
  const ranges = fc.record({ minC: tenths(-250, 400), maxC: tenths(0, 400), stepC: tenths(0, 60) });
  forAll(ranges, (reported) => {
    const { targetRange } = scriptedHome({ targetRange: reported }).zone(1);
    const fitted = fitTarget(21, targetRange);
    assert.ok(fitted >= 10 && fitted <= 30 && fitted % 0.5 === 0);
    assert.ok(holdableTargets(targetRange).includes(fitted));
  });
});
