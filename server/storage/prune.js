import { KEPT } from '#core';
import { NOTICES_KEPT } from './notices.js';

const STEP = 500;

const oldest = (table, key, time) =>
  `DELETE FROM ${table} WHERE (${key}) IN
   (SELECT ${key} FROM ${table} WHERE ${time} < ? ORDER BY ${time} LIMIT ${STEP})`;

/** Deletes a few of the rows that have had their time. True if there are more. */
export async function pruneStep(db, now, { sessionIdle }) {
  const ages = [
    [oldest('commands', 'system_id, id', 'at'), KEPT.commands],
    [oldest('alarms', 'id', 'cleared_at'), KEPT.alarms],
    [oldest('activity', 'id', 'at'), KEPT.activity],
    [oldest('samples', 'system_id, at', 'at'), KEPT.samples],
    [oldest('sessions', 'token_hash', 'used_at'), sessionIdle],
    [oldest('attempts', 'id, kind', 'expires_at'), 0],
    [oldest('notices', 'id', 'at'), NOTICES_KEPT],
  ];
  for (const [sql, age] of ages) {
    if ((await db.run(sql, [now - age])) === STEP) return true;
  }
  return false;
}
