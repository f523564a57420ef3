import { roleMay } from '#core';
import { newId } from '../secrets.js';

// A grant is what one person has in one system: `{role, zoneIds, until}`, the last two null for no limit.

export const OWNERS_GRANT = { role: 'owner', zoneIds: null, until: null };
export const MEMBERS_GRANT = { ...OWNERS_GRANT, role: 'member' };

export const GRANT = 'role, zone_ids AS "zoneIds", ends_at AS until';

export const grantIn = ({ role, zoneIds, until }) => ({
  role,
  zoneIds: JSON.parse(zoneIds),
  until,
});

export const withGrant = (row) => ({ ...row, ...grantIn(row) });

export const grantValues = ({ role, zoneIds, until }) => [
  role,
  zoneIds && JSON.stringify(zoneIds),
  until,
];

export const isCurrent = ({ until }, now) => until === null || until > now;

const current = (rows, now) => rows.filter((row) => isCurrent(row, now)).map(withGrant);

const PERSON = 'users.id, email, temp_unit AS "tempUnit"';
const PEOPLE = `SELECT ${PERSON}, ${GRANT}, joined_at AS "joinedAt"
    FROM members JOIN users ON users.id = user_id WHERE system_id = ?
  UNION ALL SELECT ${PERSON}, 'owner', NULL, NULL, 0
    FROM systems JOIN users ON users.id = owner_id WHERE systems.id = ?
  ORDER BY "joinedAt", email`;
const MEMBERSHIPS = `SELECT system_id AS "systemId", ${GRANT} FROM members
  WHERE user_id = ? ORDER BY joined_at, system_id`;

/** Everyone who has a system now, its owner first: `{id, email, tempUnit}` with their grant. */
export const peopleOf = async (db, systemId, now) =>
  current(await db.all(PEOPLE, [systemId, systemId]), now);

export const peopleWhoMay = async (db, systemId, action, now) =>
  (await peopleOf(db, systemId, now)).filter(({ role }) => roleMay(role, action));

/** The systems of others that an account is let into now: `{systemId}` with the grant. */
export const membershipsOf = async (db, userId, now) =>
  current(await db.all(MEMBERSHIPS, [userId]), now);

export const saveMember = (db, systemId, userId, grant, now) =>
  db.run(
    `INSERT INTO members (id, system_id, user_id, role, zone_ids, ends_at, joined_at)
     VALUES (?, ?, ?, ?, ?, ?, ?) ON CONFLICT (system_id, user_id) DO UPDATE
     SET role = excluded.role, zone_ids = excluded.zone_ids, ends_at = excluded.ends_at`,
    [newId(), systemId, userId, ...grantValues(grant), now],
  );

export const deleteMember = (db, systemId, userId) =>
  db.run('DELETE FROM members WHERE system_id = ? AND user_id = ?', [systemId, userId]);

/** Holds off other changes to a system's people, and its removal. Gives its owner's id, if it exists. */
export async function lockSystem(tx, id) {
  // A write that changes nothing is the row lock that both databases have.
  const sql = 'UPDATE systems SET revision = revision WHERE id = ? RETURNING owner_id AS "ownerId"';
  return (await tx.one(sql, [id]))?.ownerId;
}
