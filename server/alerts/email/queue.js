import { DAY, MINUTE, retryWait } from '#core';
import { createRateLimit } from '../../limits.js';
import { digestOf, newToken } from '../../secrets.js';
import { noteMailDelivered, noteMailFailed } from '../../storage/alerts/mailboxes.js';
import * as mails from '../../storage/alerts/mails.js';
import { mayBeTold } from '../audience.js';
import { RANK } from '../notice.js';
import { LINK_MAILS } from './messages.js';

const LONGEST_RETRY = retryWait(Infinity);
const GIVE_UP_AFTER = DAY;

/** How long a mail is left to the server that took it. If that is killed, it is then tried again. */
export const CLAIM_LASTS = retryWait(0);

const TOO_MANY = 'There were too many alerts this hour, so the rest wait';

function allowanceOf({ tone, rank }) {
  if (tone !== 'urgent') return 'other';
  return rank === RANK.frost ? 'frost' : 'urgent';
}

/** The stored mails: which may go now, and what becomes of each after a try. */
export function createMailQueue({ db, now, clock, limits }) {
  const overLimit = createRateLimit(limits.alertMails, clock.steady);

  /** How long an alarm's mail must wait. Lesser alarms cannot use up a graver one's allowance. */
  function waitOf({ userId, failures, notice }) {
    if (notice.systemId === null || failures > 0) return 0;
    return Math.ceil(overLimit(`${userId} ${allowanceOf(notice)}`));
  }

  const postpone = (tx, { id }, wait, failures) =>
    mails.postponeMail(tx, id, now() + Math.min(wait, LONGEST_RETRY), failures);

  // Made as the mail leaves, so that no usable token is ever stored, and a late link is still good.
  async function withToken(tx, mail) {
    const token = newToken();
    await mails.insertLink(tx, digestOf(token), mail, now() + LINK_MAILS[mail.kind].lasts);
    return { ...mail, token };
  }

  return {
    due: (exceptUserIds, limit) =>
      mails.mailsDue(db, {
        now: now(),
        latest: now() + LONGEST_RETRY + MINUTE,
        exceptUserIds,
        limit,
      }),

    /** Resolves to the mail, ready to send, or to null if it is not this server's to send now. */
    async claim(tx, mail) {
      if (!(await mails.claimMail(tx, mail, now() + CLAIM_LASTS))) return null;
      const tooOld = now() - mail.notice.at > GIVE_UP_AFTER && clock.mayExpire();
      const wanted = await mayBeTold({ db: tx, now }, mail.userId, mail.notice);
      const wait = waitOf(mail);
      if ((tooOld && (mail.failures > 0 || wait > 0)) || !wanted) {
        await mails.deleteMail(tx, mail.id);
        return null;
      }
      if (wait) {
        await postpone(tx, mail, wait, mail.failures);
        await noteMailFailed(tx, mail.userId, TOO_MANY, now());
        return null;
      }
      return mail.kind in LINK_MAILS ? withToken(tx, mail) : mail;
    },

    renewClaim: (tx, mail) => postpone(tx, mail, CLAIM_LASTS, mail.failures),

    /** `failure` is null for a mail that was sent. */
    async settle(tx, mail, failure) {
      if (failure) {
        await postpone(tx, mail, retryWait(mail.failures), mail.failures + 1);
        await noteMailFailed(tx, mail.userId, failure, now());
      } else {
        await mails.deleteMail(tx, mail.id);
        await noteMailDelivered(tx, mail.userId, now());
      }
    },
  };
}
