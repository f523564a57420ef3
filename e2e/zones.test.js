import assert from 'node:assert/strict';
import { until } from '../test/support/wait.js';
import {
  button,
  fill,
  hold,
  open,
  radio,
  sees,
  seesNo,
  settlesOn,
  slide,
  slider,
  swipe,
  tab,
  tap,
  toggle,
} from './support/actions.js';
import { TABLET } from './support/browser.js';
import { homeOnPhone, takeOffline } from './support/homes.js';
import { browserTest } from './support/suite.js';

const switchesOf = (unit) => unit.equipment().zones.map((zone) => zone.on);
const outputsOf = (unit, zone) =>
  unit.equipment().zones[zone - 1].outlets.map((outlet) => outlet.outputPct);
const picker = (page, name) => page.getByRole('combobox', { name });

browserTest('two phones follow each other and the wall thermostat', async (world) => {
  const { page, owner, path, unit } = await homeOnPhone(world);
  const other = await world.phone({ owner, path });
  await settlesOn(toggle(other, 'Bedroom'), false);
  await toggle(page, 'Bedroom').click();
  await settlesOn(toggle(other, 'Bedroom'), true);
  await toggle(other, 'Kitchen').click();
  await settlesOn(toggle(page, 'Kitchen'), false);
  unit.changeAtWall({ zones: [{ index: 5, on: true }] });
  for (const each of [page, other]) await settlesOn(toggle(each, 'Nursery'), true);
  await open(page, 'Activity');
  await page
    .getByRole('article')
    .filter({ hasText: /Nursery: on.*Wall thermostat/ })
    .waitFor();
});

browserTest('polling alone confirms a command and follows the wall', async (world) => {
  const prepare = (page) => page.routeWebSocket('**/live', (socket) => socket.close());
  const { page, unit } = await homeOnPhone(world, { prepare });
  await toggle(page, 'Bedroom').click();
  await settlesOn(toggle(page, 'Bedroom'), true);
  unit.changeAtWall({ zones: [{ index: 3, on: false }] });
  await settlesOn(toggle(page, 'Bedroom'), false);
});

browserTest(
  'the app catches up by itself after the server is killed and restarted',
  async (world) => {
    const { page, unit } = await homeOnPhone(world);
    await sees(page, 'Online');
    await world.server.stop('SIGKILL');
    await sees(page, 'The server is not answering');
    assert.ok(await toggle(page, 'Bedroom').isDisabled());
    unit.changeAtWall({ zones: [{ index: 3, on: true }] });
    await world.server.start();
    await settlesOn(toggle(page, 'Bedroom'), true);
    await seesNo(page, 'The server is not answering');
  },
  { ownProcess: true },
);

browserTest('Undo after All off puts back switches and timers', async (world) => {
  const { page, unit } = await homeOnPhone(world, { zone: 3 });
  await tap(page, 'Run for 1 h');
  await settlesOn(toggle(page, 'Zone on'), true);
  await tap(page, 'Back');
  await open(page, 'Home');
  await sees(page, '1 h left');
  const before = switchesOf(unit);
  await tap(page, 'All off');
  await until(() => switchesOf(unit).every((on) => !on));
  await seesNo(page, '1 h left');
  await tap(page, 'Undo');
  await settlesOn(toggle(page, 'Bedroom'), true);
  await sees(page, '1 h left');
  assert.deepEqual(switchesOf(unit), before);
});

browserTest(
  'a preset is saved, marked, applied, renamed, overwritten and deleted',
  async (world) => {
    const { page, unit } = await homeOnPhone(world);
    const edit = async (...labels) => {
      for (const label of ['Edit presets', ...labels]) await tap(page, label);
    };
    await tap(page, 'Save preset');
    await fill(page, { Name: '  Evening ' });
    await toggle(page, 'Outlets too').click();
    await tap(page, 'Save');
    await button(page, 'Apply Evening, matches now').waitFor();

    unit.changeAtWall({
      zones: [{ index: 1, on: false, targetC: 17, outlets: [{ index: 1, outputPct: 10 }] }],
    });
    await tap(page, 'Apply Evening');
    await until(() => switchesOf(unit)[0]);
    assert.deepEqual([unit.equipment().zones[0].targetC, outputsOf(unit, 1)], [21, [80, 80]]);

    await edit('Evening', 'Rename');
    await fill(page, { Name: 'Supper' });
    await tap(page, 'Save');
    await toggle(page, 'Bedroom').click();
    await settlesOn(toggle(page, 'Bedroom'), true);
    await button(page, 'Apply Supper').waitFor();
    await edit('Supper', 'Overwrite', 'Overwrite');
    await button(page, 'Apply Supper, matches now').waitFor();
    await edit('Supper', 'Delete', 'Delete');
    await seesNo(page, 'Supper');
  },
);

