import { roundTo } from '../../temperature.js';
import { MINUTE } from '../../time.js';
import { THRESHOLDS } from '../thresholds.js';

const { dropC, within, recoveryC, forget } = THRESHOLDS.Z04;

function awaitRecovery({ lowC, ms }, { ambientC, elapsed }) {
  if (ambientC !== null && roundTo(ambientC - lowC, 10) >= recoveryC) return { alarm: false };
  const falling = ambientC !== null && ambientC < lowC;
  const memory = falling ? { lowC: ambientC, ms: 0 } : { lowC, ms: ms + elapsed };
  return memory.ms >= forget ? { alarm: false } : { memory };
}

export function suddenDrop(memory, room) {
  if (memory?.lowC !== undefined) return awaitRecovery(memory, room);
  const { call, ambientC, targetC, now } = room;
  if (call !== 'heat' || ambientC === null) return {};

  // Only readings above every later one can be the top of a drop: `[at, ambientC]`, oldest first.
  const peaks = (memory?.peaks ?? []).filter(
    ([at, peakC]) => now - at <= within && peakC > ambientC,
  );
  const fallC = peaks.length ? roundTo(Math.min(peaks[0][1], targetC) - ambientC, 10) : 0;
  if (fallC < dropC) return { memory: { peaks: [...peaks, [now, ambientC]] } };
  return {
    memory: { lowC: ambientC, ms: 0 },
    alarm: { dropC: roundTo(peaks[0][1] - ambientC, 10), ambientC, minutes: within / MINUTE },
  };
}
