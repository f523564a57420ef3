import assert from 'node:assert/strict';
import { until } from '../test/support/wait.js';
import {
  addSystem,
  createAccount,
  fill,
  heading,
  open,
  radio,
  sees,
  seesNo,
  settlesOn,
  signIn,
  tab,
  tap,
  toggle,
} from './support/actions.js';
import { homeOnPhone } from './support/homes.js';
import { browserTest } from './support/suite.js';

const stored = (page) => page.evaluate(() => JSON.stringify({ ...localStorage }));

browserTest(
  'input as people type it works, and each pairing error is named',
  async ({ server, phone }) => {
    const [unit, taken, [unplugged]] = await Promise.all([
      server.standIn(),
      server.home(),
      server.provision(),
    ]);
    const page = await phone();
    await createAccount(page, '  Zoë@Example.COM ', 'a long password');
    const attempt = async ({ serial, pairingCode }, answer) => {
      await fill(page, { Serial: serial, 'Pairing code': pairingCode });
      await tap(page, 'Add');
      await sees(page, answer);
    };
    await addSystem(
      page,
      { ...unit, pairingCode: unit.pairingCode === '000000' ? '000001' : '000000' },
      ' Café 🏠 ',
    );
    await sees(page, 'Wrong pairing code');
    await attempt(taken.unit, 'already linked');
    await attempt(unplugged, 'Unit unreachable');
    await attempt(
      {
        serial: unit.serial.toLowerCase().replace(/(....)/g, '$1- '),
        pairingCode: unit.pairingCode.replace(/.../, '$& '),
      },
      'All off',
    );
    await heading(page, 'Café 🏠').waitFor();
    await tab(page, 'Settings').click();
    await sees(page, 'zoë@example.com');
  },
);

browserTest(
  'a system is renamed, moved and removed, and its next owner starts clean',
  async (world) => {
    const { page, unit, owner, system } = await homeOnPhone(world);
    await owner.patch(`/zones/${system.zones[0].id}`, { name: 'Private den' });
    await tap(page, 'System menu');
    await tap(page, 'Rename');
    await fill(page, { Name: '   ' });
    await tap(page, 'Save');
    await sees(page, 'Enter a name');
    await fill(page, { Name: 'Villa' });
    await tap(page, 'Save');

    await tab(page, 'Settings').click();
    await open(page, 'Villa');
    await tap(page, 'Change time zone');
    await fill(page, { City: 'new york' });
    await open(page, 'New York');
    await owner.stateWhen(system, (state) => state.timeZone === 'America/New_York');
    await open(page, 'Villa');
    await tap(page, 'Remove system');
    await tap(page, 'Remove');
    await seesNo(page, 'Villa');

    const next = await world.phone({ owner: await world.server.signUp() });
    await addSystem(next, unit, 'Mine');
    await toggle(next, 'Living room').waitFor();
  },
);

browserTest(
  'a new password signs other phones out, and signing out wipes the cache',
  async (world) => {
    const { page: other, owner } = await homeOnPhone(world);
    const page = await world.phone();
    await signIn(page, { ...owner, password: 'not the password' });
    await page.getByRole('alert').waitFor();
    await signIn(page, owner);
    await tab(page, 'Settings').click();
    await tap(page, 'Change password');
    await fill(page, { 'Current password': owner.password, 'New password': 'another long one' });
    await tap(page, 'Save');
    await sees(other, 'You were signed out');

    await until(async () => (await stored(page)).includes('Living room'));
    await tap(page, 'Sign out');
    await tap(page, 'Sign out');
    await sees(page, 'Try demo');
    await until(async () => !/Living room|token/.test(await stored(page)));
  },
);

browserTest(
  'an account is deleted only with its password, and then cannot sign in',
  async (world) => {
    const { page, owner } = await homeOnPhone(world);
    await tab(page, 'Settings').click();
    await tap(page, 'Delete account');
    await fill(page, { Password: 'a guess' });
    await tap(page, 'Delete');
    await sees(page, 'That is not your current password');
    await fill(page, { Password: owner.password });
    await tap(page, 'Delete');
    await sees(page, 'Your account was deleted');
    const { email, password } = owner;
    assert.equal(
      (await world.server.anonymous.call('POST', '/auth/login', { email, password })).status,
      401,
    );
  },
);

browserTest('a cold start with a silent server shows the last state, read-only', async (world) => {
  const { page } = await homeOnPhone(world);
  await until(async () => (await stored(page)).includes('Living room'));
  await page.routeWebSocket('**/live', () => undefined);
  await page.route(`${world.server.url}/systems`, () => undefined);
  await page.reload();
  await settlesOn(toggle(page, 'Living room'), true);
  await sees(page, 'The server is not answering');
  assert.ok(await toggle(page, 'Living room').isDisabled());
});

browserTest('the theme lasts, but nothing chosen in the demo does', async ({ server, phone }) => {
  const page = await phone({ owner: await server.signUp(), path: 'settings' });
  await radio(page, 'Light').click();
  await page.reload();
  assert.ok(await radio(page, 'Light').isChecked());

  const visitor = await phone();
  const before = await stored(visitor);
  await tap(visitor, 'Try demo');
  await tab(visitor, 'Settings').click();
  await radio(visitor, 'Light').click();
  await radio(visitor, '°F').click();
  await tap(visitor, 'Exit');
  await until(async () => (await stored(visitor)) === before);
  await tap(visitor, 'Try demo');
  await tab(visitor, 'Settings').click();
  assert.ok((await radio(visitor, 'Dark').isChecked()) && (await radio(visitor, '°C').isChecked()));
});

browserTest('the browser’s Back and reload keep to the screen', async ({ server, phone }) => {
  const page = await phone({ owner: (await server.home()).owner });
  await open(page, 'Home');
  await open(page, 'Study');
  await heading(page, 'Outlets').waitFor();
  await page.goBack();
  await heading(page, 'Zones').waitFor();
  await page.reload();
  await heading(page, 'Zones').waitFor();
  await page.goto(`${server.url}/app/zones/nothing`);
  await sees(page, 'Zone not found');
});
