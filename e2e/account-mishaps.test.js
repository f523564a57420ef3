import assert from 'node:assert/strict';
import { PASSWORD, signIn as signInByApi } from '../test/support/client.js';
import { until } from '../test/support/wait.js';
import { createAccount, fill, radio, sees, signIn, tap } from './support/actions.js';
import { browserTest } from './support/suite.js';
import { loseNextReply } from './support/taps.js';

async function inSettings({ server, phone }, options) {
  const owner = await server.signUp();
  const page = await phone({ owner, path: 'settings', ...options });
  await sees(page, owner.email);
  return { owner, page };
}

const isSignedOut = async (owner) => (await owner.call('GET', '/me')).status === 401;

browserTest(
  'an account is made, given a password and deleted, with every reply lost',
  async ({ phone }) => {
    const page = await phone({ path: 'settings' });
    await loseNextReply(page, '**/auth/register');
    await createAccount(page, 'lost@example.com', PASSWORD);

    await tap(page, 'Change password');
    await fill(page, { 'Current password': PASSWORD, 'New password': 'another long one' });
    await loseNextReply(page, '**/auth/password');
    await tap(page, 'Save');
    await sees(page, 'Password changed');

    await tap(page, 'Delete account');
    await fill(page, { Password: 'another long one' });
    await loseNextReply(page, '**/account');
    await tap(page, 'Delete');
    await sees(page, 'Your account was deleted');
  },
);

browserTest('deleting with an ended session says that nothing was deleted', async (world) => {
  const prepare = (page) => page.routeWebSocket('**/live', () => undefined);
  const { owner, page } = await inSettings(world, { prepare });
  await page.route('**/account', (route) =>
    owner.post('/auth/logout').then(() => route.continue()),
  );
  await tap(page, 'Delete account');
  await fill(page, { Password: PASSWORD });
  await tap(page, 'Delete');
  await sees(page, 'your account was not deleted');
  assert.equal((await signInByApi(world.server.url, owner)).user.id, owner.user.id);
});

browserTest(
  'signing out offline ends the session at the next contact, also after a restart',
  async (world) => {
    const cuts = [
      [(page) => page.context().setOffline(true), (page) => page.context().setOffline(false)],
      [
        (page) => page.route('**/auth/logout', (route) => route.abort(), { times: 1 }),
        (page) => page.reload(),
      ],
    ];
    for (const [cut, mend] of cuts) {
      const { owner, page } = await inSettings(world);
      await cut(page);
      await tap(page, 'Sign out');
      const failed = page.waitForEvent('requestfailed', (request) =>
        request.url().endsWith('/logout'),
      );
      await tap(page, 'Sign out');
      await failed;
      assert.equal(await isSignedOut(owner), false);
      await mend(page);
      await until(() => isSignedOut(owner));
    }
  },
);

browserTest('°F chosen on one phone shows on the other', async (world) => {
  const { owner, page } = await inSettings(world);
  const other = await world.phone({
    owner: await signInByApi(world.server.url, owner),
    path: 'settings',
  });
  await radio(other, '°F').click();
  await until(() => radio(page, '°F').isChecked());
});

browserTest('a server that answers 200 with other JSON signs nobody in', async ({ phone }) => {
  const page = await phone();
  for (const json of [{ status: 'ok' }, { token: 'theirs', user: { id: 1 } }, null]) {
    await page.reload();
    await page.route('**/auth/login', (route) => route.fulfill({ json }), { times: 1 });
    await signIn(page, { email: 'me@example.com', password: PASSWORD });
    await sees(page, 'That is not a Hvac Zone Control server');
  }
});
