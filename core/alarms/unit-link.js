import { isoLocal } from '../time.js';
import { activeDetection, clearDetection, raiseDetection } from './lifecycle.js';
import { THRESHOLDS } from './thresholds.js';

const { S01, S02 } = THRESHOLDS;

const silenceDueAt = ({ system, watchingSince }) =>
  Math.max(system.link.seenAt, watchingSince) + S01.after;

export const silenceWakeTime = (turn) =>
  activeDetection(turn.system, 'S01') ? null : silenceDueAt(turn);

export function watchSilence(turn) {
  const { system, now, offsetAt } = turn;
  if (now < silenceDueAt(turn)) return;
  const [coldest] = system.zones
    .filter((zone) => zone.ambientC !== null)
    .sort((a, b) => a.ambientC - b.ambientC);
  raiseDetection(turn, 'S01', null, {
    since: isoLocal(system.link.seenAt, offsetAt),
    coldestC: coldest?.ambientC ?? null,
    coldestZone: coldest?.name ?? null,
  });
}

function countUnanswered(turn, count) {
  const { link } = turn.system;
  link.unanswered += count;
  if (link.unanswered >= S02.commands) {
    raiseDetection(turn, 'S02', null, { commands: link.unanswered });
  }
}

/** A timeout counts against the unit only once a report shows that it was in reach meanwhile. */
export function noteTimeout(turn, command) {
  const { link } = turn.system;
  if (command.createdAt < turn.watchingSince) return;
  if (link.seenAt > command.createdAt) countUnanswered(turn, 1);
  else link.timeouts += 1;
}

export function noteAnswer(turn) {
  turn.system.link.timeouts = 0;
  turn.system.link.unanswered = 0;
  clearDetection(turn, 'S02');
}

/** Called before the link takes the report's time. */
export function noteReport(turn, { restarted }) {
  const { link } = turn.system;
  clearDetection(turn, 'S01');
  if (restarted) noteAnswer(turn);
  else if (link.timeouts && turn.now - link.seenAt <= S02.reportGap) {
    countUnanswered(turn, link.timeouts);
  }
  link.timeouts = 0;
}
