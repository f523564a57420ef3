import { refuseUnless } from '../../controller/errors.js';
import { zoneAt } from '../../controller/settings.js';
import { speedCodesOf } from './fan.js';
import { STOP, canStop, codeOfMode, modeCodesOf, modeOf } from './modes.js';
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

/** With no Stop mode, power off switches the zones off, and power on brings the same ones back. */
function powerByZones(power, { zones }, wereOn = []) {
  const on = zones.filter(({ raw }) => raw.on);
  const switched = (some) => some.map(({ index }) => ({ index, on: power }));
  if (!power) {
    return { changes: switched(on), facts: on.length ? { wereOn: on.map(({ id }) => id) } : {} };
  }
  if (on.length) return { changes: [] };
  const back = zones.filter(({ id }) => wereOn.includes(id));
  return { changes: switched(back.length ? back : zones.slice(0, 1)) };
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

export function plan(set, system, memory) {
  const master = masterOf(system);
  const { modeCode, wereOn } = memory.facts;
  const byZones = set.power !== undefined && !canStop(master);
  const { changes = [], facts } = byZones ? powerByZones(set.power, system, wereOn) : {};
  const zones = [...changes, ...(set.zones ?? [])];
  const shared = { mode: modeToWrite(set, master, modeCode), speed: speedToWrite(set, master) };
  return {
    writes: [...writeTo(master, shared), ...zones.flatMap((change) => zoneWrite(change, system))],
    before: facts,
    after: set.mode && { modeCode: codeOfMode(set.mode, master) },
    expected: { ...set, zones },
  };
}
