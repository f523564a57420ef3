import { isoLocal } from '../../time.js';
import { THRESHOLDS } from '../thresholds.js';

export function noReading(missingMs, { ambientC, goodC, goodAt, sensorFault, elapsed, offsetAt }) {
  // Where the unit names the cause, its own alarm says more than this one would.
  if (ambientC !== null || goodAt === undefined || sensorFault) return { alarm: false };
  const memory = missingMs === undefined ? 0 : missingMs + elapsed;
  if (memory < THRESHOLDS.Z01.after) return { memory };
  return { memory, alarm: { ambientC: goodC, at: isoLocal(goodAt, offsetAt) } };
}
