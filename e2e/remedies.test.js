import assert from 'node:assert/strict';
import { MINUTE, createEquipment, runEquipment, setAmbient, setEquipment } from '#core';
import { startLivedHome } from '../test/support/lived-home.js';
import { sees, tap } from './support/actions.js';
import { browserTest } from './support/suite.js';

function frozenSummerHouse() {
  const shutDown = setEquipment(createEquipment('ducted'), {
    power: false,
    mode: 'cool',
    zones: [{ index: 6, outlets: [{ index: 1, outputPct: 0 }] }],
  });
  return setAmbient(setAmbient(shutDown, 3, 4.8), 6, 4);
}

browserTest(
  'frost in two rooms is one entry, stays true, and Heat now heats both',
  async ({ server, phone }) => {
    const { owner, unit, system, live } = await startLivedHome(server, {
      equipment: frozenSummerHouse(),
    });
    await live(17);
    const page = await phone({ owner, path: `systems/${system.id}` });
    await page.getByRole('button', { name: /^Fault: .* and .*: Frost risk$/ }).click();
    await sees(page, /Bedroom: .*4\.8 °C/);
    assert.equal(await page.getByRole('article').count(), 1);

    await live(1, setAmbient, 3, 1);
    await live(1, setAmbient, 3, 2.5);
    await sees(page, /Bedroom: .*2\.5 °C.*1\.0 °C/);

    await tap(page, 'Heat now');
    await sees(page, 'Heating switched on in Bedroom and Guest room');
    const afterItsRest = runEquipment(unit.equipment, 5 * MINUTE);
    assert.deepEqual(
      [2, 5].map((at) => afterItsRest.zones[at].demand),
      ['heat', 'heat'],
    );
    await tap(page, 'Acknowledge');
    await owner.stateWhen(system, ({ alarms }) => alarms.every((alarm) => alarm.acknowledged));
  },
);

browserTest('Put back restores what a power cut changed', async ({ server, phone }) => {
  const { owner, unit, system } = await server.home();
  await unit.unplug();
  unit.changeAtWall({ power: false, mode: 'cool', zones: [{ index: 3, on: true, targetC: 28 }] });
  unit.restart();
  unit.plug();
  const page = await phone({ owner, path: 'alarms' });
  await tap(page, 'Put back');
  await sees(page, 'No active alarms');
  const { power, mode, zones } = await owner.state(system);
  assert.deepEqual([power, mode, zones[2].on, zones[2].targetC], [true, 'heat', false, 19]);
});
