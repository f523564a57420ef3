import { isoLocal } from '../time.js';
import {
  activeDetection,
  canReopen,
  clear,
  clearDetection,
  knownDetection,
  raiseDetection,
} from './lifecycle.js';
import { THRESHOLDS } from './thresholds.js';

const { S01, S02 } = THRESHOLDS;

const silenceDueAt = ({ system, watchingSince }) =>
  Math.max(system.link.seenAt, watchingSince) + S01.after;

export const silenceWakeTime = (context) =>
  activeDetection(context.system, 'S01') ? null : silenceDueAt(context);

/** The outages so far of an alarm that is about to reopen: a link that comes and goes is one alarm. */
function earlierOutages({ system, now }) {
  const last = knownDetection(system, 'S01');
  if (!last?.evidence.until || !canReopen(last, now)) return [];
  const { earlier = [], since, until } = last.evidence;
  return earlier.length < S01.earlierOutages ? [...earlier, { since, until }] : [];
}

export function watchSilence(context) {
  const { system, now, offsetAt } = context;
  if (now < silenceDueAt(context) || activeDetection(system, 'S01')) return;
  const [coldest] = system.zones
    .filter((zone) => zone.ambientC !== null)
    .sort((a, b) => a.ambientC - b.ambientC);
  const keepsPlan = Boolean(system.link.keeper);
  const evidence = {
    since: isoLocal(system.link.seenAt, offsetAt),
    earlier: earlierOutages(context),
    keepsPlan,
    frostGuard: keepsPlan && Boolean(system.frostGuard),
    coldestC: coldest?.ambientC ?? null,
    coldestZone: coldest?.name ?? null,
  };
  raiseDetection(context, 'S01', null, evidence, evidence.earlier.length === 0);
}

function endSilence(context) {
  const alarm = activeDetection(context.system, 'S01');
  if (!alarm) return;
  const until = isoLocal(context.now, context.offsetAt);
  clear(context, { ...alarm, evidence: { ...alarm.evidence, until } });
}

function countUnanswered(context, count) {
  const { link } = context.system;
  link.unanswered += count;
  if (link.unanswered >= S02.commands) {
    raiseDetection(context, 'S02', null, { commands: link.unanswered });
  }
}

/** A timeout counts against the unit only once a report shows that it was in reach meanwhile. */
export function noteTimeout(context, command) {
  const { link } = context.system;
  if (command.createdAt < context.watchingSince) return;
  if (link.seenAt > command.createdAt) countUnanswered(context, 1);
  else link.timeouts += 1;
}

export function noteAnswer(context) {
  context.system.link.timeouts = 0;
  context.system.link.unanswered = 0;
  clearDetection(context, 'S02');
}

/** Called before the link takes the report's time. */
export function noteReport(context, { restarted }) {
  const { link } = context.system;
  endSilence(context);
  if (restarted) noteAnswer(context);
  else if (link.timeouts && context.now - link.seenAt <= S02.reportGap) {
    countUnanswered(context, link.timeouts);
  }
  link.timeouts = 0;
}
