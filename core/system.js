import { found } from './refusal.js';

export const blankSystem = ({ id, ownerId, serial, name, timeZone }, now) => ({
  id,
  ownerId,
  serial,
  name,
  timeZone,
  revision: 0,
  link: {
    boot: null,
    pastBoots: [],
    seq: 0,
    uptimeMs: 0,
    seenAt: now,
    watchedMs: 0,
    sampledAt: null,
    timeouts: 0,
    unanswered: 0,
  },
  faults: [],
  zones: [],
  presets: [],
  commands: [],
  lapsed: [],
  alarms: [],
  lastAlarmAt: 0,
});

export const zoneById = (system, zoneId) =>
  found(
    system.zones.find((zone) => zone.id === zoneId && !zone.retired),
    'Zone',
  );

export const zoneByIndex = (system, index) => system.zones.find((zone) => zone.index === index);

export const outletById = (zone, outletId) =>
  found(
    zone.outlets.find((outlet) => outlet.id === outletId),
    'Outlet',
  );
