import { MINUTE } from '../../time.js';
import { THRESHOLDS } from '../thresholds.js';

export function stuckSensor(held, { ambientC, elapsed }) {
  if (ambientC === null) return { memory: held };
  if (held?.ambientC !== ambientC) return { memory: { ambientC, ms: 0 }, alarm: false };
  const memory = { ambientC, ms: held.ms + elapsed };
  if (memory.ms < THRESHOLDS.Z02.after) return { memory };
  return { memory, alarm: { ambientC, minutes: Math.floor(memory.ms / MINUTE) } };
}
