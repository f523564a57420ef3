import {
  SOURCE_NAMES,
  capitalised,
  describeActivity,
  formatTemperature,
} from '@hvac-zone-control/core';
import { placeOfEntry, timesOfEntry } from './alarmText';
import { atHome } from './timeText';

const stamp = (isoTime) => atHome(isoTime).format('YYYY-MM-DD HH:mm');

const listed = (parts) => parts.filter(Boolean).join(', ');

const section = (title, lines) => (lines.length ? ['', title, ...lines] : []);

function zoneText({ ambientC, targetC, call, outputs }, tempUnit) {
  const outlets = outputs.filter((output) => output !== null).map((output) => `${output}%`);
  return listed([
    ambientC === null ? 'no reading' : formatTemperature(ambientC, tempUnit),
    targetC === null ? 'no target' : `target ${formatTemperature(targetC, tempUnit)}`,
    call && `${call} demand`,
    outlets.length > 0 && `outlets ${outlets.join(' ')}`,
  ]);
}

function systemSection(sample, tempUnit) {
  if (!sample) return ['', 'No readings of that time are kept.'];
  const { at, power, mode, fancoilSpeed, zones } = sample;
  const settings = listed([
    power !== null && `power ${power ? 'on' : 'off'}`,
    mode && `mode ${mode}`,
    fancoilSpeed && `fan ${fancoilSpeed}`,
  ]);
  return section(`The system at ${stamp(at)}`, [
    ...(settings ? [capitalised(settings)] : []),
    ...zones.map((zone) => `${zone.zoneName}: ${zoneText(zone, tempUnit)}`),
  ]);
}

const zoneSection = ({ zoneId, zoneName }, samples, tempUnit) =>
  section(
    `Readings of that time, ${zoneName}`,
    samples.flatMap(({ at, zones }) =>
      zones
        .filter((zone) => zone.zoneId === zoneId)
        .map((zone) => `${stamp(at)} ${zoneText(zone, tempUnit)}`),
    ),
  );

const otherAlarmText = ({ code, title, zoneName, raisedAt, clearedAt }) =>
  listed([
    `${stamp(raisedAt)} ${code} ${title}`,
    zoneName,
    clearedAt ? `until ${stamp(clearedAt)}` : 'still active',
  ]);

// Who made a change is left out: the report leaves the household.
function activityText(entry, tempUnit) {
  const outcome = entry.reason ? ` (failed: ${entry.reason})` : '';
  return `${stamp(entry.at)} ${SOURCE_NAMES[entry.source]}: ${describeActivity(entry, tempUnit).join('; ')}${outcome}`;
}

function surroundings(entry, { alarm, others, samples, activity }, tempUnit) {
  const before = samples.filter(({ at }) => Date.parse(at) <= Date.parse(alarm.raisedAt));
  const outsideEntry = others.filter(({ id }) => !entry.alarms.some((own) => own.id === id));
  return [
    ...section('Other alarms of that time', outsideEntry.map(otherAlarmText)),
    ...systemSection(before.pop() ?? samples[0], tempUnit),
    ...entry.alarms.flatMap((each) => zoneSection(each, samples, tempUnit)),
    ...section(
      'Activity before it',
      activity.map((each) => activityText(each, tempUnit)),
    ),
  ];
}

/** Plain text for an installer about an entry of Alarms. `report` is the server's, if it was loaded. */
export function installerReport({ entry, system, report }, tempUnit) {
  const { raisedAt, clearedAt } = timesOfEntry(entry);
  return [
    `${entry.code} ${entry.title}`,
    `Place: ${placeOfEntry(entry, system.name)}`,
    `Unit serial: ${system.serial} (${system.type})`,
    `Raised: ${stamp(raisedAt)} (${system.timeZone})`,
    clearedAt ? `Cleared: ${stamp(clearedAt)}` : 'Still active',
    entry.message,
    `Next step: ${entry.nextStep}`,
    ...(report ? surroundings(entry, report, tempUnit) : []),
  ].join('\n');
}
