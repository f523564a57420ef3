import { roundTo } from '../temperature.js';
import { HOUR, MINUTE } from '../time.js';
import { towards } from './direction.js';
import { isKnown } from './learning.js';
import { THRESHOLDS } from './thresholds.js';

const { shortfall } = THRESHOLDS;

// Working equipment moves a room soon after it starts, so a lag at the start of a call is judged
// strictly. A dip after that is more often the weather, a door or a defrost, and is given more room.

export const hasResponded = (run) => run.bestC !== run.startC;

const limitsOf = (run) => (hasResponded(run) ? shortfall.dip : shortfall.lag);

/** The field of a run, and of what is usual, that holds the peak of the present kind of shortfall. */
export const peakFieldOf = (run) => (hasResponded(run) ? 'dipC' : 'lagC');

/** How far the room is behind a small part of `rate`, since its last progress. */
export function shortfallOf(run, ambientC, rate) {
  // A defrost or an open door costs much in minutes, so a loss counts only as it lasts.
  const lostC = Math.min(
    towards(run.call, ambientC, run.bestC),
    (shortfall.maxLossRate * run.fallMs) / HOUR,
  );
  const missedC = (limitsOf(run).rateShare * Math.max(0, rate) * run.stallMs) / HOUR;
  return roundTo(lostC + missedC, 100);
}

/** The evidence, if a known room is short, at its worst, and further behind than it usually gets. */
export function unusualShortfall(run, shortfallC, usual, { ambientC, targetC, onFloor }) {
  if (run.stallMs < (onFloor ? shortfall.afterOnFloors : shortfall.after)) return undefined;
  const { baseC, timesUsual, maxC } = limitsOf(run);
  const failing =
    isKnown(usual, run.outputPct) &&
    shortfallC > Math.min(maxC, baseC + timesUsual * usual[peakFieldOf(run)]) &&
    targetC !== null &&
    towards(run.call, ambientC, targetC) >= shortfall.shortC &&
    ambientC === run.lowC;
  if (!failing) return undefined;
  return {
    minutes: Math.floor(run.stallMs / MINUTE),
    gainC: towards(run.call, run.bestC, ambientC),
    usualRate: roundTo(usual.rate, 10),
  };
}
