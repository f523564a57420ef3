// A mailbox is an account's address. Its `status` says whether alerts go there: off, pending or on.
// Once confirmed, it may be sent a password reset whatever its status.

const MAILBOX = `SELECT user_id AS "userId", status, confirmed_at AS "confirmedAt",
  delivered_at AS "deliveredAt", failed_at AS "failedAt", failure FROM mailboxes`;

export const mailboxOf = (db, userId) => db.one(`${MAILBOX} WHERE user_id = ?`, [userId]);

export const mailboxByStopKey = (db, key) => db.one(`${MAILBOX} WHERE stop_key = ?`, [key]);

/** One that is on stays on, so that asking twice loses no alert. */
export const openMailbox = (db, userId, stopKey) =>
  db.run(
    `INSERT INTO mailboxes (user_id, status, stop_key) VALUES (?, 'pending', ?)
     ON CONFLICT (user_id) DO UPDATE SET status = 'pending' WHERE mailboxes.status = 'off'`,
    [userId, stopKey],
  );

export const confirmMailbox = (db, userId, now) =>
  db.run("UPDATE mailboxes SET status = 'on', confirmed_at = ? WHERE user_id = ?", [now, userId]);

export const switchMailboxOff = (db, userId) =>
  db.run("UPDATE mailboxes SET status = 'off', failure = NULL WHERE user_id = ?", [userId]);

export const noteMailDelivered = (db, userId, now) =>
  db.run('UPDATE mailboxes SET delivered_at = ?, failure = NULL WHERE user_id = ?', [now, userId]);

export const noteMailFailed = (db, userId, failure, now) =>
  db.run('UPDATE mailboxes SET failed_at = ?, failure = ? WHERE user_id = ?', [
    now,
    failure,
    userId,
  ]);
