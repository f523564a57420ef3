import { GRANT, OWNERS_GRANT, grantIn, isCurrent } from './members.js';
import { USER } from './users.js';

// Every command waits for this, so the bearer, the system and the role come in one query.
const bearerIn = (table, access) => `SELECT ${USER}, used_at AS "usedAt", ${access} AS access,
    owner_id AS "ownerId", serial, ${GRANT}
  FROM ${table} JOIN users ON users.id = ${table}.user_id
  LEFT JOIN systems ON systems.id = ?
  LEFT JOIN members ON members.system_id = systems.id AND members.user_id = users.id
  WHERE token_hash = ?`;

function grantOf(row, now) {
  if (row.ownerId === row.id) return OWNERS_GRANT;
  return row.role && isCurrent(row, now) ? grantIn(row) : null;
}

function bearersIn(table, access) {
  const select = bearerIn(table, access);
  const touch = `UPDATE ${table} SET used_at = ? WHERE token_hash = ?`;
  return {
    async find(db, tokenHash, systemId, now) {
      const row = await db.one(select, [systemId, tokenHash]);
      if (!row) return undefined;
      const { id, email, tempUnit, pushToken, createdAt, passwordHash } = row;
      const grant = grantOf(row, now);
      return {
        user: { id, email, tempUnit, pushToken, createdAt, passwordHash },
        tokenHash,
        usedAt: row.usedAt,
        access: row.access,
        grant,
        systemRef: grant && { id: systemId, ownerId: row.ownerId, serial: row.serial },
      };
    },
    touch: (db, tokenHash, now) => db.run(touch, [now, tokenHash]),
  };
}

export const SIGN_INS = bearersIn('sessions', 'NULL');
export const API_TOKENS = bearersIn('api_tokens', 'access');

export const insertSession = (db, tokenHash, userId, now) =>
  db.run('INSERT INTO sessions (token_hash, user_id, used_at) VALUES (?, ?, ?)', [
    tokenHash,
    userId,
    now,
  ]);

export const deleteSession = (db, tokenHash) =>
  db.run('DELETE FROM sessions WHERE token_hash = ?', [tokenHash]);
