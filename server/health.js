import { reasonOf } from './errors.js';

/** Which of the server's parts are away, and since when it has had them all. */
export function createHealth({ now, log }) {
  const away = new Set();
  let wholeSince = now();
  return {
    isAway: (part) => away.has(part),
    isWhole: () => away.size === 0,

    /** Time in which units could not be heard must not count against them. */
    watchingSince: () => (away.size ? now() : wholeSince),

    noteAway(part, cause) {
      if (!away.has(part)) log.error({ part }, `The ${part} is unavailable: ${reasonOf(cause)}`);
      away.add(part);
    },

    noteBack(part) {
      if (!away.delete(part)) return;
      wholeSince = now();
      log.info({ part }, `The ${part} is back`);
    },
  };
}