browserTest('a held slider ignores reports, and sends only on release', async (world) => {
  const { page, unit } = await homeOnPhone(world, { zone: 2 });
  const outlet = slider(page, 'Outlet 1');
  await sees(page, 'At target');
  await hold(outlet, 20);
  unit.changeAtWall({
    zones: [{ index: 2, targetC: 25, outlets: [{ index: 1, outputPct: 100 }] }],
  });
  await settlesOn(slider(page, 'Target'), '25.0 °C');
  await settlesOn(outlet, '20%');
  assert.deepEqual(outputsOf(unit, 2), [100]);
  await page.mouse.up();
  await until(() => outputsOf(unit, 2)[0] === 20);
  await settlesOn(outlet, '20%');
});

browserTest(
  'the air view moves all of a zone’s outlets, and shows travel and spill',
  async (world) => {
    const { page, unit } = await homeOnPhone(world);
    await toggle(page, 'Living room').click();
    await toggle(page, 'Kitchen').click();
    await open(page, 'Air balance');
    await sees(page, 'About 100% of the air');
    await slide(slider(page, 'Study, All outlets'), 10);
    await sees(page, /moving, at \d+%/);
    await sees(page, /held at \d+% for duct protection/);
    assert.deepEqual(outputsOf(unit, 4), [10, 10]);
  },
);

browserTest(
  'the dial is dragged, and the stepper moves by whole degrees Fahrenheit',
  async (world) => {
    const { page, unit } = await homeOnPhone(world, { zone: 1 });
    await sees(page, 'Heating');
    const dial = await slider(page, 'Target').boundingBox();
    await page.getByTestId('dial-knob').hover();
    await page.mouse.down();
    await page.mouse.move(dial.x + dial.width + 20, dial.y + 108, { steps: 12 });
    await page.mouse.up();
    await until(() => unit.equipment().zones[0].targetC === 26.5);

    await tab(page, 'Settings').click();
    await radio(page, '°F').click();
    await tab(page, 'Systems').click();
    await settlesOn(slider(page, 'Target'), '80 °F');
    await tap(page, 'Raise target');
    await settlesOn(slider(page, 'Target'), '81 °F');
    assert.equal(unit.equipment().zones[0].targetC, 27);
  },
);

browserTest('with the power off only the zone switch works', async (world) => {
  const { page, unit } = await homeOnPhone(world);
  await toggle(page, 'Power').click();
  await settlesOn(toggle(page, 'Power'), false);
  await sees(page, 'Waiting for power');
  await open(page, 'Bedroom');
  await sees(page, 'Applies when power is on');
  assert.ok(await button(page, 'Raise target').isDisabled());
  assert.ok(await slider(page, 'Outlet 1').isDisabled());
  await toggle(page, 'Zone on').click();
  await until(() => switchesOf(unit)[2]);
});

browserTest('mode and fan coil are offered only where the system has them', async (world) => {
  const { page, unit } = await homeOnPhone(world);
  await picker(page, 'Mode').selectOption('cool');
  await picker(page, 'Fan speed').selectOption('high');
  await until(() => unit.equipment().mode === 'cool' && unit.equipment().fancoilSpeed === 'high');

  const floor = await homeOnPhone(world, { type: 'floor' });
  await sees(floor.page, 'follows zone demand');
  assert.equal(await floor.page.getByRole('combobox').count(), 0);
});

browserTest('a refusal shows the unit’s reason', async (world) => {
  const { page, unit } = await homeOnPhone(world, { type: 'floor_gen2', zone: 1 });
  unit.raiseFault('E05', 1);
  await toggle(page, 'Valve open').click();
  await sees(page, 'The valve is stuck');
  await settlesOn(toggle(page, 'Valve open'), true);
});

