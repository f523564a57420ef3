import { DAY, HOUR, MINUTE, Refusal, SECOND, exactText, found, parse, record } from '#core';
import { digestOf } from '../../secrets.js';
import {
  feedByTopic,
  newestPosition,
  noticesAfter,
  positionAt,
  positionOf,
} from '../../storage/alerts/feeds.js';

const querySchema = record({ poll: exactText('poll'), since: exactText('since') });

const MESSAGE_ID = /^[A-Za-z\d]{12}$/;
const UNIX_TIME = /^\d{1,11}$/;
const DURATION = /^(\d+(\.\d+)?[smhd])+$/;
const MS_IN = { s: SECOND, m: MINUTE, h: HOUR, d: DAY };

const lengthOfDuration = (text) =>
  [...text.matchAll(/([\d.]+)(\D)/g)].reduce((ms, [, count, of]) => ms + count * MS_IN[of], 0);

async function positionSince({ db, now }, feedIds, since) {
  if (since === 'all') return 0;
  if (since === 'none') return newestPosition(db);
  if (MESSAGE_ID.test(since)) return positionOf(db, feedIds, since);
  if (UNIX_TIME.test(since)) return positionAt(db, feedIds, since * SECOND);
  if (DURATION.test(since)) {
    return positionAt(db, feedIds, Math.max(0, Math.floor(now() - lengthOfDuration(since))));
  }
  throw new Refusal(
    'invalid',
    'since must be a message id, a Unix time in seconds, a duration such as 10m, all or none',
  );
}

async function feedsOf(db, topics) {
  const feeds = [];
  for (const topic of new Set(topics.split(','))) {
    feeds.push({ ...found(await feedByTopic(db, digestOf(topic)), 'Feed'), topic });
  }
  return feeds;
}

/** What a request in ntfy's form asks for, as `{topics, feeds, poll, start}`, or a Refusal. */
export async function subscriptionOf(services, topics, query) {
  const { db, now, clock, limits } = services;
  const feeds = await feedsOf(db, topics);
  const feedIds = feeds.map(({ id }) => id);
  const asked = parse(querySchema, query);
  const poll = ['1', 'yes', 'true'].includes(asked.poll);
  const since = asked.since || (poll ? 'all' : 'none');
  const oldestKept = await positionAt(
    db,
    feedIds,
    clock.mayExpire() ? now() - limits.noticesKept : 0,
  );
  const start = Math.max(oldestKept, await positionSince(services, feedIds, since));

  // The ntfy app asks for all of a server's topics at once, so an ended one must not fail the rest.
  // Alone, it answers only a phone that is catching up and has yet to hear that it has ended.
  if (feeds.every(({ endedAt }) => endedAt !== null)) {
    found(MESSAGE_ID.test(since) && (await noticesAfter(db, feedIds, start, 1)).length, 'Feed');
  }
  return { topics, feeds, poll, start };
}
