import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { MINUTE, airShares, meanOutput, systemStatus, zoneStatus } from '../index.js';
import { scriptedHome, simulatedHome } from './support/units.js';

const open = (outputPct) => [{ index: 1, outputPct }];

for (const [status, why, zone, system] of [
  ['heating', 'the unit says so', { demand: 'heat' }],
  ['heating', 'it is short and the unit does not tell', { ambientC: 19 }],
  ['cooling', 'it is too warm in cool mode', { ambientC: 24 }, { mode: 'cool' }],
  ['air', 'the mode is fan', {}, { mode: 'fan' }],
  ['air', 'it has no thermostat', { targetC: null, ambientC: null }],
  ['atTarget', 'it is within half a degree', { ambientC: 20.6 }],
  ['off', 'it is switched off', { on: false }],
  ['waitingForPower', 'power is off', { demand: 'heat' }, { power: false }],
  ['outletsClosed', 'its outlets are at 0%', { ambientC: 18, outlets: open(0) }],
  ['valveClosed', 'its valve is shut', { valveOpen: false }, { type: 'floor_gen2' }],
  ['wrongMode', 'it is cold in cool mode', { ambientC: 17, demand: null }, { mode: 'cool' }],
  ['noReading', 'its reading is null', { ambientC: null }],
  ['fault', 'E03 stands', { demand: 'heat' }, { faults: [{ code: 'E03' }] }],
  [
    'fault',
    'E03 came with another zone',
    { demand: 'heat' },
    { faults: [{ code: 'E03', zone: 2 }] },
  ],
  ['fault', 'its thermostat is lost', { demand: null }, { faults: [{ code: 'E01', zone: 1 }] }],
  ['heating', 'only a warning stands', { demand: 'heat' }, { faults: [{ code: 'W02' }] }],
  ['spill', 'it protects the ducts', { on: false, spill: true }],
  ['resting', 'the compressor rests', { ambientC: 19 }, { resting: true }],
  ['idle', 'it is short and not served', { ambientC: 19, demand: null }],
]) {
  test(`a zone’s status is ${status} when ${why}`, () => {
    const home = scriptedHome(zone, system);
    assert.equal(zoneStatus(home.state, home.zone(1)), status);
  });
}

test('a system tells what it does and for how many zones', () => {
  const home = simulatedHome();
  assert.deepEqual(systemStatus(home.state), { status: 'heating', served: 2, waiting: 0 });
  home.unit.fault('E03');
  assert.deepEqual(systemStatus(home.state), { status: 'fault', served: 0, waiting: 0 });
  home.command('power', { power: false });
  assert.deepEqual(systemStatus(home.state), { status: 'off', served: 0, waiting: 0 });
});

test('a system whose only calling zone also spills is heating', () => {
  const home = simulatedHome('floor');
  home.unit.atWall({ zones: [{ index: 1, outlets: open(20) }] });
  assert.equal(zoneStatus(home.state, home.zone(1)), 'spill');
  assert.deepEqual(systemStatus(home.state), { status: 'heating', served: 1, waiting: 0 });
});

test('air is shared among the open outlets, a spilling zone’s included', () => {
  const home = simulatedHome('floor');
  const shares = () => Object.values(airShares(home.state.zones));
  assert.deepEqual(shares(), [59, 41, 0]);
  home.unit.atWall({
    zones: [
      { index: 1, on: false },
      { index: 2, targetC: 24, outlets: open(20) },
    ],
  });
  home.pass(MINUTE);
  assert.deepEqual(shares(), [60, 40, 0]);
  home.setZone(2, { on: false });
  assert.deepEqual(shares(), [0, 0, 0]);
});

test('the shares total 100, each within 1 of its exact value', () => {
  const outputs = fc.array(fc.integer({ min: 1, max: 100 }), { minLength: 1, maxLength: 8 });
  const total = (numbers) => numbers.reduce((a, b) => a + b);
  const check = (percents) => {
    const zones = percents.map((pct, id) => ({ id, on: true, reported: true, outlets: open(pct) }));
    const shares = Object.values(airShares(zones));
    assert.equal(total(shares), 100);
    for (const [at, share] of shares.entries()) {
      assert.ok(Math.abs(share - (100 * percents[at]) / total(percents)) < 1);
    }
  };
  fc.assert(fc.property(outputs, check), { seed: 2027 });
});

test('a room that wants heat while the compressor rests is counted as waiting', () => {
  const home = scriptedHome({ ambientC: 19, demand: null }, { resting: true });
  assert.deepEqual(systemStatus(home.state), { status: 'resting', served: 0, waiting: 1 });
});

test('the mean output of no outlets is null', () => {
  assert.deepEqual([meanOutput([...open(80), ...open(50)]), meanOutput([])], [65, null]);
});
