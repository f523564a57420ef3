import { makersCode } from '../../controller/faults.js';
import { entriesIn } from './shapes.js';

const fault = (words, code) => ({ severity: 'fault', words, code });
const warning = (words, code) => ({ severity: 'warning', words, code });

const PROBE_FAULT = 'E02';

// By the controller's text in lower case, without its leading "Error". Some have a code of ours.
const MEANINGS = new Map(
  Object.entries({
    3: fault('The motor of the damper or grille is not connected'),
    4: fault('The motor of the damper or grille is jammed', 'E04'),
    5: fault('The temperature probe has an open circuit', PROBE_FAULT),
    6: fault('The temperature probe has a short circuit', PROBE_FAULT),
    7: fault('A part in this zone does not suit the system'),
    8: fault('The controller has lost contact with the thermostat', 'E01'),
    9: fault('The gateway cannot reach the zone system'),
    11: fault('The gateway cannot reach the indoor unit', 'E03'),
    13: fault('The main board cannot reach the radiant module'),
    14: fault('The main board cannot reach the expansion module'),
    15: warning('The energy meter cannot be reached'),
    16: warning('The energy meter is not measuring properly'),
    c02: fault('The main board cannot reach the production board'),
    c09: fault('The heat pump’s gateway cannot reach the production board'),
    c11: fault('The heat pump’s gateway cannot reach the heat pump'),
    iaq1: warning('The ioniser cannot be reached'),
    iaq2: warning('The particle sensor cannot be reached'),
    iaq3: warning('The zone’s ioniser module is missing'),
    iaq4: warning('An actuator is wired without its ioniser'),
    'low battery': warning('The thermostat’s battery is nearly empty', 'W01'),
    'window alarm': warning('The window contact says that a window is open'),
    'presence alarm': warning('The occupancy input has been triggered'),
    'anti-freezing alarm': warning('Frost protection has stepped in'),
    'zone without thermostat': warning('No thermostat is assigned to this zone'),
    'active dew': warning('Radiant cooling has stopped, as condensation could form'),
    'active dew protection': warning('Protection against condensation is running'),
  }),
);

function meaningOf(text) {
  const key = text.toLowerCase().replace(/^error /, '');
  if (key.startsWith('iu error')) return fault('The indoor unit reports a fault of its own');
  return MEANINGS.get(key) ?? warning('The controller gives a code with no known meaning');
}

/** The faults in one zone's object, which also repeats those of the system. */
export function faultsIn({ raw, index }) {
  return entriesIn(raw.errors).flatMap(([scope, untrimmed]) => {
    const zone = scope.toLowerCase() === 'system' ? null : index;
    if (zone !== null && !zone) return [];
    const text = untrimmed.trim();
    const { severity, words, code = makersCode(text) } = meaningOf(text);
    return [{ code, zone, severity, message: `${words} (Airzone: ${text}).` }];
  });
}

export const hasProbeFault = (zone) => faultsIn(zone).some(({ code }) => code === PROBE_FAULT);
