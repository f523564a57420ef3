import { clearDetection, raiseDetection } from '../alarms/lifecycle.js';
import { isOffline } from '../connection.js';
import { concernsZone, isByHand, sendCommand } from '../engine/commands.js';
import { holdsCurrentPlan } from '../engine/link.js';
import { zoneShows } from '../settings.js';
import { zoneByIndex } from '../system.js';
import { MINUTE, SECOND } from '../time.js';
import { withNoHoldAhead } from './clock-steps.js';
import { outlookOf } from './outlook.js';
import { revisePlan, zonePlanOf } from './plan.js';
import { nextTry, retriesFor } from './retries.js';
import { withNothingSettledAhead, withSettled, withoutSpent } from './tidy.js';

// The server's side of keeping to the plan: compare each zone with what is wanted, and send the rest.

const UNITS_HEAD_START = 15 * SECOND;
const ALARM_AFTER = 15 * MINUTE;

const firstTryAt = ({ system, now }) => now + (system.link.keeper ? UNITS_HEAD_START : 0);

function lookAhead(context) {
  const { system } = context;
  for (const zone of system.zones) zone.wanted = outlookOf(system, zone, context);
}

const differs = ({ guard }, zone) =>
  zone.reported &&
  zone.wanted.settings !== null &&
  !zoneShows(zone, zone.wanted.settings) &&
  !guard?.held.includes(zone.index);

function findDifferences(context) {
  const { system, now } = context;
  const differences = system.zones
    .filter((zone) => differs(system, zone))
    .map(({ index, heldOpen, wanted: { source, settings } }) => ({
      index,
      source,
      settings,
      heldOpen,
    }));
  system.retries = retriesFor(differences, system.retries, { now, dueAt: firstTryAt(context) });
}

// A unit with the current plan that has said nothing since has probably done it, and lost its link.
const mayTry = (system, retry) =>
  !system.commands.some((command) => concernsZone(command, retry.index)) &&
  (system.link.seenAt >= retry.since || !holdsCurrentPlan(system));

function sendNextTry(context) {
  const { system, now } = context;
  if (!system.commands.every(isByHand)) return;
  const next = nextTry(
    system.retries.filter((retry) => mayTry(system, retry)),
    now,
  );
  if (!next) return;
  const zones = next.set.zones.map(({ index }) => zoneByIndex(system, index));
  const payload = { zones: zones.map((zone) => ({ zoneId: zone.id, ...zone.wanted.settings })) };
  const wantedUntil = Math.min(...zones.map((zone) => zone.wanted.until ?? Infinity));
  sendCommand(context, { kind: 'zones', payload, ...next, wantedUntil });
}

function watchFailures(context, online) {
  const { system, now } = context;
  for (const zone of system.zones) {
    const retry = system.retries.find(({ index }) => index === zone.index);
    if (!retry?.reason) clearDetection(context, 'S03', zone.id);
    else if (online && now - retry.failedAt >= ALARM_AFTER) {
      const { source, settings, reason } = retry;
      raiseDetection(context, 'S03', zone.id, { source, ...settings, reason });
    }
  }
}

/** Runs after every event. */
export function followPlan(context) {
  const { system, now, clock } = context;
  if (clock.behind) return;
  revisePlan(context, withNothingSettledAhead(withNoHoldAhead(system.plan, context), now));
  lookAhead(context);
  const hadRetries = system.retries.length > 0;
  findDifferences(context);
  if (!hadRetries && system.retries.length === 0) return;
  const online = !isOffline(system.link.seenAt, now);
  if (online) sendNextTry(context);
  watchFailures(context, online);
}

/** The zone was as the plan wanted it `at` that time, which settles a one-off that was due by then. */
export function settleZone(context, index, at) {
  const { system } = context;
  const zone = zoneByIndex(system, index);
  const { timer, beforeAway } = zonePlanOf(system.plan, index);
  if (!zone || (!timer && !beforeAway)) return;
  system.plan = withSettled(system.plan, index, at);
  zone.wanted = null;
}

/** Runs on a report that was `madeAt` that time: settles what it shows done, and drops the spent. */
export function settlePlan(context, madeAt) {
  const { system, now, clock } = context;
  // An older plan on the unit, or a command on its way, could still move the zone.
  if (clock.behind || (system.link.keeper && !holdsCurrentPlan(system))) return;
  const isAtRest = ({ index }) =>
    ![...system.commands, ...system.timedOut].some((command) => concernsZone(command, index));
  lookAhead(context);
  for (const zone of system.zones) {
    const { once, settings } = zone.wanted;
    if (!once || !zone.reported || !zoneShows(zone, settings) || !isAtRest(zone)) continue;
    if (system.guard?.held.includes(zone.index)) continue;
    settleZone(context, zone.index, madeAt);
  }
  // The unit does the same to its copy, so this is no new version.
  if (!clock.unsettled) system.plan = withoutSpent(system.plan, now);
}

/** The unit is back. Time out of reach is no failure to follow the plan. */
export function retrySoon(context) {
  const { system, now } = context;
  if (system.retries.length === 0) return;
  system.retries = system.retries.map((retry) => ({
    ...retry,
    dueAt: firstTryAt(context),
    tries: 0,
    failedAt: retry.failedAt && now,
  }));
}

export const planWakeTimes = ({ zones, retries }) => [
  ...zones.map((zone) => zone.wanted?.until),
  ...retries.flatMap(({ dueAt, failedAt }) => [dueAt, failedAt && failedAt + ALARM_AFTER]),
];
