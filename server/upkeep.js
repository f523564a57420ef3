import { MINUTE, SECOND } from '#core';
import { probeWriting } from './storage/announcements.js';
import { pruneBatch } from './storage/prune.js';
import { purgeRemovedBatch } from './storage/removal.js';

/** The jobs that keep a server well without an operator. */
export function upkeep({ db, now, limits, health, systems, unitLinks, jobs }) {
  async function recover() {
    if (health.isDown('database')) {
      await probeWriting(db, now());
      health.noteUp('database');
    }
    if (health.isUp()) await unitLinks.askForMissed();
  }

  jobs.push(
    { what: 'wake systems', every: 100, run: systems.wakeDue },
    { what: 'recover from an outage', every: 500, run: recover },
    { what: 'delete removed systems’ records', every: SECOND, run: () => purgeRemovedBatch(db) },
    { what: 'delete old records', every: MINUTE, run: () => pruneBatch(db, now(), limits) },
  );
}