browserTest(
  'an offline unit’s controls are disabled, whatever the phone’s clock says',
  async (world) => {
    const prepare = (page) => page.clock.setSystemTime(Date.now() + 5 * 3600_000);
    const home = await homeOnPhone(world, { prepare });
    await toggle(home.page, 'Bedroom').click();
    await until(() => switchesOf(home.unit)[2]);
    await takeOffline(world.server, home);
    await sees(home.page, 'The unit is offline');
    assert.ok(await toggle(home.page, 'Bedroom').isDisabled());
  },
);

browserTest('a tablet shows the system and the chosen zone side by side', async (world) => {
  const { page } = await homeOnPhone(world, { viewport: TABLET });
  await open(page, 'Bedroom');
  await settlesOn(slider(page, 'Target'), '19.0 °C');
  await toggle(page, 'Zone on').click();
  await settlesOn(toggle(page, 'Bedroom'), true);
  await tap(page, 'Back');
  await sees(page, 'Add system');
});

browserTest(
  'switches, timers, Undo, presets and outlets all work in the demo',
  async ({ phone }) => {
    const page = await phone();
    await tap(page, 'Try demo');
    await open(page, 'Home');
    await open(page, 'Guest room');
    await tap(page, 'Run for 2 h');
    await slide(slider(page, 'Outlet 1'), 70);
    await settlesOn(slider(page, 'Outlet 1'), '70%');
    await tap(page, 'Back');
    await tap(page, 'All off');
    await settlesOn(toggle(page, 'Guest room'), false);
    await tap(page, 'Undo');
    await settlesOn(toggle(page, 'Guest room'), true);
    await sees(page, '2 h left');
    await tap(page, 'Apply Night');
    await settlesOn(toggle(page, 'Guest room'), false);
    await button(page, 'Apply Night, matches now').waitFor();
    await open(page, 'Activity');
    await sees(page, 'Guest room: Outlet 1 70%');
  },
);

browserTest(
  'a finger that scrolls across a slider changes nothing, and one that drags does',
  async (world) => {
    const { page, unit } = await homeOnPhone(world, { zone: 4, hasTouch: true });
    await sees(page, 'Heating');
    await slider(page, 'Temperature history').waitFor();
    await swipe(slider(page, 'All outlets'), 0, -100);

    unit.changeAtWall({ zones: [{ index: 4, outlets: [{ index: 1, outputPct: 20 }] }] });
    await settlesOn(slider(page, 'Outlet 1'), '20%');
    await toggle(page, 'Zone on').click();
    await settlesOn(toggle(page, 'Zone on'), false);
    assert.deepEqual(outputsOf(unit, 4), [20, 60]);

    await swipe(slider(page, 'Outlet 2'), 300, 0);
    await until(() => outputsOf(unit, 4)[1] === 100);
  },
);

browserTest('a temperature unit chosen on one phone shows on the other', async (world) => {
  const { page, owner } = await homeOnPhone(world, { zone: 2 });
  await sees(page, 'At target');
  const other = await world.phone({ owner, path: 'settings' });
  await radio(other, '°F').click();
  await settlesOn(slider(page, 'Target'), '70 °F');
});

browserTest('a guest is offered only what works for them', async ({ server, phone }) => {
  const { owner, system, unit } = await server.home({ type: 'floor_gen2' });
  const [zone] = system.zones;
  const invitation = { role: 'guest', zoneIds: [zone.id] };
  const { code } = await owner.post(`/systems/${system.id}/invitations`, invitation);
  const guest = await server.signUp();
  await guest.post('/invitations/accept', { code });
  const refused = [];
  const prepare = (each) =>
    each.on('response', (reply) => reply.status() >= 400 && refused.push(reply.url()));
  const page = await phone({
    owner: guest,
    path: `systems/${system.id}`,
    viewport: TABLET,
    prepare,
  });

  await tap(page, 'All off');
  await until(() => !switchesOf(unit)[0]);
  await tap(page, 'Undo');
  await until(() => switchesOf(unit)[0]);
  await page.waitForTimeout(1500);
  const shown = await page.locator('body').ariaSnapshot();
  assert.doesNotMatch(
    shown,
    /"(Power|Mode|Away|Save preset|Schedule|Valve open|Zone menu|History|Activity)/,
  );
  assert.deepEqual(refused, []);
});
