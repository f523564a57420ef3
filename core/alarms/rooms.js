import { DETECTED_CODES } from './catalogue.js';
import { clear, isActive, raiseDetection } from './lifecycle.js';
import { roomOf } from './room.js';
import { frost, overheating } from './rules/extremes.js';
import { noReading } from './rules/no-reading.js';
import { notResponding } from './rules/not-responding.js';
import { stuckOpen } from './rules/stuck-open.js';
import { stuckSensor } from './rules/stuck-sensor.js';
import { suddenDrop } from './rules/sudden-drop.js';
import { followRun } from './runs.js';
import { THRESHOLDS } from './thresholds.js';

/**
 * A rule is `(memory, room, evidence) => ({memory, alarm})`. Its memory is its own, stored with the
 * zone, and undefined at first. `evidence` is that of its alarm, if active. `alarm` is the evidence
 * to raise it, false to clear it, or absent to leave it. With `worse: true` too, an alarm that is
 * already active gives way to a new one.
 */
const RULES = [
  { code: 'Z01', rule: noReading },
  { code: 'Z02', rule: stuckSensor },
  { code: 'Z03', rule: notResponding },
  { code: 'Z04', rule: suddenDrop },
  { code: 'Z05', rule: frost },
  { code: 'Z06', rule: overheating },
  { code: 'Z07', rule: stuckOpen },
];

const activeIn = ({ alarms }, zone) =>
  alarms.filter(
    (alarm) => alarm.zoneId === zone.id && alarm.origin === 'server' && isActive(alarm),
  );

function watchRoom(context, zone, elapsed) {
  const { system } = context;
  const { watch, ambientC } = zone;
  const alarms = activeIn(system, zone);
  const room = roomOf(context, zone, elapsed);
  const alarmed = alarms.some(({ code }) => code === 'Z03');
  room.shortfall = followRun(zone, room, system.zones, alarmed);
  for (const { code, rule } of RULES) {
    const active = alarms.find((alarm) => alarm.code === code);
    const { memory, alarm, worse } = rule(watch[code], room, active?.evidence);
    if (memory !== watch[code]) watch[code] = memory;
    if (alarm) raiseDetection(context, code, zone.id, alarm, worse);
    else if (active && alarm === false) clear(context, active);
    else if (active && DETECTED_CODES[code].worst) {
      raiseDetection(context, code, zone.id, { ...active.evidence, ambientC });
    }
  }
}

/** A room that froze and then vanished is no safer for it, so its fault stays for some weeks. */
function retireRoom(context, zone) {
  const { system } = context;
  const longGone = system.link.watchedMs - zone.reportedMs >= THRESHOLDS.keepForMissingZone;
  zone.watch = {};
  for (const alarm of activeIn(system, zone)) {
    if (alarm.severity !== 'fault' || longGone) clear(context, alarm);
  }
}

/** Runs on each report. `elapsed` leaves out time in which the unit could not be heard. */
export function watchRooms(context, elapsed) {
  for (const zone of context.system.zones) {
    if (zone.retired) retireRoom(context, zone);
    else watchRoom(context, zone, elapsed);
  }
}
