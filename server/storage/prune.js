import { KEPT } from '#core';
import { NOTICES_KEPT } from './notices.js';
import { deletingSome } from './steps.js';

const STEP = 500;

const oldest = (table, time) => deletingSome(table, `${time} < ? ORDER BY ${time}`, STEP);

/** Deletes a few of the rows that have had their time. True if there are more. */
export async function pruneStep(db, now, { sessionIdle }) {
  const ages = [
    [oldest('commands', 'at'), KEPT.commands],
    [oldest('alarms', 'cleared_at'), KEPT.alarms],
    [oldest('activity', 'at'), KEPT.activity],
    [oldest('samples', 'at'), KEPT.samples],
    [oldest('sessions', 'used_at'), sessionIdle],
    [oldest('attempts', 'expires_at'), 0],
    [oldest('notices', 'at'), NOTICES_KEPT],
  ];
  for (const [sql, age] of ages) {
    if ((await db.run(sql, [now - age])) === STEP) return true;
  }
  return false;
}
