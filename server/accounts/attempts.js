import { TooMany } from '../errors.js';
import { newId } from '../secrets.js';
import { blockedUntil, deleteAttempt, insertAttempt } from '../storage/attempts.js';
import { createMutex } from '../mutex.js';

const keyOf = ({ kind, subject, address }) => `${kind} ${subject} ${address}`;

function tooMany({ what, advice }, waitMs) {
  const refusal = new TooMany(what, waitMs);
  if (advice) refusal.message += `, ${advice}`;
  return refusal;
}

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
        const limit = limits[counter.kind];
        await tx.lock(keyOf(counter));
        const time = now();
        const until = await blockedUntil(tx, counter, limit, time);
        if (until) throw tooMany(limit, until - time);
        await insertAttempt(tx, id, counter, time + limit.within);
      }
    });

  return function attempt(given, work, counts) {
    const counters = given.map((counter) => ({ subject: '', address: '', ...counter }));
    // One at a time, so that right ones sent together do not use up each other's room.
    return exclusively(keyOf(counters[0]), async () => {
      const id = newId();
      await reserve(id, counters);
      let counted = false;
      try {
        const result = await work();
        counted = counts(result);
        return result;
      } finally {
        if (!counted) await deleteAttempt(db, id);
      }
    });
  };
}
