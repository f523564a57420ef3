#!/usr/bin/env node
import { readFileSync } from 'node:fs';
import { InvalidArgumentError, program } from 'commander';

const MAX_COUNT = 100_000;

const SETTINGS = `
Settings, from the environment:
  HVAC_HOST          address to listen on (127.0.0.1)
  HVAC_PORT          port of the API and the web app (8080; 0 is any free port)
  HVAC_RELAY_PORT    port of the relay for units (1883)
  HVAC_DATA_DIR      where the data is kept (./hvac-data)
  HVAC_SIGN_UP       open, or invited: only the first account and those invited (open)
  HVAC_PUBLIC_URL    the address in links, such as https://home.example.com
  HVAC_SMTP_URL      the mail server, such as smtps://user:password@host; unset, no email
  HVAC_MAIL_FROM     the sender of email
  HVAC_DATABASE_URL  PostgreSQL, in place of SQLite
  HVAC_BROKER_URL    Mosquitto, in place of the embedded relay
  HVAC_TLS_CERT      PEM certificate; with HVAC_TLS_KEY, both ports use TLS
  HVAC_TLS_KEY       PEM private key
  HVAC_TRUST_PROXY   proxies whose X-Forwarded-For is believed
  HVAC_LOG_LEVEL     debug, info, warn, error or silent (info)
  HVAC_UNIT_SECRET   the secret of the unit that "unit" runs`;

const SQLITE_MISSING =
  'SQLite was not built for this Node. Install again, with --allow-scripts=better-sqlite3 on ' +
  'npm 12: see “Install” in docs/home.md';

const { version, description } = JSON.parse(
  readFileSync(new URL('../package.json', import.meta.url), 'utf8'),
);

// Each command loads only what it needs, so that help and a unit start quickly.
const from =
  (file, name) =>
  async (...input) =>
    (await import(`./commands/${file}.js`))[name](...input);

function count(typed) {
  if (/^[1-9]\d*$/.test(typed) && Number(typed) <= MAX_COUNT) return Number(typed);
  throw new InvalidArgumentError(`Give a whole number from 1 to ${MAX_COUNT}.`);
}

const withDriverOptions = (command) =>
  command
    .requiredOption('--driver <name>', 'the kind of equipment: stand-in, airzone or advantage-air')
    .option('--controller <url>', 'the zone controller, such as http://192.168.1.40:3000')
    .option('--system <id>', 'which of the controller’s systems, if not the first')
    .option('--zones <list>', 'which of its zones, up to 8, such as 1-6,9,10')
    .option('--type <type>', 'what the stand-in simulates: ducted, floor or floor_gen2');

program
  .name('hvac-zone-control')
  .description(description)
  .version(version)
  .addHelpText('after', SETTINGS);

program
  .command('try')
  .description('run the server, the web app and three stand-in units')
  .addHelpText('after', SETTINGS)
  .action(from('try', 'tryOut'));

withDriverOptions(program.command('home'))
  .description('run the server, the web app and one unit; sign-up is by invitation')
  .option('--serial <serial>', 'take over a unit that was run with "unit"; needed only once')
  .addHelpText('after', SETTINGS)
  .action(from('home', 'home'));

program
  .command('serve')
  .description('run the server and the web app')
  .addHelpText('after', SETTINGS)
  .action(from('serve', 'serve'));

program
  .command('provision')
  .description('register units, and print the serial, pairing code and secret of each')
  .option('--count <n>', 'how many new units', count, 1)
  .option('--serial <serial>', 'use this serial; a known one gets a new code and secret')
  .action(from('operator', 'provision'));

withDriverOptions(program.command('unit'))
  .description('run a communication unit, with its secret in HVAC_UNIT_SECRET')
  .option('--relay <url>', 'the relay, such as mqtts://relay.example.com:8883')
  .option('--serial <serial>', 'the serial that "provision" printed')
  .option('--check', 'read the equipment once and print it; needs no relay')
  .option('--json', 'with --check, print a report instead of a table')
  .action(from('unit', 'unit'));

program
  .command('reset-password <email>')
  .description('print a new password for an account, and sign it out everywhere')
  .action(from('operator', 'resetPassword'));

program
  .command('unlink <serial>')
  .description(
    'remove a unit’s system from its account, with all its history, and print a new code',
  )
  .action(from('operator', 'unlink'));

program
  .command('unblock <serial>')
  .description('let a unit be paired again after too many wrong codes')
  .action(from('operator', 'unblock'));

program
  .command('backup <file>')
  .description('copy the database to a new file, also while the server runs')
  .action(from('operator', 'backup'));

program
  .command('restore <file>')
  .description('put a backup in place while the server is stopped, and sign everyone out')
  .action(from('operator', 'restore'));

// A full disk or a closed pipe costs the line, never the process that runs the heating.
for (const stream of [process.stdout, process.stderr]) stream.on('error', () => undefined);

try {
  await program.parseAsync();
} catch (error) {
  // Anything but a refusal or the system's own complaint is a bug, and keeps its stack.
  if (error.name !== 'Refusal' && !error.syscall) throw error;
  const line = [error.message, error.cause?.message].filter(Boolean).join(': ');
  console.error(line.replace(/\s+/g, ' ').trim());
  if (/bindings file|NODE_MODULE_VERSION/.test(line)) console.error(SQLITE_MISSING);
  process.exitCode = 1;
}
