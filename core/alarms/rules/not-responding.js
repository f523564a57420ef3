import { roundTo } from '../../temperature.js';
import { MINUTE } from '../../time.js';
import { THRESHOLDS } from '../thresholds.js';

const { after, afterOnFloors, shortC, progressC, forget } = THRESHOLDS.Z03;

const towards = (call, from, to) => roundTo(call === 'heat' ? to - from : from - to, 10);

// The room drifts between slots, so only what it gains while calling is progress.
function rest(effort, { ambientC, elapsed }) {
  const restMs = effort.restMs + elapsed;
  const arrived = ambientC !== null && towards(effort.call, ambientC, effort.targetC) <= 0;
  if (arrived || restMs >= forget) return { alarm: false };
  return { memory: { ...effort, restMs, lastC: null } };
}

export function notResponding(effort, room) {
  const { call, ambientC, targetC, elapsed, onFloor } = room;
  if (!call || ambientC === null || targetC === null) return effort ? rest(effort, room) : {};

  const fresh = { call, targetC, ms: 0, gainC: 0, restMs: 0, lastC: ambientC };
  if (effort?.call !== call) return { memory: fresh, alarm: false };
  if (effort.lastC === null) return { memory: { ...fresh, ms: effort.ms, gainC: effort.gainC } };

  const gainC = Math.max(0, roundTo(effort.gainC + towards(call, effort.lastC, ambientC), 10));
  if (gainC >= progressC) return { memory: fresh, alarm: false };

  const memory = { ...fresh, ms: effort.ms + elapsed, gainC };
  const overdue = memory.ms >= (onFloor ? afterOnFloors : after);
  if (!overdue || towards(call, ambientC, targetC) < shortC) return { memory };
  return { memory, alarm: { call, ambientC, targetC, minutes: Math.floor(memory.ms / MINUTE) } };
}
