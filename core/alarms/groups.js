import { describeAlarm, isUrgent } from './catalogue.js';
import { listOf } from './codes/phrases.js';
import { isActive } from './lifecycle.js';

// Times are instants in the engine and ISO text in the API.
const beganBeforeEndOf = (a, b) => new Date(a.raisedAt) <= new Date(b.clearedAt);

function happenedTogether(a, b) {
  if (isActive(a) || isActive(b)) return isActive(a) && isActive(b);
  return beganBeforeEndOf(a, b) && beganBeforeEndOf(b, a);
}

// `call` keeps a room that does not warm apart from one that does not cool.
const inAnotherZone = (a, b) =>
  a.systemId === b.systemId &&
  a.code === b.code &&
  a.origin === b.origin &&
  a.evidence.call === b.evidence.call &&
  a.zoneId !== null &&
  b.zoneId !== null &&
  a.zoneId !== b.zoneId;

const belongsIn = (group, alarm) =>
  group.every((other) => inAnotherZone(alarm, other)) &&
  group.some((other) => happenedTogether(alarm, other));

function describeGroup(group, tempUnit) {
  const alarms = group.map((alarm) => ({ ...alarm, ...describeAlarm(alarm, tempUnit) }));
  const { id, systemId, origin, code, severity, title, message, nextStep } =
    alarms.find((alarm) => alarm.severity === 'fault') ?? alarms[0];
  const zoneNames = alarms.map((alarm) => alarm.zoneName).filter(Boolean);
  return {
    id,
    systemId,
    origin,
    code,
    severity,
    urgent: alarms.some(isUrgent),
    acknowledged: alarms.every((alarm) => alarm.acknowledged),
    title,
    zoneNames,
    zones: listOf(zoneNames),
    message: alarms.every((alarm) => alarm.message === message)
      ? message
      : alarms.map((alarm) => `${alarm.zoneName}: ${alarm.message}`).join('\n'),
    nextStep,
    alarms,
  };
}

/**
 * One entry, with its words, for the same code in several zones of a system. Active alarms go
 * together, and so do ended ones whose times overlapped. Entries keep the order of `alarms`.
 */
export function groupAlarms(alarms, tempUnit) {
  const groups = [];
  for (const alarm of alarms) {
    const group = groups.find((each) => belongsIn(each, alarm));
    if (group) group.push(alarm);
    else groups.push([alarm]);
  }
  return groups.map((group) => describeGroup(group, tempUnit));
}
