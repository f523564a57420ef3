import assert from 'node:assert/strict';
import { open, sees, settlesOn, tap, toggle } from './support/actions.js';
import { browserTest } from './support/suite.js';

const LATER_SCRIPT = /laterScreens.*\.js/;

async function phoneWithoutLaterScreens({ server, phone }) {
  const { owner } = await server.home();
  const prepare = (page) => page.route(LATER_SCRIPT, (route) => route.abort());
  const page = await phone({ owner, prepare });
  await settlesOn(toggle(page, 'Home power'), true);
  return page;
}

browserTest('the first screen works before the others have come', async (site) => {
  const page = await phoneWithoutLaterScreens(site);
  await toggle(page, 'Home power').click();
  await settlesOn(toggle(page, 'Home power'), false);
  await open(page, 'Home');
  await sees(page, 'Could not load this screen');
  await page.unroute(LATER_SCRIPT);
  await tap(page, 'Try again');
  await settlesOn(toggle(page, 'Power'), false);
});

browserTest('a page from before an upgrade loads afresh to reach a screen', async (site) => {
  const page = await phoneWithoutLaterScreens(site);
  await open(page, 'Home');
  await sees(page, 'Could not load this screen');
  const address = page.url();
  await Promise.all([page.waitForEvent('load'), tap(page, 'Try again')]);
  assert.equal(page.url(), address);
});
