import { MINUTE } from '#core';
import { newId } from '../secrets.js';

// The operator's tools run in processes of their own, and tell the servers through the database.

export const ANNOUNCEMENTS_KEPT = 10 * MINUTE;

export const leaveAnnouncement = (db, announcement, now) =>
  db.run('INSERT INTO announcements (id, at, document) VALUES (?, ?, ?)', [
    newId(),
    now,
    JSON.stringify(announcement),
  ]);

/** Returns a function that gives the announcements left since it was last called, or since now. */
export async function followAnnouncements(db) {
  let seen = new Set();
  async function fresh() {
    const rows = await db.all('SELECT id, document FROM announcements ORDER BY at');
    const unseen = rows.filter((row) => !seen.has(row.id));
    seen = new Set(rows.map((row) => row.id));
    return unseen.map((row) => JSON.parse(row.document));
  }
  await fresh();
  return fresh;
}

/** A real write that leaves nothing: reading would go on working with the disk full. */
export const probeWriting = (db, now) =>
  db.transaction(async (tx) => {
    const id = newId();
    await tx.run("INSERT INTO announcements (id, at, document) VALUES (?, ?, '{}')", [id, now]);
    await tx.run('DELETE FROM announcements WHERE id = ?', [id]);
  });
