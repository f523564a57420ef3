import { allows, countOf, systemStatus } from '@hvac-zone-control/core';
import { worstOf } from './alarmText';
import { CONNECTION } from './statusText';

// A room outside this range stands out in the list, well before it is an alarm.
const USUAL_ROOM = { minC: 10, maxC: 32 };

const SERVED_WITH = { heating: 'heat', cooling: 'cool air', air: 'air' };

/** The line under a system's status, such as "2 of 6 zones get heat". */
export function doingText(system) {
  const { status, served, waiting } = systemStatus(system);
  const ofAll = (count) => `${count} of ${countOf(system.zones.length, 'zone')}`;
  if (status === 'fault') return 'By a fault';
  if (status === 'off') return 'The power is off';
  if (system.zones.some((zone) => zone.frostGuard === 'heating')) return 'To keep the frost out';
  if (served) return `${ofAll(served)} ${served === 1 ? 'gets' : 'get'} ${SERVED_WITH[status]}`;
  if (status === 'resting') return `Starts again in minutes for ${countOf(waiting, 'zone')}`;
  if (waiting) return `${ofAll(waiting)} waiting`;
  const on = system.zones.filter((zone) => zone.on).length;
  return on ? `${ofAll(on)} on` : 'Every zone is off';
}

/** The coldest and the warmest room with a reading, or the only one. */
function extremeRooms({ zones }) {
  const rooms = zones.filter((zone) => zone.reported && zone.ambientC !== null);
  rooms.sort((a, b) => a.ambientC - b.ambientC);
  return rooms.length > 1 ? [rooms[0], rooms[rooms.length - 1]] : rooms;
}

function roomsTone(rooms) {
  if (rooms.some(({ ambientC }) => ambientC < USUAL_ROOM.minC)) return 'cooling';
  return rooms.some(({ ambientC }) => ambientC > USUAL_ROOM.maxC) ? 'fault' : null;
}

/**
 * What the list says of a system. `detail` follows its connection, and `describeRooms` puts its
 * coldest and warmest room into words.
 */
export function systemSummary(view, { detail, describeRooms }) {
  const { system, connection, tempUnit } = view;
  const extremes = extremeRooms(system);
  const rooms = describeRooms(extremes, tempUnit);
  const alarms = system.activeAlarms;
  // In the order shown, so that voice control finds a system by the words on it.
  const spoken = [
    system.name,
    CONNECTION[connection].label,
    detail,
    rooms,
    alarms && countOf(alarms, 'active alarm'),
  ];
  return {
    name: system.name,
    spoken: spoken.filter(Boolean).join(', '),
    connection,
    detail,
    alarms,
    severity: worstOf(system.alarms)?.severity,
    switchable: allows(system, 'controlSystem'),
    rooms,
    roomsTone: roomsTone(extremes),
  };
}
