import { readingsOf, sameSettings, settingsOf, systemOf } from './system-parts.js';

const WHOLE = `SELECT serial, wake_at AS "wakeAt", saved_at AS "savedAt", readings,
    system_settings.document AS settings, plans.document AS plan
  FROM systems
  JOIN system_settings ON system_settings.system_id = id
  JOIN plans ON plans.system_id = id`;
const BY_ID = `${WHOLE} WHERE id = ?`;
const BY_OWNER = `${WHOLE} WHERE owner_id = ? ORDER BY created_at, id`;
const BY_IDS = `${WHOLE} WHERE id IN (SELECT value FROM json_each(?)) ORDER BY created_at, id`;
const BY_SERIALS = `${WHOLE} WHERE serial IN (SELECT value FROM json_each(?))`;
const REF_BY_SERIAL = 'SELECT id, owner_id AS "ownerId", serial FROM systems WHERE serial = ?';

/** A `systemRef` is `{id, ownerId, serial}`. */
export const systemRefBySerial = (db, serial) => db.one(REF_BY_SERIAL, [serial]);

export async function systemById(db, id) {
  const row = await db.one(BY_ID, [id]);
  return row && systemOf(row);
}

export const systemsOfOwner = async (db, ownerId) =>
  (await db.all(BY_OWNER, [ownerId])).map(systemOf);

export const systemsByIds = async (db, ids) =>
  (await db.all(BY_IDS, [JSON.stringify(ids)])).map(systemOf);

/** How many systems an owner has, and when the newest was added. */
export const tallyOfOwner = (db, ownerId) =>
  db.one('SELECT COUNT(*) AS count, MAX(created_at) AS newest FROM systems WHERE owner_id = ?', [
    ownerId,
  ]);

/** Rows with the parts still as text. */
export const rowsBySerials = (db, serials) => db.all(BY_SERIALS, [JSON.stringify(serials)]);

export const allSerials = async (db) =>
  (await db.all('SELECT serial FROM systems')).map((row) => row.serial);

/** When any system was last saved, or null. It reads every row, so it is for a server's start. */
export const lastSavedAt = async (db) =>
  (await db.one('SELECT MAX(saved_at) AS at FROM systems')).at;

export async function serialsDue(db, now, limit) {
  const sql = 'SELECT serial FROM systems WHERE wake_at <= ? ORDER BY wake_at LIMIT ?';
  return (await db.all(sql, [now, limit])).map((row) => row.serial);
}

const partWrite = (table, system, part) => [
  `INSERT INTO ${table} (system_id, document) VALUES (?, ?)
   ON CONFLICT (system_id) DO UPDATE SET document = excluded.document`,
  [system.id, JSON.stringify(part)],
];

/** The writes of the settings and the plan, unless they are as they were `before`. */
export function partWrites(system, before) {
  const writes = [];
  if (!before || !sameSettings(system, before))
    writes.push(partWrite('system_settings', system, settingsOf(system)));
  if (!before || system.plan !== before.plan) writes.push(partWrite('plans', system, system.plan));
  return writes;
}

/** False if the unit has a system already. */
export async function insertSystem(tx, { system, wakeAt }, createdAt) {
  const { id, ownerId, serial, revision, link } = system;
  const readings = JSON.stringify(readingsOf(system));
  const inserted = await tx.run(
    `INSERT INTO systems (id, owner_id, serial, created_at, revision, wake_at, saved_at, readings)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?) ON CONFLICT (serial) DO NOTHING`,
    [id, ownerId, serial, createdAt, revision, wakeAt, link.seenAt, readings],
  );
  if (inserted) await tx.runAll(partWrites(system));
  return inserted === 1;
}

const UPDATED = 'revision = ?, saved_at = ?, readings = ? WHERE id = ? AND revision = ?';
const UPDATE = `UPDATE systems SET ${UPDATED}`;
const UPDATE_WITH_WAKE = `UPDATE systems SET wake_at = ?, ${UPDATED}`;

/** It changes no row if someone else has changed or removed the system since `before`. */
export function systemUpdate({ system, wakeAt }, before, savedAt) {
  const readings = JSON.stringify(readingsOf(system));
  const values = [system.revision, savedAt, readings, system.id, before.system.revision];
  return wakeAt === before.wakeAt ? [UPDATE, values] : [UPDATE_WITH_WAKE, [wakeAt, ...values]];
}

/** Resolves to the system with its new owner, or to undefined if it has been removed. */
export async function changeOwner(tx, id, ownerId) {
  // This also holds off every commit to the system until the transaction ends.
  if (!(await tx.run('UPDATE systems SET owner_id = ? WHERE id = ?', [ownerId, id])))
    return undefined;
  const row = await tx.one(BY_ID, [id]);
  const before = { system: systemOf(row), wakeAt: row.wakeAt };
  const system = { ...before.system, ownerId, revision: before.system.revision + 1 };
  const update = systemUpdate({ ...before, system }, before, row.savedAt);
  await tx.runAll([update, ...partWrites(system, before.system)]);
  return system;
}
