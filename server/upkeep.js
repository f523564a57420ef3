import { MINUTE, SECOND } from '#core';
import { probeWriting } from './storage/announcements.js';
import { keepSessionAges, pruneBatch } from './storage/prune.js';
import { purgeRemovedBatch } from './storage/removal.js';

/** The jobs that keep a server well without an operator. */
export function upkeep({ db, now, clock, limits, health, unitLinks, jobs }) {
  async function recover() {
    if (health.isDown('database')) {
      await probeWriting(db, now());
      health.noteUp('database');
    }
    if (health.isUp()) await unitLinks.askForMissed();
  }

  // The unit's report is answered by taking the plan off it.
  const purge = () => purgeRemovedBatch(db, unitLinks.askForReport);

  let followedMs = 0;
  async function followClock() {
    const {
      now: time,
      clock: { stepMs },
    } = clock.read();
    if (stepMs !== followedMs) await keepSessionAges(db, stepMs - followedMs, time);
    followedMs = stepMs;
  }

  jobs.push(
    { what: 'recover from an outage', every: 500, run: recover },
    { what: 'delete removed systems’ records', every: SECOND, run: purge },
    { what: 'delete old records', every: MINUTE, run: () => pruneBatch(db, clock, limits) },
    { what: 'follow the clock', every: SECOND, run: followClock },
  );
}
