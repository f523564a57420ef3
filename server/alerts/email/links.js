import { Refusal } from '#core';
import { digestOf } from '../../secrets.js';
import { userByLink } from '../../storage/alerts/mails.js';

/** The `{id, email}` of the account that a link of this `kind` was mailed to, while it is good. */
export async function holderOfLink(db, kind, token, now) {
  const user = await userByLink(db, digestOf(token), kind, now);
  if (!user)
    throw new Refusal('invalid', 'This link has been used or is too old. Ask for a new one');
  return user;
}
