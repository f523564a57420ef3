import { roundTo } from '../temperature.js';
import { HOUR } from '../time.js';
import { towards } from './direction.js';
import { THRESHOLDS } from './thresholds.js';

const { learning } = THRESHOLDS;

/**
 * What is usual for a room, kept in `zone.learned.heat` and `.cool`: over `hours` of calling it
 * gained `rate` °C an hour, with its outlets at `outputPct` and `callers` zones calling. `lagC` and
 * `dipC` are the largest recent shortfalls, before and after it began to respond to a call.
 */
const NOTHING = { hours: 0, rate: 0, callers: 0, outputPct: 0, widestPct: 0, lagC: 0, dipC: 0 };

const isWellBelow = (outputPct, earlierPct) => outputPct < learning.turnedDownShare * earlierPct;

/** Whether the owner gives the room so little air that it may well fall short. */
export const isTurnedDown = ({ widestPct } = NOTHING, outputPct) =>
  outputPct <= learning.turnedDownPct || isWellBelow(outputPct, widestPct);

/** Whether the room is known to gain while it calls, with its outlets as they are now. */
export function isKnown(usual = NOTHING, outputPct) {
  const minRate = isTurnedDown(usual, outputPct) ? learning.minRateTurnedDown : learning.minRate;
  return (
    usual.hours >= learning.knownAfterHours &&
    usual.rate >= minRate &&
    !isWellBelow(outputPct, usual.outputPct)
  );
}

/** Whether more zones share the duct than usually do while this room calls. */
export const isCrowded = (usual, callers) => usual !== undefined && callers > usual.callers + 0.5;

/** What is usual once `run` has ended at `endC`, with `callers` zones calling. */
export function learnFrom(before = NOTHING, run, endC, callers) {
  const usual = isWellBelow(run.outputPct, before.outputPct) ? NOTHING : before;
  const runHours = run.ms / HOUR;
  // A failure says nothing of the usual gain. Its shortfall up to the alarm still counts, so that a
  // room that has become slower for good is not announced at every call.
  if (run.alarmed) {
    const { lagC = 0, dipC = 0 } = run;
    return { ...before, lagC: Math.max(before.lagC, lagC), dipC: Math.max(before.dipC, dipC) };
  }
  const hours = Math.min(learning.meanOverHours, usual.hours + runHours);
  const mean = (old, latest) => old + (latest - old) * Math.min(1, runHours / hours);
  const peak = (old, latest = 0) =>
    Math.max(old * 0.5 ** (runHours / learning.halfLifeHours), latest);
  return {
    hours: roundTo(hours, 100),
    rate: roundTo(mean(usual.rate, towards(run.call, run.startC, endC) / runHours), 1000),
    callers: roundTo(mean(usual.callers, callers), 1000),
    outputPct: roundTo(mean(usual.outputPct, run.outputPct), 100),
    widestPct: Math.max(before.widestPct, run.outputPct),
    lagC: roundTo(peak(usual.lagC, run.lagC), 10000),
    dipC: roundTo(peak(usual.dipC, run.dipC), 10000),
  };
}
