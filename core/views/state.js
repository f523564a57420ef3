import { isActive } from '../alarms/lifecycle.js';
import { connectionOf } from '../connection.js';
import { SYSTEM_SETTINGS, ZONE_SETTINGS, pick } from '../settings.js';
import { zoneById } from '../system.js';
import { isoLocal, isoUtc } from '../time.js';
import { alarmFacts, newestFirst } from './alarm.js';

const zoneView = (system, zone, offsetAt) => ({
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
  overrideUntil: isoLocal(zone.overrideUntil, offsetAt),
  timerUntil: isoLocal(zone.timerUntil, offsetAt),
  scheduleEnabled: zone.schedule.enabled,
  scheduleVersion: zone.schedule.version,
  outlets: zone.outlets.map((outlet) => ({ zoneId: zone.id, ...outlet })),
});

/** A system as the API shows it. */
export function stateView(system, { now, offsetAt }) {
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
    presets: system.presets,
    revision: system.revision,
    serverTime: isoUtc(now),
    zones: system.zones
      .filter((zone) => !zone.retired)
      .map((zone) => zoneView(system, zone, offsetAt)),
  };
}

export function scheduleView(system, zoneId) {
  const { enabled, slots, version } = zoneById(system, zoneId).schedule;
  const slotId = (slot) => `${zoneId}_s${slot.weekday}${slot.start.replace(':', '')}`;
  return { enabled, slots: slots.map((slot) => ({ id: slotId(slot), zoneId, ...slot })), version };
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
