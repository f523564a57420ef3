import { holdsCurrentPlan } from '../engine/link.js';
import { outlookOf } from '../plan/outlook.js';
import { scheduleOf } from '../plan/schedules.js';
import { slotsOf } from '../plan/week.js';
import { zoneById } from '../system.js';
import { isoLocal } from '../time.js';

function guardOver({ guard }, { index }) {
  if (guard?.heating.includes(index)) return 'heating';
  return guard?.held.includes(index) ? 'held' : null;
}

function failureOf({ retries }, zone) {
  const retry = retries.find(({ index, reason }) => index === zone.index && reason !== null);
  return retry ? { targetC: null, ...retry.settings, reason: retry.reason } : null;
}

/** The fields of a zone's state that tell of the plan. */
export function zonePlanView(system, zone, host) {
  const { source, once, until, next, lacksCoolTargets } = outlookOf(system, zone, host);
  const { enabled, version } = scheduleOf(system, zone);
  const frostGuard = guardOver(system, zone);
  const inCharge = once && !enabled ? null : source;
  const overrides = inCharge === 'override' || (inCharge === 'timer' && enabled);
  return {
    overrideUntil: overrides ? isoLocal(until, host.offsetAt) : null,
    timerUntil: inCharge === 'timer' ? isoLocal(until, host.offsetAt) : null,
    scheduleEnabled: enabled,
    scheduleVersion: version,
    lacksCoolTargets,
    next: next && { ...next, at: isoLocal(next.at, host.offsetAt) },
    controlledBy: frostGuard ? 'frost_guard' : inCharge,
    frostGuard,
    planFailure: failureOf(system, zone),
  };
}

function awayView({ away }, { now, offsetAt }) {
  if (!away || (away.until ?? Infinity) <= now) return null;
  const { from, until, heatC, coolC } = away;
  return { from: isoLocal(from, offsetAt), until: isoLocal(until, offsetAt), heatC, coolC };
}

/** The same for a system's state. */
export function systemPlanView(system, host) {
  const keepsPlans = system.link.keeper !== null;
  const copy = holdsCurrentPlan(system) ? 'current' : 'behind';
  return {
    away: awayView(system.plan, host),
    frostGuard: keepsPlans && system.frostGuard === true,
    frostGuardChosen: system.frostGuard !== null,
    planOnUnit: keepsPlans ? copy : null,
  };
}

export function scheduleView(system, zoneId) {
  const schedule = scheduleOf(system, zoneById(system, zoneId));
  const { enabled, version } = schedule;
  const slotId = (slot) => `${zoneId}_s${slot.weekday}${slot.start.replace(':', '')}`;
  return {
    enabled,
    slots: slotsOf(schedule).map((slot) => ({ id: slotId(slot), zoneId, ...slot })),
    version,
  };
}
