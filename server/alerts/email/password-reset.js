import { hash } from '@node-rs/argon2';
import { Refusal } from '#core';
import { setPassword } from '../../accounts/set-password.js';
import { TooMany } from '../../errors.js';
import { mailboxOf } from '../../storage/alerts/mailboxes.js';
import { insertMail } from '../../storage/alerts/mails.js';
import { lockUser, userByEmail } from '../../storage/users.js';
import { newNotice } from '../notice.js';
import { holderOfLink } from './links.js';

/** Mails a reset link. The caller learns nothing of whether the address has an account. */
export async function forgotPassword({ db, now, settings, attempt }, email, address) {
  if (!settings.smtpUrl) {
    throw new Refusal(
      'unsupported',
      'This server sends no email. Ask whoever runs it to reset your password',
    );
  }
  async function mailLink() {
    const user = await userByEmail(db, email);
    const mailbox = user && (await mailboxOf(db, user.id));
    // An address that was never confirmed may be mistyped, and somebody else's.
    if (mailbox?.confirmedAt) await insertMail(db, user.id, 'reset', newNotice(now()));
    return Boolean(mailbox?.confirmedAt);
  }
  // Only a mail that is sent counts against the address, so a refusal would give the account away.
  const mailWithinLimit = () =>
    attempt([{ kind: 'resetMails', subject: email }], mailLink, Boolean).catch((error) => {
      if (!(error instanceof TooMany)) throw error;
    });
  await attempt([{ kind: 'mailRequests', address }], mailWithinLimit, () => true);
}

export async function resetPassword({ db, now, announce }, { token, newPassword }) {
  const user = await holderOfLink(db, 'reset', token, now());
  const passwordHash = await hash(newPassword);
  await db.transaction(async (tx) => {
    await lockUser(tx, user.id);
    // The link may have been used during the hashing. Setting a password ends it.
    await holderOfLink(tx, 'reset', token, now());
    await setPassword(tx, user, passwordHash, now());
  });
  await announce({ type: 'account', ownerId: user.id });
}
