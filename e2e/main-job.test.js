import { after, before, test } from 'node:test';
import { launchCli } from '../test/support/processes.js';
import { dirFor } from '../test/support/scoped.js';
import { launchBrowser } from './support/browser.js';
import { doHomeJob } from './support/home-job.js';
import { doMainJob, tryEnv } from './support/main-job.js';

let browser;
before(async () => (browser = await launchBrowser()));
after(() => browser.close());

test('an owner does the main job on `try`, and finds it all there after a restart', async (t) => {
  const env = await tryEnv(await dirFor(t));
  await doMainJob(browser, () => launchCli(['try'], env));
});

test('an owner sets up `home` by its link, and a kill loses no pairing or schedule', async (t) => {
  await doHomeJob(browser, await dirFor(t), launchCli);
});
