import { logActivity } from '../engine/activity.js';
import { Refusal } from '../refusal.js';
import { instantOfTime } from '../schemas/away.js';
import { valueIn } from '../settings.js';
import { isAway, revisePlan, withEachZone, withZone, zonePlanOf } from './plan.js';

/** What a zone goes back to. A timer's and the frost guard's doings are not its own. */
export function ownSettingsOf({ plan, guard }, zone) {
  const own = (field) => valueIn(guard?.putBack ?? {}, { zone: zone.index, field }) ?? zone[field];
  return { on: own('on') && !zonePlanOf(plan, zone.index).timer, targetC: own('targetC') };
}

// Also if it has not begun: a unit that is cut off may begin it all the same.
function withoutAway(plan, now) {
  const { away } = plan;
  if (!away) return plan;
  const outlives = (hold) => away.from > now || hold?.since >= away.from;
  return withEachZone({ ...plan, away: null }, ({ timer, override, beforeAway }) => ({
    timer: outlives(timer) ? timer : null,
    override: outlives(override) ? override : null,
    returnAt: beforeAway && now,
    settledAt: null,
  }));
}

function withNewAway({ system, now }, away) {
  let plan = withoutAway(system.plan, now);
  for (const zone of system.zones) {
    plan = withZone(plan, zone.index, {
      beforeAway: zonePlanOf(plan, zone.index).beforeAway ?? ownSettingsOf(system, zone),
      ...(away.from === now && { timer: null, override: null }),
    });
  }
  return { ...plan, away };
}

export function setAway(context, request) {
  const { system, now, offsetAt, clock } = context;
  const { plan } = system;
  const from = Math.max(now, instantOfTime(request.from, offsetAt));
  const until = instantOfTime(request.until, offsetAt);
  if (until !== null && until <= from) {
    throw new Refusal(
      'invalid',
      `Away must end ${from > now ? 'after it starts' : 'in the future'}`,
    );
  }
  const terms = { until, heatC: request.heatC ?? null, coolC: request.coolC ?? null };
  // New terms for an Away in force, or the same request again, are no new start.
  revisePlan(
    context,
    isAway(plan, now) && from === now
      ? { ...plan, away: { ...plan.away, ...terms } }
      : withNewAway(context, { from, ...terms, clockId: from === now ? clock.id : null }),
  );
  logActivity(context, { source: 'app', by: request.by }, [{ field: 'away', value: true }]);
}

export function endAway(context, { by }) {
  const { system, now } = context;
  if (!system.plan.away) return;
  revisePlan(context, withoutAway(system.plan, now));
  logActivity(context, { source: 'app', by }, [{ field: 'away', value: false }]);
}
