import { formatDifference, formatTemperature } from '../../temperature.js';
import { formatDuration } from '../../text.js';
import { clock } from './phrases.js';

export const ROOM_CODES = {
  Z01: {
    severity: 'warning',
    title: 'No reading',
    message: ({ ambientC, at }, tempUnit) =>
      `Last reading ${formatTemperature(ambientC, tempUnit)} at ${clock(at)}.`,
    nextStep: 'Replace the batteries in the room thermostat.',
  },
  Z02: {
    severity: 'warning',
    title: 'Sensor stuck',
    message: ({ ambientC, minutes }, tempUnit) =>
      `The reading stayed at exactly ${formatTemperature(ambientC, tempUnit)} for ${formatDuration(minutes)}.`,
    nextStep: 'Hold a warm hand on the thermostat. If the reading stays put, change its batteries.',
  },
  Z03: {
    severity: 'warning',
    title: ({ call }) => (call === 'heat' ? 'Room not warming' : 'Room not cooling'),
    message: ({ call, ambientC, targetC, minutes }, tempUnit) =>
      `At ${formatTemperature(ambientC, tempUnit)} after ${formatDuration(minutes)} of calling for ` +
      `${call === 'heat' ? 'heat' : 'cooling'}; the target was ${formatTemperature(targetC, tempUnit)}.`,
    nextStep:
      'Check that windows are shut, outlets are open and the unit runs. If so, call your installer.',
  },
  Z04: {
    severity: 'warning',
    title: 'A window may be open',
    message: ({ dropC, ambientC, minutes }, tempUnit) =>
      `Fell ${formatDifference(dropC, tempUnit)} within ${minutes} minutes while heating, ` +
      `to ${formatTemperature(ambientC, tempUnit)}.`,
    nextStep: 'Close windows and doors, or switch the zone off while you air the room.',
  },
  Z05: {
    severity: 'fault',
    title: 'Frost risk',
    message: ({ ambientC }, tempUnit) =>
      `The room fell to ${formatTemperature(ambientC, tempUnit)}. Pipes may freeze.`,
    nextStep: 'Turn the system and this zone on to heat. If it does not warm, send someone.',
  },
  Z06: {
    severity: 'fault',
    title: 'Room too hot',
    message: ({ ambientC }, tempUnit) =>
      `The room rose to ${formatTemperature(ambientC, tempUnit)}.`,
    nextStep: 'Check on people and pets. Stop any heating, and cool or air the room.',
  },
  Z07: {
    severity: 'warning',
    title: 'Damper or valve may be stuck open',
    message: ({ direction, ambientC, targetC }, tempUnit) =>
      `At ${formatTemperature(ambientC, tempUnit)} with no call for ${direction === 'heat' ? 'heat' : 'cooling'}; ` +
      `the target was ${formatTemperature(targetC, tempUnit)}.`,
    nextStep:
      'Switch the zone off. If air or heat still comes, switch the system off and call your installer.',
  },
  Z08: {
    severity: 'warning',
    urgent: true,
    title: (_evidence, ended) => (ended ? 'Frost guard heated' : 'Frost guard is heating'),
    message: ({ ambientC }, tempUnit) => `The room is at ${formatTemperature(ambientC, tempUnit)}.`,
    nextStep: 'Find out why the room got so cold: an open window, or heating that was left off.',
  },
};
