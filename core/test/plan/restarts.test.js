import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '../../index.js';
import { restartWith, simulatedHome } from '../support/units.js';

const named = (home) =>
  home.state.alarms[0].evidence.changes.map(({ zoneName, field, from, to }) => [
    zoneName,
    field,
    from,
    to,
  ]);

function afterPowerCut() {
  const home = simulatedHome();
  home.schedule(1, [['06:00', '10:00', 21]]);
  const zones = [1, 3].map((index) => ({ index, on: true, targetC: 28 }));
  restartWith(home, { power: false, zones });
  return home;
}

test('S04 names what a restart changed outside the plan, and the plan puts the rest right', () => {
  const home = afterPowerCut();
  assert.deepEqual(named(home), [
    [null, 'power', true, false],
    ['Bedroom', 'on', false, true],
    ['Bedroom', 'targetC', 19, 28],
  ]);
  assert.deepEqual([home.zone(1).targetC, home.state.power], [21, false]);
});

test('S04 ends once each setting is put back or chosen by hand', () => {
  const home = afterPowerCut();
  home.unit.atWall({ power: true });
  home.setZone(3, { on: true });
  assert.deepEqual(named(home), [['Bedroom', 'targetC', 19, 28]]);
  home.setZone(3, { targetC: 20 });
  assert.deepEqual(home.active, []);
});

test('S04 ends after a week', () => {
  const home = afterPowerCut();
  home.unit.connected = false;
  home.pass(7 * DAY - 1);
  assert.ok(home.active.includes('S04'));
  home.pass(1);
  assert.deepEqual(home.active, ['S01']);
});

test('a restart that changes nothing raises nothing', () => {
  const home = simulatedHome();
  restartWith(home, {});
  assert.deepEqual(home.notices, []);
});
