import assert from 'node:assert/strict';
import { it } from 'node:test';
import { MAX_FAULTS } from '#core';
import { airzoneMaster, airzoneZone, startAirzone } from '../../support/controllers/airzone.js';
import { drive, each } from '../../support/controllers/drive.js';

const readingOf = async (t, zones, options) =>
  (await drive(t, startAirzone(zones), options)).read();

it('reads zones, with mode and fan from a master that is not zone 1', async (t) => {
  const { zones, ...system } = await readingOf(t, [
    airzoneZone(1, { on: true, air_demand: 1, maxTemp: 24, temp_step: 1, power: 0 }),
    airzoneMaster(2, { name: '' }),
  ]);
  assert.deepEqual(system, {
    type: 'ducted',
    supportsModeControl: true,
    modes: ['cool', 'heat', 'fan'],
    hasFancoil: true,
    power: true,
    mode: 'heat',
    fancoilSpeed: 'low',
    faults: [],
  });
  assert.deepEqual(zones[0], {
    index: 1,
    name: 'Room 1',
    on: true,
    ambientC: 18.3,
    targetC: 21,
    targetRange: { minC: 15, maxC: 24, stepC: 1 },
    demand: 'heat',
    valveOpen: null,
    outlets: [],
  });
  assert.deepEqual([zones[1].name, zones[1].demand], [undefined, null]);
});

it('shows a radiant system as a floor whose valves follow demand', async (t) => {
  const radiant = { heatStages: 2, coldStages: 0, on: 1 };
  const reading = await readingOf(t, [
    airzoneMaster(1, { ...radiant, speeds: undefined, floor_demand: 1 }),
    airzoneZone(2, radiant),
  ]);
  assert.deepEqual([reading.type, reading.hasFancoil], ['floor', false]);
  assert.deepEqual(each(reading, 'valveOpen'), [true, false]);
});

it('tells demand from the mode unless the zone says which it is', async (t) => {
  for (const [fields, mode, demand] of [
    [{ mode: 6 }, 'heat', 'heat'],
    [{ mode: 2 }, 'cool', 'cool'],
    [{ mode: 5 }, 'dry', 'air'],
    [{ mode: 7, cold_demand: 1 }, 'auto', 'cool'],
    [{ mode: 1 }, null, null],
    [{ mode: undefined, air_demand: undefined, floor_demand: undefined }, null, undefined],
  ]) {
    const reading = await readingOf(t, [airzoneMaster(1, { on: 1, air_demand: 1, ...fields })]);
    assert.deepEqual([reading.mode, reading.zones[0].demand], [mode, demand]);
  }
});

it('mends limits that are unknown or out by a factor of ten', async (t) => {
  const fahrenheit = { units: 1, roomTemp: 68, setpoint: 77 };
  const { zones } = await readingOf(t, [
    airzoneMaster(1, { ...fahrenheit, minTemp: 5.9, maxTemp: 860 }),
    airzoneZone(2, { ...fahrenheit, minTemp: 0, maxTemp: 0, temp_step: 2 }),
    airzoneZone(3, { minTemp: 0, maxTemp: 0 }),
  ]);
  assert.deepEqual([zones[0].ambientC, zones[0].targetC], [20, 25]);
  assert.deepEqual(each({ zones }, 'targetRange'), [
    { minC: 15, maxC: 30, stepC: 5 / 9 },
    { minC: 140 / 9, maxC: 30, stepC: 10 / 9 },
    { minC: 15, maxC: 30, stepC: 0.5 },
  ]);
});

it('gives no target where it is absurd, missing, or one of two', async (t) => {
  const both = { coolsetpoint: 25, heatsetpoint: 19 };
  const reading = await readingOf(t, [
    airzoneMaster(1, { modes: [2, 3, 7], mode: 7, setpoint: 6535.5 }),
    airzoneZone(2, { setpoint: undefined }),
    airzoneZone(3, { double_sp: 1 }),
    airzoneZone(4, both),
    airzoneZone(5, { ...both, double_sp: false }),
  ]);
  assert.deepEqual(each(reading, 'targetC'), [null, null, null, null, 21]);
});

