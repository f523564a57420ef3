import { listsSetting } from '../settings.js';
import { zoneByIndex } from '../system.js';
import { HOUR, MINUTE, SECOND } from '../time.js';
import { FROST, canHeat, heatsByItself, pushedTarget } from './frost-settings.js';

// Which rooms the frost guard heats. Each function returns the guard's next state.

// Longer than a driver goes on showing a zone's last reading, so that one stray value is not enough.
const COLD_FOR = 70 * SECOND;
const HELD_OFF_FOR = 2 * HOUR;
const GAIN = { atLeastC: 0.2, within: 30 * MINUTE };

export const IDLE_GUARD = {
  enabled: false,
  /** `{index, since, fromC}` of each zone that it heats, with its reading at that time. */
  heating: [],
  /** The zones that were on when it began. */
  wereOn: [],
  /** `{index, targetC}` for zones that cannot close, once their lowest target has proved too low. */
  pushed: [],
  /** Each setting that it has changed, with the value that it had. */
  putBack: [],
  /** The settings that a person has made since it began. */
  byHand: [],
  /** `{index, since}` of each zone that a person has stopped it heating. */
  heldOff: [],
};

const isCold = ({ ambientC }) => ambientC !== null && ambientC < FROST.startC;

export const listsZone = (list, index) => list.some((item) => item.index === index);

/** `{index, since}` of each zone that has read cold without a break. */
export const coldZones = (known, reading, now) =>
  reading.zones
    .filter(isCold)
    .map(({ index }) => known.find((zone) => zone.index === index) ?? { index, since: now });

function withoutWarmed(guard, reading) {
  const needsHeat = ({ index }) =>
    (zoneByIndex(reading, index)?.ambientC ?? Infinity) < FROST.stopC;
  return { ...guard, heating: guard.enabled ? guard.heating.filter(needsHeat) : [] };
}

function withNewlyCold(guard, reading, { cold, own, now }) {
  const starts = (zone) =>
    cold.some(({ index, since }) => index === zone.index && now - since >= COLD_FOR) &&
    !listsZone([...guard.heating, ...guard.heldOff], zone.index) &&
    !heatsByItself(reading, zone, own);
  const starting = guard.enabled && canHeat(reading) ? reading.zones.filter(starts) : [];
  if (starting.length === 0) return guard;
  const wereOn = reading.zones
    .map(({ index }) => index)
    .filter((zone) => own({ zone, field: 'on' }));
  return {
    ...guard,
    heating: [
      ...guard.heating,
      ...starting.map(({ index, ambientC }) => ({ index, since: now, fromC: ambientC })),
    ],
    byHand: guard.byHand.filter(({ zone }) => zone && !listsZone(starting, zone)),
    ...(guard.heating.length === 0 && { wereOn, pushed: [], byHand: [] }),
  };
}

// Equipment that works to one reference zone gives no heat while that zone is satisfied.
function withGainChecked(guard, reading, now) {
  const due = guard.heating.filter(({ since }) => Math.abs(now - since) >= GAIN.within);
  if (due.length === 0) return guard;
  const readingOf = (index) => zoneByIndex(reading, index).ambientC;
  const stalls = due.some(({ index, fromC }) => readingOf(index) < fromC + GAIN.atLeastC);
  return {
    ...guard,
    heating: guard.heating.map((zone) =>
      due.includes(zone) ? { index: zone.index, since: now, fromC: readingOf(zone.index) } : zone,
    ),
    pushed: stalls
      ? reading.zones.map((zone) => ({ index: zone.index, targetC: pushedTarget(zone) }))
      : guard.pushed,
  };
}

export function afterReading(guard, reading, { cold, own, now }) {
  const heldOff = guard.heldOff.filter(({ since }) => Math.abs(now - since) < HELD_OFF_FOR);
  const stillCold = withoutWarmed({ ...guard, heldOff }, reading);
  return withGainChecked(withNewlyCold(stillCold, reading, { cold, own, now }), reading, now);
}

function stopsHeat({ zone: index, field, value }, zone) {
  if (field === 'mode') return value !== 'heat';
  if (field === 'outputPct')
    return index === zone.index && zone.outlets.every(({ outputPct }) => !outputPct);
  return value === false && (index ?? zone.index) === zone.index;
}

/** A person has made these `settings`. They stand, and a cold zone that they stop is left for a while. */
export function afterHandChange(guard, settings, reading, now) {
  const isAtRisk = (zone) =>
    guard.enabled && (isCold(zone) || listsZone(guard.heating, zone.index));
  // The power and the mode are every zone's, also one that is not cold yet.
  const holdsOff = (setting, zone) =>
    stopsHeat(setting, zone) && (setting.zone ? isAtRisk(zone) : reading.zones.some(isAtRisk));
  const stopped = reading.zones.filter((zone) =>
    settings.some((setting) => holdsOff(setting, zone)),
  );
  const others = (list) => list.filter(({ index }) => !listsZone(stopped, index));
  const untouched = (list) => list.filter((old) => !listsSetting(settings, old));
  return {
    ...guard,
    heating: others(guard.heating),
    heldOff: [...others(guard.heldOff), ...stopped.map(({ index }) => ({ index, since: now }))],
    putBack: untouched(guard.putBack),
    byHand: guard.heating.length ? [...untouched(guard.byHand), ...settings] : [],
  };
}
