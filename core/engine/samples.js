import { callOf, zoneStatus } from '../air.js';
import { SAMPLE_INTERVAL } from '../limits.js';
import { SECOND } from '../time.js';

/**
 * @typedef {object} Sample A system as its first report of an interval showed it.
 * @property {number} at The start of the interval.
 * @property {?boolean} power
 * @property {?string} mode
 * @property {?string} fancoilSpeed
 * @property {ZoneSample[]} zones
 *
 * @typedef {object} ZoneSample
 * @property {number} index
 * @property {?number} ambientC
 * @property {?number} targetC Null while the zone or the power is off.
 * @property {?string} call
 * @property {?number} heatSeconds Run time in the interval that ended at `at`; null if not counted.
 * @property {?number} coolSeconds
 * @property {Array<?number>} outputs In percent, from outlet 1 on.
 */

const IDLE = { doing: null, heatMs: 0, coolMs: 0 };
const COUNTERS = { heating: 'heatMs', cooling: 'coolMs' };

// `link.runs` has the run time since the last sample, and what each zone was last seen doing.
const runOf = (system, zone) => system.link.runs?.[zone.index] ?? IDLE;

function updateRuns(system, change) {
  const runs = {};
  for (const zone of system.zones) {
    const run = change(runOf(system, zone), zone);
    if (run.doing || run.heatMs || run.coolMs) runs[zone.index] = run;
  }
  system.link.runs = runs;
}

function withTime(run, ms) {
  const counter = COUNTERS[run.doing];
  return counter ? { ...run, [counter]: run[counter] + ms } : run;
}

function doingOf(system, zone) {
  // A zone that is held open for the ducts may be heating too.
  const status = zoneStatus(system, zone.spill ? { ...zone, spill: false } : zone);
  return status in COUNTERS ? status : null;
}

const secondsOf = ({ heatMs, coolMs }) => ({
  heatSeconds: Math.round(heatMs / SECOND),
  coolSeconds: Math.round(coolMs / SECOND),
});

export function outputsOf({ outlets }) {
  const outputs = Array(outlets.at(-1)?.index ?? 0).fill(null);
  for (const { index, outputPct } of outlets) outputs[index - 1] = outputPct;
  return outputs;
}

const sampleOf = (system, at, { withRuns }) => ({
  systemId: system.id,
  at,
  power: system.power,
  mode: system.mode,
  fancoilSpeed: system.fancoilSpeed,
  zones: system.zones
    .filter((zone) => zone.reported || runOf(system, zone) !== IDLE)
    .map((zone) => ({
      index: zone.index,
      ambientC: zone.ambientC,
      targetC: system.power && zone.on ? zone.targetC : null,
      call: callOf(system, zone),
      ...secondsOf(withRuns ? runOf(system, zone) : IDLE),
      outputs: outputsOf(zone),
    })),
});

/** The run time that no sample holds yet, as a sample with no readings. */
export const unsampledRuns = (system) => ({
  systemId: system.id,
  at: system.link.sampledAt + SAMPLE_INTERVAL,
  power: null,
  mode: null,
  fancoilSpeed: null,
  zones: system.zones
    .map((zone) => ({ index: zone.index, ...secondsOf(runOf(system, zone)) }))
    .filter((zone) => zone.heatSeconds || zone.coolSeconds)
    .map((zone) => ({ ambientC: null, targetC: null, call: null, outputs: [], ...zone })),
});

function storeRuns({ system, effects }, sample) {
  if (sample.zones.length) effects.samples.push(sample);
  updateRuns(system, ({ doing }) => ({ ...IDLE, doing }));
}

function sampleAfterOutage(context, at) {
  storeRuns(context, unsampledRuns(context.system));
  context.effects.samples.push(sampleOf(context.system, at, { withRuns: false }));
}

// The run time waits for the next sample, so that a clock which is wrong for a moment loses none.
function sampleAfterClockStep({ system, effects }, at) {
  const { link } = system;
  if (at !== link.steppedFrom) effects.samples.push(sampleOf(system, at, { withRuns: false }));
  link.steppedFrom = link.sampledAt;
}

/**
 * Runs after each report. It counts the `elapsed` time for what the report before showed, since a
 * unit reports at every change, and takes one sample an interval.
 */
export function takeSample(context, elapsed) {
  const { system, now } = context;
  const at = now - (now % SAMPLE_INTERVAL);
  const intervals = (at - system.link.sampledAt) / SAMPLE_INTERVAL;
  let uncounted = elapsed;
  // A clock that is set back a little, across the start of an interval, soon returns to it.
  if (intervals !== 0 && intervals !== -1) {
    if (intervals === 1) {
      uncounted = Math.min(elapsed, now - at);
      updateRuns(system, (run) => withTime(run, elapsed - uncounted));
      storeRuns(context, sampleOf(system, at, { withRuns: true }));
    } else if (intervals > 1 && elapsed === 0) sampleAfterOutage(context, at);
    else sampleAfterClockStep(context, at);
    system.link.sampledAt = at;
  }
  updateRuns(system, (run, zone) => ({
    ...withTime(run, uncounted),
    doing: doingOf(system, zone),
  }));
}
