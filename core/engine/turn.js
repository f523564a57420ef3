import { found } from '../refusal.js';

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

/**
 * One event's work. Rules may assign to the turn's system, its `link`, its zones and their `watch`,
 * which are copies. Everything deeper is shared with the previous system: replace it, never edit it.
 */
export const beginTurn = (system, { now, newId, offsetAt, watchingSince }) => ({
  now,
  newId,
  offsetAt,
  watchingSince,
  system: {
    ...system,
    revision: Math.max(system.revision + 1, now),
    link: { ...system.link },
    zones: system.zones.map((zone) => ({ ...zone, watch: { ...zone.watch } })),
  },
  effects: { messages: [], commands: [], alarms: [], activity: [], samples: [] },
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
