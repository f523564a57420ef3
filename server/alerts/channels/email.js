import { Refusal, isoUtc } from '#core';
import { newToken } from '../../secrets.js';
import * as mailboxes from '../../storage/alerts/mailboxes.js';
import { insertMail, retryMailsNow, withdrawMails } from '../../storage/alerts/mails.js';
import { alertsTransaction } from '../../storage/alerts/outbox.js';
import { trimMails } from '../../storage/alerts/trim.js';
import { holderOfLink } from '../email/links.js';
import { startSender } from '../email/sender.js';
import { newNotice } from '../notice.js';

/** Email through the operator's SMTP server, to an account's address once a link has confirmed it. */
export async function emailChannel(services) {
  const { db, now, settings, limits, attempt } = services;
  if (settings.smtpUrl) await startSender(services);

  const mailConfirmation = (userId) =>
    alertsTransaction(db, async (tx) => {
      await mailboxes.openMailbox(tx, userId, newToken());
      await insertMail(tx, userId, 'confirm', newNotice(now()));
    });

  const stop = (userId) =>
    alertsTransaction(db, async (tx) => {
      await mailboxes.switchMailboxOff(tx, userId);
      await withdrawMails(tx, userId, 'alert');
      await withdrawMails(tx, userId, 'confirm');
    });

  return {
    name: 'email',

    async enqueue(tx, userId, notice) {
      if (!settings.smtpUrl || (await mailboxes.mailboxOf(tx, userId))?.status !== 'on') return;
      // Or an alarm's end could overtake the alarm, which waits for its next try.
      await retryMailsNow(tx, userId);
      await insertMail(tx, userId, 'alert', notice);
      await trimMails(tx, notice.systemId, userId, limits.noticesPerSystem);
    },

    async status(userId) {
      const mailbox = await mailboxes.mailboxOf(db, userId);
      const { status = 'off', deliveredAt = null, failedAt = null, failure = null } = mailbox ?? {};
      return {
        status: settings.smtpUrl ? status : 'unavailable',
        lastSuccessAt: isoUtc(deliveredAt),
        lastFailureAt: isoUtc(failedAt),
        failure,
      };
    },

    /** Mails the link that switches the channel on. `address` is the caller's, on the network. */
    async start({ id, email }, address) {
      if (!settings.smtpUrl) {
        throw new Refusal('unsupported', 'This server sends no email. Ask whoever runs it');
      }
      const counters = [
        { kind: 'confirmationMails', subject: email },
        { kind: 'mailRequests', address },
      ];
      await attempt(
        counters,
        () => mailConfirmation(id),
        () => true,
      );
    },

    confirm: (token) =>
      alertsTransaction(db, async (tx) => {
        const { id } = await holderOfLink(tx, 'confirm', token, now());
        await withdrawMails(tx, id, 'confirm');
        await mailboxes.confirmMailbox(tx, id, now());
      }),

    stop,

    async stopByKey(key) {
      const mailbox = await mailboxes.mailboxByStopKey(db, key);
      if (!mailbox) throw new Refusal('invalid', 'This link is incomplete, or its account is gone');
      await stop(mailbox.userId);
    },
  };
}
