import { setMaxListeners } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { Unavailable } from './errors.js';

/** An outage has had its one line in the log already. */
export function logFailure(log, what, err) {
  if (!(err instanceof Unavailable)) log.error({ err }, `Failed to ${what}`);
}

// Jobs whose periods divide each other then wake an idle process once, not once each.
const untilNext = (every) => Math.ceil(every - (performance.now() % every)) + 1;

/**
 * Runs each `{what, every, run}` over and over, never two runs of one at once. A run that returns
 * true has more to do, and goes again at once. Returns the function that stops them.
 */
export function startJobs(jobs, log) {
  const stopping = new AbortController();
  const { signal } = stopping;
  setMaxListeners(jobs.length, signal);
  const repeat = async ({ what, every, run }) => {
    while (!signal.aborted) {
      const more = await run().catch((error) => logFailure(log, what, error));
      // The sleep rejects only when it is stopped.
      await sleep(more === true ? 0 : untilNext(every), null, { signal }).catch(() => null);
    }
  };
  const running = jobs.map(repeat);
  return () => {
    stopping.abort();
    return Promise.all(running);
  };
}
