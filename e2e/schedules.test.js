import assert from 'node:assert/strict';
import { until } from '../test/support/wait.js';
import {
  addSlot,
  button,
  field,
  fill,
  open,
  radio,
  sees,
  seesNo,
  settlesOn,
  tab,
  tap,
  toggle,
} from './support/actions.js';
import { homeOnPhone } from './support/homes.js';
import { browserTest } from './support/suite.js';
import { countTaps, loseNextReply } from './support/taps.js';

const checkbox = (page, name) => page.getByRole('checkbox', { name, exact: true });
const editSlot = (page, hours) => open(page, `Edit ${hours}`);
const monday = (start, end) => ({ weekday: 1, start, end, targetC: 21 });
const MORNING_AND_EVENING = [monday('06:00', '08:00'), monday('18:00', '22:00')];

const lines = ({ slots }) =>
  slots.map(({ weekday, start, end, targetC, coolTargetC }) =>
    [weekday, start, end, targetC, coolTargetC].join(' ').trim(),
  );

async function type(page, values) {
  for (const [label, value] of Object.entries(values)) {
    await field(page, label).click({ position: { x: 15, y: 20 } });
    await field(page, label).fill(value);
  }
}

/** A home whose first zone has `slots`, and a phone on that schedule's Monday. */
async function scheduleOnPhone({ server, phone }, slots, enabled = false) {
  const home = await server.home();
  const { owner, system } = home;
  const path = `zones/${system.zones[0].id}/schedule`;
  await owner.put(`/${path}`, { enabled, slots });
  async function openPhone() {
    const page = await phone({ owner, path });
    await tab(page, 'Mon').click();
    return page;
  }
  const saved = async () => lines(await owner.get(`/${path}`));
  return { ...home, saved, openPhone, page: await openPhone() };
}

browserTest('six zones get a weekday and weekend schedule in under 40 taps', async (world) => {
  const { page, owner, system } = await homeOnPhone(world);
  await toggle(page, 'Living room').waitFor();
  const taps = await countTaps(page);
  await open(page, 'Living room');
  await tap(page, 'Schedule');
  await open(page, 'Out on weekdays');
  await settlesOn(toggle(page, 'Schedule on'), true);

  for (const [day, hours, days, values] of [
    ['Mon', '06:30–08:30', 'Weekdays', { Start: '06:00' }],
    ['Sat', '08:00–23:00', 'Weekend', { 'Heat to (°C)': '20,5' }],
  ]) {
    await tab(page, day).click();
    await editSlot(page, hours);
    await type(page, values);
    await radio(page, days).click();
    await tap(page, 'Save');
  }
  await tap(page, 'Copy to other zones');
  await checkbox(page, 'All zones').click();
  await tap(page, 'Copy');
  await sees(page, 'Week copied to 5 zones');

  assert.equal(await taps(), 16);
  const workdays = [1, 2, 3, 4, 5].flatMap((day) => [
    `${day} 06:00 08:30 21 25`,
    `${day} 17:00 22:30 21 25`,
  ]);
  for (const { id } of system.zones) {
    const schedule = await owner.get(`/zones/${id}/schedule`);
    assert.deepEqual(
      [schedule.enabled, ...lines(schedule)],
      [true, '0 08:00 23:00 20.5 25', ...workdays, '6 08:00 23:00 20.5 25'],
    );
  }
});

browserTest('a first slot from 22:00 to 06:00 is saved as two, switched on', async (world) => {
  const { page, saved } = await scheduleOnPhone(world, []);
  await toggle(page, 'Schedule on').click();
  await sees(page, 'Add a time slot first');
  await tap(page, 'Dismiss message');

  const taps = await countTaps(page);
  await tap(page, 'Add slot');
  await type(page, { Start: '22:00', End: '06:00', 'Heat to (°C)': '16' });
  await sees(page, '22:00–24:00, and 00:00–06:00 the next day');
  await tap(page, 'Save as two slots');
  await settlesOn(toggle(page, 'Schedule on'), true);
  assert.equal(await taps(), 5);
  assert.deepEqual(await saved(), ['1 22:00 24:00 16 25', '2 00:00 06:00 16 25']);
});

browserTest('going to cool offers cooling targets for every slot in two taps', async (world) => {
  const { page, owner, system } = await homeOnPhone(world);
  const paths = system.zones.slice(0, 2).map(({ id }) => `/zones/${id}/schedule`);
  const slots = [monday('06:00', '08:00'), { ...monday('18:00', '22:00'), coolTargetC: 23 }];
  for (const path of paths) await owner.put(path, { enabled: true, slots });
  await owner.command(system, 'mode', { mode: 'cool' });

  await sees(page, 'Add cooling targets');
  const taps = await countTaps(page);
  await page.getByRole('button', { name: 'Add cooling targets' }).click();
  await sees(page, 'Living room, Kitchen');
  await tap(page, 'Add to all');
  await seesNo(page, 'Add cooling targets');
  assert.equal(await taps(), 2);
  for (const path of paths) {
    assert.deepEqual(lines(await owner.get(path)), ['1 06:00 08:00 21 25', '1 18:00 22:00 21 23']);
  }
});

