import { roundTo } from '../../temperature.js';
import { MINUTE } from '../../time.js';
import { THRESHOLDS } from '../thresholds.js';

const { after, afterOnFloors, shortC, progressC, flickerC, slideC, nearC, settle, forget } =
  THRESHOLDS.Z03;

// An effort is a room's try for its target, over as many slots as it takes. A stall is the part of
// it since the last progress. `shortMs` is how much of the stall was spent far from the target.
const NO_STALL = { ms: 0, shortMs: 0, gainC: 0, lostC: 0 };

const towards = (call, from, to) => roundTo(call === 'heat' ? to - from : from - to, 10);

const beginEffort = ({ call, ambientC, targetC }) => ({
  call,
  targetC,
  goalC: targetC,
  lastC: ambientC,
  nearMs: 0,
  easedMs: 0,
  stall: NO_STALL,
});

function stallAfter(effort, { call, ambientC, targetC, elapsed }) {
  const { ms, shortMs, gainC, lostC } = effort.stall;
  // The room drifts between slots, and holding near one target says nothing about a further one.
  if (effort.lastC === null || towards(call, effort.targetC, targetC) > 0) {
    return { ms: shortMs, shortMs, gainC, lostC: 0 };
  }
  const stepC = towards(call, effort.lastC, ambientC);
  // The first part of a fall must be won back, or a flickering reading would pass for progress.
  const gained = Math.max(-flickerC, roundTo(gainC + stepC, 10));
  if (gained >= progressC) return NO_STALL;
  return {
    ms: ms + elapsed,
    shortMs: shortMs + (towards(call, ambientC, targetC) >= shortC ? elapsed : 0),
    gainC: gained,
    lostC: roundTo(lostC - stepC, 10),
  };
}

function carryOn(effort, room, calling) {
  const { call, ambientC, targetC, elapsed } = room;
  const gapTo = (wantedC) => (ambientC === null ? NaN : towards(effort.call, ambientC, wantedC));
  const goalC = calling && towards(call, effort.goalC, targetC) > 0 ? targetC : effort.goalC;
  const next = {
    ...effort,
    ...(calling ? { targetC, lastC: ambientC, stall: stallAfter(effort, room) } : { lastC: null }),
    goalC,
    nearMs: gapTo(goalC) <= nearC ? effort.nearMs + elapsed : 0,
    easedMs: calling && gapTo(targetC) >= shortC ? 0 : effort.easedMs + elapsed,
  };
  // A little warmth does not end it: a room that keeps falling short would be announced every day.
  const over = gapTo(next.targetC) <= 0 || next.nearMs >= settle || next.easedMs >= forget;
  return over ? null : next;
}

export function notResponding(effort, room) {
  const { call, ambientC, targetC, onFloor } = room;
  const calling = call !== null && ambientC !== null && targetC !== null;
  if (calling && effort?.call !== call) return { memory: beginEffort(room), alarm: false };
  const memory = effort && carryOn(effort, room, calling);
  if (!memory) return { alarm: false };

  // A room that slides away from its target is not given the whole wait again once it is far off.
  const { ms, shortMs, lostC } = memory.stall;
  const overdue = (lostC >= slideC ? ms : shortMs) >= (onFloor ? afterOnFloors : after);
  if (!calling || !overdue || towards(call, ambientC, targetC) < shortC) return { memory };

  // An open alarm must not hide heating that dies altogether: a much colder room is news again.
  const worse = towards(call, ambientC, memory.toldC) >= THRESHOLDS.Z03.worseC;
  return {
    memory: { ...memory, toldC: worse ? ambientC : (memory.toldC ?? ambientC) },
    alarm: { call, ambientC, targetC, minutes: Math.floor(ms / MINUTE) },
    worse,
  };
}
