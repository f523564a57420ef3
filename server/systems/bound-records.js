import { trimBatch } from '../storage/trim.js';

export const RECORDS_KEPT = { alarms: 1000, activity: 10_000 };

// A command must not pay for counting all of them, so activity may run this far over its limit.
const UNCOUNTED = { alarms: 0, activity: 100 };

/** Keeps each system to its newest records, so that no unit or script can fill the disk. */
export function boundRecords({ db, events, jobs }) {
  for (const [kind, uncounted] of Object.entries(UNCOUNTED)) {
    const added = new Map();
    const toTrim = new Set();

    events.on('advanced', ({ system: { id }, effects }) => {
      if (effects[kind].length === 0) return;
      added.set(id, (added.get(id) ?? 0) + effects[kind].length);
      if (added.get(id) <= uncounted) return;
      added.delete(id);
      toTrim.add(id);
    });

    const run = async () => {
      const [id] = toTrim;
      if (!toTrim.delete(id)) return false;
      if (await trimBatch(db, kind, id, RECORDS_KEPT[kind])) toTrim.add(id);
      return toTrim.size > 0;
    };
    jobs.push({ what: `trim systems’ ${kind}`, every: 500, run });
  }
}
