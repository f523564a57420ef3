import { MINUTE } from '#core';

// The outbox holds what commits did to alarms. A system's alert state holds what is still to be told.

// Servers' clocks may differ a little. A state from further ahead is from before the clock was set back.
const CLOCK_SLACK = MINUTE;

/** One transaction at a time writes notices, so that their ids rise in the order of their commits. */
export const lockAlerts = (tx) => tx.lock('alerts');

export const alertsTransaction = (db, work) =>
  db.transaction(async (tx) => {
    await lockAlerts(tx);
    return work(tx);
  });

export const outboxWrite = (systemId, rank, news) => [
  'INSERT INTO alert_outbox (system_id, rank, document) VALUES (?, ?, ?)',
  [systemId, rank, JSON.stringify(news)],
];

/** The ids of up to `limit` systems that have news, or something due. The most pressing come first. */
export async function systemsToAlert(db, now, limit) {
  const columns = 'system_id AS "systemId", rank';
  const fresh = await db.all(`SELECT ${columns} FROM alert_outbox ORDER BY rank, id LIMIT ?`, [
    limit,
  ]);
  const due = await db.all(
    `SELECT ${columns} FROM alert_states WHERE due_at <= ?
     UNION ALL SELECT ${columns} FROM alert_states WHERE saved_at > ? ORDER BY rank LIMIT ?`,
    [now, now + CLOCK_SLACK, limit],
  );
  const rows = [...fresh, ...due].sort((a, b) => a.rank - b.rank);
  return [...new Set(rows.map(({ systemId }) => systemId))].slice(0, limit);
}

/** Takes a system's news out of the outbox, oldest first. */
export async function takeNews(tx, systemId) {
  const sql = 'DELETE FROM alert_outbox WHERE system_id = ? RETURNING id, document';
  const rows = await tx.all(sql, [systemId]);
  return rows.sort((a, b) => a.id - b.id).map((row) => JSON.parse(row.document));
}

export async function alertStateOf(db, systemId) {
  const row = await db.one('SELECT document FROM alert_states WHERE system_id = ?', [systemId]);
  return row && JSON.parse(row.document);
}

export const saveAlertState = (db, systemId, { state, rank, dueAt }) =>
  db.run(
    `INSERT INTO alert_states (system_id, rank, saved_at, due_at, document) VALUES (?, ?, ?, ?, ?)
   ON CONFLICT (system_id) DO UPDATE SET rank = excluded.rank, saved_at = excluded.saved_at,
     due_at = excluded.due_at, document = excluded.document`,
    [systemId, rank, state.at, dueAt, JSON.stringify(state)],
  );

export const deleteAlertState = (db, systemId) =>
  db.run('DELETE FROM alert_states WHERE system_id = ?', [systemId]);
