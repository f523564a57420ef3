import { roundTo } from '../../temperature.js';
import { MINUTE, SECOND } from '../../time.js';
import { THRESHOLDS } from '../thresholds.js';

const { dropC, within, surplusC, surgeC, surgeFades, recoveryC, forget } = THRESHOLDS.Z04;

function awaitRecovery({ lowC, ms }, { ambientC, elapsed }) {
  if (ambientC !== null && roundTo(ambientC - lowC, 10) >= recoveryC) return { alarm: false };
  const falling = ambientC !== null && ambientC < lowC;
  const memory = falling ? { lowC: ambientC, ms: 0 } : { lowC, ms: ms + elapsed };
  return memory.ms >= forget ? { alarm: false } : { memory };
}

// The warmth of a shower or an oven goes as fast as it came, and that is no open window. So the part
// of a reading that heating cannot explain, as it is too far above target or came too fast, is left out.
function countedReading({ highs = [], surgeMs }, { ambientC, targetC, elapsed }) {
  const lastC = highs[highs.length - 1]?.[1];
  const ceilingC = targetC + surplusC;
  if (lastC === undefined || ambientC - lastC <= surgeC)
    return { countedC: Math.min(ambientC, ceilingC) };
  const ms = surgeMs === undefined ? 0 : Math.min(surgeFades, surgeMs + elapsed);
  return { countedC: Math.min(ms < surgeFades ? lastC : ambientC, ceilingC), surgeMs: ms };
}

export function suddenDrop(memory = {}, room) {
  if (memory.lowC !== undefined) return awaitRecovery(memory, room);
  const { heated, call, ambientC, targetC } = room;
  if (!heated || targetC === null) return {};
  if (ambientC === null) return { memory };

  const second = Math.floor(room.now / SECOND);
  const { countedC, surgeMs } = countedReading(memory, room);
  // Only readings above every later one can be the top of a drop, so the oldest is the highest.
  // Each is `[second, countedC, ambientC]`, as the list is stored with every report.
  const highs = (memory.highs ?? []).filter(
    ([at, highC]) => Math.abs(second - at) * SECOND <= within && highC > countedC,
  );
  highs.push([second, countedC, ambientC]);
  const [[, topC, topAmbientC]] = highs;
  const fallFrom = (fromC) => roundTo(fromC - ambientC, 10);
  if (call !== 'heat' || ambientC >= targetC || fallFrom(topC) < dropC) {
    return { memory: { highs, surgeMs } };
  }
  return {
    memory: { lowC: ambientC, ms: 0 },
    alarm: { dropC: fallFrom(topAmbientC), ambientC, minutes: within / MINUTE },
  };
}
