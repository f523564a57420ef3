import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import pg from 'pg';
import { SECOND } from '#core';

const PATIENCE = 5 * SECOND;
// Connection lost, read-only, rolled back, sign-in refused, out of resources, locked, shut down, I/O.
const OUTAGE = /^(08|25006|40|28|3D|53|55P03|57|58)/;

const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);

const statements = new Map();

/** Queries are written once, in SQLite's spelling. A named statement is planned only once. */
function statementOf(sql) {
  if (!statements.has(sql)) {
    let position = 0;
    const text = sql
      .replaceAll('?', () => `$${++position}`)
      .replaceAll('json_each(', 'json_array_elements_text(');
    statements.set(sql, { name: `s${statements.size}`, text });
  }
  return statements.get(sql);
}

const isOutage = (error) => !(error instanceof pg.DatabaseError) || OUTAGE.test(error.code);

// Knex's pool ends a connection with this mark instead of lending it again.
function discard(connection, error) {
  connection.__knex__disposed = error;
}

function sendTogether(connection, queries) {
  const socket = connection.connection.stream;
  socket.cork();
  try {
    return queries.map(([sql, values]) => connection.query(statementOf(sql), values));
  } finally {
    socket.uncork();
  }
}

async function execute(connection, queries) {
  try {
    return await Promise.all(sendTogether(connection, queries));
  } catch (error) {
    if (isOutage(error)) discard(connection, error);
    throw error;
  }
}

function dump(databaseUrl, file) {
  // A command line is open to every user of the machine; the environment is not.
  const url = new URL(databaseUrl);
  const env = { ...process.env };
  if (url.password) env.PGPASSWORD = decodeURIComponent(url.password);
  url.password = '';
  return promisify(execFile)('pg_dump', ['--format=custom', `--file=${file}`, url.href], { env });
}

export const postgres = ({ databaseUrl }) => ({
  location: new URL(databaseUrl).host,
  prepare: () => undefined,
  knex: {
    client: 'pg',
    connection: {
      connectionString: databaseUrl,
      types,
      pipeline: true,
      connectionTimeoutMillis: PATIENCE,
      query_timeout: PATIENCE,
      // A server that froze inside a transaction must not hold up the others.
      idle_in_transaction_session_timeout: 2 * PATIENCE,
    },
    pool: { min: 0, max: 10 },
    acquireConnectionTimeout: PATIENCE,
  },
  execute,
  isOutage,
  begin: 'BEGIN',
  abandon: (connection) =>
    connection.__knex__disposed
      ? connection.end()
      : connection.query('ROLLBACK').catch((error) => discard(connection, error)),
  lock: (tx, key) => tx.all('SELECT pg_advisory_xact_lock(hashtext(?))', [key]),
  lockMigrations: "SELECT pg_advisory_xact_lock(hashtext('migrations'))",
  backUp: (file) => dump(databaseUrl, file),
});
