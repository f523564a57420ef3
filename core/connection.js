import { OFFLINE_AFTER } from './limits.js';

export const isOffline = (lastSeenAt, now) => now - lastSeenAt > OFFLINE_AFTER;

const hasUnitFault = (faults) => faults.some((fault) => fault.severity === 'fault');

export function connectionOf(faults, lastSeenAt, now) {
  if (isOffline(lastSeenAt, now)) return 'offline';
  return hasUnitFault(faults) ? 'fault' : 'online';
}
