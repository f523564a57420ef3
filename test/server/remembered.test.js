import assert from 'node:assert/strict';
import { it } from 'node:test';
import { readReport, setEquipment } from '#core';
import { systemById } from '../../server/storage/systems.js';
import { createSystems } from '../../server/systems/systems.js';
import { onBothBackends } from '../support/backends.js';
import { assertRefused } from '../support/client.js';
import { post } from './support/calls.js';

const asJson = (value) => JSON.parse(JSON.stringify(value));

onBothBackends('A system that the server remembers', {}, (context) => {
  async function commandedHome(power) {
    const home = await context.server.home({ raw: true, autoAnswer: true });
    const { owner, unit, system } = home;
    await owner.command(system, 'power', { power });
    const payload = { zones: [{ zoneId: system.zones[0].id, targetC: 24 }] };
    return {
      ...home,
      setTarget: () => post(owner, system, 'zones', payload),
      reportElsewhere(set) {
        unit.equipment = setEquipment(unit.equipment, set);
        const elsewhere = createSystems(context.server.services);
        return elsewhere.takeReport(unit.serial, readReport(unit.nextReport()));
      },
    };
  }

  it('takes a command that another process has made possible', async () => {
    const home = await commandedHome(false);
    await home.reportElsewhere({ power: true });
    assert.equal((await home.setTarget()).status, 202);
  });

  it('refuses a command that another process has made impossible', async () => {
    const home = await commandedHome(true);
    await home.reportElsewhere({ power: false });
    assertRefused(await home.setTarget(), 409, 'power_off');
  });

  it('keeps what another process has saved', async () => {
    const { owner, unit, system, ...home } = await commandedHome(true);
    unit.autoAnswer = false;
    await home.reportElsewhere({ zones: [{ index: 2, targetC: 17.5 }] });
    await home.setTarget();
    assert.equal((await owner.state(system)).zones[1].targetC, 17.5);
  });

  it('is stored whole, whether or not its zones changed', async () => {
    const { unit, system } = await commandedHome(true);
    const { db, systems } = context.server.services;
    unit.autoAnswer = false;
    const slots = [{ weekday: 1, start: '07:00', end: '08:00', targetC: 21 }];
    const report = () => ({ type: 'report', report: readReport(unit.nextReport()) });
    const command = () => ({ type: 'command', kind: 'power', payload: { power: true } });
    const rename = () => ({ type: 'renameZone', zoneId: system.zones[0].id, name: 'Den' });
    const plan = () => ({ type: 'schedule', zoneId: system.zones[1].id, enabled: false, slots });
    for (const event of [command, report, command, rename, command, plan, command, report]) {
      const outcome = await systems.request(system, event());
      assert.deepEqual(asJson(await systemById(db, system.id)), asJson(outcome.system));
    }
  });
});
