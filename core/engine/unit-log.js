import { clearDetection, raiseDetection } from '../alarms/lifecycle.js';
import { accountsFor } from '../changes.js';
import { settleZone } from '../plan/follow.js';
import { handChangesIn } from '../plan/holds.js';
import { settingsIn } from '../settings.js';
import { keptIfEqual } from '../system.js';
import { SECOND, shifted } from '../time.js';
import { logActivity } from './activity.js';
import { takeHandChange, unansweredOf } from './hand-changes.js';
import { holdsCurrentPlan } from './link.js';

// What a unit that keeps plans tells in its reports: the copy that it holds, its log of who changed
// what, and its frost guard.

const TIME_TOLERANCE = 5 * SECOND;

function takeOwnersCommand(context, { commandId, byHand, at }, skewMs) {
  const command = unansweredOf(context.system).find(({ id }) => id === commandId);
  for (const change of byHand) {
    // Ours has a timer's end exactly as it was asked for.
    const ours = command?.byHand.find(({ index }) => index === change.index);
    takeHandChange(context, ours ?? shifted(change, ['timerUntil'], skewMs), at, command);
  }
}

function takeEntry(context, entry, skewMs) {
  const { source, set } = entry;
  const at = Math.min(context.now, entry.at + skewMs);
  if (source === 'app') {
    takeOwnersCommand(context, { ...entry, at }, skewMs);
    return;
  }
  logActivity(context, { source, at }, settingsIn(set));
  if (source !== 'wall') return;
  for (const change of handChangesIn(settingsIn(set))) takeHandChange(context, change, at);
}

function takeGuard(context, guard) {
  const { system } = context;
  if (!guard && !system.guard) return;
  system.guard = keptIfEqual(system.guard, guard);
  for (const zone of system.zones) {
    zone.wanted = null;
    if (!guard?.heating.includes(zone.index)) clearDetection(context, 'Z08', zone.id);
    else raiseDetection(context, 'Z08', zone.id, { ambientC: zone.ambientC });
  }
}

/** Takes a report's `plan`. Returns those of the report's `changes` that it does not account for. */
export function takeUnitsLog(context, { plan }, changes, { madeAt, returned }) {
  const { system } = context;
  const { link } = system;
  const known = link.keeper;
  takeGuard(context, plan?.guard ?? null);
  if (!plan) {
    link.keeper = null;
    return changes;
  }
  const isSkewed = Math.abs(madeAt - plan.time) > TIME_TOLERANCE;
  const seen = known?.logId === plan.logId ? known.logSeen : 0;
  const entries = plan.id === system.id ? plan.log.filter(({ n }) => n > seen) : [];
  link.keeper = keptIfEqual(known, {
    planId: plan.id,
    version: plan.version,
    onTime: !plan.ownClock && !isSkewed,
    logId: plan.logId,
    logSeen: Math.max(seen, ...plan.log.map(({ n }) => n)),
    hasLog: plan.log.length > 0,
    copiedAt: known?.copiedAt ?? 0,
    sent: returned ? null : (known?.sent ?? null),
  });
  if (holdsCurrentPlan(system))
    for (const { index, at } of plan.settled) settleZone(context, index, Math.min(at, madeAt));
  for (const entry of entries) {
    // An entry from before the unit restarted on its own clock has the right time already.
    const skewMs = isSkewed && entry.ownClock === plan.ownClock ? madeAt - plan.time : 0;
    takeEntry(context, entry, skewMs);
  }
  const logged = entries.filter(({ source }) => source !== 'app');
  return changes.filter((change) => !logged.some(({ set }) => accountsFor(set, change, system)));
}
