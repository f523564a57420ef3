import { ROOM_CODES } from './codes/room.js';
import { SYSTEM_CODES } from './codes/system.js';
import { UNIT_CODES, unknownCode } from './codes/unit.js';

/**
 * An entry has a `severity`, a `title` (or a function of the evidence and whether the alarm has
 * ended), `message(evidence, tempUnit, ended)` and a `nextStep`. A warning may be `urgent`. An alarm
 * that follows the room's reading has `worst(evidence)`, which gives Math.min or Math.max.
 */
export const DETECTED_CODES = { ...SYSTEM_CODES, ...ROOM_CODES };

export const UNIT_FAULT_CODES = [...UNIT_CODES.keys()];

// A server may be newer than the app that shows its alarms.
const newerCode = (code) => ({
  title: `Alarm ${code}`,
  message: () => 'This version of the app has no description of it.',
  nextStep: 'Update the app, or open the server’s address in a browser.',
});

const entryOf = ({ code, origin }) =>
  origin === 'unit'
    ? (UNIT_CODES.get(code) ?? unknownCode(code))
    : (DETECTED_CODES[code] ?? newerCode(code));

export const severityOfFault = ({ code, severity }) =>
  (UNIT_CODES.get(code) ?? { severity }).severity ?? 'warning';

/** Whether someone who asked for urgent alarms only is told: faults, S01 and Z08. */
export const isUrgent = (alarm) => alarm.severity === 'fault' || entryOf(alarm).urgent === true;

/** Whether the cause comes and goes by design, so that only its first time is news. */
export const isCycling = (alarm) => entryOf(alarm).cycling === true;

/** An alarm's words, with temperatures in the owner's unit. */
export function describeAlarm(alarm, tempUnit) {
  const { title, message, nextStep } = entryOf(alarm);
  const { evidence } = alarm;
  const ended = alarm.clearedAt != null;
  return {
    title: typeof title === 'function' ? title(evidence, ended) : title,
    message: evidence.text ?? message(evidence, tempUnit, ended),
    nextStep,
  };
}
