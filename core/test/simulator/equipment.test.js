import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  HOUR,
  MINUTE,
  SECOND,
  createEquipment,
  readEquipment,
  runEquipment,
  setAmbient,
  setEquipment,
  setFault,
} from '../../index.js';
import { has, refuses } from '../support/checks.js';

const ducted = createEquipment('ducted');
const setZones = (equipment, ...zones) => setEquipment(equipment, { zones });
const off = (index) => ({ index, on: false });
const opened = (index, outputPct) => ({ index, on: true, outlets: [{ index: 1, outputPct }] });
const zonesOf = (equipment) => readEquipment(equipment).zones;
const having = (field, equipment) =>
  zonesOf(equipment)
    .filter((zone) => zone[field])
    .map(({ index }) => index);
const positionOf = (equipment, index) => zonesOf(equipment)[index - 1].outlets[0].positionPct;

test('calling rooms reach their targets and are held there', () => {
  for (const { on, ambientC, targetC } of zonesOf(runEquipment(ducted, 4 * HOUR))) {
    assert.equal(Math.abs(targetC - ambientC) <= 0.5, on);
  }
});

test('closing two of three zones in one command is judged by its result', () => {
  const next = setZones(setZones(ducted, opened(3, 50)), off(1), off(4));
  assert.deepEqual([having('demand', next), having('spill', next)], [[3], []]);
});

test('under 50 open points, the first zone opens to make up the rest', () => {
  const next = runEquipment(setZones(ducted, off(1), off(4), opened(3, 30)), 10 * SECOND);
  assert.deepEqual(having('spill', next), [1]);
  assert.deepEqual(
    zonesOf(next)[0].outlets.map(({ outputPct, positionPct }) => [outputPct, positionPct]),
    [
      [80, 10],
      [80, 10],
    ],
  );
});

test('the unit idles and nothing spills with the last outlet at 0%, or every room at target', () => {
  const closed = setZones(ducted, off(1), off(4), opened(3, 0));
  const satisfied = setAmbient(setAmbient(ducted, 1, 21.2), 4, 21.2);
  for (const next of [closed, satisfied]) {
    assert.deepEqual([having('demand', next), having('spill', next)], [[], []]);
  }
});

test('the compressor rests 5 minutes between runs, also from heating to cooling', () => {
  const restarted = setEquipment(setEquipment(ducted, { power: false }), { power: true });
  const reversed = setEquipment(ducted, { mode: 'cool', zones: [{ index: 1, targetC: 16 }] });
  for (const next of [restarted, reversed]) {
    const waiting = runEquipment(next, 5 * MINUTE - SECOND);
    assert.deepEqual([readEquipment(waiting).resting, having('demand', waiting)], [true, []]);
    assert.ok(having('demand', runEquipment(waiting, SECOND)).includes(1));
  }
});

test('a damper travels to its opening, unless it is stuck', () => {
  assert.deepEqual(
    [2, 10].map((seconds) => positionOf(runEquipment(ducted, seconds * SECOND), 1)),
    [40, 80],
  );
  assert.equal(
    positionOf(runEquipment(setFault(ducted, { code: 'E04', zone: 1 }, true), MINUTE), 1),
    0,
  );
});

test('E03 stops every zone, and a lost thermostat stops its own', () => {
  assert.deepEqual(having('demand', setFault(ducted, { code: 'E03' }, true)), []);
  const blind = setFault(ducted, { code: 'E01', zone: 1 }, true);
  has(zonesOf(blind)[0], { ambientC: null, demand: null });
  assert.deepEqual(having('demand', blind), [4]);
});

test('a zone, outlet or valve that the equipment lacks is refused', () => {
  for (const zone of [
    off(8),
    { index: 2, outlets: [{ index: 2 }] },
    { index: 1, valveOpen: true },
  ]) {
    refuses(() => setZones(ducted, zone), 'refused');
  }
});
