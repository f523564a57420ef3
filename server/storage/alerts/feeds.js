const LISTED = 'IN (SELECT value FROM json_each(?))';

export const currentFeed = (db, userId) =>
  db.one(
    `SELECT id, read_at AS "readAt", delivered_at AS "deliveredAt" FROM feeds
     WHERE user_id = ? AND ended_at IS NULL`,
    [userId],
  );

export const feedByTopic = (db, topicHash) =>
  db.one('SELECT id, user_id AS "userId", ended_at AS "endedAt" FROM feeds WHERE topic_hash = ?', [
    topicHash,
  ]);

export const feedHolders = (db) =>
  db.all('SELECT user_id AS "userId" FROM feeds WHERE ended_at IS NULL');

export async function unendedAmong(db, feedIds) {
  const sql = `SELECT id FROM feeds WHERE id ${LISTED} AND ended_at IS NULL`;
  return (await db.all(sql, [JSON.stringify(feedIds)])).map(({ id }) => id);
}

export const insertFeed = (db, id, topicHash, userId) =>
  db.run('INSERT INTO feeds (id, topic_hash, user_id) VALUES (?, ?, ?)', [id, topicHash, userId]);

/** Empties a feed. Its topic stays known, as a phone may ask for it beside the next one. */
export const closeFeed = (tx, id, now) =>
  tx.runAll([
    ['UPDATE feeds SET ended_at = ? WHERE id = ?', [now, id]],
    ['DELETE FROM feed_notices WHERE feed_id = ?', [id]],
  ]);

export const noteFeedsUsed = (tx, { read, delivered }, now) =>
  tx.runAll([
    [`UPDATE feeds SET read_at = ? WHERE id ${LISTED}`, [now, JSON.stringify([...read])]],
    [`UPDATE feeds SET delivered_at = ? WHERE id ${LISTED}`, [now, JSON.stringify([...delivered])]],
  ]);

export const insertFeedNotice = (tx, feedId, notice) =>
  tx.run(
    'INSERT INTO feed_notices (notice_id, feed_id, system_id, at, document) VALUES (?, ?, ?, ?, ?)',
    [notice.id, feedId, notice.systemId, notice.at, JSON.stringify(notice)],
  );

// A position is the id of a row. A reader that is at one has been given everything up to it.

export const newestPosition = async (db) =>
  (await db.one('SELECT MAX(id) AS position FROM feed_notices')).position ?? 0;

/** A notice that is not kept is older than all that are, so its position is the start. */
export async function positionOf(db, feedIds, noticeId) {
  const sql = `SELECT id FROM feed_notices WHERE feed_id ${LISTED} AND notice_id = ?`;
  return (await db.one(sql, [JSON.stringify(feedIds), noticeId]))?.id ?? 0;
}

/** The position just before the first notice from `time` on. */
export async function positionAt(db, feedIds, time) {
  const sql = `SELECT COALESCE(MIN(id) - 1, (SELECT MAX(id) FROM feed_notices), 0) AS position
    FROM feed_notices WHERE feed_id ${LISTED} AND at >= ?`;
  return (await db.one(sql, [JSON.stringify(feedIds), time])).position;
}

export async function noticesAfter(db, feedIds, position, limit) {
  const rows = await db.all(
    `SELECT id AS position, feed_id AS "feedId", document FROM feed_notices
     WHERE feed_id ${LISTED} AND id > ? ORDER BY id LIMIT ?`,
    [JSON.stringify(feedIds), position, limit],
  );
  return rows.map(({ document, ...row }) => ({ ...row, notice: JSON.parse(document) }));
}

export const feedsWrittenAfter = (db, position) =>
  db.all('SELECT id AS position, feed_id AS "feedId" FROM feed_notices WHERE id > ? ORDER BY id', [
    position,
  ]);
