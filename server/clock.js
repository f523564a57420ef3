import { uptime } from 'node:os';
import { HOUR, MINUTE, SECOND } from '#core';
import { newId } from './secrets.js';

// Less than this is a clock being trimmed, or the process held up between reading two clocks.
const LEAST_STEP = 2 * SECOND;
const UNSETTLED_FOR = HOUR;
const LONGEST_WAIT = 10 * MINUTE;

/**
 * Where a server gets its time. `now()` is the time of day, which may be set. `steady()` counts the
 * milliseconds that pass while the machine is awake, and `slept()` those while it is suspended. A
 * clock that `mayStartWrong` begins unsettled, as a step just before the start cannot be seen.
 */
const MACHINE_TIME = {
  now: () => Date.now(),
  steady: () => performance.now(),
  slept: () => uptime() * SECOND - performance.now(),
  mayStartWrong: true,
};

function forwardsOnly(now) {
  let last = now();
  let passed = 0;
  return () => {
    const time = now();
    passed += Math.max(0, time - last);
    last = time;
    return passed;
  };
}

/** The machine's time, or a test's. What a test skips has really passed, unless it says otherwise. */
export function timeSourceOf({ now, steady, slept = () => 0, mayStartWrong = false }) {
  return now ? { now, steady: steady ?? forwardsOnly(now), slept, mayStartWrong } : MACHINE_TIME;
}

/** Tells a clock that was set from time that passed. */
export function createClock({ now, steady, slept, mayStartWrong }, log) {
  const id = newId();
  const startedAt = steady();
  let lead = now() - startedAt;
  let sleptMs = slept();
  let stepMs = 0;
  let doubtedAt = mayStartWrong ? startedAt : -Infinity;
  let jumpedTo = now();
  let lastSavedAt = -Infinity;

  function takeJump(jump, time) {
    const sleptBefore = sleptMs;
    sleptMs = slept();
    jumpedTo = time;
    const step = Math.round(jump - (sleptMs - sleptBefore));
    if (Math.abs(step) < LEAST_STEP) return;
    stepMs += step;
    doubtedAt = steady();
    log.warn({ stepMs: step }, `The clock was set ${step > 0 ? 'forward' : 'back'}`);
  }

  /** The time, the `clock` that the rules take, and the time just after the last step or sleep. */
  function read() {
    const [time, passed] = [now(), steady()];
    const jump = time - passed - lead;
    lead += jump;
    if (Math.abs(jump) >= LEAST_STEP) takeJump(jump, time);
    const unsettled = passed - doubtedAt < UNSETTLED_FOR;
    const behind = time < lastSavedAt && passed - startedAt < LONGEST_WAIT;
    return { now: time, clock: { id, stepMs, unsettled, behind }, jumpedTo };
  }

  return {
    read,
    steady,

    /** Holds the clock of a server that is starting against the newest time in its database. */
    compareWith(savedAt) {
      const behindMs = savedAt - now();
      if (behindMs < LEAST_STEP) return;
      lastSavedAt = savedAt;
      log.warn({ behindMs }, 'The clock is behind. Schedules wait up to 10 minutes for it');
    },

    /** False while the clock is in doubt. Ask before deleting or ending anything for its age. */
    mayExpire: () => !read().clock.unsettled,
  };
}
