/** Counts every press on the page from now on. Resolves to a function that reads the count. */
export async function countTaps(page) {
  await page.evaluate(() => {
    window.taps = 0;
    window.addEventListener('pointerdown', () => window.taps++, { capture: true });
  });
  return () => page.evaluate(() => window.taps);
}

/** The next change sent to `url` reaches the server, and its reply never comes back. */
export async function loseNextReply(page, url) {
  let lost = false;
  await page.route(url, async (route) => {
    if (lost || route.request().method() === 'GET') return route.fallback();
    lost = true;
    await route.fetch();
    return route.abort();
  });
}
