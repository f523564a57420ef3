import { MINUTE } from '../time.js';
import { towards } from './direction.js';
import { isCrowded, learnFrom } from './learning.js';
import { hasResponded, peakFieldOf, shortfallOf, unusualShortfall } from './shortfall.js';
import { THRESHOLDS } from './thresholds.js';

const { progressC, noiseC } = THRESHOLDS.shortfall;

// A run, kept in `watch.run`, is one call for heat or cooling by the unit's own word. `bestC` is the
// reading at its last progress. Since then `stallMs` have passed, the last `fallMs` of them behind
// that reading, and the worst reading was `lowC`.

const beginRun = ({ call, ambientC, outputPct }) =>
  withProgress({ call, outputPct, startC: ambientC, ms: 0 }, ambientC);

const withProgress = (run, ambientC) => ({
  ...run,
  bestC: ambientC,
  lowC: ambientC,
  stallMs: 0,
  fallMs: 0,
});

function extendRun(run, { ambientC, elapsed }) {
  const gainC = towards(run.call, run.bestC, ambientC);
  const ms = run.ms + elapsed;
  // After an airing or a power cut, the way back is progress too.
  const recovered = towards(run.call, run.lowC, ambientC) >= THRESHOLDS.Z03.recoveryC;
  if (gainC >= progressC || recovered) return withProgress({ ...run, ms }, ambientC);
  return {
    ...run,
    ms,
    lowC: towards(run.call, run.lowC, ambientC) < 0 ? ambientC : run.lowC,
    stallMs: run.stallMs + elapsed,
    fallMs: gainC < 0 ? run.fallMs + elapsed : 0,
  };
}

function isGaining({ watch: { run }, ambientC }) {
  if (ambientC === null) return false;
  const progressedJustNow = hasResponded(run) && run.stallMs === 0;
  return progressedJustNow || towards(run.call, run.lowC, ambientC) > noiseC;
}

function endRun(zone, run, { callers, now }) {
  zone.watch.run = undefined;
  if (run.ms < MINUTE) return;
  const usual = learnFrom(zone.learned?.[run.call], run, zone.ambientC, callers);
  zone.learned = { ...zone.learned, [run.call]: usual, lastCall: run.call, lastCallAt: now };
}

/**
 * Follows the zone's run, and learns from it when it ends. `alarmed` says that Z03 is active.
 * Returns the evidence if the room is now gaining far less than it usually does.
 */
export function followRun(zone, room, zones, alarmed) {
  const { watch } = zone;
  const { call, ambientC, outputPct, callers } = room;
  const served = call !== null && room.demand === call;
  // Time in which the compressor rests is no part of a run.
  if (ambientC === null || room.resting || (!served && !watch.run)) return undefined;

  const run = watch.run ? extendRun(watch.run, room) : beginRun(room);
  if (alarmed) run.alarmed = true;
  if (!served || run.call !== call || run.outputPct !== outputPct) return endRun(zone, run, room);
  watch.run = run;

  // With more zones on the duct than usual, each gets less, and the others say whether the equipment
  // works. While one gains, this room's wait starts again. It is judged only once another loses too.
  const usual = zone.learned?.[call];
  const crowded = isCrowded(usual, callers);
  if (crowded) {
    const others = zones.filter((other) => other !== zone && other.watch.run);
    if (others.some(isGaining)) {
      run.stallMs = Math.min(run.stallMs, room.elapsed);
      run.fallMs = 0;
    }
    if (!others.some((other) => other.watch.run.fallMs > 0)) return undefined;
  }
  const rate = (usual?.rate ?? 0) * (crowded ? usual.callers / callers : 1);
  const shortfallC = shortfallOf(run, ambientC, rate);
  const peak = peakFieldOf(run);
  if (!run.alarmed && shortfallC > (run[peak] ?? 0)) run[peak] = shortfallC;
  return unusualShortfall(run, shortfallC, usual, room);
}
