export const raisedLast = (a, b) => Date.parse(b.raisedAt) - Date.parse(a.raisedAt);

export const placeOf = (alarm, systemName) =>
  alarm.zoneName ? `${systemName} · ${alarm.zoneName}` : systemName;

export const worstOf = (alarms) => alarms.find((alarm) => alarm.severity === 'fault') ?? alarms[0];

export const SEVERITY_LOOKS = {
  fault: { icon: 'alert-octagon', tone: 'fault', fill: 'faultFill', name: 'Fault' },
  warning: { icon: 'alert', tone: 'warning', fill: 'warningFill', name: 'Warning' },
};
