export async function alertLevelOf(db, userId) {
  const row = await db.one('SELECT level FROM alert_levels WHERE user_id = ?', [userId]);
  return row?.level ?? 'all';
}

export const saveAlertLevel = (db, userId, level) =>
  db.run(
    `INSERT INTO alert_levels (user_id, level) VALUES (?, ?)
     ON CONFLICT (user_id) DO UPDATE SET level = excluded.level`,
    [userId, level],
  );
