import {
  SOURCE_NAMES,
  describeActivity,
  describeAlarm,
  formatTemperature,
} from '@hvac-zone-control/core';
import { placeOf } from './alarmWords';
import { atHome } from './timeWords';

const RECENT_READINGS = 12;
const RECENT_ACTIVITY = 10;

const stamp = (isoTime) => atHome(isoTime).format('YYYY-MM-DD HH:mm');

const readingText = ({ ambientC, targetC }, unit) =>
  [
    ambientC === null ? 'no reading' : formatTemperature(ambientC, unit),
    targetC !== null && `target ${formatTemperature(targetC, unit)}`,
  ]
    .filter(Boolean)
    .join(', ');

function activityText(entry, unit) {
  const outcome = entry.reason ? ` (failed: ${entry.reason})` : '';
  return `${stamp(entry.at)} ${SOURCE_NAMES[entry.source]}: ${describeActivity(entry, unit).join('; ')}${outcome}`;
}

const section = (title, lines) => (lines.length ? ['', title, ...lines] : []);

/** Plain text for an installer. `history` is the alarmed zone's, or else `historyOf`'s. */
export function installerReport({ alarm, system, historyOf, history = [], activity = [] }, unit) {
  const { title, message, nextStep } = describeAlarm(alarm, unit);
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
        (zone) => `${zone.name}: ${zone.on ? 'on' : 'off'}, ${readingText(zone, unit)}`,
      ),
    ]),
    ...section(
      `Recent readings, ${historyOf?.name}`,
      readings.map((point) => `${stamp(point.at)} ${readingText(point, unit)}`),
    ),
    ...section(
      'Recent activity',
      activity.slice(0, RECENT_ACTIVITY).map((entry) => activityText(entry, unit)),
    ),
  ].join('\n');
}
