import { PAGE_SIZE } from '#core';
import { sampleWrite } from './samples.js';

// What systems leave behind them: finished commands, alarms, activity and samples.

const NEWEST = Number.MAX_SAFE_INTEGER;

const WRITERS = Object.entries({
  commands: {
    sql: 'INSERT INTO commands (system_id, id, at, document) VALUES (?, ?, ?, ?)',
    values: (command) => [command.id, command.createdAt, JSON.stringify(command)],
  },
  alarms: {
    sql: `INSERT INTO alarms (system_id, id, raised_at, cleared_at, document) VALUES (?, ?, ?, ?, ?)
      ON CONFLICT (id) DO UPDATE SET cleared_at = excluded.cleared_at, document = excluded.document`,
    values: (alarm) => [alarm.id, alarm.raisedAt, alarm.clearedAt, JSON.stringify(alarm)],
  },
  activity: {
    sql: 'INSERT INTO activity (system_id, at, document) VALUES (?, ?, ?)',
    values: (entry) => [entry.at, JSON.stringify(entry)],
  },
});

export const recordWrites = (effects) => [
  ...WRITERS.flatMap(([kind, { sql, values }]) =>
    effects[kind].map((record) => [sql, [record.systemId, ...values(record)]]),
  ),
  ...effects.samples.map(sampleWrite),
];

export const saveRecords = (db, effects) => db.runAll(recordWrites(effects));

async function documentFrom(db, sql, values) {
  const row = await db.one(sql, values);
  return row && JSON.parse(row.document);
}

export const finishedCommand = (db, systemId, id) =>
  documentFrom(db, 'SELECT document FROM commands WHERE system_id = ? AND id = ?', [systemId, id]);

export const alarmById = (db, id) =>
  documentFrom(db, 'SELECT document FROM alarms WHERE id = ?', [id]);

export async function clearedAlarms(db, systemId, raisedBefore = NEWEST) {
  const rows = await db.all(
    `SELECT document FROM alarms WHERE system_id = ? AND raised_at < ? AND cleared_at IS NOT NULL
     ORDER BY raised_at DESC LIMIT ?`,
    [systemId, raisedBefore, PAGE_SIZE],
  );
  return rows.map((row) => JSON.parse(row.document));
}

/** The alarms that were active at some time during this one, itself included. */
export async function alarmsDuring(db, { systemId, raisedAt, clearedAt }) {
  const rows = await db.all(
    `SELECT document FROM alarms
     WHERE system_id = ? AND raised_at <= ? AND (cleared_at IS NULL OR cleared_at >= ?)`,
    [systemId, clearedAt ?? NEWEST, raisedAt],
  );
  return rows.map((row) => JSON.parse(row.document));
}

async function activityPage(db, systemId, condition, value) {
  const rows = await db.all(
    `SELECT id, document FROM activity WHERE system_id = ? AND ${condition} ORDER BY id DESC LIMIT ?`,
    [systemId, value, PAGE_SIZE],
  );
  return rows.map((row) => ({ id: String(row.id), ...JSON.parse(row.document) }));
}

export const activityBefore = (db, systemId, id = NEWEST) =>
  activityPage(db, systemId, 'id < ?', id);

export const activityUntil = (db, systemId, at) => activityPage(db, systemId, 'at <= ?', at);
