import { endOfHold, isAway, withEachZone, withZone } from './plan.js';
import { returnTimeOf } from './wanted.js';

/** A zone has been seen as the end of its timer or of Away wants it. */
export const withSettled = (plan, index, at) => withZone(plan, index, { settledAt: at });

/** What a clock that ran ahead took for settled is still to come. */
export const withNothingSettledAhead = (plan, now) =>
  withEachZone(plan, ({ settledAt }) => ({ settledAt: settledAt > now ? null : settledAt }));

/** The plan without what has ended and wants nothing more. It wants the same as before. */
export function withoutSpent(plan, now) {
  const awayIsOver = plan.away === null || (plan.away.until ?? Infinity) <= now;
  const tidied = withEachZone(plan, (own) => {
    const { timer, override, beforeAway, returnAt, settledAt } = own;
    const isDone = (at) => at <= now && (isAway(plan, now) || at <= settledAt);
    const returned = awayIsOver && isDone(returnTimeOf(plan, own, now));
    return {
      timer: timer && isDone(endOfHold(plan, timer)) ? null : timer,
      override: override && endOfHold(plan, override) <= now ? null : override,
      beforeAway: returned ? null : beforeAway,
      returnAt: returned ? null : returnAt,
    };
  });
  const isSpent =
    plan.away && awayIsOver && Object.values(tidied.zones).every((own) => !own.beforeAway);
  return isSpent ? { ...tidied, away: null } : tidied;
}
