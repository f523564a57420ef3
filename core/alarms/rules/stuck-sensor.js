import { roundTo } from '../../temperature.js';
import { HOUR } from '../../time.js';
import { THRESHOLDS } from '../thresholds.js';

const { after, afterIfCoarse, coarseStepC, largestStepC } = THRESHOLDS.Z02;

// The memory has the reading, for how long it has stood, and the smallest step that it ever took.

function smallestStep(held, ambientC) {
  const stepC = roundTo(Math.abs(ambientC - held?.ambientC), 10);
  return stepC <= (held?.stepC ?? largestStepC) ? stepC : held?.stepC;
}

export function stuckSensor(held, room) {
  const { ambientC, targetC, demand } = room;
  if (ambientC === null || room.sensorFault) return { memory: held };
  if (held?.ambientC !== ambientC) {
    return { memory: { ambientC, ms: 0, stepC: smallestStep(held, ambientC) }, alarm: false };
  }
  const { stepC } = held;
  // A thermostat that ends a call by itself has felt a change too small for it to show.
  const satisfied = held.calledForC === targetC && !demand && room.on && !room.resting;
  if (satisfied) return { memory: { ambientC, ms: 0, stepC }, alarm: false };

  const fine = stepC < coarseStepC;
  const calledForC = demand && !fine ? targetC : undefined;
  const memory = { ambientC, ms: held.ms + room.elapsed, stepC, calledForC };
  const coarse = stepC === undefined ? room.targetStepC > coarseStepC : !fine;
  if (memory.ms < (coarse ? afterIfCoarse : after)) return { memory };
  return { memory, alarm: { ambientC, minutes: 60 * Math.floor(memory.ms / HOUR) } };
}
