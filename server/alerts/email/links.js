import { MINUTE, Refusal } from '#core';
import { digestOf } from '../../secrets.js';
import { userByLink } from '../../storage/alerts/mails.js';
import { LINK_MAILS } from './messages.js';

/** The `{id, email}` of the account that a link of this `kind` was mailed to, while it is good. */
export async function holderOfLink(db, kind, token, now) {
  const user = await userByLink(db, digestOf(token), kind);
  const left = user ? user.expiresAt - now : 0;
  // One that was mailed while the clock was ahead would otherwise last that much longer.
  if (left > 0 && left <= LINK_MAILS[kind].lasts + MINUTE) return user;
  throw new Refusal('invalid', 'This link has been used or is too old. Ask for a new one');
}
