import { endOfHold, isAway, withEachZone, withZone } from './plan.js';

/** A zone has been seen as the end of its timer or of Away wants it. */
export const withSettled = (plan, index, at) => withZone(plan, index, { settledAt: at });

/** What a clock that ran ahead took for settled is still to come. */
export const withNothingSettledAhead = (plan, now) =>
  withEachZone(plan, ({ settledAt }) => ({ settledAt: settledAt > now ? null : settledAt }));

// Only the zones' returns are left of it, so a clock that is set back cannot begin it again.
function withoutEndedAway(plan, now) {
  const end = plan.away?.until ?? Infinity;
  if (end > now) return plan;
  return withEachZone({ ...plan, away: null }, ({ timer, override, beforeAway }) => ({
    timer: timer && { ...timer, until: endOfHold(plan, timer) },
    override: override && { ...override, until: endOfHold(plan, override) },
    returnAt: beforeAway && end,
  }));
}

/** The plan without what has ended and wants nothing more. It wants the same as before. */
export function withoutSpent(whole, now) {
  const plan = withoutEndedAway(whole, now);
  const isDone = (own, at) => at <= now && (isAway(plan, now) || at <= own.settledAt);
  const hasReturned = (own) => !own.beforeAway || isDone(own, own.returnAt);
  const allAreBack = plan.away === null && Object.values(plan.zones).every(hasReturned);
  return withEachZone(plan, (own) => ({
    timer: own.timer && isDone(own, endOfHold(plan, own.timer)) ? null : own.timer,
    override: own.override && endOfHold(plan, own.override) <= now ? null : own.override,
    beforeAway: allAreBack ? null : own.beforeAway,
    returnAt: allAreBack ? null : own.returnAt,
  }));
}
