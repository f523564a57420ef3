import path from 'node:path';
import { parseArgs } from 'node:util';
import { startTestServer } from '../test/support/server.js';
import { PHONE, SMALL_PHONE, TABLET, launchBrowser, openPhone } from './support/browser.js';
import { tour } from './support/tour.js';

// node e2e/screenshots.js FOLDER [--width 390] [--theme dark]: pictures of every screen and state.

const VIEWPORTS = [SMALL_PHONE, PHONE, TABLET];

const { positionals, values } = parseArgs({
  allowPositionals: true,
  options: { width: { type: 'string' }, theme: { type: 'string' } },
});
const [folder = 'screenshots'] = positionals;
const browser = await launchBrowser();

for (const viewport of VIEWPORTS.filter(({ width }) => width === Number(values.width ?? width))) {
  for (const theme of values.theme ? [values.theme] : ['dark', 'light']) {
    const server = await startTestServer();
    const phone = (options) => openPhone(browser, server.url, { ...options, viewport, theme });
    await tour({ server, phone }, async (page, name) => {
      // Lets dialogs finish fading in.
      await page.waitForTimeout(400);
      await page.screenshot({
        path: path.join(folder, `${viewport.width}-${theme}`, `${name}.png`),
      });
    });
    await Promise.all(browser.contexts().map((context) => context.close()));
    await server.close();
  }
}
await browser.close();
