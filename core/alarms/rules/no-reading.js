import { isoLocal } from '../../time.js';
import { THRESHOLDS } from '../thresholds.js';

export function noReading(missingMs, { ambientC, lastGood, elapsed, offsetAt }) {
  if (ambientC !== null || lastGood.at === undefined) return { alarm: false };
  const memory = missingMs === undefined ? 0 : missingMs + elapsed;
  if (memory < THRESHOLDS.Z01.after) return { memory };
  return { memory, alarm: { ambientC: lastGood.ambientC, at: isoLocal(lastGood.at, offsetAt) } };
}
