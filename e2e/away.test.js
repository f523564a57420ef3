import assert from 'node:assert/strict';
import { DAY } from '#core';
import { fill, radio, sees, seesNo, settlesOn, tap, toggle } from './support/actions.js';
import { homeOnPhone, takeOffline } from './support/homes.js';
import { browserTest } from './support/suite.js';
import { countTaps, loseNextReply } from './support/taps.js';

const dateIn = (days, timeZone = 'UTC') =>
  new Date(Date.now() + days * DAY).toLocaleDateString('sv', { timeZone });

// The first is "No date", and the second today.
const returnIn = (page, days) =>
  page
    .getByRole('radiogroup', { name: 'Return day' })
    .getByRole('radio')
    .nth(days + 1)
    .click();

const switches = ({ zones }) => zones.map((zone) => zone.on).join();

browserTest('Away with a return date takes three taps, and coming back one', async (world) => {
  const { page, owner, system } = await homeOnPhone(world);
  await toggle(page, 'Living room').waitFor();
  const taps = await countTaps(page);
  await tap(page, 'Away');
  await returnIn(page, 10);
  await tap(page, 'Set Away');
  await sees(page, /^Away until/);
  assert.equal(await taps(), 3);
  const { away } = await owner.stateWhen(system, ({ zones }) => zones.every((zone) => !zone.on));
  assert.equal(Date.parse(away.until), Date.parse(`${dateIn(10)}T12:00Z`));

  await tap(page, "I'm back");
  await owner.stateWhen(system, (state) => !state.away && switches(state) === switches(system));
  assert.equal(await taps(), 4);
  await tap(page, 'Undo');
  await owner.stateWhen(system, (state) => state.away?.until === away.until);
});

browserTest('Away is planned on the home’s clock, and offers power and mode', async (world) => {
  const timeZone = 'Asia/Tokyo';
  const { owner, system } = await world.server.home({ timeZone });
  await owner.command(system, 'mode', { mode: 'auto' });
  await owner.command(system, 'power', { power: false });
  const page = await world.phone({ owner, path: `systems/${system.id}` });
  await tap(page, 'Away');
  await sees(page, 'Times are Tokyo time');
  for (const [warning, remedy] of [
    ['The power is off, so', 'Switch on'],
    ['The mode is auto', 'Use heat'],
    ['No frost guard is running', 'Turn it on'],
  ]) {
    await sees(page, warning);
    await tap(page, remedy);
    await seesNo(page, warning);
  }

  await radio(page, 'Later').click();
  await returnIn(page, 2);
  await toggle(page, 'Hold a temperature').click();
  await fill(page, {
    'Leaving date': dateIn(40, timeZone),
    'Heat to (°C)': '14',
    'Cool to (°C)': '',
  });
  await tap(page, 'Set Away');
  await sees(page, 'Choose a time after you leave');
  await fill(page, { 'Return date': dateIn(60, timeZone), 'Return time': '18:30' });
  await loseNextReply(page, '**/away');
  await tap(page, 'Set Away');
  await seesNo(page, 'Hold a temperature');

  const { away, power, mode, frostGuard } = await owner.state(system);
  assert.deepEqual([power, mode, frostGuard], [true, 'heat', true]);
  assert.deepEqual(away, {
    from: `${dateIn(40, timeZone)}T08:00:00.000+09:00`,
    until: `${dateIn(60, timeZone)}T18:30:00.000+09:00`,
    heatC: 14,
    coolC: null,
  });
  await settlesOn(toggle(page, 'Living room'), true);
  await tap(page, 'Cancel Away');
  await owner.stateWhen(system, (state) => !state.away);
});

browserTest('Away for all systems names the one that failed', async ({ server, phone }) => {
  const { owner } = await server.home();
  const shop = await owner.pair(await server.standIn({ type: 'floor' }), { name: 'Shop' });
  const away = async () => (await owner.get('/systems')).map((state) => Boolean(state.away));
  const page = await phone({ owner, path: 'systems' });
  await page.route(`**/${shop.id}/away`, (route) => route.abort(), { times: 1 });
  await tap(page, 'All away');
  await returnIn(page, 3);
  await tap(page, 'Set Away');
  await sees(page, 'Done for 1 of 2 systems. Shop: Could not reach the server.');
  assert.deepEqual(await away(), [true, false]);

  await tap(page, 'Set Away');
  await sees(page, 'Away: Home and Shop');
  await tap(page, "I'm back");
  await seesNo(page, 'Away: ');
  assert.deepEqual(await away(), [false, false]);
});

browserTest('a holiday for all systems leaves an earlier Away as it is', async (world) => {
  const { owner, system } = await world.server.home();
  const cabin = await owner.pair(await world.server.standIn(), { name: 'Cabin' });
  const { away } = await owner.put(`/systems/${cabin.id}/away`, { heatC: 12 });
  world.server.clock.skip(DAY);
  const page = await world.phone({ owner, path: 'systems' });
  await tap(page, 'All away');
  await sees(page, 'already set for Cabin stays');
  await returnIn(page, 3);
  await tap(page, 'Set Away');
  await seesNo(page, 'Hold a temperature');
  assert.ok((await owner.state(system)).away.until);
  await tap(page, "I'm back");
  await sees(page, 'Away has ended');
  assert.equal((await owner.state(system)).away, null);
  assert.deepEqual((await owner.state(cabin)).away, away);
});

browserTest('the frost guard is asked about once, and named in the offline note', async (world) => {
  const home = await homeOnPhone(world);
  const { page, owner, system } = home;
  await tap(page, 'Turn on the frost guard?');
  await tap(page, 'Keep it off');
  await seesNo(page, 'Turn on the frost guard?');
  const { frostGuard, frostGuardChosen } = await owner.state(system);
  assert.deepEqual([frostGuard, frostGuardChosen], [false, true]);

  await owner.patch(`/systems/${system.id}`, { frostGuard: true });
  await owner.stateWhen(system, ({ planOnUnit }) => planOnUnit === 'current');
  await takeOffline(world.server, home);
  await sees(page, /has your latest changes.*the frost guard go on.*alerts are paused/);
  await tap(page, 'Away');
  await tap(page, 'Set Away');
  await sees(page, 'gets your latest changes when it returns');
});
