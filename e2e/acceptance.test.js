import assert from 'node:assert/strict';
import { until } from '../test/support/wait.js';
import {
  addSlot,
  addSystem,
  button,
  fill,
  notifications,
  open,
  sees,
  seesNo,
  settlesOn,
  signIn,
  slider,
  tab,
  tap,
  toggle,
} from './support/actions.js';
import { homeOnPhone } from './support/homes.js';
import { browserTest } from './support/suite.js';

const MONDAY = 1;

async function mondayWith({ server, phone }, hours) {
  const { owner, system } = await server.home();
  const schedule = `/zones/${system.zones[0].id}/schedule`;
  const slots = hours.map(([start, end]) => ({ weekday: MONDAY, start, end, targetC: 21 }));
  await owner.put(schedule, { enabled: false, slots });
  const page = await phone({ owner, path: schedule.slice(1) });
  await tab(page, 'Mon').click();
  return { page, slotCount: async () => (await owner.get(schedule)).slots.length };
}

browserTest('Empty start', async ({ server, phone }) => {
  const page = await phone();
  await signIn(page, await server.signUp());
  await sees(page, 'No systems yet');
  await until(() => button(page, 'Add system').isEnabled());
});

browserTest('Add a system', async ({ server, phone }) => {
  const unit = await server.standIn();
  const page = await phone({ owner: await server.signUp() });
  await addSystem(page, unit, 'Home');
  for (const zone of unit.equipment().zones) await settlesOn(toggle(page, zone.name), zone.on);
  await tap(page, 'Back');
  await page.getByRole('button', { name: /^Home, Online/ }).waitFor();
});

browserTest('System limit', async ({ server, phone }) => {
  const owner = await server.signUp();
  for (const credentials of await server.provision(20)) {
    await owner.pair(await server.rawUnit({ credentials }));
  }
  const page = await phone({ owner });
  await sees(page, 'Nothing needs attention');
  await sees(page, 'Limit of 20 systems reached');
  assert.ok(await button(page, 'Add system').isDisabled());
});

browserTest('Slot limit', async (world) => {
  const { page, slotCount } = await mondayWith(world, [
    ['06:00', '07:00'],
    ['08:00', '09:00'],
    ['12:00', '13:00'],
    ['18:00', '19:00'],
  ]);
  await tap(page, 'Add slot');
  await sees(page, 'Maximum 4 slots per day');
  assert.equal(await slotCount(), 4);
});

browserTest('Overlap check', async (world) => {
  const { page, slotCount } = await mondayWith(world, [['08:00', '10:00']]);
  await addSlot(page, '09:30', '11:00', '21');
  await sees(page, 'Slots must not overlap');
  assert.equal(await slotCount(), 1);
});

browserTest('Manual override', async ({ server, phone }) => {
  const morning = new Date(Date.now() + 24 * 3600_000);
  morning.setUTCHours(8, 30);
  server.clock.skipTo(morning);
  const { owner, unit, system } = await server.home();
  const zoneId = system.zones[0].id;
  const slot = { weekday: morning.getUTCDay(), start: '08:00', end: '10:00', targetC: 21 };
  await owner.put(`/zones/${zoneId}/schedule`, { enabled: true, slots: [slot] });
  const page = await phone({ owner, path: `zones/${zoneId}` });

  for (let taps = 0; taps < 4; taps++) await tap(page, 'Raise target');
  await settlesOn(slider(page, 'Target'), '23.0 °C');
  await sees(page, 'Override until 10:00');
  assert.equal(unit.equipment().zones[0].targetC, 23);

  await tap(page, 'Resume schedule');
  await settlesOn(slider(page, 'Target'), '21.0 °C');
  await seesNo(page, 'Override until');
  assert.equal(unit.equipment().zones[0].targetC, 21);
});

browserTest('Unit timeout', async (world) => {
  const { page, unit } = await homeOnPhone(world);
  const bedroom = toggle(page, 'Bedroom');
  unit.silence();
  await bedroom.click();
  assert.ok(await bedroom.isChecked());
  await page.getByRole('progressbar', { name: 'Waiting for the unit' }).waitFor();
  await sees(page, 'Unit did not respond');
  await settlesOn(bedroom, false);
});

browserTest('Valve control', async (world) => {
  const ducted = await homeOnPhone(world, { type: 'ducted', zone: 1 });
  await toggle(ducted.page, 'Zone on').waitFor();
  assert.equal(await toggle(ducted.page, 'Valve open').count(), 0);

  const { page, unit } = await homeOnPhone(world, { type: 'floor_gen2', zone: 1 });
  await toggle(page, 'Valve open').click();
  await settlesOn(toggle(page, 'Valve open'), false);
  await sees(page, 'Valve closed');
  assert.equal(unit.equipment().zones[0].valveOpen, false);
});

browserTest('Anomaly alert', async ({ server, phone }) => {
  const { owner, unit } = await server.home();
  const page = await phone({ owner });
  await sees(page, 'Nothing needs attention');
  unit.raiseFault('E03');
  await page.getByRole('button', { name: /^Home, Fault, E03, .*1 active alarm/ }).waitFor();
  await until(async () => (await notifications(page)).length);
  assert.deepEqual(await notifications(page), ['Indoor unit not responding (E03)']);

  await page.evaluate(() => window.shownNotifications[0].onclick());
  await page.getByRole('article', { name: 'Fault E03' }).waitFor();
  assert.match((await owner.get('/me')).pushToken, /^local-/);
});

browserTest('Demo mode', async ({ phone }) => {
  // The page has loaded once it has looked for a newer version of itself.
  let loaded;
  const page = await phone({
    prepare: (each) => {
      loaded = each.waitForResponse('**/app/index.html');
    },
  });
  await Promise.all([loaded, sees(page, 'Try demo')]);
  const calls = [];
  page.on('request', (request) => calls.push(request.url()));
  page.on('websocket', (socket) => calls.push(socket.url()));
  async function openStudy() {
    await tap(page, 'Try demo');
    await open(page, 'Home');
    await open(page, 'Study');
    await settlesOn(slider(page, 'Target'), '22.0 °C');
    await sees(page, /^DEMO$/);
  }

  await openStudy();
  await tap(page, 'Raise target');
  await settlesOn(slider(page, 'Target'), '22.5 °C');
  await tap(page, 'Exit');
  await seesNo(page, /^DEMO$/);
  await openStudy();
  assert.deepEqual(calls, []);
});

browserTest('Rename', async (world) => {
  const { page, owner, path } = await homeOnPhone(world, { type: 'floor', zone: 1 });
  await sees(page, 'Zone 1');
  await tap(page, 'Zone menu');
  await tap(page, 'Rename zone');
  await fill(page, { Name: 'Kitchen' });
  await tap(page, 'Save');
  await sees(page, 'Kitchen');
  await page.reload();
  await sees(page, 'Kitchen');
  await sees(await world.phone({ owner, path }), 'Kitchen');
});

browserTest('App offline', async ({ server, phone }) => {
  const page = await phone({ owner: (await server.home()).owner });
  await sees(page, 'Nothing needs attention');
  await page.context().setOffline(true);
  await open(page, 'Home');
  await sees(page, 'You are offline');
  for (const name of ['Power', 'Bedroom']) assert.ok(await toggle(page, name).isDisabled());
  assert.ok(await button(page, 'All off').isDisabled());
  assert.ok(await page.getByRole('combobox', { name: 'Mode' }).isDisabled());

  await page.context().setOffline(false);
  await seesNo(page, 'You are offline');
  await toggle(page, 'Bedroom').click();
  await settlesOn(toggle(page, 'Bedroom'), true);
});
