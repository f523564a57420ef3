import { endOfHold, isAway, withEachZone, withZone } from './plan.js';
import { returnTimeOf } from './wanted.js';

/** A zone has been seen as the end of its timer or of Away wants it. */
export const withSettled = (plan, index, at) => withZone(plan, index, { settledAt: at });

/** What a clock that ran ahead took for settled is still to come. */
export const withNothingSettledAhead = (plan, now) =>
  withEachZone(plan, ({ settledAt }) => ({ settledAt: settledAt > now ? null : settledAt }));

/** The plan without what has ended and wants nothing more. It wants the same as before. */
export function withoutSpent(plan, now) {
  const isDone = (own, at) => at <= now && (isAway(plan, now) || at <= own.settledAt);
  const hasReturned = (own) => !own.beforeAway || isDone(own, returnTimeOf(plan, own, now));
  const awayIsOver = plan.away === null || (plan.away.until ?? Infinity) <= now;
  const awayIsSpent = awayIsOver && Object.values(plan.zones).every(hasReturned);
  const tidied = withEachZone(plan, (own) => ({
    timer: own.timer && isDone(own, endOfHold(plan, own.timer)) ? null : own.timer,
    override: own.override && endOfHold(plan, own.override) <= now ? null : own.override,
    beforeAway: awayIsSpent ? null : own.beforeAway,
    returnAt: awayIsSpent ? null : own.returnAt,
  }));
  return plan.away && awayIsSpent ? { ...tidied, away: null } : tidied;
}
