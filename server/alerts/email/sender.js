import { setTimeout as sleep } from 'node:timers/promises';
import { createMutex } from '../../mutex.js';
import { alertsTransaction } from '../../storage/alerts/outbox.js';
import { messageOf } from './messages.js';
import { CLAIM_LASTS, createMailQueue } from './queue.js';
import { connectSmtp } from './smtp.js';

// Each goes to another account, so one slow mailbox takes up one connection at most.
const MAILS_AT_ONCE = 8;
const MAILS_LOOKED_AT = 4 * MAILS_AT_ONCE;
const WHILE_SENDING_EVERY = 100;

/** Sends the stored mails. Nothing else waits for the SMTP server, and no transaction does. */
export async function startSender(services) {
  const { db, clock, settings, jobs, events } = services;
  const smtp = await connectSmtp(services);
  const queue = createMailQueue(services);
  const exclusively = createMutex();
  const stopping = new AbortController();
  // By account: `{mail, claimedAt, done, failure}`, where `failure` is undefined until it is done.
  const sendings = new Map();

  function send(mail) {
    const sending = { mail, claimedAt: clock.steady() };
    sending.done = smtp
      .send(messageOf(mail, settings.publicUrl), stopping.signal)
      .then((failure) => (sending.failure = failure));
    sendings.set(mail.userId, sending);
  }

  /** Stores how the finished ones went, and keeps the slow ones from being sent by another server. */
  async function saveProgress() {
    const all = [...sendings.values()];
    const finished = all.filter(({ failure }) => failure !== undefined);
    const slow = all.filter(({ claimedAt }) => clock.steady() - claimedAt > CLAIM_LASTS / 3);
    if (finished.length + slow.length === 0) return;
    await alertsTransaction(db, async (tx) => {
      for (const { mail } of slow) await queue.renewClaim(tx, mail);
      for (const { mail, failure } of finished) await queue.settle(tx, mail, failure);
    });
    for (const sending of slow) sending.claimedAt = clock.steady();
    for (const { mail } of finished) sendings.delete(mail.userId);
  }

  async function sendDue() {
    const room = MAILS_AT_ONCE - sendings.size;
    if (room === 0 || stopping.signal.aborted) return;
    const due = await queue.due([...sendings.keys()], MAILS_LOOKED_AT);
    if (due.length === 0) return;
    const claimed = new Map();
    await alertsTransaction(db, async (tx) => {
      for (const mail of due) {
        if (claimed.size === room || claimed.has(mail.userId)) continue;
        const ready = await queue.claim(tx, mail);
        if (ready) claimed.set(mail.userId, ready);
      }
    });
    claimed.forEach(send);
  }

  async function run() {
    await exclusively('mails', () => saveProgress().then(sendDue));
    if (sendings.size === 0) return false;
    await sleep(WHILE_SENDING_EVERY);
    return true;
  }

  jobs.push({ what: 'send emails', every: 500, run });
  events.on('stopping', () =>
    exclusively('mails', async () => {
      stopping.abort();
      await Promise.all([...sendings.values()].map(({ done }) => done));
      await saveProgress();
    }),
  );
  smtp.check(stopping.signal);
}
