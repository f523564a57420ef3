import { logFailure } from './jobs.js';

/**
 * How the parts of the server hear of each other's work. The events are:
 *
 * - `advanced` (outcome): this process has committed what `advance` returned.
 * - `announcement` (announcement, system): news from this process, another server or the operator's
 *   tools. Only one about a system that this process has just changed comes with the `system`.
 * - `gap`: for a time, reports and other servers' announcements may have been missed.
 * - `stopping`: the server is about to stop, and waits for what its listeners return.
 */
export function createEvents(log) {
  const listeners = { advanced: [], announcement: [], gap: [], stopping: [] };

  return {
    on: (name, listener) => listeners[name].push(listener),

    /** Calls each listener at once, and resolves when all are done. One's failure stops no other. */
    async emit(name, ...details) {
      const failed = (error) => logFailure(log, `handle the event “${name}”`, error);
      const unfinished = [];
      for (const listener of listeners[name]) {
        try {
          const result = listener(...details);
          if (result instanceof Promise) unfinished.push(result.catch(failed));
        } catch (error) {
          failed(error);
        }
      }
      for (const result of unfinished) await result;
    },
  };
}
