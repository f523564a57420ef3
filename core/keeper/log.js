import { MAX_LOG_ENTRIES } from '../limits.js';
import { handChangesIn, withHandChange } from '../plan/holds.js';
import { settingsIn, valueIn } from '../settings.js';
import { shifted } from '../time.js';

// The unit's log of who changed what. It goes with every report until the server has taken it.

const isByHand = ({ source }) => source === 'app' || source === 'wall';

const handChangesOf = (entry) =>
  entry.source === 'wall' ? handChangesIn(settingsIn(entry.set)) : (entry.byHand ?? []);

export const changesZoneByHand = (entry, index) =>
  handChangesOf(entry).some((change) => change.index === index);

/** The plan once it allows for an entry, as the server's will when it has taken that. */
export const withEntry = (plan, entry, offsetAt) =>
  handChangesOf(entry).reduce(
    (next, change) => withHandChange(next, change, { at: entry.at, offsetAt, clockId: null }),
    plan,
  );

/** A full log first loses what later entries have overwritten, and people's changes last. */
export function appended(log, entry) {
  const all = [...log, entry];
  if (all.length <= MAX_LOG_ENTRIES) return all;
  const isOverwritten = ({ set }, at) =>
    settingsIn(set).every((setting) =>
      all.slice(at + 1).some((later) => valueIn(later.set, setting) !== undefined),
    );
  const dropped =
    all.find((each, at) => !isByHand(each) && isOverwritten(each, at)) ??
    all.find(isOverwritten) ??
    all[0];
  return all.filter((each) => each !== dropped);
}

export const shiftedEntry = (entry, byMs) => ({
  ...shifted(entry, ['at'], byMs),
  byHand: entry.byHand?.map((change) => shifted(change, ['timerUntil'], byMs)),
  ownClock: false,
});
