import { accountsFor } from '../changes.js';
import { handChangesIn } from '../plan/holds.js';
import { zoneShows } from '../settings.js';
import { zoneByIndex } from '../system.js';
import { logActivity } from './activity.js';
import { isByHand } from './commands.js';
import { honourCommand, takeHandChange, unansweredOf } from './hand-changes.js';

// Who made the changes that a report shows, where the unit does not say.

/** Takes the changes that our commands account for, answered or not. Returns the rest. */
export function takeCommandedChanges(context, changes, { result }) {
  const { system } = context;
  let rest = changes;
  for (const { id, set } of unansweredOf(system)) {
    const isLate = system.timedOut.some((command) => command.id === id);
    const own = changes.filter((change) => accountsFor(set, change, system));
    if (own.length === 0 || (isLate && result?.id === id && !result.ok)) continue;
    const command = unansweredOf(system).find((each) => each.id === id);
    honourCommand(context, command, (change) =>
      zoneShows(zoneByIndex(system, change.index), change),
    );
    const untold = own.filter((change) => rest.includes(change));
    if (isLate && untold.length) {
      const source = isByHand(command) ? 'unit' : command.source;
      logActivity(context, { source, by: command.by }, [{ field: 'late', value: true }, ...untold]);
    }
    rest = rest.filter((change) => !own.includes(change));
  }
  return rest;
}

/** Changes that nothing else accounts for, which were made `at` that time or later. */
export function takeWallChanges(context, changes, at) {
  const atWall = changes.filter(({ sideEffect }) => !sideEffect);
  const sideEffects = changes.filter(({ sideEffect }) => sideEffect);
  if (atWall.length) logActivity(context, { source: 'wall' }, atWall);
  if (sideEffects.length) logActivity(context, { source: 'unit' }, sideEffects);
  for (const change of handChangesIn(atWall)) takeHandChange(context, change, at);
}
