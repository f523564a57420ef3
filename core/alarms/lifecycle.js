import { MAX_FAULTS } from '../limits.js';
import { DETECTED_CODES } from './catalogue.js';
import { THRESHOLDS } from './thresholds.js';

// A system holds its active alarms and those that could still reopen. The host keeps the history.

const MAX_REOPENABLE = 2 * MAX_FAULTS;

export const isActive = (alarm) => alarm.clearedAt === null;

export const sameCause = (a, b) =>
  a.code === b.code && a.zoneId === b.zoneId && a.origin === b.origin;

function record({ system, effects }, alarm) {
  system.alarms = [...system.alarms.filter((other) => !sameCause(other, alarm)), alarm];
  effects.alarms = [...effects.alarms.filter(({ id }) => id !== alarm.id), alarm];
}

const canReopen = (alarm, now) =>
  now - alarm.clearedAt <= THRESHOLDS.reopenWithin &&
  !(alarm.severity === 'fault' && alarm.acknowledged);

/** `cause` is `{origin, code, zoneId, severity, evidence}`. While active, only `worse` is news. */
export function raise(context, cause, worse = false) {
  const { system, now } = context;
  const known = system.alarms.find((alarm) => sameCause(alarm, cause));
  if (known && isActive(known) && known.severity === cause.severity && !worse) return;
  if (known && isActive(known)) clear(context, known);
  else if (known?.severity === cause.severity && canReopen(known, now)) {
    record(context, { ...known, evidence: cause.evidence, clearedAt: null });
    return;
  }
  // No two alarms of a system share a time, so a time says exactly which ones a phone has seen.
  system.lastAlarmAt = Math.max(now, system.lastAlarmAt + 1);
  record(context, {
    id: context.newId(),
    systemId: system.id,
    ...cause,
    zoneName: system.zones.find(({ id }) => id === cause.zoneId)?.name ?? null,
    raisedAt: system.lastAlarmAt,
    clearedAt: null,
    acknowledged: false,
  });
}

export function clear(context, alarm) {
  record(context, { ...alarm, clearedAt: Math.max(context.now, alarm.raisedAt) });
}

export const activeDetection = (system, code, zoneId = null) =>
  system.alarms.find(
    (alarm) => isActive(alarm) && sameCause(alarm, { origin: 'server', code, zoneId }),
  );

export function raiseDetection(context, code, zoneId, evidence, worse) {
  const { severity } = DETECTED_CODES[code];
  raise(context, { origin: 'server', code, zoneId, severity, evidence }, worse);
}

export function clearDetection(context, code, zoneId = null) {
  const alarm = activeDetection(context.system, code, zoneId);
  if (alarm) clear(context, alarm);
}

/** Acknowledges one stored `alarm`, or with none every active one. Returns them as they now are. */
export function acknowledge(context, { alarm: stored }) {
  const { system, effects } = context;
  const chosen = stored
    ? [system.alarms.find(({ id }) => id === stored.id) ?? stored]
    : system.alarms.filter(isActive);
  const acknowledged = chosen.map((alarm) => ({ ...alarm, acknowledged: true }));
  system.alarms = system.alarms.map(
    (alarm) => acknowledged.find(({ id }) => id === alarm.id) ?? alarm,
  );
  effects.alarms.push(...acknowledged);
  return acknowledged;
}

export function forgetCleared({ system, now }) {
  const reopenable = system.alarms.filter(
    (alarm) => !isActive(alarm) && now - alarm.clearedAt <= THRESHOLDS.reopenWithin,
  );
  system.alarms = [...reopenable.slice(-MAX_REOPENABLE), ...system.alarms.filter(isActive)];
}
