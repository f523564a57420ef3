const KEYS = {
  commands: 'system_id, id',
  samples: 'system_id, at',
  sessions: 'token_hash',
  attempts: 'id, kind',
  mail_links: 'token_hash',
  alert_states: 'system_id',
};

/** The SQL that deletes at most `limit` rows of a table. `which` is a WHERE clause, with any order. */
export function batchDelete(table, which, limit) {
  const key = KEYS[table] ?? 'id';
  return `DELETE FROM ${table} WHERE (${key}) IN
    (SELECT ${key} FROM ${table} WHERE ${which} LIMIT ${limit})`;
}
