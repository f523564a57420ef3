import { reasonOf } from './errors.js';

/** Which of the server's dependencies are down, and for how long it has had them all. */
export function createHealth({ clock, log }) {
  const down = new Set();
  let upSince = clock.steady();
  return {
    isDown: (dependency) => down.has(dependency),
    isUp: () => down.size === 0,

    upForMs: () => (down.size ? 0 : Math.floor(clock.steady() - upSince)),

    noteDown(dependency, cause) {
      if (!down.has(dependency))
        log.error({ dependency }, `The ${dependency} is unavailable: ${reasonOf(cause)}`);
      down.add(dependency);
    },

    noteUp(dependency) {
      if (!down.delete(dependency)) return;
      upSince = clock.steady();
      log.info({ dependency }, `The ${dependency} is back`);
    },
  };
}
