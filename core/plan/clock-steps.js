import { MINUTE, shifted } from '../time.js';
import { withEachZone } from './plan.js';

// Two servers' clocks never agree exactly.
const SURELY_AHEAD = MINUTE;

/** Moves each timer and override by `shiftOf(hold)`, so that it has as long left as before. */
function withHoldsMoved(plan, shiftOf, { clock }) {
  function moved(hold) {
    const byMs = hold && shiftOf(hold);
    return byMs ? { ...shifted(hold, ['since', 'until'], byMs), clockId: clock.id } : hold;
  }
  return withEachZone(plan, ({ timer, override }) => ({
    timer: moved(timer),
    override: moved(override),
  }));
}

// By the time before the step Away may have begun, and then zones must go back if it has not.
function withAwayMoved(plan, byMs, now) {
  const away = { ...plan.away, from: plan.away.from + byMs };
  return withEachZone({ ...plan, away }, ({ beforeAway }) => ({ returnAt: beforeAway && now }));
}

/** The host's clock has stepped. Unless it `wasRight` until now, what another clock timed stays. */
export function afterClockStep(plan, { stepMs, wasRight }, host) {
  const shiftOf = ({ clockId }) => (wasRight || clockId === host.clock.id ? stepMs : 0);
  const moved = withHoldsMoved(plan, shiftOf, host);
  return plan.away
    ? withAwayMoved(moved, plan.away.clockId ? shiftOf(plan.away) : 0, host.now)
    : moved;
}

/** A hold that a wrong clock dated in the future starts now, or it would last until then. */
export function withNoHoldAhead(plan, host) {
  const shiftOf = ({ since }) => (since > host.now + SURELY_AHEAD ? host.now - since : 0);
  return withHoldsMoved(plan, shiftOf, host);
}
