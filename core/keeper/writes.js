import { LATE_EFFECT } from '../limits.js';
import { setOf, settingsIn, shows, zoneShows } from '../settings.js';
import { zoneByIndex } from '../system.js';

// A write is `{source, set, at, missing}`, and for an owner's command also `commandId` and `byHand`.
// `missing` are its settings that the equipment did not have yet. It is noted before it is made, so
// that a later reading tells what came of it, even after a silence or a restart.

export const newWrite = (write, reading) => ({
  ...write,
  missing: settingsIn(write.set).filter((setting) => !shows(reading, setting)),
});

/** The part of a write that the equipment has `taken`, and the part that may still show: its `rest`. */
export function outcomeOf({ missing, ok, ...write }, reading, now) {
  if (ok) return { taken: write };
  const isShown = (setting) => shows(reading, setting);
  const mayStillShow = ok === undefined && Math.abs(now - write.at) < LATE_EFFECT;
  if (!missing.some(isShown)) return { rest: mayStillShow && { ...write, missing } };

  function isTaken(change) {
    const zone = zoneByIndex(reading, change.index);
    return Boolean(zone) && zoneShows(zone, change);
  }
  const unshown = missing.filter((setting) => !isShown(setting));
  const byHand = write.byHand?.filter((change) => !isTaken(change));
  return {
    taken: {
      ...write,
      set: setOf(settingsIn(write.set).filter(isShown)),
      byHand: write.byHand?.filter(isTaken),
    },
    rest: mayStillShow &&
      unshown.length > 0 && { ...write, set: setOf(unshown), byHand, missing: unshown },
  };
}
