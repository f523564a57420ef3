import { isoUtc } from '#core';
import { digestOf, newId, newToken } from '../../secrets.js';
import * as feeds from '../../storage/alerts/feeds.js';
import { alertsTransaction } from '../../storage/alerts/outbox.js';
import { trimFeedNotices } from '../../storage/alerts/trim.js';
import { createReaders } from '../feed/readers.js';
import { newNotice } from '../notice.js';

/** Ends an account's feed, if it has one. A phone that just fell silent would seem to say all is well. */
export async function endFeed(tx, userId, why, now) {
  const feed = await feeds.currentFeed(tx, userId);
  if (!feed) return;
  await feeds.closeFeed(tx, feed.id, now);
  const notice = newNotice(now, {
    title: 'Zone Control alerts have stopped',
    message: `${why} To get alarms here, subscribe again in Zone Control’s Settings.`,
  });
  await feeds.insertFeedNotice(tx, feed.id, notice);
}

export const endAllFeeds = (db, why, now) =>
  alertsTransaction(db, async (tx) => {
    for (const { userId } of await feeds.feedHolders(tx)) await endFeed(tx, userId, why, now);
  });

/** The phone feed: notices wait on this server for the ntfy app, which holds a connection to it. */
export async function feedChannel(services) {
  const { db, now, limits, attempt } = services;

  const replace = (userId) =>
    alertsTransaction(db, async (tx) => {
      const [id, topic] = [newId(), newToken().slice(0, 32)];
      await endFeed(tx, userId, 'A new feed has replaced this one.', now());
      await feeds.insertFeed(tx, id, digestOf(topic), userId);
      return { id, topic };
    });

  return {
    name: 'feed',

    async enqueue(tx, userId, notice) {
      const feed = await feeds.currentFeed(tx, userId);
      if (!feed) return;
      await feeds.insertFeedNotice(tx, feed.id, notice);
      await trimFeedNotices(tx, notice.systemId, feed.id, limits.noticesPerSystem);
    },

    async status(userId) {
      const feed = await feeds.currentFeed(db, userId);
      if (!feed) return null;
      const { id, readAt, deliveredAt } = feed;
      return {
        id,
        connected: readAt !== null && Math.abs(now() - readAt) < 2 * limits.feedKeepalive,
        lastReadAt: isoUtc(readAt),
        lastSuccessAt: isoUtc(deliveredAt),
      };
    },

    readers: await createReaders(services),

    start: (userId) =>
      attempt([{ kind: 'newFeeds', subject: userId }], () => replace(userId), Boolean),

    stop: (userId) =>
      alertsTransaction(db, (tx) => endFeed(tx, userId, 'This feed was switched off.', now())),
  };
}
