import assert from 'node:assert/strict';
import { cpSync, readFileSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { writeServiceWorker } from '../scripts/service-worker.js';
import { DIST } from '../scripts/web-build.js';
import { startTestServer } from '../test/support/server.js';
import { until } from '../test/support/wait.js';
import { field, heading, open, sees, settlesOn, toggle } from './support/actions.js';
import { homeOnPhone } from './support/homes.js';
import { saved } from './support/saved.js';
import { browserTest } from './support/suite.js';

const WITH_WORKER = { serviceWorkers: 'allow' };

const workerTakesOver = (page) => page.waitForFunction(() => navigator.serviceWorker.controller);

const cachedPaths = (page) =>
  page.evaluate(async () => {
    const stores = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
    const requests = await Promise.all(stores.map((store) => store.keys()));
    return requests.flat().map(({ url }) => new URL(url).pathname);
  });

browserTest('the app opens with no network, read-only, and has kept no reply', async (site) => {
  const { page } = await homeOnPhone(site, WITH_WORKER);
  await workerTakesOver(page);
  await toggle(page, 'Bedroom').click();
  await settlesOn(toggle(page, 'Bedroom'), true);
  await saved(page, 'Bedroom');

  const devtools = await page.context().newCDPSession(page);
  const { installabilityErrors } = await devtools.send('Page.getInstallabilityErrors');
  assert.deepEqual(
    installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito'),
    [],
  );

  await site.server.stop();
  await page.context().setOffline(true);
  for (const address of [page.url(), site.server.url]) {
    await page.goto(address);
    await sees(page, /You are offline|The server is not answering/);
    assert.equal(await toggle(page, 'Bedroom').isDisabled(), true);
  }
  for (const path of await cachedPaths(page)) assert.match(path, /^\/app\/.*\.(html|js|woff2)$/);
});

/** Makes the build in `webRoot` another version: its script has a new name, and sets `upgraded`. */
async function upgrade(webRoot) {
  const files = readdirSync(webRoot, { recursive: true }).map((name) => join(webRoot, name));
  const renamed = (text) => text.replace(/index-\w{32}/, `index-${'0'.repeat(32)}`);
  const script = files.find((file) => /index-\w+\.js$/.test(file));
  const page = join(webRoot, 'index.html');
  writeFileSync(renamed(script), `window.upgraded = true;\n${readFileSync(script)}`);
  writeFileSync(page, renamed(readFileSync(page, 'utf8')));
  for (const file of [script, ...files.filter((each) => /\.(gz|br)$/.test(each))]) rmSync(file);
  await writeServiceWorker(webRoot);
}

function upgradeTest(name, body) {
  browserTest(name, async (site) => {
    const webRoot = join(site.server.dir, 'web');
    cpSync(DIST, webRoot, { recursive: true });
    const server = await startTestServer({ webRoot });
    async function upgradeUnder(page) {
      await server.stop();
      await Promise.all([upgrade(webRoot), sees(page, 'The server is not answering')]);
      await server.start();
    }
    const phone = (options) => site.phone({ url: server.url, ...options });
    await body({ server, phone }, upgradeUnder).finally(server.close);
  });
}

const isUpgraded = (page) => page.evaluate(() => window.upgraded === true);

upgradeTest('an open page moves to the new version by itself', async (site, upgradeUnder) => {
  const { page } = await homeOnPhone(site, WITH_WORKER);
  await workerTakesOver(page);
  await open(page, 'Bedroom');
  await upgradeUnder(page);
  await until(() => isUpgraded(page));
  await heading(page, 'Bedroom').waitFor();
  assert.equal((await cachedPaths(page)).filter((path) => path.endsWith('.js')).length, 1);
});

upgradeTest(
  'so does one with no service worker, once its form is left',
  async (site, upgradeUnder) => {
    let firstCheck;
    async function prepare(page) {
      await page.addInitScript(() => delete Navigator.prototype.serviceWorker);
      firstCheck = page.waitForResponse(/index\.html/);
    }
    const page = await site.phone({ owner: await site.server.signUp(), path: 'add', prepare });
    await firstCheck;
    await field(page, 'Name').fill('Cabin');
    await Promise.all([
      page.waitForResponse(/index\.html/, { timeout: 60_000 }),
      upgradeUnder(page),
    ]);
    await page.waitForTimeout(1500);
    assert.deepEqual(
      [await isUpgraded(page), await field(page, 'Name').inputValue()],
      [false, 'Cabin'],
    );
    await field(page, 'Name').fill('');
    await until(() => isUpgraded(page));
  },
);

browserTest('a name in any script is drawn, in Manrope where Manrope has it', async (site) => {
  const { page, owner, system } = await homeOnPhone(site);
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('DOM.enable');
  await devtools.send('CSS.enable');
  async function isOwnFont(name) {
    await owner.patch(`/systems/${system.id}`, { name });
    await heading(page, name).evaluate((element) => (element.id = 'name'));
    const { root } = await devtools.send('DOM.getDocument');
    const node = await devtools.send('DOM.querySelector', {
      nodeId: root.nodeId,
      selector: '#name',
    });
    const { fonts } = await devtools.send('CSS.getPlatformFontsForNode', node);
    return fonts.map(({ isCustomFont }) => isCustomFont);
  }
  assert.deepEqual(await isOwnFont('Łódź Σπίτι Дача Nhà ở'), [true]);
  assert.deepEqual(await isOwnFont('בית'), [false]);
});
