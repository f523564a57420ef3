export const raisedLast = (a, b) => Date.parse(b.raisedAt) - Date.parse(a.raisedAt);

export const worstOf = (alarms) => alarms.find((alarm) => alarm.severity === 'fault') ?? alarms[0];

export const SEVERITY_LOOKS = {
  fault: { icon: 'alert-octagon', tone: 'fault', fill: 'faultFill', name: 'Fault' },
  warning: { icon: 'alert', tone: 'warning', fill: 'warningFill', name: 'Warning' },
};

// An entry is what core's `groupAlarms` gives: one alarm, or the same one in several zones.

export const placeOfEntry = (entry, systemName) =>
  entry.zones ? `${systemName} · ${entry.zones}` : systemName;

/** When the first of an entry's alarms was raised, and when the last one cleared. */
export function timesOfEntry({ alarms }) {
  const inOrder = (field) =>
    alarms.map((alarm) => alarm[field]).sort((a, b) => Date.parse(a) - Date.parse(b));
  return { raisedAt: inOrder('raisedAt')[0], clearedAt: inOrder('clearedAt').pop() };
}
