import { FANCOIL_SPEEDS, OUTLET_STEP, holdableTargets, isRecord, settingsIn, shows } from '#core';
import { refuseUnless } from './errors.js';

export const zoneAt = ({ zones }, index) => zones.find((zone) => zone.index === index);

export const nameOf = (zone) => zone.name || `Zone ${zone.index}`;

const isSwitch = (value) => value === undefined || typeof value === 'boolean';
const isList = (value) => value === undefined || (Array.isArray(value) && value.every(isRecord));

function checkZone({ index, on, targetC, valveOpen, outlets }, reading) {
  const zone = zoneAt(reading, index);
  refuseUnless(zone, `The controller does not list zone ${index}`);
  const name = nameOf(zone);
  refuseUnless(isSwitch(on) && isList(outlets), `The change for ${name} is malformed`);
  refuseUnless(valveOpen === undefined, `${name} has no valve control`);
  if (targetC !== undefined) {
    refuseUnless(zone.targetC !== null, `${name} takes no target`);
    const holds = holdableTargets(zone.targetRange).includes(targetC);
    refuseUnless(holds, `${name} cannot hold ${targetC} °C`);
  }
  for (const { index: at, outputPct } of outlets ?? []) {
    const outlet = zone.outlets.find((each) => each.index === at);
    refuseUnless(outlet?.adjustable, `The opening of ${name} cannot be adjusted`);
    refuseUnless(
      Number.isInteger(outputPct) &&
        outputPct >= 0 &&
        outputPct <= 100 &&
        !(outputPct % OUTLET_STEP),
      `An opening must be 0 to 100% in steps of ${OUTLET_STEP}`,
    );
  }
}

/** Refuses a `set` that asks for anything the `reading` does not offer. Controllers check little. */
export function checkSet({ power, mode, fancoilSpeed, zones }, reading) {
  refuseUnless(isSwitch(power) && isList(zones), 'The command is malformed');
  refuseUnless(mode === undefined || reading.modes.includes(mode), `There is no ${mode} mode`);
  refuseUnless(
    fancoilSpeed === undefined || (reading.hasFancoil && FANCOIL_SPEEDS.includes(fancoilSpeed)),
    `The fan has no ${fancoilSpeed} speed`,
  );
  for (const change of zones ?? []) checkZone(change, reading);
}

/** Whether a fresh reading holds every value of `set`. */
export const showsAll = ({ system, reading }, set) =>
  settingsIn(set).every(
    (setting) => !zoneAt(system, setting.zone)?.carried && shows(reading, setting),
  );
