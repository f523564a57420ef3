export const tokensOf = (db, userId) =>
  db.all(
    `SELECT id, name, access, created_at AS "createdAt", used_at AS "usedAt" FROM api_tokens
     WHERE user_id = ? ORDER BY created_at, id`,
    [userId],
  );

export const insertToken = (db, { id, name, access, createdAt }, userId, tokenHash) =>
  db.run(
    `INSERT INTO api_tokens (id, token_hash, user_id, name, access, created_at)
     VALUES (?, ?, ?, ?, ?, ?)`,
    [id, tokenHash, userId, name, access, createdAt],
  );

export const deleteToken = (db, userId, id) =>
  db.run('DELETE FROM api_tokens WHERE user_id = ? AND id = ?', [userId, id]);

export const deleteTokensOf = (db, userId) =>
  db.run('DELETE FROM api_tokens WHERE user_id = ?', [userId]);
