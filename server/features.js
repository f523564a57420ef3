import { alerts } from './alerts/alerts.js';
import { announceChanges } from './systems/announce-changes.js';
import { boundRecords } from './systems/bound-records.js';
import { wakeSystems } from './systems/waking.js';
import { upkeep } from './upkeep.js';

/**
 * Each is called with the `services` as the server starts, before it hears any unit or request. It
 * may listen with `events.on`, add a job to `jobs`, add to commits with `systems.addWrites`, and
 * put a service of its own on `services` for its routes.
 */
export const FEATURES = [wakeSystems, announceChanges, alerts, boundRecords, upkeep];
