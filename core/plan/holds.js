import { AWAY_OVERRIDE } from '../limits.js';
import { periodAt } from '../schedule.js';
import { endOfHold, isAway, revisePlan, withZone, zonePlanOf } from './plan.js';
import { sameSettings } from './wanted.js';
import { slotsOf } from './week.js';

// A hold is a timer or an override: a person's say over one zone, for a while.

/** When a change by hand at `at` gives way to the plan, or null if the plan has no say. */
export function overrideEnd(plan, index, at, offsetAt) {
  if (isAway(plan, at)) return at + AWAY_OVERRIDE;
  const { schedule } = zonePlanOf(plan, index);
  return schedule.enabled ? periodAt(slotsOf(schedule), at, offsetAt).until : null;
}

function holdsAfter(plan, change, { at, offsetAt, clockId }) {
  const { timer, override } = zonePlanOf(plan, change.index);
  const holdUntil = (until) => ({ since: at, until, clockId });
  if (change.resume) return { timer: null, override: null };
  if (change.timerUntil) return { timer: holdUntil(change.timerUntil), override: null };

  // A new target neither ends a timer nor calls off the switching that its end still wants.
  const keepsTimer = change.on === undefined;
  if (keepsTimer && timer && at < endOfHold(plan, timer)) return {};
  const until = overrideEnd(plan, change.index, at, offsetAt);
  const stands = until === null || (override && until === endOfHold(plan, override));
  return {
    timer: keepsTimer ? timer : null,
    override: stands ? override : { ...holdUntil(until), timed: isAway(plan, at) },
  };
}

// Outside Away, what a zone returns to follows its people. So Away's start has nothing to record.
function beforeAwayAfter(plan, change, at) {
  const { beforeAway } = zonePlanOf(plan, change.index);
  if (!beforeAway || isAway(plan, at)) return beforeAway;
  const changed = {
    on: !change.timerUntil && (change.on ?? beforeAway.on),
    targetC: change.targetC ?? beforeAway.targetC,
  };
  return sameSettings(changed, beforeAway) ? beforeAway : changed;
}

/**
 * The plan once a zone has taken a person's change, from the app or at the wall.
 *
 * @param {import('../shapes.js').HandChange} change
 */
export const withHandChange = (plan, change, moment) =>
  withZone(plan, change.index, {
    ...holdsAfter(plan, change, moment),
    beforeAway: beforeAwayAfter(plan, change, moment.at),
  });

export const endOverride = (context, index) =>
  revisePlan(context, withZone(context.system.plan, index, { override: null }));

/** What changed settings mean for the plan if a person changed them: one change for each zone. */
export function handChangesIn(settings) {
  const changes = new Map();
  for (const { zone: index, field, value } of settings) {
    if (field !== 'on' && field !== 'targetC') continue;
    changes.set(index, { ...changes.get(index), index, [field]: value });
  }
  return [...changes.values()];
}
