import { MAX_LOG_ENTRIES, MAX_MESSAGE_BYTES } from '../limits.js';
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

// It must leave room for the rest of a report.
const fits = (log) =>
  log.length <= MAX_LOG_ENTRIES && JSON.stringify(log).length <= MAX_MESSAGE_BYTES / 2;

/** A log that is too long first loses what later entries have overwritten, and people's changes last. */
export function fitted(log) {
  if (fits(log)) return log;
  const isOverwritten = ({ set }, at) =>
    settingsIn(set).every((setting) =>
      log.slice(at + 1).some((next) => valueIn(next.set, setting) !== undefined),
    );
  const dropped =
    log.find((entry, at) => !isByHand(entry) && isOverwritten(entry, at)) ??
    log.find(isOverwritten) ??
    log[0];
  return fitted(log.filter((entry) => entry !== dropped));
}

export const shiftedEntry = (entry, byMs) => ({
  ...shifted(entry, ['at'], byMs),
  byHand: entry.byHand?.map((change) => shifted(change, ['timerUntil'], byMs)),
  ownClock: false,
});
