import { outputsOf } from '../engine/samples.js';
import { zoneById } from '../system.js';
import { roundTo } from '../temperature.js';
import { isoLocal } from '../time.js';
import { historyPeriod, inPeriod, rangeOf } from './ranges.js';
import { meanOf, samplesOfZone, valuesOf } from './zone-samples.js';

// An average of two targets is one that nobody set. Of two that lasted as long, the later is taken.
function mostFrequent(values) {
  const countOf = (value) => values.filter((other) => other === value).length;
  return values.reduce((best, value) => (countOf(value) >= countOf(best) ? value : best), null);
}

function pointOf(zoneSamples) {
  const readings = valuesOf(zoneSamples, 'ambientC');
  const calls = valuesOf(zoneSamples, 'call');
  return {
    ambientC: meanOf(readings),
    minC: readings.length ? Math.min(...readings) : null,
    maxC: readings.length ? Math.max(...readings) : null,
    targetC: mostFrequent(valuesOf(zoneSamples, 'targetC')),
    call: mostFrequent(calls),
    callingShare: calls.length ? roundTo(calls.length / zoneSamples.length, 100) : 0,
  };
}

/** Each is dated just before the sample that first shows it, or `now` if none does yet. */
function outletChangesOf(zone, zoneSamples, now) {
  const seen = [
    ...zoneSamples.map((sample) => ({ at: sample.at - 1, outputs: sample.zone.outputs })),
    { at: now, outputs: outputsOf(zone) },
  ];
  const changes = [];
  for (const { id, index, name } of zone.outlets.filter((outlet) => outlet.adjustable)) {
    let fromPct = null;
    for (const { at, outputs } of seen) {
      const toPct = outputs[index - 1] ?? fromPct;
      if (fromPct !== null && toPct !== fromPct) {
        changes.push({ at, outletId: id, name, fromPct, toPct });
      }
      fromPct = toPct;
    }
  }
  return changes;
}

/** One point for every step of the range, oldest first. A step with no reading holds nulls. */
export function historyView(system, zoneId, range, samples, { now, offsetAt }) {
  const zone = zoneById(system, zoneId);
  const { span, step } = rangeOf(range);
  const period = historyPeriod(range, now);
  const zoneSamples = samplesOfZone(inPeriod(samples, period), zone.index);

  const steps = Array.from({ length: span / step }, () => ({ samples: [], outletChanges: [] }));
  const stepAt = (at) => steps[Math.floor((at - period.from) / step)];
  for (const sample of zoneSamples) stepAt(sample.at).samples.push(sample);
  for (const { at, ...change } of outletChangesOf(zone, zoneSamples, now)) {
    stepAt(at).outletChanges.push(change);
  }
  return steps.map((each, position) => ({
    at: isoLocal(period.from + position * step, offsetAt),
    ...pointOf(each.samples),
    outletChanges: each.outletChanges,
  }));
}
