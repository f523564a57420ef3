import { existsSync } from 'node:fs';
import * as backups from '../../server/backups.js';
import * as operator from '../../server/operator.js';
import { readSettings } from '../../server/settings.js';
import { sqliteFile } from '../../server/storage/sqlite.js';
import { readHomeUnit, saveHomeUnit } from './home-unit.js';

// Small steps leave the database free for a running server, and print each unit once it is stored.
const UNITS_AT_ONCE = 200;

const settings = () => readSettings(process.env);

// A secret is shown only once, so failing to print it must not pass for success.
const printSecret = (line) =>
  new Promise((resolve, reject) => {
    process.stdout.write(`${line}\n`, (error) => (error ? reject(error) : resolve()));
  });

export async function provision({ count, serial }, command) {
  if (serial !== undefined && count > 1)
    command.error('--serial names one unit: leave out --count');
  const { databaseUrl, dataDir } = settings();
  const makesDatabase = !databaseUrl && !existsSync(sqliteFile(dataDir));
  for (let left = count; left > 0; left -= UNITS_AT_ONCE) {
    const step = { count: Math.min(left, UNITS_AT_ONCE), serial };
    for (const unit of await operator.provision(settings(), step))
      await printSecret(JSON.stringify(unit));
  }
  if (makesDatabase) {
    console.error(
      `Made a new database at ${sqliteFile(dataDir)}. A server that keeps its data elsewhere ` +
        'will refuse these units: run this in its folder, or with its HVAC_DATA_DIR',
    );
  }
}

export async function resetPassword(email) {
  await printSecret(await operator.resetPassword(settings(), email));
}

export async function unlink(typedSerial) {
  const { dataDir } = settings();
  const homeUnit = readHomeUnit(dataDir);
  const { serial, pairingCode } = await operator.unlink(settings(), typedSerial);
  if (homeUnit?.serial === serial) saveHomeUnit(dataDir, { ...homeUnit, pairingCode });
  await printSecret(
    `Unit ${serial} is unlinked and can be paired again, with the new pairing code ${pairingCode}`,
  );
}

export async function unblock(serial) {
  console.log(`Unit ${await operator.unblock(settings(), serial)} takes its pairing code again`);
}

export async function backup(file) {
  console.log(`Backed up to ${await backups.backup(settings(), file)}`);
}

export async function restore(file) {
  const replaced = await backups.restore(settings(), file);
  console.log(`Restored ${file}. Start the server again.`);
  if (replaced) console.log(`The data that it replaced is kept in ${replaced}`);
  console.log('Everyone is signed out. API tokens, invitations and phone feeds have ended.');
  console.log('Passwords and people are as in the backup: whoever was removed since is back.');
}
