import { groupAlarms } from '@hvac-zone-control/core';

const MOST_SEPARATE_NOTICES = 3;

function noticeOf({ id, systemId, title, code, zones, message, severity, alarms }) {
  const [{ systemName, clearedAt }] = alarms;
  const place = zones ? `${systemName} · ${zones}` : systemName;
  return {
    title: `${title} (${code})`,
    body: `${place}: ${message}${clearedAt ? ' It has since cleared.' : ''}`,
    severity,
    data: { alarmId: id, systemId },
  };
}

const summaryOf = (groups, alarms) => ({
  title: `${groups.length} new alarms`,
  body: `At ${[...new Set(alarms.map(({ systemName }) => systemName))].join(', ')}.`,
  severity: alarms.some(({ severity }) => severity === 'fault') ? 'fault' : 'warning',
  data: {},
});

/** What this phone says of new `alarms`, each of which has its `systemName`. */
export function localNotices(alarms, tempUnit) {
  const groups = groupAlarms(alarms, tempUnit);
  return groups.length > MOST_SEPARATE_NOTICES ? [summaryOf(groups, alarms)] : groups.map(noticeOf);
}
