/**
 * When the oldest of the last `max` attempts stops counting, or undefined if there are fewer. One that
 * was stamped by a clock far ahead blocks nothing.
 */
export async function blockedUntil(db, { kind, subject, address }, { max, within }, now) {
  const row = await db.one(
    `SELECT expires_at AS until FROM attempts
     WHERE kind = ? AND subject = ? AND address = ? AND expires_at > ? AND expires_at < ?
     ORDER BY expires_at DESC LIMIT 1 OFFSET ?`,
    [kind, subject, address, now, now + 2 * within, max - 1],
  );
  return row?.until;
}

export const insertAttempt = (db, id, { kind, subject, address }, expiresAt) =>
  db.run('INSERT INTO attempts (id, kind, subject, address, expires_at) VALUES (?, ?, ?, ?, ?)', [
    id,
    kind,
    subject,
    address,
    expiresAt,
  ]);

export const deleteAttempt = (db, id) => db.run('DELETE FROM attempts WHERE id = ?', [id]);

export const forgiveAttempts = (db, kind, subject) =>
  db.run('DELETE FROM attempts WHERE kind = ? AND subject = ?', [kind, subject]);
