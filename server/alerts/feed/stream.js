import { SECOND } from '#core';
import { noticesAfter, unendedAmong } from '../../storage/alerts/feeds.js';
import { mayBeTold } from '../audience.js';
import { newNoticeId } from '../notice.js';

const PAGE = 100;

// ntfy rings long for 5, once for 3, and not at all for 2.
const PRIORITY = { urgent: 5, normal: 3, quiet: 2 };

const eventOf = (event, topic, { id, at }) => ({ id, time: Math.floor(at / SECOND), event, topic });

const messageOf = (notice, topic, origin) => ({
  ...eventOf('message', topic, notice),
  title: notice.title,
  message: notice.message,
  priority: PRIORITY[notice.tone],
  click: origin + notice.path,
  // On the phone, a message takes the place of the one before it in its sequence.
  sequence_id: notice.thread ?? notice.id,
});

/** `sleep(ms)` ends early on `wake()`, also on one that came since the last sleep. */
function createSleeper() {
  let wake;
  const arm = () => new Promise((resolve) => (wake = resolve));
  let woken = arm();
  return {
    wake: () => wake(),
    async sleep(ms) {
      const timer = setTimeout(wake, ms);
      await woken;
      clearTimeout(timer);
      woken = arm();
    },
  };
}

/**
 * Gives a subscription's events to a `connection`, until that closes or there can be no more.
 * A connection is `{origin, closed, send(event), drop()}`, where `closed` is an AbortSignal. Each
 * `send` is waited for, so a slow reader's backlog stays in the database and costs no memory.
 */
export async function streamFeed(services, { topics, feeds, poll, start }, connection) {
  const { db, now, clock, limits, alerts } = services;
  const { readers } = alerts.feed;
  const { origin, closed, send, drop } = connection;
  const feedIds = feeds.map(({ id }) => id);
  let reached = start;
  let keepaliveAt;

  async function sendStored() {
    let rows;
    do {
      rows = await noticesAfter(db, feedIds, reached, PAGE);
      for (const { position, feedId, notice } of rows) {
        const { userId, topic } = feeds.find(({ id }) => id === feedId);
        reached = position;
        if (!(await mayBeTold(services, userId, notice))) continue;
        await send(messageOf(notice, topic, origin));
        if (closed.aborted) return;
        readers.noteDelivered(feedId);
      }
      // SQLite answers without waiting, so a long backlog would keep the event loop to itself.
      await new Promise(setImmediate);
    } while (rows.length === PAGE);
  }

  function sendSignOfLife(event) {
    keepaliveAt = clock.steady() + limits.feedKeepalive;
    feedIds.forEach(readers.noteRead);
    return send(eventOf(event, topics, { id: newNoticeId(), at: now() }));
  }

  if (poll) {
    feedIds.forEach(readers.noteRead);
    await sendStored();
    return;
  }
  const { sleep, wake } = createSleeper();
  closed.addEventListener('abort', wake);
  const leavers = feedIds.map((id) => readers.join(id, { wake, drop }));
  try {
    await sendSignOfLife('open');
    while (!closed.aborted) {
      if (clock.steady() >= keepaliveAt) await sendSignOfLife('keepalive');
      // Asked first, so that the last message of a feed that has ended is among those sent.
      const unended = await unendedAmong(db, feedIds);
      await sendStored();
      if (unended.length === 0) return;
      await sleep(Math.max(1, keepaliveAt - clock.steady()));
    }
  } finally {
    for (const leave of leavers) leave();
  }
}
