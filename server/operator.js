import { mkdir, open, rename, rm, stat } from 'node:fs/promises';
import { dirname, resolve } from 'node:path';
import { hash } from '@node-rs/argon2';
import { emailField, parse, serialField } from '#core';
import { reasonOf, setupProblem } from './errors.js';
import { newPassword, newUnitCredentials } from './secrets.js';
import { forgiveAttempts } from './storage/attempts.js';
import { openDatabase } from './storage/database.js';
import { leaveAnnouncement } from './storage/announcements.js';
import { removeSystem } from './storage/removal.js';
import { systemRefBySerial } from './storage/systems.js';
import { hasSecret, saveUnit, unitBySerial } from './storage/units.js';
import { replacePassword, userByEmail } from './storage/users.js';

// The operator's tools. Each works whether or not a server is running.

async function withDatabase(settings, options, work) {
  const db = await openDatabase(settings, options);
  try {
    return await work(db);
  } finally {
    await db.close();
  }
}

async function saveCredentials(tx, unit) {
  const known = await unitBySerial(tx, unit.serial);
  await saveUnit(tx, unit);
  if (!known || hasSecret(known, unit.secret)) return;
  await forgiveAttempts(tx, 'codesPerSerial', unit.serial);
  await leaveAnnouncement(tx, { type: 'secret', serial: unit.serial }, Date.now());
}

/** Makes each `{serial, pairingCode, secret}` the one that the server and the relay accept. */
export async function registerUnits({ db, settings }, units) {
  if (settings.brokerUrl) {
    const { grantBrokerAccess } = await import('./relay/broker-access.js');
    await grantBrokerAccess(settings.brokerUrl, units);
  }
  await db.transaction(async (tx) => {
    for (const unit of units) await saveCredentials(tx, unit);
  });
}

export async function provision(settings, { count = 1, serial } = {}) {
  const units =
    serial === undefined
      ? Array.from({ length: count }, () => newUnitCredentials())
      : [newUnitCredentials(parse(serialField, serial))];
  await withDatabase(settings, {}, (db) => registerUnits({ db, settings }, units));
  return units;
}

export async function resetPassword(settings, typedEmail) {
  const email = parse(emailField, typedEmail);
  const password = newPassword();
  const passwordHash = await hash(password);
  await withDatabase(settings, { mustExist: true }, (db) =>
    db.transaction(async (tx) => {
      const user = await userByEmail(tx, email);
      if (!user) throw setupProblem(`There is no account with the email ${email}`);
      await replacePassword(tx, user.id, passwordHash);
      await forgiveAttempts(tx, 'passwords', email);
      await leaveAnnouncement(tx, { type: 'account', ownerId: user.id }, Date.now());
    }),
  );
  return password;
}

export async function unlink(settings, typedSerial) {
  const serial = parse(serialField, typedSerial);
  await withDatabase(settings, { mustExist: true }, (db) =>
    db.transaction(async (tx) => {
      const systemRef = await systemRefBySerial(tx, serial);
      if (!systemRef) throw setupProblem(`No account has a unit with the serial ${serial}`);
      await removeSystem(tx, systemRef.id);
      const announcement = { type: 'removed', ownerId: systemRef.ownerId, systemId: systemRef.id };
      await leaveAnnouncement(tx, announcement, Date.now());
    }),
  );
  return serial;
}

// Written under another name first, so that a file with the name asked for is always whole.
async function writeBackup(db, file) {
  const partial = `${file}.${process.pid}.partial`;
  await mkdir(dirname(file), { recursive: true, mode: 0o700 });
  const handle = await open(partial, 'wx', 0o600);
  try {
    await db.backUp(partial);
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
    writeBackup(db, file).catch((error) => {
      throw setupProblem(`The backup failed: ${error.stderr || reasonOf(error.cause ?? error)}`);
    }),
  );
  return file;
}
