import { revisePlan } from '../plan/plan.js';
import { followTimeZone } from '../plan/schedules.js';
import { Refusal, found } from '../refusal.js';
import { outletById, zoneById } from '../system.js';

function switchFrostGuard(context, frostGuard) {
  const { system } = context;
  if (!system.link.keeper) {
    throw new Refusal(
      'unsupported',
      'This unit has no frost guard. Upgrade its program to get one',
    );
  }
  if (frostGuard === system.frostGuard) return;
  system.frostGuard = frostGuard;
  // The switch travels with the unit's copy of the plan.
  revisePlan(context, { ...system.plan });
}

/** With a new `timeZone`, the host's `offsetAt` must already be that zone's. */
export function editSystem(context, { name, timeZone, frostGuard }) {
  const { system } = context;
  system.name = name ?? system.name;
  if (frostGuard !== undefined) switchFrostGuard(context, frostGuard);
  if (timeZone === undefined || timeZone === system.timeZone) return;
  system.timeZone = timeZone;
  followTimeZone(context);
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
