import { batchDelete } from './batch-delete.js';

// A large account has over 100,000 records, and deleting them at once would hold up everyone else
// for a second. So a system goes at once, which puts its records out of reach, and they follow in steps.

const BATCH = 100;

const TABLES = [
  'mails',
  'alert_states',
  'feed_notices',
  'commands',
  'alarms',
  'activity',
  'samples',
];
const DELETES = TABLES.map((table) => batchDelete(table, 'system_id = ?', BATCH));

const ANY_REMOVED = 'SELECT id, serial FROM removed_systems LIMIT 1';

/** Deletes a few of a removed system's records, and forgets it once none are left. */
async function deleteRecords(tx, id) {
  for (const sql of DELETES) if ((await tx.run(sql, [id])) === BATCH) return;
  await tx.run('DELETE FROM removed_systems WHERE id = ?', [id]);
}

const removeWhere = (column) => async (tx, value) => {
  await tx.run(
    `INSERT INTO removed_systems (id, serial) SELECT id, serial FROM systems
     WHERE ${column} = ? ON CONFLICT DO NOTHING`,
    [value],
  );
  return tx.run(`DELETE FROM systems WHERE ${column} = ?`, [value]);
};

/** Both need a transaction, and resolve to the number of systems removed. */
export const removeSystem = removeWhere('id');
export const removeSystemsOf = removeWhere('owner_id');

/**
 * One step of clearing up after removed systems, whoever removed them. A system's first step calls
 * `tellUnit(serial)`. True if there may be more.
 */
export async function purgeRemovedBatch(db, tellUnit) {
  const removed = await db.one(ANY_REMOVED);
  if (!removed) return false;
  if (removed.serial) {
    tellUnit(removed.serial);
    await db.run('UPDATE removed_systems SET serial = NULL WHERE id = ?', [removed.id]);
  }
  await db.transaction((tx) => deleteRecords(tx, removed.id));
  return true;
}
