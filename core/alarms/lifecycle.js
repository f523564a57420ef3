import { MAX_FAULTS } from '../limits.js';
import { MINUTE } from '../time.js';
import { DETECTED_CODES, isCycling, isUrgent } from './catalogue.js';
import { THRESHOLDS } from './thresholds.js';

// A system holds its active alarms and those that could still reopen. The host keeps the history.

const MAX_REOPENABLE = 2 * MAX_FAULTS;

export const isActive = (alarm) => alarm.clearedAt === null;

export const sameCause = (a, b) =>
  a.code === b.code && a.zoneId === b.zoneId && a.origin === b.origin;

function keep(system, alarm) {
  system.alarms = [...system.alarms.filter((other) => !sameCause(other, alarm)), alarm];
}

function record({ system, effects }, alarm) {
  keep(system, alarm);
  effects.alarms = [...effects.alarms.filter(({ id }) => id !== alarm.id), alarm];
}

/** Fresh evidence is no news. The system shows it, and the history gets it when the alarm ends. */
function updateEvidence(system, alarm, evidence) {
  if (JSON.stringify(evidence) !== JSON.stringify(alarm.evidence)) {
    keep(system, { ...alarm, evidence });
  }
}

// A time far ahead was stamped by a wrong clock, and must not keep an alarm's return quiet.
const endedLately = (alarm, now) =>
  Math.abs(now - alarm.clearedAt) <=
  (isCycling(alarm) ? THRESHOLDS.reopenCyclingWithin : THRESHOLDS.reopenWithin);

export const canReopen = (alarm, now) =>
  endedLately(alarm, now) && (isCycling(alarm) || !(isUrgent(alarm) && alarm.acknowledged));

/** Now, or just after: history is paged by time, so no two alarms of a system share one. */
function unusedTime({ system, now }) {
  const taken = system.alarms.map(({ raisedAt }) => raisedAt).filter((at) => at < now + MINUTE);
  return Math.max(now, ...taken.map((at) => at + 1));
}

function open(context, cause) {
  const { system, now } = context;
  // Phones know by this which alarms they have seen, so it rises even when the clock goes back.
  system.lastAlarmAt = Math.max(now, system.lastAlarmAt + 1);
  record(context, {
    id: context.newId(),
    systemId: system.id,
    ...cause,
    zoneName: system.zones.find(({ id }) => id === cause.zoneId)?.name ?? null,
    sequence: system.lastAlarmAt,
    raisedAt: unusedTime(context),
    clearedAt: null,
    acknowledged: false,
  });
}

/**
 * `cause` is `{origin, code, zoneId, severity, evidence}`. An alarm that is active, or ended just
 * now, takes the evidence quietly, unless the cause is `news` or has another severity.
 */
export function raise(context, cause, news = false) {
  const known = context.system.alarms.find((alarm) => sameCause(alarm, cause));
  const continues = known?.severity === cause.severity && !news;
  if (continues && isActive(known)) updateEvidence(context.system, known, cause.evidence);
  else if (continues && canReopen(known, context.now)) {
    record(context, { ...known, evidence: cause.evidence, clearedAt: null });
  } else {
    if (known && isActive(known)) clear(context, known);
    open(context, cause);
  }
}

export function clear(context, alarm) {
  record(context, { ...alarm, clearedAt: Math.max(context.now, alarm.raisedAt) });
}

/** The system's alarm of one of our own codes: active, or ended lately. */
export const knownDetection = (system, code, zoneId = null) =>
  system.alarms.find((alarm) => sameCause(alarm, { origin: 'server', code, zoneId }));

export function activeDetection(system, code, zoneId = null) {
  const alarm = knownDetection(system, code, zoneId);
  return alarm && isActive(alarm) ? alarm : undefined;
}

/** Adds `worstC` to evidence that has a reading. With the reading lost, the last one stands. */
function withWorst(evidence, earlier, worstOf) {
  const ambientC = evidence.ambientC ?? earlier?.ambientC ?? null;
  const soFarC = earlier?.worstC ?? earlier?.ambientC ?? ambientC;
  return { ...evidence, ambientC, worstC: ambientC === null ? null : worstOf(soFarC, ambientC) };
}

export function raiseDetection(context, code, zoneId, facts, news) {
  const { severity, worst, cycling } = DETECTED_CODES[code];
  const known = knownDetection(context.system, code, zoneId);
  const earlier =
    known && (isActive(known) || canReopen(known, context.now)) ? known.evidence : null;
  const evidence = worst ? withWorst(facts, earlier, worst(facts)) : { ...facts };
  if (cycling) evidence.times = (earlier?.times ?? 0) + (earlier && isActive(known) ? 0 : 1);
  raise(context, { origin: 'server', code, zoneId, severity, evidence }, news);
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
  if (system.alarms.every(isActive)) return;
  const reopenable = system.alarms.filter((alarm) => !isActive(alarm) && endedLately(alarm, now));
  const kept = [...reopenable.slice(-MAX_REOPENABLE), ...system.alarms.filter(isActive)];
  if (kept.length < system.alarms.length) system.alarms = kept;
}
