import assert from 'node:assert/strict';
import { heading, open, sees, seesNo, settlesOn, tap, toggle } from './support/actions.js';
import { homeOnPhone } from './support/homes.js';
import { browserTest } from './support/suite.js';

const LAZY_SCRIPT = /lazyScreens.*\.js/;
const ACTIVITY = /\/activity$/;

const withoutLazyScreens = (page) => page.route(LAZY_SCRIPT, (route) => route.abort());

async function phoneWithoutLazyScreens({ server, phone }) {
  const { owner } = await server.home();
  const page = await phone({ owner, prepare: withoutLazyScreens });
  await settlesOn(toggle(page, 'Home power'), true);
  return page;
}

browserTest('the first screen works before the others have come', async (site) => {
  const page = await phoneWithoutLazyScreens(site);
  await toggle(page, 'Home power').click();
  await settlesOn(toggle(page, 'Home power'), false);
  await open(page, 'Home');
  await sees(page, 'Could not load this screen');
  await page.unroute(LAZY_SCRIPT);
  await tap(page, 'Try again');
  await settlesOn(toggle(page, 'Power'), false);
});

browserTest('a page from before an upgrade loads afresh to reach a screen', async (site) => {
  const page = await phoneWithoutLazyScreens(site);
  await open(page, 'Home');
  await sees(page, 'Could not load this screen');
  const address = page.url();
  await Promise.all([page.waitForEvent('load'), tap(page, 'Try again')]);
  assert.equal(page.url(), address);
});

browserTest('the demo does not leave its page when it cannot load a screen', async ({ phone }) => {
  const page = await phone({ prepare: withoutLazyScreens });
  await tap(page, 'Try demo');
  await page.context().setOffline(true);
  await page
    .getByRole('button', { name: /, Online,/ })
    .first()
    .click();
  await Promise.all([page.waitForEvent('requestfailed'), tap(page, 'Try again')]);
  await page.unroute(LAZY_SCRIPT);
  await page.context().setOffline(false);
  await tap(page, 'Try again');
  await sees(page, 'All off');
});

async function switchOffAndOpenActivity(page) {
  await toggle(page, 'Power').click();
  await settlesOn(toggle(page, 'Power'), false);
  await open(page, 'Activity');
}

browserTest('activity that was fetched ahead says so if it cannot be renewed', async (site) => {
  let fetchedAhead;
  const prepare = (page) => void (fetchedAhead = page.waitForResponse(ACTIVITY));
  const { page } = await homeOnPhone(site, { prepare });
  await fetchedAhead;
  await page.route(ACTIVITY, (route) => route.abort(), { times: 1 });
  await switchOffAndOpenActivity(page);
  await sees(page, 'This may be out of date');
  await tap(page, 'Try again');
  await page.getByRole('article').waitFor();
  await seesNo(page, 'This may be out of date');
});

browserTest('activity is fetched again if the request ahead was slow', async (site) => {
  let hold;
  const held = new Promise((resolve) => (hold = resolve));
  const delay = async (route) => hold({ route, response: await route.fetch() });
  const prepare = (page) => page.route(ACTIVITY, delay, { times: 1 });
  const { page } = await homeOnPhone(site, { prepare });
  const { route, response } = await held;
  await switchOffAndOpenActivity(page);
  await heading(page, 'Activity').waitFor();
  await route.fulfill({ response });
  await page.getByRole('article').waitFor();
});