browserTest('the second of two phones to save is told, and nothing is lost', async (world) => {
  const { page, openPhone, saved } = await scheduleOnPhone(world, MORNING_AND_EVENING);
  const other = await openPhone();
  await editSlot(page, '06:00–08:00');
  await fill(page, { 'Heat to (°C)': '19' });
  await addSlot(other, '12:00', '13:00', '20');
  await sees(page, '12:00–13:00');
  await tap(page, 'Save');
  await sees(page, 'Someone else has just changed');
  await tap(page, 'Save');

  await tap(page, 'Copy to other days');
  await checkbox(page, 'Sunday').click();
  await sees(other, '19.0 °C');
  await tab(other, 'Sun').click();
  await addSlot(other, '09:00', '13:00', '17');
  await sees(page, '17°');
  await tap(page, 'Copy');
  await sees(page, 'Someone else has just changed');
  assert.deepEqual(await saved(), [
    '0 09:00 13:00 17 25',
    '1 06:00 08:00 19',
    '1 12:00 13:00 20 25',
    '1 18:00 22:00 21',
  ]);
});

browserTest('a double tap on a bin deletes one slot, and Undo brings it back', async (world) => {
  const { page, saved } = await scheduleOnPhone(world, MORNING_AND_EVENING);
  await button(page, 'Delete 06:00–08:00').dblclick({ delay: 60 });
  await sees(page, 'Deleted Mon 06:00–08:00');
  await settlesOn(toggle(page, 'Schedule on'), false);
  assert.deepEqual(await saved(), ['1 18:00 22:00 21']);
  await tap(page, 'Undo');
  await button(page, 'Delete 06:00–08:00').waitFor();
  assert.deepEqual(await saved(), lines({ slots: MORNING_AND_EVENING }));
});

browserTest('a save whose reply is lost is found to have worked, or not', async (world) => {
  const { page, saved } = await scheduleOnPhone(world, MORNING_AND_EVENING);
  await page.route('**/schedule', (route) => route.abort(), { times: 1 });
  await addSlot(page, '12:00', '13:00', '18');
  await sees(page, 'Could not reach the server');
  assert.equal((await saved()).length, 2);

  await loseNextReply(page, '**/schedule');
  await tap(page, 'Save');
  await seesNo(page, 'New slot');
  assert.equal((await saved())[1], '1 12:00 13:00 18 25');

  await tap(page, 'Copy to other zones');
  await checkbox(page, 'Kitchen').click();
  await loseNextReply(page, '**/schedule/copy');
  await tap(page, 'Copy');
  await sees(page, 'Week copied to 1 zone');
});

browserTest('a schedule seen before a restart is shown offline, read-only', async (world) => {
  const { page } = await scheduleOnPhone(world, MORNING_AND_EVENING);
  const stored = (key) => page.evaluate((name) => localStorage.getItem(name), key);
  await until(async () => (await stored('hvac.snapshot.1'))?.includes('Living room'));
  await page.route(
    ({ pathname }) => /^\/(zones|systems|me)\b/.test(pathname),
    (route) => route.abort(),
  );
  await page.routeWebSocket('**/live', (socket) => socket.close());
  await page.reload();
  await tab(page, 'Mon').click();
  await sees(page, 'This may be out of date');
  assert.ok(await button(page, 'Delete 18:00–22:00').isDisabled());
  assert.ok(await button(page, 'Add slot').isDisabled());
});

browserTest('deleting the only slot of a running zone asks what it should do', async (world) => {
  const noon = new Date();
  noon.setUTCDate(noon.getUTCDate() + 8 - noon.getUTCDay());
  world.server.clock.skipTo(noon.setUTCHours(12));
  const home = await scheduleOnPhone(world, [monday('06:00', '22:00')], true);
  const { page, owner, system } = home;
  const zoneIs = (on, scheduleEnabled) =>
    owner.stateWhen(
      system,
      ({ zones: [zone] }) => zone.on === on && zone.scheduleEnabled === scheduleEnabled,
    );

  await tap(page, 'Delete 06:00–22:00');
  await tap(page, 'Leave it on');
  await zoneIs(true, false);
  await tap(page, 'Undo');
  await zoneIs(true, true);
  await tap(page, 'Delete 06:00–22:00');
  await tap(page, 'Switch it off');
  await zoneIs(false, false);
});
