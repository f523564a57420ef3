import { FANCOIL_SPEEDS, MODES, roundTo } from '#core';
import { idleOf, watchIdle } from '../../controller/standstill.js';
import { noteRadioSensors, sensorFault, systemFaults } from './faults.js';
import { isHeldOpen, noteUnasked } from './held-open.js';
import { hasSensor, isOpen, isStopped } from './zone.js';

const TARGETS = { minC: 16, maxC: 30, stepC: 1 };
const OUR_WORD = { vent: 'fan', myauto: 'auto', autoAA: 'auto' };

const oneOf = (ours, word) => ours.find((each) => each === (OUR_WORD[word] ?? word)) ?? null;

const tenths = (value) => (Number.isFinite(value) ? roundTo(value, 10) : null);

function outletsOf(zone) {
  const { value } = zone.raw;
  const known = Number.isFinite(value) && value >= 0 && value <= 100;
  return known ? [{ index: 1, outputPct: value, adjustable: !hasSensor(zone) }] : [];
}

const readZone = (zone, idle, fault) => ({
  index: zone.index,
  name: zone.name || undefined,
  on: isOpen(zone) && !idle,
  ambientC: hasSensor(zone) && !fault ? tenths(zone.raw.measuredTemp) : null,
  targetC: hasSensor(zone) ? tenths(zone.raw.setTemp) : null,
  targetRange: hasSensor(zone) ? TARGETS : undefined,
  valveOpen: null,
  outlets: outletsOf(zone),
});

export function read(system, memory) {
  watchIdle(isStopped(system), memory);
  noteUnasked(system, memory);
  noteRadioSensors(system, memory);
  const { info, zones } = system;
  const idle = idleOf(isStopped(system), memory);
  const faults = zones.map((zone) => sensorFault(zone, memory));
  return {
    type: 'ducted',
    supportsModeControl: true,
    // The tablet does not say whether there is a dry mode: reading back will tell.
    modes: MODES.filter((mode) => mode !== 'auto' || info.myAutoModeEnabled),
    hasFancoil: true,
    power: idle ? idle.power : info.state === 'on',
    mode: oneOf(MODES, info.mode),
    fancoilSpeed: oneOf(FANCOIL_SPEEDS, info.fan),
    zones: zones.map((zone, at) => ({
      ...readZone(zone, idle, faults[at]),
      heldOpen: !idle && isHeldOpen(system, zone, memory),
    })),
    faults: [
      ...systemFaults(system),
      ...faults.flatMap((fault, at) => (fault ? [{ ...fault, zone: zones[at].index }] : [])),
    ],
  };
}
