import { closeSync, existsSync, mkdirSync, openSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import Database from 'better-sqlite3';
import { SECOND } from '#core';
import { setupProblem } from '../errors.js';
import { createMutex } from '../mutex.js';

const OUTAGE = /^SQLITE_(BUSY|LOCKED|FULL|IOERR|READONLY|CANTOPEN|CORRUPT|NOTADB|NOMEM|PROTOCOL)/;
const APPLICATION_ID = 0x48564143;
// Long enough for the operator's tools, and short enough to answer a request before it times out.
const LOCK_WAIT = 3 * SECOND;
const LOCK_RETRY = 5;

export const sqliteFile = (dataDir) => join(dataDir, 'hvac.sqlite');

function connect(filename) {
  const connection = new Database(filename);
  try {
    connection.pragma('journal_mode = WAL');
    // WAL's own default syncs only at checkpoints, so a power cut could undo an answered request.
    connection.pragma('synchronous = FULL');
    // A checkpoint holds up everything, so many short ones are better than the default's long ones.
    connection.pragma('wal_autocheckpoint = 300');
    connection.pragma('foreign_keys = ON');
    // SQLite's own wait for another process's lock would stop this whole process.
    connection.pragma('busy_timeout = 0');
    return connection;
  } catch (error) {
    connection.close();
    throw error;
  }
}

function poolOfOne(connection, outage) {
  const statements = new Map();
  const exclusively = createMutex();

  function executeOne([sql, values]) {
    if (!statements.has(sql)) statements.set(sql, connection.prepare(sql));
    const statement = statements.get(sql);
    return statement.reader
      ? { rows: statement.all(values) }
      : { rowCount: statement.run(values).changes };
  }
  const execute = (queries) => queries.map(executeOne);

  let isSyncing = true;
  function setSyncing(synced) {
    if (synced !== isSyncing) connection.exec(`PRAGMA synchronous = ${synced ? 'FULL' : 'NORMAL'}`);
    isSyncing = synced;
  }

  // Only a lone query or the start of a transaction can meet the lock, so nothing is done twice.
  async function withConnection(work, synced, giveUpAt = performance.now() + LOCK_WAIT) {
    try {
      return await exclusively(connection, () => {
        setSyncing(synced);
        return work(execute);
      });
    } catch (error) {
      if (/^SQLITE_BUSY/.test(error.code) && performance.now() < giveUpAt) {
        await sleep(LOCK_RETRY);
        return withConnection(work, synced, giveUpAt);
      }
      throw OUTAGE.test(error.code) || !connection.open ? outage(error) : error;
    }
  }

  return { withConnection, close: () => exclusively(connection, () => connection.close()) };
}

export function sqlite({ dataDir }, { mustExist }) {
  const filename = sqliteFile(dataDir);

  function createFile() {
    if (mustExist) throw setupProblem(`There is no database in ${dataDir}. Check HVAC_DATA_DIR`);
    mkdirSync(dataDir, { recursive: true, mode: 0o700 });
    // SQLite gives its other files the mode of this one.
    closeSync(openSync(filename, 'a', 0o600));
  }

  return {
    location: filename,
    open(outage) {
      if (!existsSync(filename)) createFile();
      return poolOfOne(connect(filename), outage);
    },
    // A deferred transaction fails outright if another process writes before it does.
    begin: 'BEGIN IMMEDIATE',
    // A transaction holds the whole database already.
    lock: () => undefined,
    backUp: (file, db) => db.run('VACUUM INTO ?', [file]),
    knex: { client: 'better-sqlite3', connection: { filename }, useNullAsDefault: true },
    lockMigrations: `PRAGMA application_id = ${APPLICATION_ID}`,
  };
}
