import {
  SOURCE_NAMES,
  describeActivity,
  describeAlarm,
  formatTemperature,
} from '@hvac-zone-control/core';
import { placeOf } from './alarmText';
import { atHome } from './timeText';

const RECENT_READINGS = 12;
const RECENT_ACTIVITY = 10;

const stamp = (isoTime) => atHome(isoTime).format('YYYY-MM-DD HH:mm');

const readingText = ({ ambientC, targetC }, tempUnit) =>
  [
    ambientC === null ? 'no reading' : formatTemperature(ambientC, tempUnit),
    targetC !== null && `target ${formatTemperature(targetC, tempUnit)}`,
  ]
    .filter(Boolean)
    .join(', ');

function activityText(entry, tempUnit) {
  const outcome = entry.reason ? ` (failed: ${entry.reason})` : '';
  return `${stamp(entry.at)} ${SOURCE_NAMES[entry.source]}: ${describeActivity(entry, tempUnit).join('; ')}${outcome}`;
}

const section = (title, lines) => (lines.length ? ['', title, ...lines] : []);

/** Plain text for an installer. `history` is the alarmed zone's, or else `historyOf`'s. */
export function installerReport(
  { alarm, system, historyOf, history = [], activity = [] },
  tempUnit,
) {
  const { title, message, nextStep } = describeAlarm(alarm, tempUnit);
  const readings = history.filter((point) => point.ambientC !== null).slice(-RECENT_READINGS);
  return [
    `${alarm.code} ${title}`,
    `Place: ${placeOf(alarm, system.name)}`,
    `Unit serial: ${system.serial} (${system.type})`,
    `Raised: ${stamp(alarm.raisedAt)} (${system.timeZone})`,
    alarm.clearedAt ? `Cleared: ${stamp(alarm.clearedAt)}` : 'Still active',
    message,
    `Next step: ${nextStep}`,
    ...section(`Last report, ${stamp(system.lastSeenAt)}`, [
      `Power ${system.power ? 'on' : 'off'}, mode ${system.mode ?? 'not reported'}`,
      ...system.zones.map(
        (zone) => `${zone.name}: ${zone.on ? 'on' : 'off'}, ${readingText(zone, tempUnit)}`,
      ),
    ]),
    ...section(
      `Recent readings, ${historyOf?.name}`,
      readings.map((point) => `${stamp(point.at)} ${readingText(point, tempUnit)}`),
    ),
    ...section(
      'Recent activity',
      activity.slice(0, RECENT_ACTIVITY).map((entry) => activityText(entry, tempUnit)),
    ),
  ].join('\n');
}
