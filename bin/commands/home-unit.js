import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { setupProblem } from '../../server/errors.js';
import { saveJson } from '../../unit/json-file.js';

const fileIn = (dataDir) => join(dataDir, 'home.json');

/** The `{serial, pairingCode, secret}` of the unit that `home` runs, if it has run before. */
export function readHomeUnit(dataDir) {
  const file = fileIn(dataDir);
  if (!existsSync(file)) return undefined;
  try {
    const { serial, pairingCode, secret } = JSON.parse(readFileSync(file, 'utf8'));
    if (![serial, pairingCode, secret].every((value) => value && typeof value === 'string')) {
      throw new Error('it lacks the unit’s credentials');
    }
    return { serial, pairingCode, secret };
  } catch {
    throw setupProblem(
      `Cannot read ${file}. Restore a backup, or delete it and give --serial with the unit’s serial`,
    );
  }
}

export const saveHomeUnit = (dataDir, unit) => saveJson(fileIn(dataDir), unit);
