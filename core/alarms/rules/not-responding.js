import { MINUTE } from '../../time.js';
import { towards } from '../direction.js';
import { beginEffort, extendEffort, isCalling, longStall } from '../effort.js';
import { THRESHOLDS } from '../thresholds.js';

const { Z03 } = THRESHOLDS;

// The memory is the room's effort. Once the alarm is raised it also has `toldC`, the reading that was
// announced, and `lowC`, the low point that the room left `riseMs` ago. `endedAt` outlives an
// effort: it is when an alarm last ended, where the unit tells its demand.

function followRecovery(effort, { ambientC, elapsed }) {
  if (effort.toldC === undefined || ambientC === null) return effort;
  const rising =
    towards(effort.call, effort.lowC, ambientC) > 0 && effort.riseMs < Z03.recoveryWithin;
  return rising
    ? { ...effort, riseMs: effort.riseMs + elapsed }
    : { ...effort, lowC: ambientC, riseMs: 0 };
}

const isRepaired = (effort, { demand, ambientC }) =>
  demand === effort.call && towards(effort.call, effort.lowC, ambientC) >= Z03.recoveryC;

function isOver(effort, room) {
  // Weak equipment catches up each night, and would be announced again each day.
  if (effort.recurring) return effort.easedMs >= Z03.recurs.quietFor;
  if (effort.nearMs >= Z03.settle || effort.easedMs >= Z03.forget) return true;
  if (room.ambientC === null) return false;
  return towards(effort.call, room.ambientC, effort.targetC) <= 0 || isRepaired(effort, room);
}

function end({ toldC, endedAt }, { demand, now }) {
  const at = toldC === undefined || demand === undefined ? endedAt : now;
  return {
    memory: Math.abs(now - at) < Z03.recurs.within ? { endedAt: at } : undefined,
    alarm: false,
  };
}

/** Equipment that has stopped shows soon, or by a steep loss. Equipment that is too weak does not. */
function isSudden({ minutes, gainC = 0 }) {
  const steep = (-gainC * 60) / minutes >= Z03.sudden.steepRate;
  return minutes * MINUTE <= (steep ? Z03.sudden.withinIfSteep : Z03.sudden.within);
}

function announce(effort, { call, ambientC, targetC, now }, finding, evidence) {
  const sudden = isSudden(finding);
  const sinceLast = now - effort.endedAt;
  const cameBack = sinceLast >= Z03.recurs.after && sinceLast < Z03.recurs.within;
  const recurring = !sudden && (effort.recurring ?? cameBack);
  // An open alarm must not hide heating that dies altogether, so that is news again.
  const worse = towards(call, ambientC, effort.toldC) >= Z03.worseC || (sudden && effort.recurring);
  // The comparison with what is usual says more than a long stall does, and is not given up for it.
  const told = evidence?.usualRate && !finding.usualRate ? evidence : finding;
  const toldC = worse ? ambientC : (effort.toldC ?? ambientC);
  return {
    memory: { ...effort, nearMs: 0, easedMs: 0, toldC, recurring },
    alarm: { ...told, call, ambientC, targetC, recurring },
    worse,
  };
}

export function notResponding(memory = {}, room, evidence) {
  const { call, ambientC, targetC } = room;
  if (isCalling(room) && memory.call !== call) {
    // Most calls never leave the room this short, and so cost no memory.
    if (towards(call, ambientC, targetC) < Z03.nearC) return end(memory, room);
    return { memory: { ...beginEffort(room), endedAt: memory.endedAt }, alarm: false };
  }
  if (!memory.call) return end(memory, room);

  const effort = followRecovery(extendEffort(memory, room), room);
  const finding = room.shortfall ?? longStall(effort, room);
  if (finding) return announce(effort, room, finding, evidence);
  return isOver(effort, room) ? end(effort, room) : { memory: effort };
}
