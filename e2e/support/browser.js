import { chromium } from 'playwright-core';
import { findChromium } from './chromium.js';

export const SMALL_PHONE = { width: 320, height: 640 };
export const PHONE = { width: 390, height: 844 };
export const TABLET = { width: 1180, height: 820 };

// The browser's lines about requests that tests break on purpose, and Paper's about its animations.
const NOT_OURS = /^(Failed to load resource|WebSocket connection to|Animated: `useNativeDriver`)/;

export const launchBrowser = () =>
  chromium.launch({ executablePath: findChromium(), args: ['--disable-quic'] });

/** Keeps what the page hands to the browser's real Notification, for tests to read and click. */
function recordNotifications() {
  window.shownNotifications = [];
  window.Notification = class extends window.Notification {
    constructor(...details) {
      super(...details);
      window.shownNotifications.push(this);
    }
  };
}

function store(entries) {
  if (localStorage.getItem('seeded')) return;
  for (const [key, value] of Object.entries({ ...entries, seeded: true })) {
    localStorage.setItem(key, JSON.stringify(value));
  }
}

/**
 * A fresh phone with the app's page open; with `owner`, signed in and on the list.
 * `page.problems` collects uncaught errors and the app's console errors and warnings.
 */
export async function openPhone(browser, url, options = {}) {
  const { owner, path = owner ? 'systems' : '', theme, prepare, ...settings } = options;
  const context = await browser.newContext({
    viewport: PHONE,
    locale: 'en-GB',
    timezoneId: 'UTC',
    permissions: ['notifications'],
    ...settings,
  });
  context.setDefaultTimeout(20_000);
  await context.addInitScript(recordNotifications);
  // A browser with no service worker does not fetch the whole app a second time.
  if (settings.serviceWorkers !== 'allow') {
    await context.addInitScript(() => delete Navigator.prototype.serviceWorker);
  }
  await context.addInitScript(store, {
    ...(owner && { 'hvac.session.1': { serverUrl: url, token: owner.token } }),
    ...(theme && { 'hvac.preferences.1': { theme } }),
  });
  const page = await context.newPage();
  page.problems = [];
  page.on('pageerror', (error) => page.problems.push(error.stack));
  page.on('console', (message) => {
    if (['error', 'warning'].includes(message.type()) && !NOT_OURS.test(message.text())) {
      page.problems.push(message.text());
    }
  });
  await prepare?.(page);
  await page.goto(`${url}/app/${path}`);
  return page;
}
