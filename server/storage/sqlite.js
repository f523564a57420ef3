import { closeSync, existsSync, mkdirSync, openSync } from 'node:fs';
import { join } from 'node:path';
import { setupProblem } from '../errors.js';

const OUTAGE = /^SQLITE_(BUSY|LOCKED|FULL|IOERR|READONLY|CANTOPEN|CORRUPT|NOTADB|NOMEM|PROTOCOL)/;
const APPLICATION_ID = 0x48564143;

function prepareConnection(connection, done) {
  try {
    connection.pragma('journal_mode = WAL');
    // WAL's own default syncs only at checkpoints, so a power cut could undo an answered request.
    connection.pragma('synchronous = FULL');
    // A checkpoint holds up everything, so many short ones are better than the default's long ones.
    connection.pragma('wal_autocheckpoint = 300');
    connection.pragma('foreign_keys = ON');
    connection.statements = new Map();
    done(null, connection);
  } catch (error) {
    connection.close();
    done(error);
  }
}

function execute(connection, [sql, values]) {
  const { statements } = connection;
  if (!statements.has(sql)) statements.set(sql, connection.prepare(sql));
  const statement = statements.get(sql);
  return statement.reader
    ? { rows: statement.all(values) }
    : { rowCount: statement.run(values).changes };
}

export function sqlite({ dataDir }, { mustExist }) {
  const filename = join(dataDir, 'hvac.sqlite');
  return {
    location: filename,
    prepare() {
      if (existsSync(filename)) return;
      if (mustExist) throw setupProblem(`There is no database in ${dataDir}. Check HVAC_DATA_DIR`);
      mkdirSync(dataDir, { recursive: true, mode: 0o700 });
      // SQLite gives its other files the mode of this one.
      closeSync(openSync(filename, 'a', 0o600));
    },
    knex: {
      client: 'better-sqlite3',
      connection: { filename },
      useNullAsDefault: true,
      pool: { min: 1, max: 1, afterCreate: prepareConnection },
    },
    execute: (connection, queries) => queries.map((query) => execute(connection, query)),
    isOutage: (error) => OUTAGE.test(error.code),
    // A deferred transaction fails outright if another process writes before it does.
    begin: 'BEGIN IMMEDIATE',
    // SQLite has rolled back by itself after some errors, such as a full disk.
    abandon: (connection) => connection.inTransaction && connection.exec('ROLLBACK'),
    // A transaction holds the whole database already.
    lock: () => undefined,
    lockMigrations: `PRAGMA application_id = ${APPLICATION_ID}`,
    backUp: (file, db) => db.run('VACUUM INTO ?', [file]),
  };
}
