import { isOffline } from '../connection.js';
import { commandIdOf } from '../ids.js';
import { PLAN_TIMEOUT, retryWait } from '../limits.js';
import { offsetsFrom } from '../plan/offsets.js';
import { revisePlan } from '../plan/plan.js';
import { DAY } from '../time.js';
import { holdsCurrentPlan, holdsOurPlan, uptimeAt } from './link.js';

// Keeps the copy of the plan on a unit up to date, and its time.

// A copy's offsets run out, so it is sent again long before they do.
const RENEW_AFTER = 30 * DAY;

function needsCopy({ system, now }) {
  const { keeper } = system.link;
  const isOld = Math.abs(now - keeper.copiedAt) > RENEW_AFTER;
  // With a wrong time, the unit may have dropped parts of its copy as spent.
  return !holdsCurrentPlan(system) || !keeper.onTime || isOld;
}

function copyOf({ system, now, offsetAt }) {
  const { version, away, zones } = system.plan;
  const frostGuard = system.frostGuard === true;
  return { version, frostGuard, offsets: offsetsFrom(now, offsetAt), away, zones };
}

function messageOf(context, withCopy) {
  const { system, now } = context;
  const { link } = system;
  return {
    v: 1,
    id: commandIdOf('plan', context.newId()),
    boot: link.boot,
    notAfterUptimeMs: uptimeAt(link, now + PLAN_TIMEOUT),
    set: {},
    plan: {
      id: system.id,
      bootedAt: now - uptimeAt(link, now),
      logSeen: link.keeper.logSeen,
      ...(withCopy && { copy: copyOf(context) }),
    },
  };
}

/** Runs after every event. The same message is repeated only once a report shows the need. */
export function updateUnitsPlan(context) {
  const { system, now, clock } = context;
  const { link } = system;
  const { keeper } = link;
  if (!keeper || clock.behind || isOffline(link.seenAt, now)) return;
  // A unit takes no older version, and after a restore ours is one.
  if (holdsOurPlan(system) && keeper.version > system.plan.version) {
    revisePlan(context, { ...system.plan, version: keeper.version });
  }
  const withCopy = needsCopy(context);
  if (!withCopy && !keeper.hasLog) {
    if (keeper.sent) link.keeper = { ...keeper, sent: null };
    return;
  }
  const what = `${system.plan.version} ${keeper.logSeen} ${withCopy}`;
  const isRepeat = keeper.sent?.what === what;
  if (isRepeat && link.seenAt < keeper.sent.repeatAt) return;
  const tries = isRepeat ? keeper.sent.tries : 0;
  context.effects.messages.push(messageOf(context, withCopy));
  link.keeper = {
    ...keeper,
    copiedAt: withCopy ? now : keeper.copiedAt,
    sent: { what, tries: tries + 1, repeatAt: now + retryWait(tries) },
  };
}
