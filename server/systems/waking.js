import { allSerials, serialsDue } from '../storage/systems.js';
import { BATCH_SYSTEMS } from './queue.js';

/** Gives each system its tick at the time that the rules asked for. */
export function wakeSystems({ db, clock, systems, jobs }) {
  let known = clock.read().clock;
  let untold = [];

  // Wake times were worked out by the clock as it was, and may now lie far ahead.
  async function followClock(current) {
    if (current.stepMs !== known.stepMs || current.behind !== known.behind) {
      untold = await allSerials(db);
    }
    known = current;
  }

  // A batch at a time, so that however many wake, a report waits behind only that.
  async function run() {
    const { now, clock: current } = clock.read();
    await followClock(current);
    const due = await serialsDue(db, now, BATCH_SYSTEMS);
    const next = untold.slice(0, BATCH_SYSTEMS - due.length);
    await Promise.all([...due.map(systems.tickIfDue), ...next.map(systems.tick)]);
    untold = untold.slice(next.length);
    return due.length + next.length === BATCH_SYSTEMS;
  }

  jobs.push({ what: 'wake systems', every: 250, run });
}
