import { TooMany } from '../errors.js';
import { newId } from '../secrets.js';
import { blockedUntil, deleteAttempt, insertAttempt } from '../storage/attempts.js';
import { createMutex } from '../mutex.js';

const keyOf = ({ kind, subject, address }) => `${kind} ${subject} ${address}`;

/**
 * Limits that hold across processes and restarts. `attempt(counters, work, counts)` refuses if any
 * counter `{kind, subject, address}` is at the limit named by its kind. Otherwise it gives the result
 * of `work`, which stays on the counters if `counts(result)`.
 */
export function createAttempts({ db, now, limits }) {
  const exclusively = createMutex();

  // An attempt is written down before it is judged, or many sent at once would all get through.
  const reserve = (id, counters) =>
    db.transaction(async (tx) => {
      for (const counter of counters) {
        const { max, within, what } = limits[counter.kind];
        await tx.lock(keyOf(counter));
        const time = now();
        const until = await blockedUntil(tx, counter, max, time);
        if (until) throw new TooMany(what, until - time);
        await insertAttempt(tx, id, counter, time + within);
      }
    });

  return function attempt(given, work, counts) {
    const counters = given.map((counter) => ({ subject: '', address: '', ...counter }));
    // One at a time, so that right ones sent together do not use up each other's room.
    return exclusively(keyOf(counters[0]), async () => {
      const id = newId();
      await reserve(id, counters);
      const result = await work();
      if (!counts(result)) await deleteAttempt(db, id);
      return result;
    });
  };
}
