import assert from 'node:assert/strict';
import { it } from 'node:test';
import {
  aircon,
  percentZone,
  sensorZone,
  startAdvantageAir,
  threeRooms,
} from '../../support/controllers/advantage-air.js';
import { IMPATIENT, drive, each, inZone } from '../../support/controllers/drive.js';

const tablet = (t, ac1 = threeRooms(), options) => drive(t, startAdvantageAir({ ac1 }), options);
const opening = (index, outputPct) => inZone(index, { outlets: [{ index: 1, outputPct }] });
const ALL_OFF = { zones: [1, 2, 3].map((index) => ({ index, on: false })) };
const switches = (reading) => [reading.power, each(reading, 'on')];

it('gives a zone a target or an adjustable opening, never both', async (t) => {
  const reading = await (await tablet(t, threeRooms({ setTemp: 16 }))).read();
  assert.deepEqual(each(reading, 'ambientC'), [24.3, 24.3, null]);
  assert.deepEqual(each(reading, 'targetC'), [22, 22, null]);
  assert.deepEqual(reading.zones[0].targetRange, { minC: 16, maxC: 30, stepC: 1 });
  assert.deepEqual(
    each(reading, 'outlets').flat(),
    [false, false, true].map((adjustable) => ({ index: 1, outputPct: 65, adjustable })),
  );
  assert.deepEqual([reading.modes, reading.faults], [['cool', 'heat', 'fan', 'dry'], []]);
});

it('goes by keys: a lone ac2, a repeated number, an unused zone', async (t) => {
  const ac2 = aircon([sensorZone(), {}, sensorZone({ number: 1 })]);
  const rig = await drive(t, startAdvantageAir({ ac2 }));
  assert.deepEqual(each(await rig.write(inZone(3, { on: false })), 'index'), [1, 3]);
  assert.deepEqual(rig.fake.writes(), [{ ac2: { zones: { z03: { state: 'close' } } } }]);
});

it('uses the tablet’s words for modes and speeds', async (t) => {
  const plain = await tablet(t);
  await plain.write({ power: false, mode: 'fan', fancoilSpeed: 'auto' });
  await plain.refuses({ mode: 'auto' }, /no auto mode/);
  const able = await tablet(t, threeRooms({ myAutoModeEnabled: true, aaAutoFanModeEnabled: true }));
  await able.write({ mode: 'auto', fancoilSpeed: 'auto' });
  assert.deepEqual(
    [...plain.fake.writes(), ...able.fake.writes()].map(({ ac1 }) => ac1),
    [
      { info: { state: 'off', mode: 'vent', fan: 'auto' } },
      { info: { mode: 'myauto', fan: 'autoAA' } },
    ],
  );
});

it('sets openings, and closes the zone for 0%', async (t) => {
  const rig = await tablet(t);
  await rig.write(opening(3, 40));
  assert.equal((await rig.write(opening(3, 0))).zones[2].on, false);
  await rig.refuses(opening(2, 40), /cannot be adjusted/);
  await rig.refuses(opening(3, 140), /0 to 100%/);
  await rig.refuses(inZone(3, { targetC: 22 }), /takes no target/);
  await rig.refuses(inZone(2, { targetC: 22.5 }), /cannot hold/);
  assert.deepEqual(
    rig.fake.writes().map(({ ac1 }) => ac1.zones),
    [{ z03: { value: 40 } }, { z03: { state: 'close' } }],
  );
});

it('moves the unit’s own target only when it works on return air', async (t) => {
  for (const [info, unitTarget] of [
    [{ myZone: 1, setTemp: 16 }, 16],
    [{ mode: 'heat' }, 25],
    [{ mode: 'cool' }, 20],
  ]) {
    const ac1 = aircon([sensorZone({ setTemp: 20 }), sensorZone()], info);
    await (await tablet(t, ac1)).write(inZone(2, { targetC: 25 }));
    assert.deepEqual([ac1.zones.z02.setTemp, ac1.info.setTemp], [25, unitTarget]);
  }
});

it('refuses to close the reference zone, unless it is closed already', async (t) => {
  const rig = await tablet(t);
  await rig.refuses(inZone(1, { on: false }), /Room 1 is the reference zone/);
  assert.deepEqual(rig.fake.writes(), []);
  const odd = await tablet(t, threeRooms({ myZone: 2 }));
  assert.deepEqual((await odd.write(inZone(2, { on: false }))).faults, []);
});

it('stops the unit for all off, and starts it for the next zone after a restart', async (t) => {
  const ac1 = threeRooms();
  const rig = await tablet(t, ac1);
  assert.deepEqual(switches(await rig.write(ALL_OFF)), [true, [false, false, false]]);
  assert.deepEqual(rig.fake.writes(), [{ ac1: { info: { state: 'off' } } }]);
  rig.restart();
  assert.deepEqual(switches(await rig.read()), [true, [false, false, false]]);
  const woken = await rig.write(inZone(2, { on: true }));
  assert.deepEqual(switches(woken), [true, [true, true, false]]);
  assert.deepEqual([ac1.info.state, ac1.info.myZone, ac1.zones.z03.state], ['on', 1, 'close']);
});

