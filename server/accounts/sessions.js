import { HOUR, Refusal } from '#core';
import { digestOf, newToken } from '../secrets.js';
import { insertSession, touchSession, userBySession } from '../storage/users.js';

// Noting every use would add a commit to every request.
const TOUCH_EVERY = HOUR;

export const signedOut = () => new Refusal('unauthorized', 'Your session has ended. Sign in again');

export async function beginSession(db, userId, now) {
  const token = newToken();
  await insertSession(db, digestOf(token), userId, now);
  return token;
}

/** The `{user, tokenHash}` of a token, or a Refusal. Read each time, so signing out is at once. */
export async function sessionOf({ db, now, limits }, token) {
  if (typeof token !== 'string') throw signedOut();
  const tokenHash = digestOf(token);
  const user = await userBySession(db, tokenHash);
  const idle = user ? now() - user.usedAt : Infinity;
  if (idle > limits.sessionIdle) throw signedOut();
  if (idle > TOUCH_EVERY) await touchSession(db, tokenHash, now());
  return { user, tokenHash };
}
