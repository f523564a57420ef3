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
export function raise(turn, cause, worse = false) {
  const { system, now } = turn;
  const known = system.alarms.find((alarm) => sameCause(alarm, cause));
  if (known && isActive(known) && known.severity === cause.severity && !worse) return;
  if (known && isActive(known)) clear(turn, known);
  else if (known?.severity === cause.severity && canReopen(known, now)) {
    record(turn, { ...known, evidence: cause.evidence, clearedAt: null });
    return;
  }
  // No two alarms of a system share a time, so a time says exactly which ones a phone has seen.
  system.lastAlarmAt = Math.max(now, system.lastAlarmAt + 1);
  record(turn, {
    id: turn.newId(),
    systemId: system.id,
    ...cause,
    zoneName: system.zones.find(({ id }) => id === cause.zoneId)?.name ?? null,
    raisedAt: system.lastAlarmAt,
    clearedAt: null,
    acknowledged: false,
  });
}

export function clear(turn, alarm) {
  record(turn, { ...alarm, clearedAt: Math.max(turn.now, alarm.raisedAt) });
}

export const activeDetection = (system, code, zoneId = null) =>
  system.alarms.find(
    (alarm) => isActive(alarm) && sameCause(alarm, { origin: 'server', code, zoneId }),
  );

export function raiseDetection(turn, code, zoneId, evidence, worse) {
  const { severity } = DETECTED_CODES[code];
  raise(turn, { origin: 'server', code, zoneId, severity, evidence }, worse);
}

export function clearDetection(turn, code, zoneId = null) {
  const alarm = activeDetection(turn.system, code, zoneId);
  if (alarm) clear(turn, alarm);
}

/** Acknowledges one stored `alarm`, or with none every active one. Returns them as they now are. */
export function acknowledge(turn, { alarm: stored }) {
  const { system, effects } = turn;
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
