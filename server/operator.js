import { hash } from '@node-rs/argon2';
import { emailField, parse, serialField } from '#core';
import { setPassword } from './accounts/set-password.js';
import { setupProblem } from './errors.js';
import { newPassword, newUnitCredentials } from './secrets.js';
import { forgiveAttempts } from './storage/attempts.js';
import { openDatabase } from './storage/database.js';
import { leaveAnnouncement } from './storage/announcements.js';
import { removeSystem } from './storage/removal.js';
import { systemRefBySerial } from './storage/systems.js';
import {
  hasPairingCode,
  hasSecret,
  replacePairingCode,
  saveUnit,
  unitBySerial,
} from './storage/units.js';
import { userByEmail } from './storage/users.js';

// The operator's tools. Each works whether or not a server is running.

export async function withDatabase(settings, options, work) {
  const db = await openDatabase(settings, options);
  try {
    return await work(db);
  } finally {
    await db.close();
  }
}

/** New credentials, with a new serial too unless one was typed. */
export const credentialsFor = (typedSerial) =>
  newUnitCredentials(typedSerial === undefined ? undefined : parse(serialField, typedSerial));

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

/**
 * Registers the units that this process runs itself. One whose pairing code the operator has
 * replaced is given a new `pairingCode`, so that a restart does not bring the old one back.
 */
export async function registerOwnUnits(services, units) {
  for (const unit of units) {
    const known = await unitBySerial(services.db, unit.serial);
    if (known && !hasPairingCode(known, unit.pairingCode)) {
      unit.pairingCode = newUnitCredentials().pairingCode;
    }
  }
  await registerUnits(services, units);
}

export const awaitsPairing = async (db, serial, pairingCode) =>
  !(await systemRefBySerial(db, serial)) &&
  hasPairingCode(await unitBySerial(db, serial), pairingCode);

export async function provision(settings, { count = 1, serial } = {}) {
  const units = Array.from({ length: count }, () => credentialsFor(serial));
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
      await setPassword(tx, user, passwordHash, Date.now());
      await leaveAnnouncement(tx, { type: 'account', ownerId: user.id }, Date.now());
    }),
  );
  return password;
}

/** The former owner knows the pairing code, so the unit gets a new one. */
export async function unlink(settings, typedSerial) {
  const { serial, pairingCode } = credentialsFor(typedSerial);
  await withDatabase(settings, { mustExist: true }, (db) =>
    db.transaction(async (tx) => {
      const systemRef = await systemRefBySerial(tx, serial);
      if (!systemRef) throw setupProblem(`No account has a unit with the serial ${serial}`);
      await removeSystem(tx, systemRef.id);
      await replacePairingCode(tx, serial, pairingCode);
      await forgiveAttempts(tx, 'codesPerSerial', serial);
      const announcement = { type: 'removed', ownerId: systemRef.ownerId, systemId: systemRef.id };
      await leaveAnnouncement(tx, announcement, Date.now());
    }),
  );
  return { serial, pairingCode };
}

export async function unblock(settings, typedSerial) {
  const serial = parse(serialField, typedSerial);
  await withDatabase(settings, { mustExist: true }, async (db) => {
    if (!(await unitBySerial(db, serial))) throw setupProblem(`No unit has the serial ${serial}`);
    await forgiveAttempts(db, 'codesPerSerial', serial);
  });
  return serial;
}
