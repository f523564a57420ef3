import { PAGE_SIZE } from '#core';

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
  samples: {
    sql: 'INSERT INTO samples (system_id, at, zones) VALUES (?, ?, ?) ON CONFLICT DO NOTHING',
    values: (sample) => [sample.at, JSON.stringify(sample.zones)],
  },
});

export const recordWrites = (effects) =>
  WRITERS.flatMap(([kind, { sql, values }]) =>
    effects[kind].map((record) => [sql, [record.systemId, ...values(record)]]),
  );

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

export async function activityBefore(db, systemId, id = NEWEST) {
  const rows = await db.all(
    'SELECT id, document FROM activity WHERE system_id = ? AND id < ? ORDER BY id DESC LIMIT ?',
    [systemId, id, PAGE_SIZE],
  );
  return rows.map((row) => ({ id: String(row.id), ...JSON.parse(row.document) }));
}

/** Samples with one zone's row each. It is cut out of the text, as parsing all eight is most of the work. */
export async function samplesSince(db, systemId, zoneIndex, since) {
  const sql = 'SELECT at, zones FROM samples WHERE system_id = ? AND at >= ? ORDER BY at';
  const rows = await db.all(sql, [systemId, since]);
  const zoneRow = new RegExp(`\\[${zoneIndex},.*?]`);
  return rows.map(({ at, zones }) => ({
    at,
    zones: JSON.parse(`[${zoneRow.exec(zones)?.[0] ?? ''}]`),
  }));
}
