import { PLAN_TIMEOUT } from '../limits.js';

export const reportTopic = (serial) => `units/${serial}/report`;

export const commandTopic = (serial) => `units/${serial}/command`;

export const reportRequest = (id) => ({ v: 1, id, set: {} });

export const asksOnlyForReport = (command) =>
  Object.keys(command.set).length === 0 && !command.plan;

/** The answer to a report of a unit that belongs to no system, if it still holds a plan; else null. */
export function planRemoval({ plan, boot, uptimeMs }, id) {
  if (!plan?.id) return null;
  return { v: 1, id, boot, notAfterUptimeMs: uptimeMs + PLAN_TIMEOUT, set: {}, plan: { id: null } };
}

/** Why a unit must not carry out this command now, or null. */
export function staleReason(command, { boot, uptimeMs }) {
  if (asksOnlyForReport(command)) return null;
  if (command.boot !== boot) return 'The unit has just restarted. Try again';
  return uptimeMs <= command.notAfterUptimeMs ? null : 'The command reached the unit too late';
}
