import { roundTo } from '../temperature.js';
import { MINUTE } from '../time.js';
import { towards } from './direction.js';
import { THRESHOLDS } from './thresholds.js';

const { after, afterOnFloors, shortC, shortWithLessAirC, progressC, flickerC, slideC, nearC } =
  THRESHOLDS.Z03;

// An effort is a room's try for its target, over as many slots as it takes. A stall is the part of
// it since the last progress. `shortMs` is how much of the stall was spent far from the target.
const NO_STALL = { ms: 0, shortMs: 0, gainC: 0, lostC: 0 };

export const beginEffort = ({ call, ambientC, targetC }) => ({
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

export const isCalling = ({ call, ambientC, targetC, outputPct }) =>
  call !== null && ambientC !== null && targetC !== null && outputPct > 0;

/** `nearMs` is the time spent near the furthest target, and `easedMs` since it was last far short. */
export function extendEffort(effort, room) {
  const { call, ambientC, targetC, elapsed } = room;
  const calling = isCalling(room);
  const gapTo = (wantedC) => (ambientC === null ? NaN : towards(effort.call, ambientC, wantedC));
  const goalC = calling && towards(call, effort.goalC, targetC) > 0 ? targetC : effort.goalC;
  return {
    ...effort,
    targetC: calling ? targetC : effort.targetC,
    goalC,
    lastC: calling ? ambientC : null,
    nearMs: gapTo(goalC) <= nearC ? effort.nearMs + elapsed : 0,
    easedMs: calling && gapTo(targetC) >= shortC ? 0 : effort.easedMs + elapsed,
    stall: calling ? stallAfter(effort, room) : effort.stall,
  };
}

/** The evidence if the room is far short and has stalled for hours, whatever is usual for it. */
export function longStall({ stall: { ms, shortMs, lostC } }, room) {
  const { call, ambientC, targetC, onFloor, getsLessAir } = room;
  // A room that slides away from its target is not given the whole wait again once it is far off.
  const overdue = (lostC >= slideC ? ms : shortMs) >= (onFloor ? afterOnFloors : after);
  const farShort = towards(call, ambientC, targetC) >= (getsLessAir ? shortWithLessAirC : shortC);
  return overdue && isCalling(room) && farShort ? { minutes: Math.floor(ms / MINUTE) } : undefined;
}
