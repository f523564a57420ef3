import assert from 'node:assert/strict';
import { guestOf, invite, letIn } from '../test/server/support/household.js';
import { PASSWORD, createClient } from '../test/support/client.js';
import {
  button,
  createAccount,
  fill,
  open,
  radio,
  sees,
  seesNo,
  settlesOn,
  signIn,
  tab,
  tap,
  text,
  toggle,
} from './support/actions.js';
import { homeOnPhone } from './support/homes.js';
import { browserTest } from './support/suite.js';

const BY_INVITATION = { env: { HVAC_SIGN_UP: 'invited' } };

browserTest(
  'a guest joins by a link, works one zone, and is removed',
  async (world) => {
    const { page, system } = await homeOnPhone(world);
    await open(page, 'People');
    await tap(page, 'Invite someone');
    await radio(page, 'Guest').click();
    await tap(page, 'Invite');
    await sees(page, 'Choose at least one zone');
    await page.getByRole('checkbox', { name: 'Study' }).click();
    await toggle(page, 'End at a set time').click();
    await tap(page, 'Invite');
    const link = await text(page, '/app/join').textContent();
    await tap(page, 'Close');
    await sees(page, 'Not used yet');

    const stranger = await world.phone();
    await createAccount(stranger, 'stranger@example.com', PASSWORD);
    await sees(stranger, 'by invitation only');

    const refused = [];
    const guest = await world.phone({ path: link.split('/app/')[1] });
    guest.on('response', (response) => response.status() >= 400 && refused.push(response.url()));
    await fill(guest, { Email: 'guest@example.com', Password: PASSWORD });
    await tap(guest, 'Create account');
    await open(guest, 'Home');
    await toggle(guest, 'Study').click();
    await settlesOn(toggle(guest, 'Study'), !system.zones.find(({ name }) => name === 'Study').on);
    assert.doesNotMatch(
      await guest.locator('body').ariaSnapshot(),
      /Living room|Activity|Away|preset/,
    );
    await open(guest, 'Study');
    await sees(guest, 'Outlets');
    assert.doesNotMatch(await guest.locator('body').ariaSnapshot(), /Schedule|History|Alarms/);
    for (const name of ['Settings', 'Systems']) await tab(guest, name).click();
    assert.deepEqual(refused, []);

    await sees(page, 'guest@example.com');
    await tap(page, 'Menu for guest@example.com');
    await tap(page, 'Remove');
    await tap(page, 'Remove');
    await sees(guest, 'Home is no longer shared with you');
    await sees(guest, 'No systems yet');
    await tap(page, 'Back');
    await open(page, 'Activity');
    await sees(page, 'guest@example.com');
  },
  BY_INVITATION,
);

browserTest(
  'someone with an account joins, leaves, comes back, and is handed the system',
  async (world) => {
    const home = await homeOnPhone(world);
    const { page, system } = home;
    const buyer = await world.server.signUp();
    const { code } = await invite(home, guestOf(system));
    const other = await world.phone({ path: `join?invitation=${code}` });
    await tab(other, 'Sign in').click();
    await signIn(other, buyer);
    await tap(other, 'Join');
    await open(other, 'People');
    await tap(other, 'Leave this system');
    await tap(other, 'Leave');
    await tap(other, 'Enter an invitation');
    await fill(other, { Invitation: code });
    await tap(other, 'Join');
    await sees(other, 'ask for a new one');
    await fill(other, { Invitation: (await invite(home)).code.toLowerCase() });
    await tap(other, 'Join');
    await open(other, 'People');
    await sees(other, home.owner.email);

    await open(page, 'People');
    await tap(page, `Menu for ${buyer.email}`);
    await tap(page, 'Hand over');
    await tap(page, 'Hand over');
    await sees(page, 'Member · you');
    await sees(other, 'Owner · you');
    await button(other, 'Invite someone').waitFor();
  },
);

browserTest('an API token is made, used and revoked', async (world) => {
  const { page, system } = await homeOnPhone(world);
  await tab(page, 'Settings').click();
  await open(page, 'New token');
  await fill(page, { Name: 'Hall' });
  await radio(page, 'Control').click();
  await tap(page, 'Create');
  const display = createClient(world.server.url, await text(page, /^hvac_/).textContent());
  await tap(page, 'Close');
  assert.equal((await display.command(system, 'power', { power: false })).status, 'confirmed');
  await tap(page, 'Menu for Hall');
  await tap(page, 'Revoke');
  await tap(page, 'Revoke');
  await seesNo(page, 'Hall');
  assert.equal((await display.call('GET', '/systems')).status, 401);
});

browserTest('deleting an account names those who will lose access', async (world) => {
  const home = await homeOnPhone(world);
  const { email } = await letIn(world.server, home);
  await tab(home.page, 'Settings').click();
  await tap(home.page, 'Delete account');
  await sees(home.page, `${email} will lose access`);
});
