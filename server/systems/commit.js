import { advance } from '#core';
import { calendarOf } from '../calendar.js';
import { newId } from '../secrets.js';
import { leavesRecords, saveRecords } from '../storage/records.js';
import { rowsBySerials, updateSystem } from '../storage/systems.js';

/** What the rules need from their host. */
export const hostOf = ({ now, health }, timeZone) => ({
  now: now(),
  newId,
  offsetAt: calendarOf(timeZone),
  watchingSince: health.watchingSince(),
});

/**
 * Runs one system's jobs in order. A job's `eventFor({system, wakeAt})` gives its event, or null if
 * there is nothing to do. It resolves to what `advance` returned, or to null.
 */
function runJobs(parts, row, jobs) {
  const turns = [];
  const settlers = jobs.map((job) => {
    try {
      const stored = turns.at(-1) ?? { system: JSON.parse(row.document), wakeAt: row.wakeAt };
      const event = job.eventFor(stored);
      if (!event) return () => job.resolve(null);
      const host = hostOf(parts, event.timeZone ?? stored.system.timeZone);
      const turn = advance(stored.system, event, host);
      turns.push(turn);
      return () => job.resolve(turn);
    } catch (error) {
      return () => job.reject(error);
    }
  });
  return { serial: row.serial, revision: row.revision, turns, settlers };
}

async function save(db, runs) {
  const conflicts = [];
  for (const { serial, revision, turns } of runs) {
    if (await updateSystem(db, turns.at(-1), revision)) {
      for (const { effects } of turns) await saveRecords(db, effects);
    } else {
      conflicts.push(serial);
    }
  }
  return conflicts;
}

const needsTransaction = (runs) =>
  runs.length > 1 || runs.some(({ turns }) => turns.some(({ effects }) => leavesRecords(effects)));

/** The queue's `commit`: load, apply the rules, save, and only then `perform(turn)`. */
export const committing = (parts, perform) => async (batch) => {
  const { db } = parts;
  const rows = await rowsBySerials(db, [...batch.keys()]);
  const runs = rows.map((row) => runJobs(parts, row, batch.get(row.serial)));
  // Every process locks rows in the same order, so that no two wait for each other.
  const changed = runs
    .filter(({ turns }) => turns.length > 0)
    .sort((a, b) => (a.serial < b.serial ? -1 : 1));
  const conflicts = await (needsTransaction(changed)
    ? db.transaction((tx) => save(tx, changed))
    : save(db, changed));

  for (const { serial, turns, settlers } of runs) {
    if (conflicts.includes(serial)) continue;
    for (const turn of turns) perform(turn);
    for (const settle of settlers) settle();
  }
  for (const [serial, jobs] of batch) {
    if (!rows.some((row) => row.serial === serial)) for (const job of jobs) job.resolve(null);
  }
  return conflicts;
};
