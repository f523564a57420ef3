import { DAY, temperatureDigits, zoneStatus } from '@hvac-zone-control/core';
import { ZONE_STATUS } from './statusText';
import { atHome } from './timeText';

const WHY_OFF = {
  schedule: 'offBySchedule',
  away: 'offWhileAway',
  override: 'offByHand',
  null: 'offByHand',
};

/** The zone's entry in `ZONE_STATUS`, with what the plan and the frost guard have to do with it. */
export function zoneLook(system, zone) {
  const status = zoneStatus(system, zone);
  // Until a tap's state has come, the state still tells of what controlled the zone before it.
  if (zone.pending?.on !== undefined) return ZONE_STATUS[status === 'off' ? 'offByHand' : status];
  if (zone.frostGuard === 'heating' && status !== 'fault') return ZONE_STATUS.frostHeating;
  if (zone.frostGuard === 'held' && status === 'off') return ZONE_STATUS.frostHeld;
  // Whoever turns a room down for a while means it to drift there.
  if (status === 'wrongMode' && ['schedule', 'away', 'override'].includes(zone.controlledBy)) {
    return ZONE_STATUS[zone.ambientC > zone.targetC ? 'warmEnough' : 'coolEnough'];
  }
  const whyOff = status === 'off' && !zone.planFailure && WHY_OFF[zone.controlledBy];
  return ZONE_STATUS[whyOff || status];
}

const shortDegrees = (celsius, tempUnit) => `${Number(temperatureDigits(celsius, tempUnit))}°`;

function when(isoTime, now) {
  const ahead = Date.parse(isoTime) - now;
  if (ahead >= DAY) return atHome(isoTime).format(ahead < 6 * DAY ? 'ddd HH:mm' : 'D MMM');
  const clock = isoTime.slice(11, 16);
  return `at ${clock === '00:00' ? 'midnight' : clock}`;
}

/** What the plan does to the zone next, such as "21° at 06:30", on the home's clock. */
export function nextText({ zone: { next }, now, tempUnit }) {
  if (!next || Date.parse(next.at) < now) return null;
  const setting = next.targetC == null ? 'On' : shortDegrees(next.targetC, tempUnit);
  return `${next.on ? setting : 'Off'} ${when(next.at, now)}`;
}

/** What the plan wants of the zone and cannot get, such as "Could not switch off". */
export function failureText({ zone, tempUnit }) {
  if (!zone.planFailure) return null;
  const { on, targetC } = zone.planFailure;
  if (on === zone.on && targetC != null) return `Could not set ${shortDegrees(targetC, tempUnit)}`;
  return `Could not switch ${on ? 'on' : 'off'}`;
}
