import { SECOND } from '#core';
import { feedsWrittenAfter, newestPosition, noteFeedsUsed } from '../../storage/alerts/feeds.js';
import { alertsTransaction } from '../../storage/alerts/outbox.js';

const nothingUsed = () => ({ read: new Set(), delivered: new Set() });

/**
 * This process's open connections to feeds. A reader is `{wake, drop}`. They are woken by what
 * appears in the database, whichever server or operator's tool put it there.
 */
export async function createReaders({ db, now, limits, jobs, events }) {
  const readersOf = new Map();
  let position = await newestPosition(db);
  let used = nothingUsed();

  async function wakeReaders() {
    for (const row of await feedsWrittenAfter(db, position)) {
      position = row.position;
      readersOf.get(row.feedId)?.forEach((reader) => reader.wake());
    }
  }

  async function saveUse() {
    if (used.read.size + used.delivered.size === 0) return;
    const saving = used;
    used = nothingUsed();
    await alertsTransaction(db, (tx) => noteFeedsUsed(tx, saving, now()));
  }

  jobs.push(
    { what: 'wake the readers of feeds', every: 500, run: wakeReaders },
    { what: 'note which feeds are read', every: SECOND, run: saveUse },
  );
  events.on('stopping', () => {
    for (const readers of readersOf.values()) readers.forEach((reader) => reader.drop());
    return saveUse();
  });

  return {
    noteRead: (feedId) => used.read.add(feedId),
    noteDelivered: (feedId) => used.delivered.add(feedId),

    /** Returns the function by which the reader leaves. */
    join(feedId, reader) {
      const readers = readersOf.get(feedId) ?? new Set();
      readersOf.set(feedId, readers.add(reader));
      // A phone that changes networks leaves dead connections, which must not lock it out.
      if (readers.size > limits.readersPerFeed) {
        const [oldest] = readers;
        readers.delete(oldest);
        oldest.drop();
      }
      return () => {
        if (readers.delete(reader) && readers.size === 0) readersOf.delete(feedId);
      };
    },
  };
}
