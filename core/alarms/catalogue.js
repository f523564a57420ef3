import { formatDifference, formatTemperature } from '../temperature.js';
import { formatDuration } from '../text.js';

const clock = (isoLocalTime) => isoLocalTime.slice(11, 16);

const CALL_INSTALLER = 'Call your installer and give them the code.';

const UNIT_CODES = new Map(
  Object.entries({
    E01: {
      severity: 'fault',
      title: 'Thermostat link lost',
      message: () => 'The unit cannot reach this room’s thermostat.',
      nextStep: 'Check the thermostat’s batteries or cable. If it stays dark, call your installer.',
    },
    E02: {
      severity: 'fault',
      title: 'Temperature probe faulty',
      message: () => 'The thermostat’s temperature probe gives no usable reading.',
      nextStep: 'Ask your installer to check or replace the probe.',
    },
    E03: {
      severity: 'fault',
      title: 'Indoor unit not responding',
      message: () => 'The zone system has lost its link to the indoor unit.',
      nextStep: 'Check the unit’s breaker. If it is on, call your installer.',
    },
    E04: {
      severity: 'fault',
      title: 'Damper stuck',
      message: () => 'A damper does not move when it is told to.',
      nextStep: 'Check that nothing blocks the outlet, then call your installer.',
    },
    E05: {
      severity: 'fault',
      title: 'Valve stuck',
      message: () => 'The zone valve does not move when it is told to.',
      nextStep: 'Close and open the valve once. If the alarm stays, call your installer.',
    },
    W01: {
      severity: 'warning',
      title: 'Thermostat battery low',
      message: () => 'The thermostat’s battery is nearly empty.',
      nextStep: 'Replace the batteries in the room thermostat.',
    },
    W02: {
      severity: 'warning',
      title: 'Filter due',
      message: () => 'The air filter is due for cleaning.',
      nextStep: 'Clean or replace the filter, then reset the reminder on the wall panel.',
    },
  }),
);

const unknownCode = (code) => ({
  severity: 'warning',
  title: `Unit reports ${code}`,
  message: () => `The unit reports code ${code} and gives no description.`,
  nextStep: `Look the code up in the equipment’s manual. ${CALL_INSTALLER}`,
});

// Evidence is that of the moment when the alarm was raised, so readings are told in the past tense.
export const DETECTED_CODES = {
  S01: {
    severity: 'warning',
    title: 'Unit offline',
    message: ({ since, coldestC, coldestZone }, tempUnit, ended) =>
      (ended
        ? `The unit stopped reporting at ${clock(since)}, and came back.`
        : `No report since ${clock(since)}. Schedules and frost alerts are paused.`) +
      (coldestZone
        ? ` The coldest last reading was ${formatTemperature(coldestC, tempUnit)} in ${coldestZone}.`
        : ''),
    nextStep: 'Check the power and the internet connection at the home.',
  },
  S02: {
    severity: 'warning',
    title: 'Unit ignores commands',
    message: ({ commands }) =>
      `The unit reports, but left ${commands} commands in a row unanswered.`,
    nextStep: 'Switch the communication unit off and on, then try again.',
  },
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
};

export const UNIT_FAULT_CODES = [...UNIT_CODES.keys()];

export const severityOfFault = ({ code, severity }) =>
  (UNIT_CODES.get(code) ?? { severity }).severity ?? 'warning';

/** An alarm's words, with temperatures in the owner's unit. */
export function describeAlarm({ code, origin, evidence, clearedAt }, tempUnit) {
  const entry =
    origin === 'unit' ? (UNIT_CODES.get(code) ?? unknownCode(code)) : DETECTED_CODES[code];
  return {
    title: typeof entry.title === 'function' ? entry.title(evidence) : entry.title,
    message: evidence.text ?? entry.message(evidence, tempUnit, clearedAt != null),
    nextStep: entry.nextStep,
  };
}
