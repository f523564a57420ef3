import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import Database from 'better-sqlite3';
import { setupProblem } from '../../server/errors.js';

/**
 * Keeps a second copy of the units in `dataDir` from running, and returns `unlock()`. Node has no
 * file lock of its own. SQLite's ends with the process, also in a kill or a power cut.
 */
export function lockFolder(dataDir) {
  try {
    mkdirSync(dataDir, { recursive: true, mode: 0o700 });
    const lock = new Database(join(dataDir, 'units.lock'), { timeout: 0 });
    lock.exec('PRAGMA journal_mode = MEMORY; BEGIN EXCLUSIVE');
    return () => lock.close();
  } catch (error) {
    throw setupProblem(
      error.code === 'SQLITE_BUSY'
        ? `Hvac Zone Control is already running on ${dataDir}, perhaps as a service. Stop that first`
        : `Cannot use the folder ${dataDir}: ${error.message}`,
    );
  }
}
