import { once } from 'node:events';
import { createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { inspect } from 'node:util';

/** Resolves to the first truthy result of `condition`, which may throw until then. */
export async function until(condition, { timeout = 30_000, every = 15 } = {}) {
  const deadline = performance.now() + timeout;
  let last;
  do {
    try {
      last = await condition();
      if (last) return last;
    } catch (error) {
      last = error;
    }
    await sleep(every);
  } while (performance.now() < deadline);
  throw new Error(`Gave up waiting for ${condition}\nLast result: ${inspect(last)}`);
}

/** A list that grows, in which `next(match)` waits for an item after the one it last gave. */
export function createInbox() {
  const items = [];
  let read = 0;
  return {
    items,
    async next(match = () => true, options = { every: 2 }) {
      read = await until(
        () => items.findIndex((item, at) => at >= read && match(item)) + 1,
        options,
      );
      return items[read - 1];
    },
  };
}

// Below the range that the system hands out, so nothing takes one while its server is restarting.
const PORTS = { from: 15_000, count: 15_000 };

export async function freePort() {
  const port = PORTS.from + Math.floor(Math.random() * PORTS.count);
  const probe = createServer().listen(port, '127.0.0.1');
  try {
    await once(probe, 'listening');
  } catch (error) {
    if (error.code === 'EADDRINUSE') return freePort();
    throw error;
  }
  await once(probe.close(), 'close');
  return port;
}
