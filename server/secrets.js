import { hash, randomBytes, randomInt, randomUUID, timingSafeEqual } from 'node:crypto';
import { INVITATION_CODE_LENGTH } from '#core';

// No 0, O, 1 or I: a serial is read off a label.
const SERIAL_SIGNS = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';

const drawn = (signs, length) =>
  Array.from({ length }, () => signs[randomInt(signs.length)]).join('');

export const newId = () => randomUUID();

export const newToken = () => randomBytes(32).toString('hex');

/** It tells an API token from a session's, for the server and for whoever finds one in a file. */
export const API_TOKEN_PREFIX = 'hvac_';

export const newApiToken = () => API_TOKEN_PREFIX + newToken();

/** Five bits a sign. */
export const newInvitationCode = () => drawn(SERIAL_SIGNS, INVITATION_CODE_LENGTH);

export const newPassword = () => drawn(SERIAL_SIGNS.toLowerCase(), 20);

export const newUnitCredentials = (serial = drawn(SERIAL_SIGNS, 12)) => ({
  serial,
  pairingCode: drawn('0123456789', 6),
  secret: newToken(),
});

/** For random values only, which need no slow hash: a whole fleet may sign in at once. */
export const digestOf = (secret) => hash('sha256', secret);

export const sameDigest = (a, b) => timingSafeEqual(Buffer.from(a), Buffer.from(b));
