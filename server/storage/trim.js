import { batchDelete } from './batch-delete.js';

const BATCH = 500;

const beyondNewest = (table, order, also = '') =>
  batchDelete(
    table,
    `system_id = ? ${also} AND ${order} <=
      (SELECT ${order} FROM ${table} WHERE system_id = ? ORDER BY ${order} DESC LIMIT 1 OFFSET ?)`,
    BATCH,
  );

const TRIMS = {
  alarms: beyondNewest('alarms', 'raised_at', 'AND cleared_at IS NOT NULL'),
  activity: beyondNewest('activity', 'id'),
};

/** Deletes some of a system's records beyond the newest `kept`, but no active alarm. True if more. */
export const trimBatch = async (db, kind, systemId, kept) =>
  (await db.run(TRIMS[kind], [systemId, systemId, kept])) === BATCH;
