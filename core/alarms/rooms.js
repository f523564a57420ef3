import { callOf, isHeated } from '../air.js';
import { clear, clearDetection, isActive, raiseDetection } from './lifecycle.js';
import { frost, overheating } from './rules/extremes.js';
import { noReading } from './rules/no-reading.js';
import { notResponding } from './rules/not-responding.js';
import { stuckSensor } from './rules/stuck-sensor.js';
import { suddenDrop } from './rules/sudden-drop.js';

/**
 * A rule is `(memory, room) => ({memory, alarm})`. Its memory is its own, stored with the zone, and
 * undefined at first. `alarm` is the evidence to raise it, false to clear it, or absent to leave it.
 * With `worse: true` too, an alarm that is already active gives way to a new one.
 */
const RULES = Object.entries({
  Z01: noReading,
  Z02: stuckSensor,
  Z03: notResponding,
  Z04: suddenDrop,
  Z05: frost,
  Z06: overheating,
});

function watchRoom(context, zone, elapsed) {
  const { system, offsetAt } = context;
  const room = {
    ambientC: zone.ambientC,
    targetC: zone.targetC,
    call: callOf(system, zone),
    heated: isHeated(system, zone),
    lastGood: { ambientC: zone.watch.goodC, at: zone.watch.goodAt },
    onFloor: system.type !== 'ducted',
    elapsed,
    now: context.now,
    offsetAt,
  };
  for (const [code, rule] of RULES) {
    const { memory, alarm, worse } = rule(zone.watch[code], room);
    zone.watch[code] = memory;
    if (alarm) raiseDetection(context, code, zone.id, alarm, worse);
    else if (alarm === false) clearDetection(context, code, zone.id);
  }
}

function retireRoom(context, zone) {
  zone.watch = {};
  for (const alarm of context.system.alarms) {
    if (alarm.zoneId === zone.id && alarm.origin === 'server' && isActive(alarm)) {
      clear(context, alarm);
    }
  }
}

/** Runs on each report. `elapsed` leaves out time in which the unit could not be heard. */
export function watchRooms(context, elapsed) {
  for (const zone of context.system.zones) {
    if (zone.retired) retireRoom(context, zone);
    else watchRoom(context, zone, elapsed);
  }
}
