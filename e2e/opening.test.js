import assert from 'node:assert/strict';
import {
  card,
  field,
  heading,
  sees,
  settlesOn,
  signIn,
  tab,
  tap,
  toggle,
} from './support/actions.js';
import { saved } from './support/saved.js';
import { browserTest } from './support/suite.js';

browserTest('the app opens on the only system, with the list one step back', async (site) => {
  const { owner } = await site.server.home();
  const page = await site.phone();
  await signIn(page, owner);
  await card(page, 'Home').waitFor();
  await saved(page, 'Home');

  await page.goto(site.server.url);
  await settlesOn(toggle(page, 'Bedroom'), false);
  await tap(page, 'Back');
  await card(page, 'Home').waitFor();

  await page.goto(site.server.url);
  await toggle(page, 'Bedroom').waitFor();
  await page.goBack();
  await card(page, 'Home').waitFor();

  await owner.pair(await site.server.standIn(), { name: 'Cabin' });
  await saved(page, 'Cabin');
  await page.goto(site.server.url);
  await card(page, 'Cabin').waitFor();
});

browserTest('a link is followed after signing in, also across a reload', async (site) => {
  const { owner, system } = await site.server.home();
  const path = `zones/${system.zones[0].id}`;
  const page = await site.phone({ path });
  await page.waitForURL(/welcome/);
  await page.reload();
  await signIn(page, owner);
  await heading(page, system.zones[0].name).waitFor();
  await page.waitForURL(`**/app/${path}`);
});

browserTest('a link outlives a session that turns out to have ended', async (site) => {
  const owner = await site.server.signUp();
  const path = 'add?serial=ABCDEFGH2345&pairingCode=123456';
  const page = await site.phone({ owner: { token: 'ended' }, path });
  await page.waitForURL(/welcome\?next=/);
  await tab(page, 'Sign in').click();
  await signIn(page, owner);
  assert.equal(await field(page, 'Pairing code').inputValue(), '123456');
});

browserTest('the demo does not follow a link to a real system', async ({ phone }) => {
  const page = await phone({ path: 'systems/a-real-one' });
  await tap(page, 'Try demo');
  await sees(page, 'DEMO');
  await page.waitForURL('**/app/systems');
  assert.equal(await heading(page, 'Systems').count(), 1);
});
