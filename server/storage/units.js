import { digestOf, sameDigest } from '../secrets.js';

const codeDigest = (secretHash, pairingCode) => digestOf(`${secretHash} ${pairingCode}`);

export const unitBySerial = (db, serial) =>
  db.one(
    'SELECT secret_hash AS "secretHash", code_hash AS "codeHash" FROM units WHERE serial = ?',
    [serial],
  );

export function saveUnit(db, { serial, pairingCode, secret }) {
  const secretHash = digestOf(secret);
  return db.run(
    `INSERT INTO units (serial, secret_hash, code_hash) VALUES (?, ?, ?) ON CONFLICT (serial)
     DO UPDATE SET secret_hash = excluded.secret_hash, code_hash = excluded.code_hash`,
    [serial, secretHash, codeDigest(secretHash, pairingCode)],
  );
}

export async function replacePairingCode(db, serial, pairingCode) {
  const { secretHash } = await unitBySerial(db, serial);
  const codeHash = codeDigest(secretHash, pairingCode);
  await db.run('UPDATE units SET code_hash = ? WHERE serial = ?', [codeHash, serial]);
}

export const hasSecret = (unit, secret) => sameDigest(unit.secretHash, digestOf(secret));

export const hasPairingCode = (unit, pairingCode) =>
  sameDigest(unit.codeHash, codeDigest(unit.secretHash, pairingCode));
