const documentOf = (row) => row && JSON.parse(row.document);

/** A system's `place` is `{id, ownerId, serial}`, none of which ever changes. */
const PLACE = 'id, owner_id AS "ownerId", serial';
const PLACE_BY_ID = `SELECT ${PLACE} FROM systems WHERE id = ?`;
const PLACE_BY_SERIAL = `SELECT ${PLACE} FROM systems WHERE serial = ?`;

export const placeById = (db, id) => db.one(PLACE_BY_ID, [id]);

export const placeBySerial = (db, serial) => db.one(PLACE_BY_SERIAL, [serial]);

export const systemById = async (db, id) =>
  documentOf(await db.one('SELECT document FROM systems WHERE id = ?', [id]));

export async function systemsOfOwner(db, ownerId) {
  const sql = 'SELECT document FROM systems WHERE owner_id = ? ORDER BY created_at, id';
  return (await db.all(sql, [ownerId])).map(documentOf);
}

/** How many systems an owner has, and when the newest was added. */
export const tallyOfOwner = (db, ownerId) =>
  db.one('SELECT COUNT(*) AS count, MAX(created_at) AS newest FROM systems WHERE owner_id = ?', [
    ownerId,
  ]);

/** Rows with the document still as text, so that one which cannot be read costs only itself. */
export const rowsBySerials = (db, serials) =>
  db.all(
    `SELECT serial, revision, wake_at AS "wakeAt", document FROM systems
     WHERE serial IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(serials)],
  );

export const allSerials = async (db) =>
  (await db.all('SELECT serial FROM systems')).map((row) => row.serial);

export async function serialsDue(db, now, limit) {
  const sql = 'SELECT serial FROM systems WHERE wake_at <= ? ORDER BY wake_at LIMIT ?';
  return (await db.all(sql, [now, limit])).map((row) => row.serial);
}

/** False if the unit has a system already. */
export const insertSystem = async (db, { system, wakeAt }, createdAt) =>
  (await db.run(
    `INSERT INTO systems (id, owner_id, serial, created_at, revision, wake_at, document)
     VALUES (?, ?, ?, ?, ?, ?, ?) ON CONFLICT (serial) DO NOTHING`,
    [
      system.id,
      system.ownerId,
      system.serial,
      createdAt,
      system.revision,
      wakeAt,
      JSON.stringify(system),
    ],
  )) === 1;

/** False if someone else has changed or removed the system since it had `revision`. */
export const updateSystem = async (db, { system, wakeAt }, revision) =>
  (await db.run(
    'UPDATE systems SET revision = ?, wake_at = ?, document = ? WHERE id = ? AND revision = ?',
    [system.revision, wakeAt, JSON.stringify(system), system.id, revision],
  )) === 1;

export const deleteSystem = (db, id) => db.run('DELETE FROM systems WHERE id = ?', [id]);
