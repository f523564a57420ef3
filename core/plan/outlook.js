import { zonePlanOf } from './plan.js';
import { nextChange, wantedAt } from './wanted.js';
import { slotsOf } from './week.js';

/** The mode that the plan goes by. The frost guard's heat mode is only borrowed. */
export const plannedMode = (system) => system.guard?.putBack.mode ?? system.mode;

/**
 * What a system's plan wants of a zone now, with its `next` change. A zone keeps the answer as
 * `wanted`, so that a routine report reads no slots. Whatever changes the question sets that to null.
 */
export function outlookOf(system, zone, { now, offsetAt }) {
  const kept = zone.wanted;
  if (kept && kept.at <= now && now < (kept.until ?? Infinity)) return kept;
  const { plan } = system;
  const moment = { mode: plannedMode(system), now, offsetAt };
  const wanted = wantedAt(plan, zone, moment);
  const slots = slotsOf(zonePlanOf(plan, zone.index).schedule);
  return {
    ...wanted,
    at: now,
    next: nextChange(plan, zone, wanted, moment),
    lacksCoolTargets: slots.some(({ coolTargetC }) => coolTargetC === undefined),
  };
}
