import { isActive } from '../alarms/lifecycle.js';
import { connectionOf } from '../connection.js';
import { SYSTEM_SETTINGS, ZONE_SETTINGS, pick } from '../settings.js';
import { isoLocal, isoUtc } from '../time.js';
import { alarmFacts, newestFirst } from './alarm.js';
import { systemPlanView, zonePlanView } from './plan.js';

const zoneView = (system, zone, host) => ({
  id: zone.id,
  systemId: system.id,
  index: zone.index,
  name: zone.name,
  reported: zone.reported,
  ...pick(zone, ZONE_SETTINGS),
  ambientC: zone.ambientC,
  targetRange: zone.targetRange,
  demand: zone.demand,
  spill: zone.spill,
  heldOpen: zone.heldOpen,
  ...zonePlanView(system, zone, host),
  outlets: zone.outlets.map((outlet) => ({ zoneId: zone.id, ...outlet })),
});

/** A system as the API shows it. */
export function stateView(system, host) {
  const { now, offsetAt } = host;
  const alarms = system.alarms.filter(isActive).sort(newestFirst);
  return {
    id: system.id,
    ownerId: system.ownerId,
    serial: system.serial,
    name: system.name,
    timeZone: system.timeZone,
    type: system.type,
    supportsModeControl: system.supportsModeControl,
    hasFancoil: system.hasFancoil,
    modes: system.modes,
    ...pick(system, SYSTEM_SETTINGS),
    resting: system.resting,
    connection: connectionOf(system.faults, system.link.seenAt, now),
    lastSeenAt: isoLocal(system.link.seenAt, offsetAt),
    faults: system.faults,
    activeAlarms: alarms.length,
    alarms: alarms.map((alarm) => alarmFacts(alarm, system, offsetAt)),
    lastAlarmAt: isoUtc(system.lastAlarmAt || null),
    activityCount: system.activityCount,
    ...systemPlanView(system, host),
    presets: system.presets,
    revision: system.revision,
    serverTime: isoUtc(now),
    zones: system.zones.filter((zone) => !zone.retired).map((zone) => zoneView(system, zone, host)),
  };
}

/** An open command from `system.commands`, or a finished one from `effects.commands`. */
export const commandView = (command) => ({
  id: command.id,
  systemId: command.systemId,
  kind: command.kind,
  payload: command.payload,
  source: command.source,
  status: command.status,
  createdAt: isoUtc(command.createdAt),
  revision: command.revision,
  reason: command.reason,
});
