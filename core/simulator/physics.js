import { DAY, HOUR, SECOND } from '../time.js';
import { hasFault, needsCompressor } from './control.js';

const DAMPER_POINTS_PER_MS = 20 / SECOND;
const LOSS_PER_HOUR = 0.1;
const GAIN_C_PER_HOUR = { ducted: 4.5, floor: 2.8, floor_gen2: 2.8 };
const FROST_NIGHT_C = -2;
const FAN_FACTOR = { low: 0.75, high: 1.2 };

/** Where a room drifts to with no air: the season that the mode suggests, swinging over the day. */
function driftTarget({ mode, clockMs, frost }) {
  if (frost) return FROST_NIGHT_C;
  const swing = 1.5 * Math.sin((2 * Math.PI * clockMs) / DAY);
  return (mode === 'cool' || mode === 'dry' ? 28 : 15) + swing;
}

function moveDamper(outlet, ms) {
  const reach = DAMPER_POINTS_PER_MS * ms;
  const travel = Math.max(-reach, Math.min(reach, outlet.aimPct - outlet.positionPct));
  return { ...outlet, positionPct: outlet.positionPct + travel };
}

function gainPerHour(equipment, zone, supply) {
  if (!needsCompressor(supply) || (supply === 'heat' && equipment.heaterDead)) return 0;
  const opening = zone.outlets.reduce((total, outlet) => total + outlet.positionPct, 0);
  const strength = GAIN_C_PER_HOUR[equipment.type] * (FAN_FACTOR[equipment.fancoilSpeed] ?? 1);
  return ((supply === 'heat' ? 1 : -1) * strength * opening) / (100 * zone.outlets.length);
}

/** Lets a short time pass: rooms warm and cool, dampers travel, the compressor rests. */
export function drift(equipment, ms) {
  const supply = equipment.zones.find((zone) => zone.demand)?.demand;
  const outsideC = driftTarget(equipment);
  const zones = equipment.zones.map((zone) => {
    const perHour =
      gainPerHour(equipment, zone, supply) + LOSS_PER_HOUR * (outsideC - zone.ambientC);
    const stuck = hasFault(equipment, ['E04'], zone.index);
    return {
      ...zone,
      ambientC: zone.ambientC + (perHour * ms) / HOUR,
      outlets: stuck ? zone.outlets : zone.outlets.map((outlet) => moveDamper(outlet, ms)),
    };
  });
  const restMs = Math.max(0, equipment.compressor.restMs - ms);
  return {
    ...equipment,
    zones,
    clockMs: equipment.clockMs + ms,
    compressor: { ...equipment.compressor, restMs },
  };
}