it('leaves out water circuits, and says so', async (t) => {
  const water = { minTemp: 25, maxTemp: 65, setpoint: 45 };
  const rig = await drive(t, startAirzone([airzoneMaster(1), airzoneZone(2, water)]));
  assert.deepEqual(each(await rig.read(), 'index'), [1]);
  assert.match(rig.notes.join(), /Left out: zone 2 \(Room 2\), as .* water/);
  await assert.rejects(readingOf(t, [airzoneMaster(1, water)]), /no rooms: .* water/);
});

it('makes a system of each master and its followers', async (t) => {
  const zones = [
    airzoneMaster(1),
    airzoneZone(2, { master_zoneID: 3 }),
    airzoneMaster(3, { mode: 2, master_zoneID: 1 }),
    airzoneZone(4, { master_zoneID: 1 }),
  ];
  const first = await readingOf(t, zones);
  const second = await readingOf(t, zones, { system: '1.3' });
  assert.deepEqual([first.mode, each(first, 'index')], ['heat', [1, 4]]);
  assert.deepEqual([second.mode, each(second, 'index')], ['cool', [2, 3]]);
});

it('asks for one system where the read of all is refused', async (t) => {
  const rig = await drive(t, startAirzone([airzoneMaster(1, { systemID: 4 })]));
  rig.fake.intercept = ({ body }) =>
    body.systemID === 0 ? { errors: [{ error: 'SystemID out of range' }] } : undefined;
  await assert.rejects(rig.read(), /systemid not avaiable.*--system/);
  rig.restart({ system: '4' });
  assert.deepEqual(each(await rig.read(), 'name'), ['Room 1']);
});

it('decodes Latin-1 from old devices, and UTF-8 from the rest', async (t) => {
  const rig = await drive(t, startAirzone());
  const json = JSON.stringify({ data: [airzoneMaster(1, { name: 'Baño' })] });
  for (const [type, encoding] of [
    ['text/html', 'latin1'],
    ['text/json; charset=UTF-8', 'utf8'],
  ]) {
    rig.fake.nextReads((response) => response.setHeader('content-type', type).end(json, encoding));
    assert.equal((await rig.read()).zones[0].name, 'Baño');
  }
});

it('puts faults in plain words, once each, with our codes where they mean the same', async (t) => {
  const system = [{ system: 'Error 11' }, { System: 'Error C09' }, { system: 'IU error U4' }];
  const reading = await readingOf(t, [
    airzoneMaster(1, { errors: [{ Zone: 'Error 5' }, { zone: 'low battery' }, ...system] }),
    airzoneZone(2, { errors: [{ Zone: 'F05-H' }, { Zone: 'E03' }, ...system] }),
    airzoneZone(3, { errors: [{}] }),
  ]);
  assert.deepEqual(
    reading.faults.map(({ code, zone, severity }) => [code, zone, severity]),
    [
      ['E02', 1, 'fault'],
      ['E03', null, 'fault'],
      ['Error C09', null, 'fault'],
      ['IU error U4', null, 'fault'],
      ['W01', 1, 'warning'],
      ['F05-H', 2, 'warning'],
      ['code E03', 2, 'warning'],
    ],
  );
  assert.match(reading.faults[2].message, /cannot reach the production board.*C09/);
  assert.deepEqual(each(reading, 'ambientC'), [null, 18.3, 18.3]);
});

it('keeps the grave faults when there are more than a report holds', async (t) => {
  const many = Array.from({ length: 70 }, (_, at) => ({ Zone: `X${at}` }));
  const { faults } = await readingOf(t, [
    airzoneMaster(1, { errors: [...many, { Zone: 'Error 4' }] }),
  ]);
  assert.deepEqual([faults.length, faults[0].code], [MAX_FAULTS, 'E04']);
});
