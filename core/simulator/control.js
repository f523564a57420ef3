import { MINUTE } from '../time.js';

// The simulated zone controller: who gets air, and how the equipment is protected.

const COMPRESSOR_REST = 5 * MINUTE;
const MIN_OPEN_POINTS = 50;
const START_C = 0.3;

export const hasFault = (equipment, codes, zone = null) =>
  equipment.faults.some((fault) => codes.includes(fault.code) && fault.zone === zone);

export const isBlind = (equipment, zone) => hasFault(equipment, ['E01', 'E02'], zone.index);

export const needsCompressor = (demand) => demand === 'heat' || demand === 'cool';

const points = (zone) => zone.outlets.reduce((total, outlet) => total + outlet.outputPct, 0);

function wantOf(equipment, zone) {
  const { mode, power } = equipment;
  if (!power || !zone.on || zone.valveOpen === false || points(zone) === 0) return null;
  if (mode === 'fan' || mode === 'dry') return 'air';
  if (isBlind(equipment, zone)) return null;
  const shortC = zone.targetC - zone.ambientC;
  // Once a room calls it goes on a little past its target, so that the unit does not chatter.
  const margin = (want) => (zone.wants === want ? -0.1 : mode === 'auto' ? 1 : START_C);
  if (mode !== 'cool' && shortC > margin('heat')) return 'heat';
  return mode !== 'heat' && -shortC > margin('cool') ? 'cool' : null;
}

// Turning from heating to cooling ends one run and begins another, with the rest between them.
function compressorFor({ compressor: { running, restMs, making } }, serving) {
  if (running && serving !== making) return { running: false, restMs: COMPRESSOR_REST };
  return { running: needsCompressor(serving) && restMs === 0, restMs, making: serving ?? null };
}

function aimDampers(zone, spillPoints) {
  const extra = spillPoints / zone.outlets.length;
  const aimOf = (outlet) => Math.min(100, Math.round((zone.demand ? outlet.outputPct : 0) + extra));
  return {
    ...zone,
    spill: spillPoints > 0,
    outlets: zone.outlets.map((outlet) => ({ ...outlet, aimPct: aimOf(outlet) })),
  };
}

export function control(equipment) {
  const wants = equipment.zones.map((zone) => wantOf(equipment, zone));
  // One unit cannot heat and cool at once; the first room that calls decides.
  const serving = hasFault(equipment, ['E03']) ? null : wants.find(Boolean);
  const compressor = compressorFor(equipment, serving);
  const served = serving === 'air' || compressor.running ? serving : null;
  const zones = equipment.zones.map((zone, at) => ({
    ...zone,
    wants: wants[at],
    demand: wants[at] === served ? served : null,
  }));
  const open = zones.reduce((total, zone) => total + (zone.demand ? points(zone) : 0), 0);
  const spillPoints = open > 0 ? Math.max(0, MIN_OPEN_POINTS - open) : 0;
  return {
    ...equipment,
    compressor,
    resting: needsCompressor(serving) && !compressor.running,
    zones: zones.map((zone, at) => aimDampers(zone, at === 0 ? spillPoints : 0)),
  };
}
