import assert from 'node:assert/strict';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { it } from 'node:test';
import { startAdvantageAir, threeRooms } from '../support/controllers/advantage-air.js';
import { airzoneMaster, airzoneZone, startAirzone } from '../support/controllers/airzone.js';
import { SERIAL, drive, each } from '../support/controllers/drive.js';

// Each text is a file as release 1.0.0 wrote it.

async function withFile(t, starting, text) {
  const rig = await drive(t, starting);
  await writeFile(join(rig.dataDir, `unit-${SERIAL}.json`), text);
  rig.restart();
  return rig;
}

it('keeps an Airzone’s zone numbers, and its mode before Stop', async (t) => {
  const rig = await withFile(
    t,
    startAirzone([airzoneMaster(2, { mode: 1 }), airzoneZone(9)]),
    '{"driver":"airzone","system":"1","indexes":{"2":2,"9":1},"modeCode":2}',
  );
  const reading = await rig.write({ power: true });
  assert.deepEqual([reading.mode, each(reading, 'name')], ['cool', ['Room 9', 'Room 2']]);
});

it('brings back the zones that power off switched off', async (t) => {
  const rig = await withFile(
    t,
    startAirzone([airzoneMaster(1, { modes: [2, 3] }), airzoneZone(2)]),
    '{"driver":"airzone","system":"1","indexes":{"1":1,"2":2},"modeCode":3,"wereOn":[2]}',
  );
  assert.deepEqual(each(await rig.write({ power: true }), 'on'), [false, true]);
});

it('knows that an Advantage Air stands still for want of zones, with its power on', async (t) => {
  const rig = await withFile(
    t,
    startAdvantageAir({ ac1: threeRooms({ state: 'off' }) }),
    '{"driver":"advantage-air","system":"ac1","indexes":{"1":1,"2":2,"3":3},"radioZones":[1,2],"idle":{"power":true}}',
  );
  const reading = await rig.read();
  assert.deepEqual([reading.power, each(reading, 'on')], [true, [false, false, false]]);
});
