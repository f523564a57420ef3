import { Refusal } from '../refusal.js';
import { periodAt } from '../schedule.js';
import { zoneById } from '../system.js';
import { ownSettingsOf } from './away.js';
import { overrideEnd } from './holds.js';
import { isAway, revisePlan, withEachZone, withZone, zonePlanOf } from './plan.js';
import { slotsOf, weekOf } from './week.js';

export const scheduleOf = (system, zone) => zonePlanOf(system.plan, zone.index).schedule;

/** An override of a schedule ends with the slot or the gap in force, wherever that ends now. */
function refitted(plan, index, { now, offsetAt }) {
  const { override } = zonePlanOf(plan, index);
  if (!override || override.until <= now || override.timed) return override;
  const until = isAway(plan, now) ? null : overrideEnd(plan, index, now, offsetAt);
  return until && { ...override, until };
}

function replaceSchedule(context, zone, enabled, slots) {
  const { system, now, offsetAt } = context;
  const { schedule: before, beforeAway } = zonePlanOf(system.plan, zone.index);
  const schedule = { enabled, version: before.version + 1, week: weekOf(slots) };
  function slotInForce(some) {
    const { slot } = periodAt(slotsOf(some), now, offsetAt);
    return some.enabled && weekOf(slot ? [slot] : []);
  }
  const plan = withZone(system.plan, zone.index, { schedule });
  const stands = isAway(plan, now) || slotInForce(before) === slotInForce(schedule);
  // The schedule has been moving the zone since Away was set for later.
  const wasMoved = beforeAway && before.enabled && !isAway(plan, now);
  revisePlan(
    context,
    withZone(plan, zone.index, {
      override: stands ? refitted(plan, zone.index, context) : null,
      beforeAway: wasMoved ? ownSettingsOf(system, zone) : beforeAway,
    }),
  );
}

function checkVersion(system, zone, version) {
  if (version === undefined || version === scheduleOf(system, zone).version) return;
  throw new Refusal('stale_version', 'The schedule was changed elsewhere. Check it and save again');
}

export function saveSchedule(context, { zoneId, enabled, slots, version }) {
  const { system } = context;
  const zone = zoneById(system, zoneId);
  checkVersion(system, zone, version);
  if (enabled && slots.length === 0 && !scheduleOf(system, zone).enabled) {
    throw new Refusal('invalid', 'Add a time slot first');
  }
  replaceSchedule(context, zone, enabled && slots.length > 0, slots);
}

export function copySchedule(context, { zoneId, zoneIds, versions = {} }) {
  const { system } = context;
  const source = zoneById(system, zoneId);
  const targets = new Set(zoneIds.map((id) => zoneById(system, id)));
  targets.delete(source);
  for (const zone of [source, ...targets]) checkVersion(system, zone, versions[zone.id]);
  const schedule = scheduleOf(system, source);
  for (const zone of targets) replaceSchedule(context, zone, schedule.enabled, slotsOf(schedule));
}

/** Gives a cooling target to every slot of the system that has none. */
export function addCoolTargets(context, { coolTargetC }) {
  for (const zone of context.system.zones) {
    const schedule = scheduleOf(context.system, zone);
    const slots = slotsOf(schedule).map((slot) => ({ coolTargetC, ...slot }));
    if (weekOf(slots) !== schedule.week) replaceSchedule(context, zone, schedule.enabled, slots);
  }
}

/** The home is in another time zone, which the context's `offsetAt` already follows. */
export function followTimeZone(context) {
  const { plan } = context.system;
  const moved = withEachZone(plan, (_own, index) => ({ override: refitted(plan, index, context) }));
  revisePlan(context, { ...moved });
}
