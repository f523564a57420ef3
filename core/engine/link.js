import { MINUTE, SECOND } from '../time.js';

// What is known of the unit: its runs, its uptime and the plan that it holds.

const PAST_BOOTS = 8;
// A report is slow if it is this much older than the earlier ones lead us to expect.
const SLOW = { atLeast: SECOND, atMost: 2 * MINUTE };
// A unit that reports less often than it should is still watched.
const LONGEST_WATCHED_GAP = 5 * MINUTE;

/** What the unit's uptime will be at an instant. */
export const uptimeAt = ({ uptimeMs, seenAt }, instant) => uptimeMs + instant - seenAt;

export const holdsOurPlan = ({ id, link }) => link.keeper?.planId === id;

export const holdsCurrentPlan = (system) =>
  holdsOurPlan(system) && system.link.keeper.version === system.plan.version;

const lagOf = (run, report, now) => uptimeAt(run, now) - report.uptimeMs;

/**
 * Whether a newer report has been taken already. An earlier boot that reports after the latest one
 * did is no old message: two copies of the unit ran, and this is the one that is connected.
 */
export function isOvertaken(link, report, now) {
  if (report.boot === link.boot) return report.seq < link.seq;
  const past = link.pastBoots.find(({ boot }) => boot === report.boot);
  return past !== undefined && now - lagOf(past, report, now) <= link.seenAt;
}

/** How long a report was on its way. If all are slow for long, it is the unit's clock that lost time. */
function takeLag(link, report, now) {
  const lag = report.boot === link.boot ? lagOf(link, report, now) : 0;
  const slowSince = link.slowSince ?? now;
  const isSlow = lag >= SLOW.atLeast && lag <= SLOW.atMost && now - slowSince <= SLOW.atMost;
  link.slowSince = isSlow ? slowSince : null;
  return isSlow ? lag : 0;
}

function takeBoot(link, report) {
  const { boot, uptimeMs, seenAt } = link;
  const others = link.pastBoots.filter((past) => past.boot !== report.boot);
  if (boot !== null) link.pastBoots = [...others, { boot, uptimeMs, seenAt }].slice(-PAST_BOOTS);
  link.boot = report.boot;
}

/** Returns when the report was `madeAt`, and the time `elapsed` that counts towards alarms. */
export function moveLink({ system: { link }, now, watchingSince }, report) {
  const isWatched = now - link.seenAt <= LONGEST_WATCHED_GAP;
  const elapsed = isWatched ? Math.max(0, now - Math.max(link.seenAt, watchingSince)) : 0;
  const lag = takeLag(link, report, now);
  if (report.boot !== link.boot) takeBoot(link, report);
  link.seq = report.seq;
  link.uptimeMs = report.uptimeMs + lag;
  link.seenAt = now;
  link.watchedMs += elapsed;
  return { elapsed, madeAt: now - lag };
}
