import { unsampledRuns } from '../engine/samples.js';
import { SAMPLE_INTERVAL } from '../limits.js';
import { zoneById } from '../system.js';
import { DAY, instantOfWallTime, isoUtc, wallTimeAt } from '../time.js';
import { inPeriod, rangeOf } from './ranges.js';
import { minutesRun, samplesOfZone } from './zone-samples.js';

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

/** The zone that is asked for, or with no `zoneId` all of them. */
export const zonesAskedFor = (system, zoneId) =>
  zoneId === undefined ? system.zones.filter((zone) => !zone.retired) : [zoneById(system, zoneId)];

/** A zone's minutes of heating and cooling, by the home's days. A day with no count is left out. */
export function runtimeView(system, zone, range, samples, host) {
  const counted = samplesOfZone(
    [...inPeriod(samples, runtimePeriod(range, host)), unsampledRuns(system)],
    zone.index,
  ).filter((sample) => sample.zone.heatSeconds !== null);
  return daysOf(range, host).flatMap((day) => {
    const ofDay = inPeriod(counted, day);
    return ofDay.length ? [{ date: day.date, zoneId: zone.id, ...minutesRun(ofDay) }] : [];
  });
}
