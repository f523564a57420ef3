import { advance } from '#core';
import { calendarOf } from '../calendar.js';
import { newId } from '../secrets.js';
import { createSystemStore } from '../storage/system-store.js';

/** What the rules need from their host. */
export function hostOf(services, timeZone) {
  const { now, clock, jumpedTo } = services.clock.read();
  // Time in which units could not be heard, or that never passed, must not count against them.
  const watchingSince = Math.max(now - services.health.upForMs(), jumpedTo);
  return { now, newId, offsetAt: calendarOf(timeZone), watchingSince, clock };
}

/**
 * Runs one system's tasks in order. A task's `eventFor({system, wakeAt})` gives its event, or null if
 * there is nothing to do. It resolves to what `advance` returned, or to null.
 */
function runTasks(services, loaded, tasks) {
  const outcomes = [];
  const settlers = tasks.map((task) => {
    try {
      if (loaded.error) throw loaded.error;
      const stored = outcomes.at(-1) ?? loaded.stored;
      const event = stored && task.eventFor(stored);
      if (!event) return () => task.resolve(null);
      const host = hostOf(services, event.timeZone ?? stored.system.timeZone);
      const onTime = stored.wakeAt === null || stored.wakeAt > host.now;
      const outcome = advance(stored.system, event, host);
      outcome.before = stored.system;
      // Only the unit's answer changes what a command is about, unless something else fell due.
      outcome.looksTheSame = event.type === 'command' && onTime;
      outcomes.push(outcome);
      return () => task.resolve(outcome);
    } catch (error) {
      return () => task.reject(error);
    }
  });
  return { loaded, outcomes, settlers };
}

/** The queue's `commit`: load, apply the rules, save, and only then `perform(outcome)`. */
export function committing(services, { writesFor, perform }) {
  const store = createSystemStore(services, writesFor);
  return async function commit(batch) {
    const systems = await store.load([...batch.keys()]);
    const runs = systems.map((loaded) => runTasks(services, loaded, batch.get(loaded.serial)));
    const outdated = await store.save(runs);
    for (const { loaded, outcomes, settlers } of runs) {
      if (outdated.includes(loaded.serial)) continue;
      for (const outcome of outcomes) perform(outcome);
      for (const settle of settlers) settle();
    }
    return outdated;
  };
}
