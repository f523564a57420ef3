import { until } from '../../test/support/wait.js';

/** Waits until the app has stored `words` for its next start. */
export const saved = (page, words) =>
  until(() =>
    page.evaluate((wanted) => Object.values(localStorage).join().includes(wanted), words),
  );
