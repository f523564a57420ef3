import { KEPT } from '#core';
import { ANNOUNCEMENTS_KEPT } from './announcements.js';
import { batchDelete } from './batch-delete.js';

const BATCH = 500;

const oldest = (table, time) => batchDelete(table, `${time} < ? ORDER BY ${time}`, BATCH);

/** Deletes a few of the rows that have had their time. True if there are more. */
export async function pruneBatch(db, clock, { sessionIdle, noticesKept }) {
  const { now } = clock.read();
  if (!clock.mayExpire()) return false;
  const ages = [
    [oldest('commands', 'at'), KEPT.commands],
    [oldest('alarms', 'cleared_at'), KEPT.alarms],
    [oldest('activity', 'at'), KEPT.activity],
    [oldest('samples', 'at'), KEPT.samples],
    [oldest('sessions', 'used_at'), sessionIdle],
    [oldest('attempts', 'expires_at'), 0],
    [oldest('announcements', 'at'), ANNOUNCEMENTS_KEPT],
    [oldest('invitations', 'expires_at'), 0],
    [oldest('members', 'ends_at'), 0],
    [oldest('feed_notices', 'at'), noticesKept],
    [oldest('feeds', 'ended_at'), KEPT.alarms],
    [oldest('mail_links', 'expires_at'), 0],
  ];
  for (const [sql, age] of ages) {
    if ((await db.run(sql, [now - age])) === BATCH) return true;
  }
  return false;
}

/** After a step of the clock: a session from a boot in 1970 is not old, and none lies ahead. */
export const keepSessionAges = (db, stepMs, now) =>
  db.runAll([
    ['UPDATE sessions SET used_at = used_at + ?', [Math.max(0, stepMs)]],
    ['UPDATE sessions SET used_at = ? WHERE used_at > ?', [now, now]],
  ]);
