import { refuseUnless } from '../../controller/errors.js';
import { zoneAt } from '../../controller/settings.js';
import { speedCodesOf } from './fan.js';
import { STOP, canStop, codeOfMode, modeCodesOf, modeOf } from './modes.js';
import { powerByZones } from './power.js';
import { masterOf } from './systems.js';
import { setpointFor } from './temperatures.js';

/** A system that has only ever been seen stopped starts in the mode that its master room needs. */
function startingMode(master, remembered) {
  const codes = modeCodesOf(master);
  if (codes.includes(remembered)) return remembered;
  const needed = master.roomTemp > master.setpoint ? 'cool' : 'heat';
  return codeOfMode(needed, master) ?? codeOfMode('heat', master) ?? codes.find(modeOf);
}

function modeToWrite({ power, mode }, master, remembered) {
  const asked = mode && codeOfMode(mode, master);
  if (!canStop(master)) return asked;
  if (power === false) return STOP;
  if (master.mode !== STOP) return asked;
  // Writing a mode would start a stopped system, so the choice waits for power on.
  return power ? (asked ?? startingMode(master, remembered)) : undefined;
}

function speedToWrite({ fancoilSpeed }, master) {
  if (fancoilSpeed === undefined) return undefined;
  const speed = speedCodesOf(master)[fancoilSpeed];
  refuseUnless(speed !== undefined, `The fan has no ${fancoilSpeed} speed`);
  return speed;
}

function writeTo({ systemID, zoneID }, fields) {
  const given = Object.entries(fields).filter(([, value]) => value !== undefined);
  return given.length ? [{ systemID, zoneID, ...Object.fromEntries(given) }] : [];
}

function zoneWrite({ index, on, targetC }, system) {
  const { raw } = zoneAt(system, index);
  return writeTo(raw, {
    on: on === undefined ? on : Number(on),
    setpoint: targetC && setpointFor(targetC, raw),
  });
}

export function writesFor(set, system, memory) {
  const master = masterOf(system);
  const { changes, before, after } = canStop(master)
    ? { changes: set.zones ?? [] }
    : powerByZones(set, system, memory);
  const shared = {
    mode: modeToWrite(set, master, memory.facts.modeCode),
    speed: speedToWrite(set, master),
  };
  return {
    writes: [...writeTo(master, shared), ...changes.flatMap((change) => zoneWrite(change, system))],
    before,
    after: { ...after, ...(set.mode && { modeCode: codeOfMode(set.mode, master) }) },
    expected: set.power ? { ...set, zones: changes } : set,
  };
}
