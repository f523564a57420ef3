import { refuseUnless } from '../../controller/errors.js';
import { nameOf, zoneAt } from '../../controller/settings.js';
import { NOT_IDLING, idleOf, idling } from '../../controller/standstill.js';
import { ductsNeed, isReference, isUnasked } from './held-open.js';
import { isOpen, isStopped } from './zone.js';

// This equipment must not run with every zone shut, so for "all zones off" we stop it, leave its
// dampers alone, and remember that the owner's power switch did not move.

const stateOf = (power) => (power ? 'on' : 'off');

function checkMayClose(zone, othersOn, system, memory) {
  refuseUnless(
    !isReference(system, zone),
    `${nameOf(zone)} is the reference zone (MyZone), which stays open while any other zone is on`,
  );
  refuseUnless(
    !(isUnasked(memory, zone) && ductsNeed(system, zone, othersOn)),
    `${nameOf(zone)} is a constant zone, which stays open while too few others are on`,
  );
}

/**
 * Works out power and zone switches together, since the last zone stops the unit and the first
 * starts it. Gives the unit's `state`, a map of zones to open or close, the `power` that should
 * then be read, and facts to remember `before` or `after` the write.
 */
export function switchesFor({ power: askedPower, zones: changes }, system, memory) {
  const idle = idleOf(isStopped(system), memory);
  const power = askedPower ?? idle?.power ?? system.info.state === 'on';
  const asked = new Map(
    changes
      .filter(({ on }) => on !== undefined)
      .map(({ index, on }) => [zoneAt(system, index), on]),
  );
  if (!asked.size && askedPower === undefined) return { dampers: asked };

  const staysOn = (zone) => asked.get(zone) ?? (isOpen(zone) && !idle && !isUnasked(memory, zone));
  const countOn = system.zones.filter(staysOn).length;
  if ((idle || asked.size) && countOn === 0) {
    return { state: 'off', dampers: new Map(), power, before: { ...idling(power), unasked: [] } };
  }

  for (const [zone, on] of asked) if (!on) checkMayClose(zone, countOn, system, memory);
  const woken = idle ? system.zones.filter(isOpen) : [];
  const leftOpen = woken.filter((zone) => !isReference(system, zone));
  const unasked = system.zones
    .filter(
      (zone) => isUnasked(memory, zone) || (woken.includes(zone) && isReference(system, zone)),
    )
    .filter((zone) => !asked.has(zone));
  return {
    state: idle || askedPower !== undefined ? stateOf(power) : undefined,
    dampers: new Map([...leftOpen.map((zone) => [zone, false]), ...asked]),
    power: idle ? power : askedPower,
    after: { ...NOT_IDLING, unasked: unasked.map(({ id }) => id) },
  };
}
