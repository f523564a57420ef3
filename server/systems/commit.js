import { advance } from '#core';
import { calendarOf } from '../calendar.js';
import { newId } from '../secrets.js';
import { createSystemStore } from '../storage/system-store.js';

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
function runJobs(parts, loaded, jobs) {
  const turns = [];
  const settlers = jobs.map((job) => {
    try {
      const stored = turns.at(-1) ?? loaded.open();
      const event = stored && job.eventFor(stored);
      if (!event) return () => job.resolve(null);
      const host = hostOf(parts, event.timeZone ?? stored.system.timeZone);
      const onTime = stored.wakeAt === null || stored.wakeAt > host.now;
      const turn = advance(stored.system, event, host);
      // Only the unit's answer changes what a command is about, unless something else fell due.
      turn.looksTheSame = event.type === 'command' && onTime;
      turns.push(turn);
      return () => job.resolve(turn);
    } catch (error) {
      return () => job.reject(error);
    }
  });
  return { loaded, turns, settlers };
}

/** The queue's `commit`: load, apply the rules, save, and only then `perform(turn)`. */
export function committing(parts, perform) {
  const store = createSystemStore(parts.db);
  return async function commit(batch) {
    const systems = await store.load([...batch.keys()]);
    const runs = systems.map((loaded) => runJobs(parts, loaded, batch.get(loaded.serial)));
    const outdated = await store.save(runs);
    for (const { loaded, turns, settlers } of runs) {
      if (outdated.includes(loaded.serial)) continue;
      for (const turn of turns) perform(turn);
      for (const settle of settlers) settle();
    }
    return outdated;
  };
}
