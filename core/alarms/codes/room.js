import { formatDifference, formatTemperature } from '../../temperature.js';
import { formatDuration } from '../../text.js';
import { clock } from './phrases.js';

const WORDS_OF_CALL = {
  heat: { wanted: 'heat', usually: 'gains', forward: 'gained only', back: 'lost', moved: 'warmed' },
  cool: {
    wanted: 'cooling',
    usually: 'cools',
    forward: 'cooled only',
    back: 'warmed',
    moved: 'cooled',
  },
};

/** The latest and the worst reading while an alarm is active, and the worst once it has ended. */
function readings({ ambientC, worstC = ambientC }, tempUnit, ended, worst) {
  if (ambientC === null) return 'There is no reading.';
  const [latest, furthest] = [ambientC, worstC].map((value) => formatTemperature(value, tempUnit));
  if (ended) return `The ${worst} reading was ${furthest}.`;
  return `The latest reading is ${latest}${latest === furthest ? '' : `; the ${worst} was ${furthest}`}.`;
}

function describeStall({ call, targetC, minutes, gainC, usualRate }, tempUnit) {
  const { wanted, usually, forward, back } = WORDS_OF_CALL[call];
  const time = formatDuration(minutes);
  const target = formatTemperature(targetC, tempUnit);
  if (usualRate === undefined)
    return `Still short of ${target} after ${time} of calling for ${wanted}.`;
  const change = gainC
    ? `${gainC > 0 ? forward : back} ${formatDifference(Math.abs(gainC), tempUnit)}`
    : 'did not move';
  return `Usually ${usually} ${formatDifference(usualRate, tempUnit)} an hour; ${change} in ${time}, with a target of ${target}.`;
}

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
    worst: ({ call }) => (call === 'heat' ? Math.min : Math.max),
    title: ({ call }) => (call === 'heat' ? 'Room not warming' : 'Room not cooling'),
    message: (evidence, tempUnit, ended) =>
      `${describeStall(evidence, tempUnit)} ` +
      readings(evidence, tempUnit, ended, evidence.call === 'heat' ? 'lowest' : 'highest') +
      (evidence.recurring && !ended
        ? ' It keeps happening, so this stays until three days pass without it.'
        : ''),
    nextStep:
      'Check that windows are shut, outlets are open and the unit runs. If so, call your installer.',
  },
  Z04: {
    severity: 'warning',
    worst: () => Math.min,
    title: 'A window may be open',
    message: (evidence, tempUnit, ended) =>
      `Fell ${formatDifference(evidence.dropC, tempUnit)} within ${evidence.minutes} minutes while heating. ` +
      readings(evidence, tempUnit, ended, 'lowest'),
    nextStep: 'Close windows and doors, or switch the zone off while you air the room.',
  },
  Z05: {
    severity: 'fault',
    worst: () => Math.min,
    title: 'Frost risk',
    message: (evidence, tempUnit, ended) =>
      `${readings(evidence, tempUnit, ended, 'lowest')} Pipes may ${ended ? 'have frozen' : 'freeze'}.`,
    nextStep: 'Turn the system and this zone on to heat. If it does not warm, send someone.',
  },
  Z06: {
    severity: 'fault',
    worst: () => Math.max,
    title: 'Room too hot',
    message: (evidence, tempUnit, ended) => readings(evidence, tempUnit, ended, 'highest'),
    nextStep: 'Check on people and pets. Stop any heating, and cool or air the room.',
  },
  Z07: {
    severity: 'warning',
    worst: ({ call }) => (call === 'heat' ? Math.max : Math.min),
    title: 'Damper or valve may be stuck open',
    message: (evidence, tempUnit, ended) =>
      `The room ${WORDS_OF_CALL[evidence.call].moved} far past its target of ${formatTemperature(evidence.targetC, tempUnit)} ` +
      `with no call for ${WORDS_OF_CALL[evidence.call].wanted}. ` +
      readings(evidence, tempUnit, ended, evidence.call === 'heat' ? 'highest' : 'lowest'),
    nextStep:
      'Switch the zone off. If air or heat still comes, switch the system off and call your installer.',
  },
  Z08: {
    severity: 'warning',
    urgent: true,
    cycling: true,
    worst: () => Math.min,
    title: (_evidence, ended) => (ended ? 'Frost guard heated' : 'Frost guard is heating'),
    message: (evidence, tempUnit, ended) =>
      `The room got so cold that the unit began to heat it${evidence.times > 1 ? `, ${evidence.times} times so far` : ''}. ${readings(evidence, tempUnit, ended, 'lowest')}`,
    nextStep: 'Find out why the room got so cold: an open window, or heating that was left off.',
  },
};
