import { unsampledRuns } from '../engine/samples.js';
import { SAMPLE_INTERVAL } from '../limits.js';
import { DAY, instantOfWallTime, isoUtc, wallTimeAt } from '../time.js';
import { inPeriod, rangeOf } from './ranges.js';
import { minutesRun, samplesOfZone, valuesOf } from './zone-samples.js';

// A sample has the run time of the interval before it, which goes to the day of that one's middle.
const HALF_INTERVAL = SAMPLE_INTERVAL / 2;

/** The home's last days, oldest first, each with the times of the samples that count for it. */
function daysOf(range, { now, offsetAt }) {
  const { days } = rangeOf(range);
  const today = Math.floor(wallTimeAt(now, offsetAt) / DAY);
  const startOf = (day) => instantOfWallTime(day * DAY, offsetAt) + HALF_INTERVAL;
  return Array.from({ length: days }, (_, position) => {
    const day = today - days + 1 + position;
    return {
      date: isoUtc(day * DAY).slice(0, 10),
      from: startOf(day),
      until: startOf(day + 1) - 1,
    };
  });
}

/** The times of the samples that `runtimeView` needs. */
export const runtimePeriod = (range, host) => ({
  from: daysOf(range, host)[0].from,
  until: host.now,
});

/** Each zone's minutes of heating and cooling, by the home's days. One not counted is left out. */
export function runtimeView(system, range, samples, host) {
  const all = [...inPeriod(samples, runtimePeriod(range, host)), unsampledRuns(system)];
  const zones = system.zones.filter((zone) => !zone.retired);
  return daysOf(range, host).flatMap((day) => {
    const ofDay = inPeriod(all, day);
    return zones.flatMap((zone) => {
      const zoneSamples = samplesOfZone(ofDay, zone.index);
      const counted = valuesOf(zoneSamples, 'heatSeconds').length > 0;
      return counted ? [{ date: day.date, zoneId: zone.id, ...minutesRun(zoneSamples) }] : [];
    });
  });
}
