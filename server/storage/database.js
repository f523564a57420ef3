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

// `pool.withConnection(work, synced)` calls `work` with the `execute(queries)` of one connection.
function databaseOn(pool, dialect, { synced }) {
  const withConnection = (work) => pool.withConnection(work, synced);

  async function transact(execute, work) {
    const tx = queriesThrough(execute);
    /** Holds off every other transaction that locks the same key, in any process. */
    tx.lock = (key) => dialect.lock(tx, key);
    await tx.run(dialect.begin);
    try {
      const result = await work(tx);
      await tx.run('COMMIT');
      return result;
    } catch (error) {
      // This fails only if the transaction has ended by itself, as with a full disk or a lost link.
      await tx.run('ROLLBACK').catch(ignore);
      throw error;
    }
  }

  const transaction = (work) => withConnection((execute) => transact(execute, work));
  const alone = queriesThrough((queries) => withConnection((execute) => execute(queries)));
  return {
    ...alone,
    /** `work` must use only the `tx` that it is given: SQLite has one connection. */
    transaction,
    /** All or nothing. */
    runAll: (writes) =>
      writes.length > 1 ? transaction((tx) => tx.runAll(writes)) : alone.runAll(writes),
    backUp: (file) => dialect.backUp(file, alone),
  };
}

/** Opens the database of the settings and, unless `asItIs`, brings its tables up to date. */
export async function openDatabase(settings, { onOutage = ignore, mustExist, asItIs } = {}) {
  const dialect = settings.databaseUrl
    ? (await import('./postgres.js')).postgres(settings)
    : (await import('./sqlite.js')).sqlite(settings, { mustExist });
  let pool;
  let closing;
  const close = () => (closing ??= pool?.close());

  function outage(cause) {
    if (!closing) onOutage(cause);
    return new Unavailable(cause);
  }

  try {
    pool = dialect.open(outage);
    if (!asItIs) await migrate(dialect);
  } catch (error) {
    await close();
    if (error instanceof Refusal) throw error;
    throw setupProblem(`Cannot open the database at ${dialect.location}: ${reasonOf(error)}`);
  }
  return {
    ...databaseOn(pool, dialect, { synced: true }),
    /** On SQLite, its commits do not wait for the disk: they outlast a kill, but maybe no power cut. */
    unsynced: databaseOn(pool, dialect, { synced: false }),
    close,
  };
}
