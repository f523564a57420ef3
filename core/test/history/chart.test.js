import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR, MINUTE, historyView, outletIdOf } from '../../index.js';
import { has, refuses } from '../support/checks.js';
import { dropFor, scriptedHome, simulatedHome } from '../support/units.js';

const chartOf = (home, range) =>
  historyView(home.system, home.idOf(1), range, home.effects.samples, home.host);

const marksOf = (home, range) =>
  chartOf(home, range).flatMap(({ at, outletChanges }) =>
    outletChanges.map(({ name, fromPct, toPct }) => [at.slice(11, 16), name, fromPct, toPct]),
  );

test('a chart has a point for every step, and a gap where the unit was away', () => {
  const home = scriptedHome({ ambientC: 20 });
  home.pass(5 * MINUTE);
  dropFor(home, 15 * MINUTE);
  const points = chartOf(home, '24h');
  assert.equal(points.length, 144);
  assert.deepEqual(
    points.slice(-3).map(({ ambientC, call }) => [ambientC, call]),
    [
      [20, 'heat'],
      [null, null],
      [20, 'heat'],
    ],
  );
});

test('a longer step averages the readings that there were', () => {
  const home = scriptedHome({ ambientC: 20 });
  home.unit.reads(5, 20);
  home.unit.reads(10, null, 21);
  has(chartOf(home, '7d').at(-1), { ambientC: 20.5, targetC: 21, callingShare: 0.33 });
  home.pass(HOUR);
  assert.equal(chartOf(home, '30d').length, 360);
});

test('an unknown range is refused', () => {
  refuses(() => chartOf(scriptedHome(), 'constructor'), 'invalid', /24h, 7d, 30d/);
});

test('a cold spell shows in the lowest reading of a long step', () => {
  const home = scriptedHome({ ambientC: 18 });
  home.unit.reads(5, 18);
  home.unit.reads(20, 11, 4, 3, 10, 17);
  has(chartOf(home, '30d').at(-1), { minC: 3, maxC: 18, ambientC: 9.8 });
});

test('a long step has the target that lasted longest, never an average of two', () => {
  const home = scriptedHome({ targetC: 21 });
  home.pass(35 * MINUTE);
  home.unit.hold(70, { targetC: 18 });
  has(chartOf(home, '30d').at(-1), { targetC: 18 });
});

test('a change of outlet is marked at once, and the mark stays where it was made', () => {
  const home = simulatedHome();
  home.pass(14 * MINUTE);
  home.setZone(1, { outlets: [{ outletId: outletIdOf(home.idOf(1), 2), outputPct: 30 }] });
  assert.deepEqual(marksOf(home, '24h'), [['06:10', 'Outlet 2', 80, 30]]);
  home.pass(HOUR);
  assert.deepEqual(marksOf(home, '24h'), [['06:10', 'Outlet 2', 80, 30]]);
  assert.deepEqual(marksOf(home, '30d'), [['06:00', 'Outlet 2', 80, 30]]);
});

test('an outlet that the equipment moves by itself is not marked', () => {
  const outlets = (outputPct) => [{ index: 1, outputPct, adjustable: false }];
  const home = scriptedHome({ outlets: outlets(100) });
  home.unit.hold(20, { outlets: outlets(35) });
  assert.deepEqual(marksOf(home, '24h'), []);
});
