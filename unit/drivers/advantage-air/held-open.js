import { isOpen } from './zone.js';

// The equipment keeps its reference zone (MyZone) open while any other zone is, and opens a constant
// zone when too few others are. The fact `unasked` lists the zones that are open for no other reason.

export const isReference = ({ info }, zone) => zone.id === info.myZone && isOpen(zone);

export const isUnasked = (memory, zone) => memory.facts.unasked?.includes(zone.id) ?? false;

const constantsOf = ({ info }) => [info.constant1, info.constant2, info.constant3].filter(Boolean);

/** Whether the ducts need this zone open, with that many others open. */
export const ductsNeed = (system, zone, othersOpen) =>
  constantsOf(system).includes(zone.id) && othersOpen < constantsOf(system).length;

/** Only a constant zone that opens just when the ducts need it is taken for the controller's doing. */
export function noteUnasked(system, memory) {
  const open = system.allZones.filter(isOpen);
  const wasClosed = (zone) => memory.facts.closedConstants?.includes(zone.id);
  const unasked = open.filter(
    (zone) =>
      isUnasked(memory, zone) || (wasClosed(zone) && ductsNeed(system, zone, open.length - 1)),
  );
  memory.keep({
    unasked: unasked.map(({ id }) => id),
    closedConstants: constantsOf(system).filter((id) => !open.some((zone) => zone.id === id)),
  });
}

export const isHeldOpen = (system, zone, memory) =>
  isUnasked(memory, zone) ||
  (isReference(system, zone) && system.zones.some((other) => other !== zone && isOpen(other)));
