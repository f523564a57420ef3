import { OFFLINE_AFTER } from './limits.js';

// A time far ahead came from a wrong clock, and says nothing of the unit.
export const isOffline = (lastSeenAt, now) => Math.abs(now - lastSeenAt) > OFFLINE_AFTER;

const hasUnitFault = (faults) => faults.some((fault) => fault.severity === 'fault');

export function connectionOf(faults, lastSeenAt, now) {
  if (isOffline(lastSeenAt, now)) return 'offline';
  return hasUnitFault(faults) ? 'fault' : 'online';
}
