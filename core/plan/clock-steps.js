import { MINUTE } from '../time.js';
import { overrideEnd } from './holds.js';
import { withEachZone } from './plan.js';

// Two servers' clocks never agree exactly.
const SURELY_AHEAD = MINUTE;

/** Moves each timer and override by `shiftOf(hold)`, as if it had been set at that other time. */
function withHoldsMoved(plan, shiftOf, { clock, offsetAt }) {
  function moved(hold, endOf) {
    const byMs = hold && shiftOf(hold);
    if (!byMs) return hold;
    const since = hold.since + byMs;
    return { since, until: endOf(since) ?? hold.until + byMs, clockId: clock.id };
  }
  return withEachZone(plan, ({ timer, override }, index) => ({
    timer: moved(timer, () => null),
    override: moved(override, (since) => overrideEnd(plan, index, since, offsetAt)),
  }));
}

/** The host's clock has stepped. What was timed by another clock may have been right, and stays. */
export function afterClockStep(plan, stepMs, host) {
  const shiftOf = ({ clockId }) => (clockId === host.clock.id ? stepMs : 0);
  const away = plan.away && { ...plan.away, from: plan.away.from + shiftOf(plan.away) };
  return withHoldsMoved(away?.from === plan.away?.from ? plan : { ...plan, away }, shiftOf, host);
}

/** A hold that a wrong clock dated in the future starts now, or it would last until then. */
export function withNoHoldAhead(plan, host) {
  const shiftOf = ({ since }) => (since > host.now + SURELY_AHEAD ? host.now - since : 0);
  return withHoldsMoved(plan, shiftOf, host);
}
