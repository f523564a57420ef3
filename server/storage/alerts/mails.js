// Mails that wait to be sent, and the links in those that were. A `kind` is alert, confirm or reset.

export const insertMail = (db, userId, kind, notice) =>
  db.run(
    `INSERT INTO mails (user_id, system_id, kind, rank, due_at, failures, document)
     VALUES (?, ?, ?, ?, 0, 0, ?)`,
    [userId, notice.systemId, kind, notice.rank, JSON.stringify(notice)],
  );

/** A mail that is due after `latest` was put off by a clock that has since been set back. */
export async function mailsDue(db, { now, latest, exceptUserIds, limit }) {
  const rows = await db.all(
    `SELECT due.id, due.user_id AS "userId", kind, due_at AS "dueAt", failures, document, email,
       stop_key AS "stopKey"
     FROM (SELECT * FROM mails WHERE due_at NOT BETWEEN ? AND ?
       AND user_id NOT IN (SELECT value FROM json_each(?)) ORDER BY rank, id LIMIT ?) AS due
     JOIN users ON users.id = due.user_id JOIN mailboxes ON mailboxes.user_id = due.user_id
     ORDER BY rank, due.id`,
    [now + 1, latest, JSON.stringify(exceptUserIds), limit],
  );
  return rows.map(({ document, ...row }) => ({ ...row, notice: JSON.parse(document) }));
}

/** Keeps other servers off a mail until `until`. False if one of them was quicker. */
export const claimMail = async (db, { id, dueAt }, until) =>
  (await db.run('UPDATE mails SET due_at = ? WHERE id = ? AND due_at = ?', [until, id, dueAt])) ===
  1;

export const postponeMail = (db, id, dueAt, failures) =>
  db.run('UPDATE mails SET due_at = ?, failures = ? WHERE id = ?', [dueAt, failures, id]);

export const retryMailsNow = (db, userId) =>
  db.run('UPDATE mails SET due_at = 0 WHERE user_id = ? AND failures > 0', [userId]);

export const deleteMail = (db, id) => db.run('DELETE FROM mails WHERE id = ?', [id]);

/** Drops an account's unsent mails of one kind, and ends the links in those that were sent. */
export const withdrawMails = (tx, userId, kind) =>
  tx.runAll([
    ['DELETE FROM mails WHERE user_id = ? AND kind = ?', [userId, kind]],
    ['DELETE FROM mail_links WHERE user_id = ? AND kind = ?', [userId, kind]],
  ]);

export const insertLink = (db, tokenHash, { userId, kind }, expiresAt) =>
  db.run('INSERT INTO mail_links (token_hash, user_id, kind, expires_at) VALUES (?, ?, ?, ?)', [
    tokenHash,
    userId,
    kind,
    expiresAt,
  ]);

export const userByLink = (db, tokenHash, kind) =>
  db.one(
    `SELECT users.id, email, expires_at AS "expiresAt" FROM mail_links JOIN users ON users.id = user_id
     WHERE token_hash = ? AND kind = ?`,
    [tokenHash, kind],
  );
