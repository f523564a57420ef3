import { mkdir, open, rename, rm, stat } from 'node:fs/promises';
import { dirname, resolve } from 'node:path';
import { endAllFeeds } from './alerts/channels/feed.js';
import { reasonOf, setupProblem } from './errors.js';
import { withDatabase } from './operator.js';
import { packUnitFiles, restoreSqlite } from './storage/sqlite-backup.js';

// Any of these may have been ended since the backup was taken, and must not work again.
const ACCESS_TABLES = ['sessions', 'api_tokens', 'invitations', 'mail_links'];

// Written under another name first, so that a file with the name asked for is always whole.
async function writeBackup(db, settings, file) {
  const partial = `${file}.${process.pid}.partial`;
  await mkdir(dirname(file), { recursive: true, mode: 0o700 });
  const handle = await open(partial, 'wx', 0o600);
  try {
    await db.backUp(partial);
    if (!settings.databaseUrl) packUnitFiles(partial, settings.dataDir);
    await handle.sync();
    await rename(partial, file);
  } finally {
    await handle.close();
    await rm(partial, { force: true });
  }
}

export async function backup(settings, path) {
  const file = resolve(path);
  if (await stat(file).catch(() => null)) {
    throw setupProblem(`${file} exists already. Name a new file for the backup`);
  }
  // As it is, so that a backup taken before an upgrade can be opened by the version before.
  await withDatabase(settings, { mustExist: true, asItIs: true }, (db) =>
    writeBackup(db, settings, file).catch((error) => {
      throw setupProblem(`The backup failed: ${error.stderr || reasonOf(error.cause ?? error)}`);
    }),
  );
  return file;
}

const endAllAccess = (settings) =>
  withDatabase(settings, {}, async (db) => {
    await db.runAll(ACCESS_TABLES.map((table) => [`DELETE FROM ${table}`, []]));
    await endAllFeeds(
      db,
      'The server was restored from a backup, which ends this feed.',
      Date.now(),
    );
  });

async function restorePostgres(settings, file) {
  const { inUse } = await withDatabase(settings, { asItIs: true }, (db) =>
    db.one(`SELECT to_regclass('knex_migrations') IS NOT NULL AS "inUse"`),
  );
  if (inUse) {
    throw setupProblem(
      'That database has data. Create an empty one, and name it in HVAC_DATABASE_URL',
    );
  }
  const { runTool } = await import('./storage/postgres.js');
  const args = ['--single-transaction', '--no-owner', file];
  await runTool('pg_restore', args, settings.databaseUrl).catch((error) => {
    throw setupProblem(`Nothing was restored: ${error.stderr || reasonOf(error)}`);
  });
  await endAllAccess(settings);
}

/** Resolves to the folder in which the data that was replaced is kept, if there was any. */
export async function restore(settings, path) {
  const file = resolve(path);
  if (!(await stat(file).catch(() => null))?.isFile())
    throw setupProblem(`There is no file ${file}`);
  if (settings.databaseUrl) return restorePostgres(settings, file);
  return restoreSqlite(file, settings.dataDir, (dataDir) => endAllAccess({ ...settings, dataDir }));
}
