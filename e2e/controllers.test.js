import assert from 'node:assert/strict';
import { startAdvantageAir } from '../test/support/controllers/advantage-air.js';
import { airzoneMaster, airzoneZone, startAirzone } from '../test/support/controllers/airzone.js';
import { launchCli } from '../test/support/processes.js';
import { until } from '../test/support/wait.js';
import { open, sees, settlesOn, slide, tap, toggle } from './support/actions.js';
import { browserTest } from './support/suite.js';

/** A test with the real `unit` command on a fake controller, and a phone open on its system. */
function controllerTest(name, startFake, body) {
  browserTest(name, async ({ server, phone }) => {
    const fake = await startFake();
    const [credentials] = await server.provision();
    const relay = ['--relay', server.relayUrl, '--serial', credentials.serial];
    const unit = launchCli(['unit', '--driver', fake.driver, '--controller', fake.url, ...relay], {
      HVAC_UNIT_SECRET: credentials.secret,
      HVAC_DATA_DIR: server.dir,
    });
    try {
      await unit.printed(/Connected/);
      const owner = await server.signUp();
      const system = await owner.pair(credentials);
      const page = await phone({ owner, path: `systems/${system.id}` });
      await body({ fake, page, owner, system });
    } finally {
      await unit.stop();
      await fake.close();
    }
  });
}

const outletSliders = (page) => page.getByRole('slider', { name: /Outlet/ });

controllerTest(
  'an Airzone zone is switched and warmed, and a fault arrives in plain words',
  () => startAirzone([airzoneMaster(1, { temp_step: 1 }), airzoneZone(2)]),
  async ({ fake, page, owner, system }) => {
    const [zone] = fake.zones;
    await toggle(page, 'Room 1').click();
    await settlesOn(toggle(page, 'Room 1'), true);
    assert.equal(zone.on, 1);

    await open(page, 'Room 1');
    fake.zones[1].errors = [{ Zone: 'Error 3' }];
    await tap(page, 'Raise target');
    await until(() => zone.setpoint === 22);
    assert.equal(await outletSliders(page).count(), 0);

    await owner.stateWhen(system, ({ activeAlarms }) => activeAlarms === 1);
    const [alarm] = await owner.get(`/systems/${system.id}/alarms`);
    assert.match(alarm.message, /motor of the damper or grille is not connected/);
  },
);

controllerTest(
  'an Advantage Air zone is switched, the reference zone refuses, and All off stops the air',
  startAdvantageAir,
  async ({ fake, page }) => {
    const { info, zones } = fake.aircons.ac1;
    await toggle(page, 'Room 2').click();
    await settlesOn(toggle(page, 'Room 2'), true);
    assert.equal(zones.z02.state, 'open');

    await toggle(page, 'Room 1').click();
    await sees(page, 'Room 1 is the reference zone');
    await settlesOn(toggle(page, 'Room 1'), true);

    await tap(page, 'All off');
    await settlesOn(toggle(page, 'Room 1'), false);
    assert.equal(info.state, 'off');

    await open(page, 'Room 3');
    await sees(page, 'This zone has no thermostat');
    await slide(outletSliders(page), 30);
    await until(() => zones.z03.value === 30);
  },
);
