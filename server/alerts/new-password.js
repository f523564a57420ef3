import { withdrawMails } from '../storage/alerts/mails.js';
import { lockAlerts } from '../storage/alerts/outbox.js';
import { endFeed } from './channels/feed.js';

/** Whoever knew the old password may have the feed's address, or have asked for a reset link. */
export async function endAlertSecrets(tx, userId, now) {
  await lockAlerts(tx);
  await endFeed(tx, userId, 'The account’s password was changed, which ends this feed.', now);
  await withdrawMails(tx, userId, 'reset');
}
