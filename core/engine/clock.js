import { OFFLINE_AFTER } from '../limits.js';
import { afterClockStep } from '../plan/clock-steps.js';
import { revisePlan } from '../plan/plan.js';
import { MINUTE, shifted } from '../time.js';

// A computer that starts with a wrong clock puts it right within this time.
const PROVEN_AFTER = 10 * MINUTE;

export const STEADY_CLOCK = { id: 'steady', stepMs: 0, unsettled: false, behind: false };

/** Moves the stamps that only measure how long ago something was, or how soon it is due. */
function shiftStamps(system, byMs) {
  const each = (list, ...fields) => list.map((item) => shifted(item, fields, byMs));
  const { link } = system;
  Object.assign(link, shifted(link, ['seenAt', 'slowSince'], byMs));
  link.pastBoots = each(link.pastBoots, 'seenAt');
  link.keeper &&= { ...link.keeper, sent: null };
  system.commands = each(system.commands, 'createdAt', 'deadline');
  system.timedOut = each(system.timedOut, 'deadline');
  for (const command of [...system.commands, ...system.timedOut]) {
    command.byHand = each(command.byHand, 'timerUntil');
  }
  system.retries = each(system.retries, 'since', 'dueAt', 'failedAt');
  system.restartChanges = each(system.restartChanges, 'at');
}

/** Runs before every event, so that the rules after it see only time that really passed. */
export function followClock(context) {
  const { system, now, clock } = context;
  const { link } = system;
  const stepMs = link.clockId === clock.id ? clock.stepMs - link.clockStepMs : 0;
  if (link.clockId !== clock.id) link.clockSinceMs = link.watchedMs;
  link.clockId = clock.id;
  link.clockStepMs = clock.stepMs;
  if (stepMs !== 0) {
    shiftStamps(system, stepMs);
    const wasRight = link.watchedMs - link.clockSinceMs >= PROVEN_AFTER;
    revisePlan(context, afterClockStep(system.plan, { stepMs, wasRight }, context));
  }
  // Another clock wrote these. If it was far ahead, nobody knows how old the last report is.
  const aheadMs = link.seenAt - now;
  if (aheadMs > OFFLINE_AFTER) shiftStamps(system, -aheadMs - OFFLINE_AFTER - 1);
  else if (aheadMs > 0) shiftStamps(system, -aheadMs);
}
