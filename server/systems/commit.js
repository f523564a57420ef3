import { advance } from '#core';
import { calendarOf } from '../calendar.js';
import { newId } from '../secrets.js';
import { createRecentSystems, documentOf } from '../storage/documents.js';
import { leavesRecords, saveRecords } from '../storage/records.js';
import { rowsBySerials, saveSlots, updateSystem } from '../storage/systems.js';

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
function runJobs(parts, recent, row, jobs) {
  const turns = [];
  const settlers = jobs.map((job) => {
    try {
      const stored = turns.at(-1) ?? { system: recent.systemOf(row), wakeAt: row.wakeAt };
      const event = job.eventFor(stored);
      if (!event) return () => job.resolve(null);
      const host = hostOf(parts, event.timeZone ?? stored.system.timeZone);
      const onTime = stored.wakeAt === null || stored.wakeAt > host.now;
      // Only the unit's answer changes what a command is about, unless something else fell due.
      const looksTheSame = event.type === 'command' && onTime;
      const turn = { ...advance(stored.system, event, host), before: stored.system, looksTheSame };
      turns.push(turn);
      return () => job.resolve(turn);
    } catch (error) {
      return () => job.reject(error);
    }
  });
  const document = turns.length ? documentOf(turns.at(-1).system) : null;
  return { serial: row.serial, revision: row.revision, turns, document, settlers };
}

// The rules replace a schedule and never edit one.
const changesSlots = ({ before, system }) =>
  system.zones.some((zone, at) => zone.schedule !== before.zones[at]?.schedule);

async function save(db, runs) {
  const conflicts = [];
  for (const { serial, revision, turns, document } of runs) {
    if (await updateSystem(db, turns.at(-1), document, revision)) {
      if (turns.some(changesSlots)) await saveSlots(db, turns.at(-1).system);
      for (const { effects } of turns) await saveRecords(db, effects);
    } else {
      conflicts.push(serial);
    }
  }
  return conflicts;
}

const needsTransaction = (runs) =>
  runs.length > 1 ||
  runs.some(({ turns }) => turns.some((turn) => leavesRecords(turn.effects) || changesSlots(turn)));

/** The queue's `commit`: load, apply the rules, save, and only then `perform(turn)`. */
export function committing(parts, perform) {
  const { db } = parts;
  const recent = createRecentSystems();
  return async function commit(batch) {
    const rows = await rowsBySerials(db, [...batch.keys()]);
    const runs = rows.map((row) => runJobs(parts, recent, row, batch.get(row.serial)));
    // Every process locks rows in the same order, so that no two wait for each other.
    const changed = runs
      .filter(({ turns }) => turns.length > 0)
      .sort((a, b) => (a.serial < b.serial ? -1 : 1));
    const conflicts = await (needsTransaction(changed)
      ? db.transaction((tx) => save(tx, changed))
      : save(db, changed));

    for (const { serial, turns, document, settlers } of runs) {
      if (conflicts.includes(serial)) continue;
      if (document) recent.noteSaved(turns.at(-1).system, document);
      for (const turn of turns) perform(turn);
      for (const settle of settlers) settle();
    }
    for (const [serial, jobs] of batch) {
      if (!rows.some((row) => row.serial === serial)) for (const job of jobs) job.resolve(null);
    }
    return conflicts;
  };
}
