import assert from 'node:assert/strict';
import { until } from '../test/support/wait.js';
import { notifications, open, radio, sees, slider, tab, tap } from './support/actions.js';
import { homeOnPhone } from './support/homes.js';
import { browserTest } from './support/suite.js';

const alarm = (page, name) => page.getByRole('article', { name });
const notice = (page, title) => page.getByRole('button', { name: `New alarm: ${title}` });

browserTest(
  'an alarm is shown on its zone, acknowledged, shared, and kept in history',
  async (world) => {
    const permissions = ['notifications', 'clipboard-read', 'clipboard-write'];
    const { page, unit } = await homeOnPhone(world, { permissions });
    await sees(page, 'Online');
    unit.raiseFault('W01', 5);
    await page.getByRole('button', { name: /^Nursery,.*warning W01/ }).waitFor();
    await tap(page, 'Warning: Nursery: Thermostat battery low');
    await tap(page, 'Acknowledge');
    await sees(page, 'Acknowledged');

    await tap(page, 'Share report');
    await tap(page, 'Copy');
    await sees(page, 'Report copied');
    const report = await page.evaluate(() => navigator.clipboard.readText());
    assert.match(
      report,
      new RegExp(`^W01 .*Unit serial: ${unit.serial}.*Recent readings, Nursery`, 's'),
    );
    assert.ok(!report.includes(unit.pairingCode));
    await tap(page, 'Close');

    unit.clearFault('W01', 5);
    await alarm(page, 'Warning W01')
      .getByText(/cleared today/)
      .waitFor();
    await tab(page, 'Active').click();
    await sees(page, 'No active alarms');
  },
);

browserTest('each alarm is announced once, and many missed ones as one summary', async (world) => {
  const { page, unit, owner, system } = await homeOnPhone(world);
  await sees(page, 'Online');
  unit.raiseFault('W02');
  await notice(page, 'Filter due').click();
  await alarm(page, 'Warning W02').waitFor();

  const address = page.url();
  await page.goto(`${world.server.url}/health`);
  for (const zone of [1, 2, 3, 4]) unit.raiseFault('W01', zone);
  await owner.stateWhen(system, (state) => state.activeAlarms === 5);
  await page.goto(address);
  await notice(page, '4 new alarms').click();
  assert.deepEqual(await notifications(page), ['4 new alarms']);

  await tap(page, 'Acknowledge all');
  await until(async () => (await page.getByText('Acknowledged').count()) === 5);
});

browserTest(
  'with notifications blocked, Settings says so and the app still tells',
  async (world) => {
    const { page, unit } = await homeOnPhone(world, { permissions: [] });
    await tab(page, 'Settings').click();
    await sees(page, 'Notifications are blocked');
    unit.raiseFault('<b>X9</b>');
    await notice(page, 'Unit reports <b>X9</b>').click();
    await alarm(page, '<b>X9</b>').waitFor();
    assert.deepEqual(await notifications(page), []);
  },
);

browserTest('the demo has a day of history, and notices a failed heater', async ({ phone }) => {
  const page = await phone();
  await tap(page, 'Try demo');
  await open(page, 'Home');
  await open(page, 'Living room');
  await slider(page, 'Temperature history').click({ position: { x: 5, y: 40 } });
  await sees(page, /\d\d:\d\d · \d\d\.\d °C · target/);
  await radio(page, '7 d').click();
  await slider(page, 'Temperature history').click({ position: { x: 5, y: 40 } });
  await sees(page, '· no reading');

  await tap(page, 'Simulate');
  await tap(page, 'Heater fails');
  await notice(page, 'Room not warming').first().click();
  await alarm(page, 'Warning Z03').first().waitFor();
});
