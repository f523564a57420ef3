import { isoLocal } from '../time.js';
import { activeDetection, clearDetection, raiseDetection } from './lifecycle.js';
import { THRESHOLDS } from './thresholds.js';

const { S01, S02 } = THRESHOLDS;

const silenceDueAt = ({ system, watchingSince }) =>
  Math.max(system.link.seenAt, watchingSince) + S01.after;

export const silenceWakeTime = (context) =>
  activeDetection(context.system, 'S01') ? null : silenceDueAt(context);

export function watchSilence(context) {
  const { system, now, offsetAt } = context;
  if (now < silenceDueAt(context)) return;
  const [coldest] = system.zones
    .filter((zone) => zone.ambientC !== null)
    .sort((a, b) => a.ambientC - b.ambientC);
  raiseDetection(context, 'S01', null, {
    since: isoLocal(system.link.seenAt, offsetAt),
    coldestC: coldest?.ambientC ?? null,
    coldestZone: coldest?.name ?? null,
  });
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
  clearDetection(context, 'S01');
  if (restarted) noteAnswer(context);
  else if (link.timeouts && context.now - link.seenAt <= S02.reportGap) {
    countUnanswered(context, link.timeouts);
  }
  link.timeouts = 0;
}
