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

// A connection that breaks also fails its queries, which is where that is dealt with.
const ignore = () => undefined;

function openPool(connectionString, outage) {
  const pool = new pg.Pool({
    connectionString,
    types,
    pipeline: true,
    connectionTimeoutMillis: PATIENCE,
    query_timeout: PATIENCE,
    // A server that froze inside a transaction must not hold up the others.
    idle_in_transaction_session_timeout: 2 * PATIENCE,
  });
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));

  async function withConnection(work) {
    const client = await pool.connect().catch((error) => {
      throw outage(error);
    });
    let failure;
    async function execute(queries) {
      if (failure) throw failure;
      try {
        return await Promise.all(
          queries.map(([sql, values]) => client.query(statementOf(sql), values)),
        );
      } catch (error) {
        if (isOutage(error)) failure = outage(error);
        throw failure ?? error;
      }
    }
    try {
      return await work(execute);
    } finally {
      // Given an error, the pool ends the connection instead of lending it again.
      client.release(failure);
    }
  }

  return { withConnection, close: () => pool.end() };
}

/** Runs one of PostgreSQL's own programs, such as pg_dump, on the database. */
export function runTool(program, args, databaseUrl) {
  // A command line is open to every user of the machine; the environment is not.
  const url = new URL(databaseUrl);
  const env = { ...process.env };
  if (url.password) env.PGPASSWORD = decodeURIComponent(url.password);
  url.password = '';
  return promisify(execFile)(program, [...args, `--dbname=${url.href}`], { env });
}

export const postgres = ({ databaseUrl }) => ({
  location: new URL(databaseUrl).host,
  open: (outage) => openPool(databaseUrl, outage),
  begin: 'BEGIN',
  lock: (tx, key) => tx.all('SELECT pg_advisory_xact_lock(hashtext(?))', [key]),
  backUp: (file) => runTool('pg_dump', ['--format=custom', `--file=${file}`], databaseUrl),
  // A migration takes as long as it needs, and so does another server's wait for it.
  knex: {
    client: 'pg',
    connection: { connectionString: databaseUrl, types, connectionTimeoutMillis: PATIENCE },
  },
  lockMigrations: "SELECT pg_advisory_xact_lock(hashtext('migrations'))",
});
