import { HOUR, Refusal } from '#core';
import { logFailure } from '../jobs.js';
import { API_TOKEN_PREFIX, digestOf, newToken } from '../secrets.js';
import { API_TOKENS, SIGN_INS, insertSession } from '../storage/sessions.js';
import { lockUser } from '../storage/users.js';

// Noting every use would add a commit to every request.
const TOUCH_EVERY = HOUR;

export const signedOut = () => new Refusal('unauthorized', 'Your session has ended. Sign in again');

const tokenEnded = () =>
  new Refusal('unauthorized', 'This API token is not valid. Make a new one in Settings');

export async function beginSession(db, userId, now) {
  const token = newToken();
  await insertSession(db, digestOf(token), userId, now);
  return token;
}

/**
 * Who bears a token, or a Refusal: `{user, tokenHash}`, with `access` if it is an API token, and with
 * `grant` and `systemRef` if they have the system `systemId`. Read each time, so access ends at once.
 */
export async function sessionOf({ db, now, clock, limits, log }, token, systemId = null) {
  if (typeof token !== 'string') throw signedOut();
  const isApiToken = token.startsWith(API_TOKEN_PREFIX);
  const bearers = isApiToken ? API_TOKENS : SIGN_INS;
  const session = await bearers.find(db, digestOf(token), systemId, now());
  if (!session) throw isApiToken ? tokenEnded() : signedOut();
  const idle = now() - (session.usedAt ?? 0);
  if (!isApiToken && idle > limits.sessionIdle && clock.mayExpire()) throw signedOut();
  if (Math.abs(idle) > TOUCH_EVERY) {
    // A read must not wait for this write, nor fail with it.
    bearers
      .touch(db, session.tokenHash, now())
      .catch((error) => logFailure(log, 'note a session’s use', error));
  }
  return session;
}

/** Locks a session's account. What a new password ends must not be made just behind it. */
export async function lockAccount(tx, user) {
  if ((await lockUser(tx, user.id))?.passwordHash !== user.passwordHash) throw signedOut();
}
