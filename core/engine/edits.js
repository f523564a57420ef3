import { Refusal, found } from '../refusal.js';
import { bySlotOrder } from '../schedule.js';
import { findNextEdge, oweSchedule } from './owed.js';
import { outletById, zoneById } from '../system.js';

/** With a new `timeZone`, the host's `offsetAt` must already be that zone's. */
export function editSystem(context, { name, timeZone }) {
  const { system } = context;
  system.name = name ?? system.name;
  if (timeZone === undefined || timeZone === system.timeZone) return;
  system.timeZone = timeZone;
  for (const zone of system.zones) {
    findNextEdge(context, zone);
    if (zone.overrideUntil !== null) zone.overrideUntil = zone.timerUntil ?? zone.edgeAt;
    oweSchedule(context, zone);
  }
}

export function renameZone({ system }, { zoneId, name }) {
  zoneById(system, zoneId).name = name;
}

export function renameOutlet({ system }, { outletId, name }) {
  const holds = (zone) => zone.outlets.some(({ id }) => id === outletId);
  const zone = found(system.zones.find(holds), 'Outlet');
  const outlet = outletById(zone, outletId);
  zone.outletNames = { ...zone.outletNames, [outlet.index]: name };
  zone.outlets = zone.outlets.map((each) => (each === outlet ? { ...outlet, name } : each));
}

export function saveSchedule(context, { zoneId, enabled, slots, version }) {
  const zone = zoneById(context.system, zoneId);
  const before = zone.schedule;
  if (version !== undefined && version !== before.version) {
    throw new Refusal(
      'stale_version',
      'The schedule was changed elsewhere. Check it and save again',
    );
  }
  const deletesLastSlot = before.enabled && slots.length === 0;
  if (enabled && slots.length === 0 && !deletesLastSlot) {
    throw new Refusal('invalid', 'Add a time slot first');
  }
  zone.schedule = {
    enabled: enabled && !deletesLastSlot,
    slots: [...slots].sort(bySlotOrder),
    version: before.version + 1,
  };
  zone.overrideUntil = zone.schedule.enabled ? zone.timerUntil : null;
  if (zone.owed?.source === 'schedule') zone.owed = null;
  findNextEdge(context, zone);
  oweSchedule(context, zone);
}
