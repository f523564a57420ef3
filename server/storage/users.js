export const USER = `users.id, email, temp_unit AS "tempUnit", push_token AS "pushToken",
  users.created_at AS "createdAt", password_hash AS "passwordHash"`;

const BY_EMAIL = `SELECT ${USER} FROM users WHERE email = ?`;
const EDIT = `UPDATE users SET temp_unit = COALESCE(?, temp_unit),
  push_token = CASE WHEN ? = 1 THEN ? ELSE push_token END WHERE id = ? RETURNING ${USER}`;

export const userByEmail = (db, email) => db.one(BY_EMAIL, [email]);

export const hasUsers = async (db) => Boolean(await db.one('SELECT id FROM users LIMIT 1'));

/** Locks the account against its own other changes, and says whether it still exists. */
export async function lockUser(tx, id) {
  await tx.lock(`user ${id}`);
  return tx.one('SELECT password_hash AS "passwordHash" FROM users WHERE id = ?', [id]);
}

/** False if the email is taken. */
export const insertUser = async (db, { id, email, passwordHash, tempUnit, createdAt }) =>
  (await db.run(
    `INSERT INTO users (id, email, password_hash, temp_unit, created_at) VALUES (?, ?, ?, ?, ?)
     ON CONFLICT (email) DO NOTHING`,
    [id, email, passwordHash, tempUnit, createdAt],
  )) === 1;

export const editUser = (db, id, { tempUnit = null, pushToken }) =>
  db.one(EDIT, [tempUnit, Number(pushToken !== undefined), pushToken || null, id]);

export const deleteUser = (db, id) => db.run('DELETE FROM users WHERE id = ?', [id]);

/** Ends every session of the account but `keptTokenHash`. */
export async function replacePassword(tx, id, passwordHash, keptTokenHash = '') {
  await lockUser(tx, id);
  await tx.run('UPDATE users SET password_hash = ? WHERE id = ?', [passwordHash, id]);
  await tx.run('DELETE FROM sessions WHERE user_id = ? AND token_hash <> ?', [id, keptTokenHash]);
}
