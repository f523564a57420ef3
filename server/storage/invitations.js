import { DAY, INVITATION_DAYS } from '#core';
import { GRANT, grantValues, withGrant } from './members.js';

const OPEN = `SELECT id, system_id AS "systemId", ${GRANT}, expires_at AS "expiresAt"
  FROM invitations WHERE expires_at > ? AND expires_at < ?`;

// One that was dated by a clock far ahead would otherwise stay open until then.
const expiriesOpenAt = (now) => [now, now + (INVITATION_DAYS + 1) * DAY];

const openWhere = async (db, condition, value, now) =>
  (await db.all(`${OPEN} AND ${condition}`, [...expiriesOpenAt(now), value])).map(withGrant);

export const openInvitations = (db, systemId, now) =>
  openWhere(db, 'system_id = ? ORDER BY created_at, id', systemId, now);

export const invitationByCode = async (db, codeHash, now) =>
  (await openWhere(db, 'code_hash = ?', codeHash, now))[0];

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
