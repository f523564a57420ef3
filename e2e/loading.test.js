import { heading, open, sees, seesNo, settlesOn, tap, toggle } from './support/actions.js';
import { homeOnPhone } from './support/homes.js';
import { browserTest } from './support/suite.js';

const ACTIVITY = /\/activity$/;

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
