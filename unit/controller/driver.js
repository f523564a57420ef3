import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE, Refusal, SECOND, cleanText } from '#core';
import { createChoice } from './choice.js';
import { NotReady, refuseUnless } from './errors.js';
import { fitFaults } from './faults.js';
import { createRequester } from './http.js';
import { openMemory } from './memory.js';
import { controllerAddress } from './options.js';
import { checkSet, showsAll } from './settings.js';

const PACE = {
  poll: 5 * SECOND,
  longestPoll: 30 * SECOND,
  retry: SECOND,
  // A controller may be busy for 4 s after a change.
  patience: 5 * SECOND,
  missingFor: MINUTE,
};

/**
 * A driver for a zone controller on the local network. All that depends on time is here; what
 * differs between makes is in `make`:
 *
 * - `title`, its usual `port`, and the `timeout` of one request.
 * - `connect(request)` gives `fetchSystems(wantedId)` and `send(write, beforeSending)`. A system has
 *   an `id` and at least one of `zones`, each with the controller's number as `id`, and a `name`.
 * - `read(system, memory)` gives a reading of the chosen system.
 * - `writesFor(set, system, memory)` refuses, or gives the `writes`, facts to remember `before` and
 *   `after` them, and what read-back is `expected` to show if that is not the `set`.
 */
export function createControllerDriver(make, options) {
  const pace = { ...PACE, ...options.pace };
  const address = controllerAddress(options.controller, make.port);
  const memory = openMemory(options);
  const choice = createChoice(options, memory, pace.missingFor);
  const controller = make.connect(createRequester(address, pace.timeout ?? make.timeout));
  const said = new Set();
  let latest = null;
  let justReadBack = false;
  let failures = 0;

  async function patiently(ask) {
    const giveUpAt = performance.now() + pace.patience;
    for (;;) {
      try {
        return await ask();
      } catch (error) {
        if (error instanceof Refusal) throw error;
        if (!(error instanceof NotReady) || performance.now() >= giveUpAt) {
          throw new Error(`${make.title} at ${address}: ${cleanText(error.message)}`);
        }
        await sleep(pace.retry);
      }
    }
  }

  async function lookOnce() {
    const startedAt = performance.now();
    const { system, notes } = choice.choose(await controller.fetchSystems(choice.wantedSystem()));
    for (const note of notes.filter((each) => !said.has(each))) {
      said.add(note);
      options.say(cleanText(note));
    }
    const reading = make.read(system, memory);
    reading.faults = fitFaults(reading.faults);
    return { system, reading, startedAt, endedAt: performance.now() };
  }

  async function look() {
    latest = null;
    failures += 1;
    latest = await patiently(lookOnce);
    failures = 0;
    return latest;
  }

  /** The slower the controller, the longer a reading is reused, or commands would never get in. */
  function recentOrNew(atMost) {
    if (!latest) return look();
    const goodFor = Math.min(atMost, 3 * (latest.endedAt - latest.startedAt));
    return performance.now() - latest.endedAt < goodFor ? latest : look();
  }

  async function readBack(expected) {
    const settledAt = performance.now() + pace.patience;
    while (!showsAll(await look(), expected)) {
      refuseUnless(latest.startedAt < settledAt, 'The controller did not take the change');
      await sleep(pace.retry);
    }
    justReadBack = true;
  }

  return {
    get pollInterval() {
      return Math.min(pace.longestPoll, pace.poll * 2 ** Math.max(0, failures - 1));
    },

    async read() {
      // The answer to a command carries the very reading that confirmed it.
      const { reading } = justReadBack ? latest : await recentOrNew(pace.retry);
      justReadBack = false;
      return reading;
    },

    async write(set, { checkInTime }) {
      justReadBack = false;
      const { system, reading } = await recentOrNew(2 * pace.poll);
      checkSet(set, reading);
      const { writes, before, after, expected = set } = make.writesFor(set, system, memory);
      checkInTime();
      latest = null;
      memory.keep(before);
      for (const write of writes) await patiently(() => controller.send(write, checkInTime));
      memory.keep(after);
      await readBack(expected);
    },
  };
}
