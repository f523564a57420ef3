import { hash } from '@node-rs/argon2';
import { Refusal } from '#core';
import { WRONG_INVITATION, lookUpInvitation, redeem } from '../household/invitations.js';
import { newId } from '../secrets.js';
import { hasUsers, insertUser } from '../storage/users.js';
import { beginSession } from './sessions.js';

const CLOSED =
  'This server takes new accounts by invitation only. Ask the home’s owner to invite you from People';

const emailTaken = () =>
  new Refusal('email_taken', 'There is already an account with this email. Sign in');

/** Makes an account, and lets it in by its `invitation`: both or neither. Gives `{token, user}`. */
export async function register(services, { email, password, invitation: code }, address) {
  const { db, now, attempt, settings } = services;
  const byInvitation = settings.signUp === 'invited';
  const wrongCode = () =>
    new Refusal(
      byInvitation ? 'sign_up_closed' : 'wrong_code',
      `${WRONG_INVITATION}. If you made your account with it, sign in`,
    );

  const invitation = code && (await lookUpInvitation(services, code, { address }));
  if (code && !invitation) throw wrongCode();
  const mustBeFirst = byInvitation && !invitation;
  async function checkFirst(queries) {
    if (mustBeFirst && (await hasUsers(queries))) throw new Refusal('sign_up_closed', CLOSED);
  }

  async function create() {
    const passwordHash = await hash(password);
    const createdAt = now();
    const user = { id: newId(), email, passwordHash, tempUnit: 'C', pushToken: null, createdAt };
    return db.transaction(async (tx) => {
      if (mustBeFirst) await tx.lock('first account');
      await checkFirst(tx);
      if (!(await insertUser(tx, user))) throw emailTaken();
      if (invitation && !(await redeem(tx, invitation, user.id, createdAt))) throw wrongCode();
      return { token: await beginSession(tx, user.id, createdAt), user };
    });
  }

  // Also before the slow hash, so that a stranger costs a closed server one read.
  await checkFirst(db);
  return attempt([{ kind: 'accounts', address }], create, Boolean);
}
