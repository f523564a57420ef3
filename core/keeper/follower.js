import { calendarFrom } from '../plan/offsets.js';
import { BLANK_PLAN } from '../plan/plan.js';
import { afterTry, nextTry, retriesFor } from '../plan/retries.js';
import { withNothingSettledAhead, withSettled, withoutSpent } from '../plan/tidy.js';
import { wantedAt } from '../plan/wanted.js';
import { zoneShows } from '../settings.js';
import { withEntry } from './log.js';

const keyOf = ({ source, settings, until }) =>
  `${source} ${until} ${settings?.on} ${settings?.targetC}`;

/**
 * The unit's side of keeping to the plan. It acts when what is wanted changes: `done` holds, for each
 * zone, the last change that was carried out.
 */
export function createFollower(storedDone) {
  let done = storedDone;
  let plan = BLANK_PLAN;
  let offsetAt;
  let retries = [];

  const wantedOf = (zone, mode, now) => wantedAt(plan, zone, { mode, now, offsetAt });

  /** Marks the zone's change as done if it is, and otherwise returns the difference. */
  function compare(zone, mode, now) {
    const { index, heldOpen } = zone;
    const wanted = wantedOf(zone, mode, now);
    const { source, settings, once } = wanted;
    if (source === null) return [];
    const key = keyOf(wanted);
    if (done[index] !== key) {
      if (settings && !zoneShows(zone, settings)) return [{ index, source, settings, heldOpen }];
      done = { ...done, [index]: key };
    }
    if (once) plan = withSettled(plan, index, now);
    return [];
  }

  return {
    done: () => done,
    /** The copy as it stands, with all that has happened here since it came. */
    plan: () => plan,
    wantedOf,

    /** When each zone was last seen as the end of a timer or of Away wanted it. */
    settled: () =>
      Object.entries(plan.zones)
        .filter(([, { settledAt }]) => settledAt !== null)
        .map(([index, { settledAt }]) => ({ index: Number(index), at: settledAt })),

    /** Follows the server's `copy`, or none, with the `log` entries that it does not allow for yet. */
    follow(copy, log) {
      offsetAt = copy && calendarFrom(copy.offsets);
      plan = copy
        ? log.reduce((next, entry) => withEntry(next, entry, offsetAt), copy)
        : BLANK_PLAN;
      retries = [];
    },

    isChangedBy: (entry) => withEntry(plan, entry, offsetAt) !== plan,

    take(entry) {
      plan = withEntry(plan, entry, offsetAt);
    },

    /** Something other than the plan has moved the zone, so it is compared afresh. */
    reopen(index) {
      const { [index]: forgotten, ...others } = done;
      done = others;
    },

    /** The `{source, set}` to write now to some of `zones`, or null. */
    nextTry(zones, { mode, now, trustsTime }) {
      plan = withNothingSettledAhead(plan, now);
      const differences = zones.flatMap((zone) => compare(zone, mode, now));
      if (trustsTime) plan = withoutSpent(plan, now);
      retries = retriesFor(differences, retries, { now, dueAt: now });
      return nextTry(retries, now);
    },

    afterTry(set, outcome, now) {
      retries = afterTry(retries, set, outcome, now);
    },
  };
}
