import { refuseUnless } from '../../controller/errors.js';
import { nameOf, zoneAt } from '../../controller/settings.js';
import { NOT_IDLING, idleOf, idling } from './idle.js';
import { isOpen } from './zone.js';

const stateOf = (power) => (power ? 'on' : 'off');

/**
 * Works out power and zone switches together, since the last zone stops the unit and the first
 * starts it. Gives the unit's `state`, a map of zones to open or close, the `power` that should
 * then be read, and facts to remember `before` or `after` the write.
 */
export function planSwitches({ power: askedPower, zones: changes }, system, memory) {
  const idle = idleOf(system, memory);
  const power = askedPower ?? idle?.power ?? system.info.state === 'on';
  const asked = new Map(
    changes
      .filter(({ on }) => on !== undefined)
      .map(({ index, on }) => [zoneAt(system, index), on]),
  );
  if (!asked.size && askedPower === undefined) return { dampers: asked };

  const staysOn = (zone) => asked.get(zone) ?? (isOpen(zone) && !idle);
  if ((idle || asked.size) && !system.zones.some(staysOn)) {
    return { state: 'off', dampers: new Map(), power, before: idling(power) };
  }

  const reference = system.zones.find((zone) => zone.id === system.info.myZone && isOpen(zone));
  refuseUnless(
    asked.get(reference) !== false,
    `${reference && nameOf(reference)} is the reference zone (MyZone), which stays open while any other zone is on`,
  );
  const leftOpen = idle ? system.zones.filter((zone) => isOpen(zone) && zone !== reference) : [];
  return {
    state: idle || askedPower !== undefined ? stateOf(power) : undefined,
    dampers: new Map([...leftOpen.map((zone) => [zone, false]), ...asked]),
    power: idle ? power : askedPower,
    after: NOT_IDLING,
  };
}
