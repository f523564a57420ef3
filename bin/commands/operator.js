import * as operator from '../../server/operator.js';
import { readSettings } from '../../server/settings.js';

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
  for (let left = count; left > 0; left -= UNITS_AT_ONCE) {
    const step = { count: Math.min(left, UNITS_AT_ONCE), serial };
    for (const unit of await operator.provision(settings(), step))
      await printSecret(JSON.stringify(unit));
  }
}

export async function resetPassword(email) {
  await printSecret(await operator.resetPassword(settings(), email));
}

export async function unlink(serial) {
  console.log(
    `Unit ${await operator.unlink(settings(), serial)} is unlinked and can be paired again`,
  );
}

export async function backup(file) {
  console.log(`Backed up to ${await operator.backup(settings(), file)}`);
}
