import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { startTestServer } from '../../test/support/server.js';
import { launchBrowser, openPhone } from './browser.js';

let browser;
before(async () => (browser = await launchBrowser()));
after(() => browser.close());

/**
 * A test with its own real `server`, and `phone(options)` to open the app against it. It fails if
 * the app logs an error or a warning on any of its phones.
 */
export function browserTest(name, body, serverOptions) {
  test(name, async () => {
    const server = await startTestServer(serverOptions);
    const pages = [];
    async function phone({ url = server.url, ...options } = {}) {
      pages.push(await openPhone(browser, url, options));
      return pages.at(-1);
    }
    try {
      await body({ server, phone });
      assert.deepEqual(
        pages.flatMap((page) => page.problems),
        [],
      );
    } catch (error) {
      for (const page of pages) console.log(await page.locator('body').ariaSnapshot());
      throw error;
    } finally {
      await Promise.all(pages.map((page) => page.context().close()));
      await server.close();
    }
  });
}
