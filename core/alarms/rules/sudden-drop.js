import { roundTo } from '../../temperature.js';
import { MINUTE } from '../../time.js';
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
function readingAfter(last, { ambientC, targetC, now }) {
  const surgedAt = last && ambientC - last.countedC > surgeC ? (last.surgedAt ?? now) : null;
  const fleeting = surgedAt !== null && now - surgedAt < surgeFades;
  const countedC = Math.min(fleeting ? last.countedC : ambientC, targetC + surplusC);
  return { at: now, ambientC, countedC, surgedAt };
}

export function suddenDrop(memory, room) {
  if (memory?.lowC !== undefined) return awaitRecovery(memory, room);
  const { heated, call, ambientC, targetC, now } = room;
  if (!heated || targetC === null) return {};
  if (ambientC === null) return { memory };

  const reading = readingAfter(memory?.peaks.slice(-1)[0], room);
  // Only readings above every later one can be the top of a drop, so the oldest is the highest.
  const peaks = (memory?.peaks ?? []).filter(
    (peak) => now - peak.at <= within && peak.countedC > reading.countedC,
  );
  const fallFrom = (fromC) => roundTo(fromC - ambientC, 10);
  const [top] = peaks;
  if (call !== 'heat' || ambientC >= targetC || !top || fallFrom(top.countedC) < dropC) {
    return { memory: { peaks: [...peaks, reading] } };
  }
  return {
    memory: { lowC: ambientC, ms: 0 },
    alarm: { dropC: fallFrom(top.ambientC), ambientC, minutes: within / MINUTE },
  };
}
