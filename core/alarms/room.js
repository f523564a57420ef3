import { callOf, isHeated, meanOutput } from '../air.js';
import { isCrowded, isKnown, isTurnedDown } from './learning.js';

const SENSOR_FAULTS = ['E01', 'E02'];

function outputOf(system, zone) {
  if (system.type === 'floor_gen2' && zone.valveOpen === false) return 0;
  // A damper that the controller moves by itself says nothing of the owner's wishes.
  return meanOutput(zone.outlets.filter((outlet) => outlet.adjustable)) ?? 100;
}

const getsLessAir = (usual, outputPct, callers) =>
  isTurnedDown(usual, outputPct) || (isKnown(usual, outputPct) && isCrowded(usual, callers));

/** What an open damper would let in: heat, cool or nothing. With no mode to tell, the last call's. */
function supplyOf({ power, mode }, zone) {
  if (!power || mode === 'fan' || mode === 'dry') return null;
  if (mode === 'heat' || mode === 'cool') return mode;
  return zone.learned?.lastCall ?? null;
}

/** What the rules may know of a zone at one report. */
export function roomOf({ system, now, offsetAt }, zone, elapsed) {
  const call = callOf(system, zone);
  const callers = system.zones.reduce(
    (count, other) => count + (other === zone || (other.demand && other.ambientC !== null) ? 1 : 0),
    0,
  );
  const outputPct = outputOf(system, zone);
  return {
    zone,
    zones: system.zones,
    ambientC: zone.ambientC,
    targetC: zone.targetC,
    targetStepC: zone.targetRange?.stepC,
    goodC: zone.watch.goodC,
    goodAt: zone.watch.goodAt,
    sensorFault: system.faults.some(
      (fault) => fault.zone === zone.index && SENSOR_FAULTS.includes(fault.code),
    ),
    supply: supplyOf(system, zone),
    on: system.power && zone.on,
    resting: system.resting,
    // `demand` is the unit's own word, and undefined if it gives none. `call` may be inferred.
    demand: zone.demand,
    call,
    heated: isHeated(system, zone),
    outputPct,
    callers,
    getsLessAir: call !== null && getsLessAir(zone.learned?.[call], outputPct, callers),
    // What `followRun` finds: the evidence, if the room gains far less than it usually does.
    shortfall: undefined,
    onFloor: system.type !== 'ducted',
    elapsed,
    now,
    offsetAt,
  };
}
