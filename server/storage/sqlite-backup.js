import fs from 'node:fs';
import { basename, join } from 'node:path';
import Database from 'better-sqlite3';
import { setupProblem } from '../errors.js';
import { sqliteFile } from './sqlite.js';

// What `home` needs to be the same unit on a new machine: its credentials and its zones' numbers.
const UNIT_FILE = /^(home|unit-[A-Z\d]{12})\.json$/;

function withConnection(file, work) {
  const connection = new Database(file, { timeout: 0 });
  try {
    return work(connection);
  } finally {
    connection.close();
  }
}

/** Puts the files of the unit that runs in `dataDir` into a backup, which so stays one file. */
export function packUnitFiles(backupFile, dataDir) {
  withConnection(backupFile, (backup) => {
    backup.exec('DROP TABLE IF EXISTS unit_files; CREATE TABLE unit_files (name, content)');
    const insert = backup.prepare('INSERT INTO unit_files VALUES (?, ?)');
    for (const name of fs.readdirSync(dataDir).filter((each) => UNIT_FILE.test(each))) {
      insert.run(name, fs.readFileSync(join(dataDir, name)));
    }
  });
}

/** Makes `folder` a data folder with all that the backup holds. */
function unpack(backupFile, folder) {
  fs.copyFileSync(backupFile, sqliteFile(folder));
  fs.chmodSync(sqliteFile(folder), 0o600);
  withConnection(sqliteFile(folder), (copy) => {
    if (copy.pragma('quick_check', { simple: true }) !== 'ok') throw new Error('it is damaged');
    const tables = copy.prepare('SELECT name FROM sqlite_schema').pluck().all();
    if (!['knex_migrations', 'units', 'systems'].every((table) => tables.includes(table))) {
      throw new Error('it is not a backup of Hvac Zone Control');
    }
    if (!tables.includes('unit_files')) return;
    const files = copy.prepare('SELECT name, content FROM unit_files').all();
    for (const { name, content } of files.filter((file) => UNIT_FILE.test(file.name))) {
      fs.writeFileSync(join(folder, name), content, { mode: 0o600, flush: true });
    }
    copy.exec('DROP TABLE unit_files');
  });
}

// SQLite leaves WAL mode only if nobody else has the file open. A damaged file fails otherwise.
function isInUse(file) {
  try {
    withConnection(file, (connection) => connection.pragma('journal_mode = DELETE'));
    return false;
  } catch (error) {
    return /^SQLITE_BUSY/.test(error.code);
  }
}

function move(names, from, to) {
  for (const name of names) fs.renameSync(join(from, name), join(to, name));
}

/**
 * Replaces the data in `dataDir` by a backup, once `prepare(folder)` has worked on its copy.
 * Resolves to the folder that keeps what was replaced, if anything was.
 */
export async function restoreSqlite(backupFile, dataDir, prepare) {
  fs.mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const incoming = fs.mkdtempSync(join(dataDir, 'restoring-'));
  const database = sqliteFile(dataDir);
  try {
    unpack(backupFile, incoming);
    await prepare(incoming);
    if (fs.existsSync(database) && isInUse(database)) throw new Error('stop the server first');
  } catch (error) {
    fs.rmSync(incoming, { recursive: true });
    throw setupProblem(`${backupFile} was not restored: ${error.message}`);
  }

  // The equipment has not gone back in time, so neither does what the unit remembers of it.
  const isNewerHere = (name) => name.startsWith('unit-') && fs.existsSync(join(dataDir, name));
  const restored = fs.readdirSync(incoming).filter((name) => !isNewerHere(name));
  const isReplaced = (name) => restored.includes(name) || name.startsWith(`${basename(database)}-`);
  const replaced = fs.readdirSync(dataDir).filter(isReplaced);
  const kept = replaced.length ? fs.mkdtempSync(join(dataDir, 'before-restore-')) : undefined;
  move(replaced, dataDir, kept);
  move(restored, incoming, dataDir);
  fs.rmSync(incoming, { recursive: true });
  return kept;
}
