import { test } from 'node:test';
import { launchCli, makeTempDir, removeDir } from '../test/support/processes.js';
import { launchBrowser } from './support/browser.js';
import { doMainJob, tryEnv } from './support/main-job.js';

test('an owner does the main job on `try`, and finds it all there after a restart', async (t) => {
  const [browser, dir] = await Promise.all([launchBrowser(), makeTempDir()]);
  t.after(() => Promise.all([browser.close(), removeDir(dir)]));
  const env = await tryEnv(dir);
  await doMainJob(browser, () => launchCli(['try'], env));
});
