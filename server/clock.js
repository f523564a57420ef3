import { HOUR, MINUTE, SECOND } from '#core';
import { newId } from './secrets.js';

// Less than this is a clock being trimmed, or the process held up between reading the two clocks.
const LEAST_STEP = 2 * SECOND;
const UNSETTLED_FOR = HOUR;
const LONGEST_WAIT = 10 * MINUTE;

/** A steady clock for a test that gives only `now`: time that is skipped has really passed. */
export function forwardsOnly(now) {
  let last = now();
  let passed = 0;
  return () => {
    const time = now();
    passed += Math.max(0, time - last);
    last = time;
    return passed;
  };
}

/**
 * Notices when the time of day, `now()`, is set. It holds that against `steady()`, which counts the
 * milliseconds that really pass.
 */
export function createClock({ now, steady, log }) {
  const id = newId();
  const startedAt = steady();
  let lead = now() - startedAt;
  let stepMs = 0;
  let steppedAt = -Infinity;
  let newestStamp = -Infinity;

  /** The time, and what the rules need to know of the clock that it came from. */
  function read() {
    const [time, passed] = [now(), steady()];
    const step = Math.round(time - passed - lead);
    lead = time - passed;
    if (Math.abs(step) >= LEAST_STEP) {
      stepMs += step;
      steppedAt = passed;
      log.warn({ stepMs: step }, `The clock was set ${step > 0 ? 'forward' : 'back'}`);
    }
    const unsettled = passed - steppedAt < UNSETTLED_FOR;
    const behind = time < newestStamp && passed - startedAt < LONGEST_WAIT;
    return { now: time, clock: { id, stepMs, unsettled, behind } };
  }

  return {
    read,
    steady,

    /** The clock counts as `behind` until it has reached this stamp from before the start. */
    waitFor: (stamp) => (newestStamp = stamp),

    /** False while the clock is in doubt. Ask before deleting or ending anything for its age. */
    mayExpire() {
      const { unsettled, behind } = read().clock;
      return !unsettled && !behind;
    },
  };
}
