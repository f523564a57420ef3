import { BLANK_PLAN } from './plan/plan.js';
import { found } from './refusal.js';

/** @returns {import('./shapes.js').System} */
export const blankSystem = ({ id, ownerId, serial, name, timeZone, frostGuard = null }, now) => ({
  id,
  ownerId,
  serial,
  name,
  timeZone,
  frostGuard,
  revision: 0,
  link: {
    boot: null,
    pastBoots: [],
    seq: 0,
    uptimeMs: 0,
    seenAt: now,
    slowSince: null,
    clockId: null,
    clockStepMs: 0,
    clockSinceMs: 0,
    keeper: null,
    watchedMs: 0,
    sampledAt: null,
    timeouts: 0,
    unanswered: 0,
  },
  faults: [],
  zones: [],
  presets: [],
  commands: [],
  timedOut: [],
  plan: BLANK_PLAN,
  retries: [],
  guard: null,
  restartChanges: [],
  activityCount: 0,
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

function isEqual(a, b) {
  if (a === b) return true;
  if (typeof a !== 'object' || typeof b !== 'object' || a === null || b === null) return false;
  for (const key in a) if (!isEqual(a[key], b[key])) return false;
  for (const key in b) if (a[key] === undefined && b[key] !== undefined) return false;
  return true;
}

/** `next`, or `known` itself if they are equal: a host stores only the values that were replaced. */
export const keptIfEqual = (known, next) => (isEqual(known, next) ? known : next);
