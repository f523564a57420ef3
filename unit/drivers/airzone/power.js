import { NOT_IDLING, idleOf, idling, watchIdle } from '../../controller/standstill.js';

// With no Stop mode, power off switches the zones off. Their switches are then held in the fact
// `wereOn`, so that neither a slot nor a tap starts the equipment before power on.

const isStopped = ({ zones }) => !zones.some(({ raw }) => raw.on);

export const isPoweredOff = (system, memory) => idleOf(isStopped(system), memory) !== null;

export function watchPower(system, memory) {
  watchIdle(isStopped(system), memory);
  if (!memory.facts.idle && !isStopped(system)) memory.keep({ wereOn: [] });
}

/** The zones' `changes` to write for a `set`, and facts to remember `before` and `after` that. */
export function powerByZones({ power, zones: asked = [] }, system, memory) {
  if (power === undefined && !isPoweredOff(system, memory)) return { changes: asked };
  const askedOf = (zone) => asked.find(({ index }) => index === zone.index);
  const wasOn = (zone) =>
    isStopped(system) ? memory.facts.wereOn?.includes(zone.id) : zone.raw.on;
  const isOn = (zone) => askedOf(zone)?.on ?? Boolean(wasOn(zone));
  const changes = system.zones.map((zone) => {
    const on = Boolean(power) && isOn(zone);
    return {
      ...askedOf(zone),
      index: zone.index,
      on: on === Boolean(zone.raw.on) ? undefined : on,
    };
  });
  if (power) return { changes, after: { ...NOT_IDLING, wereOn: [] } };
  const wereOn = system.zones.filter(isOn).map(({ id }) => id);
  return { changes, before: { ...idling(false), wereOn } };
}
