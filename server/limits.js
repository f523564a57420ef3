import { DAY, HOUR, MINUTE, SECOND } from '#core';
import { ALERT_LIMITS } from './alerts/limits.js';

export const LIMITS = {
  commands: { max: 600, within: MINUTE, what: 'commands' },
  reports: { max: 50, within: SECOND },
  passwords: { max: 10, within: 15 * MINUTE, what: 'wrong passwords' },
  passwordsPerAddress: { max: 50, within: 15 * MINUTE, what: 'wrong passwords from this address' },
  invitations: { max: 10, within: 15 * MINUTE, what: 'wrong invitation codes' },
  codesPerAccount: { max: 5, within: 15 * MINUTE, what: 'wrong pairing codes' },
  codesPerSerial: {
    max: 20,
    within: DAY,
    what: 'wrong pairing codes for this unit',
    advice: 'or ask the server’s operator to run “hvac-zone-control unblock” with its serial',
  },
  accounts: { max: 30, within: HOUR, what: 'new accounts from this address' },
  sessionIdle: 90 * DAY,
  pairingWait: 5 * SECOND,
  socketGreeting: 10 * SECOND,
  socketPing: 20 * SECOND,
  socketBacklogBytes: 1024 * 1024,
  socketsPerAccount: 100,
  ...ALERT_LIMITS,
};

/** Counts in this process's memory. `take(key)` gives 0, or how long to wait if it is over. */
export function createRateLimit({ max, within }, now) {
  const windows = new Map();
  return function take(key) {
    const time = now();
    let window = windows.get(key);
    // The second test ends a window that a clock set backwards would otherwise stretch.
    if (!window || time >= window.from + within || time < window.from) {
      window = { from: time, count: 0 };
      windows.set(key, window);
    }
    window.count += 1;
    return window.count > max ? window.from + within - time : 0;
  };
}
