/** Makes the function that leaves a recipient only the newest `kept` rows about a system. */
function trimming(table, recipient) {
  const theirs = `FROM ${table} WHERE system_id = ? AND ${recipient} = ?`;
  const sql = `DELETE ${theirs} AND id <= (SELECT id ${theirs} ORDER BY id DESC LIMIT 1 OFFSET ?)`;
  return (tx, systemId, recipientId, kept) =>
    tx.run(sql, [systemId, recipientId, systemId, recipientId, kept]);
}

export const trimFeedNotices = trimming('feed_notices', 'feed_id');
export const trimMails = trimming('mails', 'user_id');
