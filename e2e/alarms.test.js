import assert from 'node:assert/strict';
import { DAY, setAmbient, setFault } from '#core';
import { startLivedHome } from '../test/support/lived-home.js';
import { until } from '../test/support/wait.js';
import { dismissNotices, notifications, sees, tab, tap, text } from './support/actions.js';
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
    await sees(page, 'Copied');
    const report = await page.evaluate(() => navigator.clipboard.readText());
    assert.match(
      report,
      new RegExp(`^W01 .*Unit serial: ${unit.serial}.*Readings of that time, Nursery`, 's'),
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
  for (const code of ['F1', 'F2', 'F3', 'F4']) unit.raiseFault(code);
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

browserTest('a notice opens its alarm, also when Alarms was left on History', async (world) => {
  const { page, unit } = await homeOnPhone(world);
  await sees(page, 'Online');
  await tab(page, 'Alarms').click();
  await tab(page, 'History').click();
  await sees(page, 'No past alarms');
  unit.raiseFault('W02');
  await notice(page, 'Filter due').click();
  await alarm(page, 'Warning W02').waitFor();

  await tab(page, 'History').click();
  await sees(page, 'No past alarms');
  await page.evaluate(() => window.shownNotifications[0].dispatchEvent(new Event('click')));
  await alarm(page, 'Warning W02').waitFor();
});

browserTest(
  'the report on last week’s alarm has the readings and faults of that time',
  async ({ server, phone }) => {
    const { owner, live } = await startLivedHome(server);
    await live(0, setAmbient, 1, 16.5);
    await live(11, setFault, { code: 'W02' }, true);
    await live(1, setFault, { code: 'E04', zone: 1 }, true);
    await live(1, (equipment) => ({ ...equipment, faults: [] }));
    server.clock.skip(7 * DAY);
    await live(0, setAmbient, 1, 24.5);

    const page = await phone({ owner, path: 'alarms' });
    await tab(page, 'History').click();
    await tap(alarm(page, 'Fault E04'), 'Share report');
    const report = await text(page, 'Other alarms of that time').textContent();
    assert.match(report, /06:00 W02 Filter due, until .* 06:12/);
    assert.match(report, /Living room: 16.5 °C, target 21.0 °C, heat demand, outlets 80% 80%/);
    assert.doesNotMatch(report, /24\.5/);
  },
);

browserTest(
  'in the demo a failed heater is noticed, and its repair ends the alarm',
  async ({ phone }) => {
    const page = await phone();
    await tap(page, 'Try demo');
    await tap(page, 'Simulate');
    await tap(page, 'Heater fails');
    await notice(page, 'Room not warming').first().click();
    await alarm(page, 'Warning Z03').waitFor();

    await tap(page, 'Simulate');
    await tap(page, 'Repair the heater');
    await dismissNotices(page);
    await tab(page, 'Active').click();
    await sees(page, 'No active alarms');
  },
);
