import { GRANT, grantValues, withGrant } from './members.js';

const OPEN = `SELECT id, system_id AS "systemId", ${GRANT}, expires_at AS "expiresAt"
  FROM invitations WHERE expires_at > ?`;

export const openInvitations = async (db, systemId, now) =>
  (await db.all(`${OPEN} AND system_id = ? ORDER BY created_at, id`, [now, systemId])).map(
    withGrant,
  );

export const invitationByCode = async (db, codeHash, now) =>
  (await db.all(`${OPEN} AND code_hash = ?`, [now, codeHash])).map(withGrant)[0];

export const insertInvitation = (db, invitation, codeHash, now) =>
  db.run(
    `INSERT INTO invitations (id, code_hash, system_id, role, zone_ids, ends_at, created_at, expires_at)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      invitation.id,
      codeHash,
      invitation.systemId,
      ...grantValues(invitation),
      now,
      invitation.expiresAt,
    ],
  );

export const deleteInvitation = (db, systemId, id) =>
  db.run('DELETE FROM invitations WHERE system_id = ? AND id = ?', [systemId, id]);

export const deleteInvitationsTo = (db, systemId) =>
  db.run('DELETE FROM invitations WHERE system_id = ?', [systemId]);

export const deleteInvitationsFrom = (db, ownerId) =>
  db.run('DELETE FROM invitations WHERE system_id IN (SELECT id FROM systems WHERE owner_id = ?)', [
    ownerId,
  ]);
