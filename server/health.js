import { reasonOf } from './errors.js';

/** Which of the server's dependencies are down, and since when it has had them all. */
export function createHealth({ now, log }) {
  const down = new Set();
  let upSince = now();
  return {
    isDown: (dependency) => down.has(dependency),
    isUp: () => down.size === 0,

    /** Time in which units could not be heard must not count against them. */
    watchingSince: () => (down.size ? now() : upSince),

    noteDown(dependency, cause) {
      if (!down.has(dependency))
        log.error({ dependency }, `The ${dependency} is unavailable: ${reasonOf(cause)}`);
      down.add(dependency);
    },

    noteUp(dependency) {
      if (!down.delete(dependency)) return;
      upSince = now();
      log.info({ dependency }, `The ${dependency} is back`);
    },
  };
}
