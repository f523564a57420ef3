import { hasFan, speedOf } from './fan.js';
import { faultsIn, hasProbeFault } from './faults.js';
import { STOP, canStop, modeOf, modesOf } from './modes.js';
import { isPoweredOff, watchPower } from './power.js';
import { masterOf } from './systems.js';
import { ambientOf, rangeOf, targetOf } from './temperatures.js';

const AIR = 1;
const RADIANT = 2;
const DEMANDS = ['air_demand', 'floor_demand', 'cold_demand', 'heat_demand'];

// Stages are bits, and 3 is both.
const has = (emitter) => (raw) => Boolean((raw.coldStages | raw.heatStages) & emitter);

function demandOf(raw, master) {
  if (!DEMANDS.some((key) => key in raw)) return undefined;
  if (!raw.on || master.mode === STOP || !DEMANDS.some((key) => raw[key])) return null;
  if (raw.heat_demand) return 'heat';
  if (raw.cold_demand) return 'cool';
  const mode = modeOf(master.mode);
  if (mode === 'fan' || mode === 'dry') return 'air';
  // In auto, old firmware does not say which way it is working.
  return mode === 'heat' || mode === 'cool' ? mode : undefined;
}

function readZone(zone, master, heldOn) {
  const { index, name, raw } = zone;
  return {
    index,
    name: name || undefined,
    on: Boolean(raw.on) || heldOn.includes(zone.id),
    ambientC: hasProbeFault(zone) ? null : ambientOf(raw),
    targetC: targetOf(raw, master),
    targetRange: rangeOf(raw),
    demand: demandOf(raw, master),
    valveOpen: has(RADIANT)(raw) && 'floor_demand' in raw ? Boolean(raw.floor_demand) : null,
    outlets: [],
  };
}

export function read(system, memory) {
  const master = masterOf(system);
  const raws = system.zones.map(({ raw }) => raw);
  const stopped = master.mode === STOP;
  // Stop overwrites the mode, and power on must bring it back.
  if (modeOf(master.mode)) memory.keep({ modeCode: master.mode });
  if (!canStop(master)) watchPower(system, memory);
  const poweredOff = isPoweredOff(system, memory);
  return {
    type: raws.some(has(RADIANT)) && !raws.some(has(AIR)) ? 'floor' : 'ducted',
    supportsModeControl: modesOf(master).length > 0,
    modes: modesOf(master),
    hasFancoil: hasFan(master),
    power: !stopped && !poweredOff,
    mode: modeOf(stopped ? memory.facts.modeCode : master.mode),
    fancoilSpeed: speedOf(master),
    zones: system.zones.map((zone) =>
      readZone(zone, master, poweredOff ? memory.facts.wereOn : []),
    ),
    faults: system.allZones.flatMap(faultsIn),
  };
}
