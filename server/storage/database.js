import createKnex from 'knex';
import { Refusal } from '#core';
import { Unavailable, reasonOf, setupProblem } from '../errors.js';
import { migrate } from './migrate.js';

const ignore = () => undefined;

function queriesThrough(execute) {
  const only = async (sql, values = []) => (await execute([[sql, values]]))[0];
  return {
    all: async (sql, values) => (await only(sql, values)).rows,
    one: async (sql, values) => (await only(sql, values)).rows[0],
    /** Resolves to the number of rows changed. */
    run: async (sql, values) => (await only(sql, values)).rowCount,
    /** Runs each `[sql, values]` in order, in one round trip. Resolves to their numbers of rows. */
    runAll: async (writes) =>
      writes.length ? (await execute(writes)).map(({ rowCount }) => rowCount) : [],
  };
}

// Knex lends the connections. Queries go to the driver itself, which can keep them prepared.
function databaseOn(knex, dialect, onOutage) {
  let closed = false;

  function outage(cause) {
    if (!closed) onOutage(cause);
    return new Unavailable(cause);
  }

  async function execute(connection, queries) {
    try {
      return await dialect.execute(connection, queries);
    } catch (error) {
      throw dialect.isOutage(error) ? outage(error) : error;
    }
  }

  async function withConnection(work) {
    const connection = await knex.client.acquireConnection().catch((error) => {
      throw outage(error);
    });
    try {
      return await work(connection);
    } finally {
      knex.client.releaseConnection(connection);
    }
  }

  async function transact(connection, work) {
    const tx = queriesThrough((queries) => execute(connection, queries));
    /** Holds off every other transaction that locks the same key, in any process. */
    tx.lock = (key) => dialect.lock(tx, key);
    try {
      await tx.run(dialect.begin);
      const result = await work(tx);
      await tx.run('COMMIT');
      return result;
    } catch (error) {
      await dialect.abandon(connection);
      throw error;
    }
  }

  const db = {
    ...queriesThrough((queries) => withConnection((each) => execute(each, queries))),
    /** `work` must use only the `tx` that it is given: SQLite has one connection. */
    transaction: (work) => withConnection((connection) => transact(connection, work)),
    backUp: (file) => dialect.backUp(file, db),
    close() {
      closed = true;
      return knex.destroy();
    },
  };
  return db;
}

/** Opens the database of the settings and, unless `asItIs`, brings its tables up to date. */
export async function openDatabase(settings, { onOutage = ignore, mustExist, asItIs } = {}) {
  const dialect = settings.databaseUrl
    ? (await import('./postgres.js')).postgres(settings)
    : (await import('./sqlite.js')).sqlite(settings, { mustExist });
  let knex;
  try {
    dialect.prepare();
    // Every failure that Knex would print also reaches its caller.
    knex = createKnex({ ...dialect.knex, log: { warn: ignore, error: ignore } });
    if (!asItIs) await migrate(knex, dialect);
  } catch (error) {
    await knex?.destroy();
    if (error instanceof Refusal) throw error;
    throw setupProblem(`Cannot open the database at ${dialect.location}: ${reasonOf(error)}`);
  }
  return databaseOn(knex, dialect, onOutage);
}