it('keeps the owner’s power switch apart from idling', async (t) => {
  const ac1 = threeRooms({ myZone: 0 });
  const rig = await tablet(t, ac1);
  await rig.write(ALL_OFF);
  await rig.write({ power: false });
  await rig.write({ power: true });
  assert.equal(ac1.info.state, 'off');
  await rig.write({ power: false });
  const opened = await rig.write(inZone(2, { on: true }));
  assert.deepEqual([ac1.info.state, ...switches(opened)], ['off', false, [false, true, false]]);
});

it('idles though the stop shows late, and no longer once started at the tablet', async (t) => {
  const ac1 = threeRooms();
  const rig = await tablet(t, ac1);
  const before = { aircons: { ac1: threeRooms() } };
  rig.fake.nextReads(before, before, before);
  assert.deepEqual(switches(await rig.write(ALL_OFF)), [true, [false, false, false]]);
  for (const state of ['on', 'off']) {
    ac1.info.state = state;
    assert.deepEqual(switches(await rig.read()), [state === 'on', [true, false, true]]);
  }
});

it('passes on a refusal, and takes {} for a write that is pending', async (t) => {
  const rig = await tablet(t);
  rig.fake.answerWrites({ ack: false, reason: 'Locked by timer' });
  await rig.refuses({ mode: 'heat' }, 'The controller refused the change: Locked by timer');
  rig.fake.answerWrites(false);
  await rig.refuses({ mode: 'heat' }, 'The controller refused the change');
  rig.fake.intercept = ({ isWrite }, response) =>
    isWrite
      ? Boolean(response.end('{}', () => (rig.fake.aircons.ac1.info.mode = 'heat')))
      : undefined;
  assert.equal((await rig.write({ mode: 'heat' })).mode, 'heat');
});

it('tells a failed read from a tablet with no air conditioner', async (t) => {
  const rig = await tablet(t);
  rig.fake.nextReads({}, { aircons: {}, system: { noOfAircons: 1 } });
  assert.equal((await rig.read()).zones.length, 3);
  rig.fake.nextReads({ aircons: {}, system: { noOfAircons: 0 } });
  await assert.rejects(rig.read(), /has no air conditioner/);
  rig.restart(IMPATIENT);
  rig.fake.nextReads((response) => response.writeHead(503).end());
  await assert.rejects(rig.read(), /HTTP 503/);
});

it('reports unit, tablet, filter and sensor faults', async (t) => {
  const zones = [{ error: 2 }, { measuredTemp: 0 }, {}, { rssi: 0 }].map(sensorZone);
  const ac1 = aircon([...zones, percentZone()], { airconErrorCode: 'U4', filterCleanStatus: 1 });
  const rig = await tablet(t, ac1);
  rig.fake.system.tspErrorCode = 'AA7';
  await rig.read();
  rig.restart();
  ac1.zones.z03.rssi = 0;
  const reading = await rig.read();
  assert.deepEqual(
    reading.faults.map(({ code, zone, severity }) => [code, zone, severity]),
    [
      ['U4', null, 'fault'],
      ['E01', 2, 'fault'],
      ['AA7', null, 'warning'],
      ['W02', null, 'warning'],
      ['sensor error 2', 1, 'warning'],
      ['lost sensor signal', 3, 'warning'],
    ],
  );
  assert.deepEqual(each(reading, 'ambientC'), [null, null, null, 24.3, null]);
});

it('moves the two targets of MyAuto, and keeps them apart', async (t) => {
  for (const [myAutoModeCurrentSetMode, targetC, expected] of [
    ['heat', 25, [25, 26, 22]],
    ['cool', 23, [20, 23, 22]],
  ]) {
    const pair = { myAutoHeatTargetTemp: 20, myAutoCoolTargetTemp: 24 };
    const ac1 = aircon([sensorZone()], { mode: 'myauto', myAutoModeCurrentSetMode, ...pair });
    await (await tablet(t, ac1)).write(inZone(1, { targetC }));
    const { myAutoHeatTargetTemp, myAutoCoolTargetTemp, setTemp } = ac1.info;
    assert.deepEqual([myAutoHeatTargetTemp, myAutoCoolTargetTemp, setTemp], expected);
  }
});

it('marks the reference zone as held open, and stops with the zone that woke it', async (t) => {
  const rig = await tablet(t);
  await rig.write(ALL_OFF);
  const woken = await rig.write(inZone(2, { on: true }));
  assert.deepEqual(each(woken, 'heldOpen'), [true, false, false]);
  rig.restart();
  const stopped = await rig.write(inZone(2, { on: false }));
  assert.deepEqual(switches(stopped), [true, [false, false, false]]);
});

it('marks a constant zone as held open only if it opened when the ducts needed it', async (t) => {
  for (const [other, heldOpen] of [
    ['close', true],
    ['open', false],
  ]) {
    const ac1 = aircon([sensorZone({ state: 'close' }), sensorZone()]);
    const rig = await tablet(t, ac1);
    await rig.read();
    ac1.zones.z01.state = 'open';
    ac1.zones.z02.state = other;
    assert.equal((await rig.read()).zones[0].heldOpen, heldOpen);
  }
});
