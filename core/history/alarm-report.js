import { SAMPLE_INTERVAL } from '../limits.js';
import { zoneByIndex } from '../system.js';
import { HOUR, isoLocal } from '../time.js';
import { activityView } from '../views/activity.js';
import { alarmView, newestFirst } from '../views/alarm.js';
import { inPeriod } from './ranges.js';

/** The most other alarms, and the most activity entries, in a report. */
export const REPORT_ENTRIES = 20;

/** The times of the samples that `alarmReportView` needs: the lead-up, and the first one after. */
export const alarmReportPeriod = ({ raisedAt }) => ({
  from: raisedAt - 2 * HOUR,
  until: raisedAt + SAMPLE_INTERVAL,
});

const overlaps = (a, b) =>
  a.raisedAt <= (b.clearedAt ?? Infinity) && b.raisedAt <= (a.clearedAt ?? Infinity);

// The sample at the start of an outage has only run time.
const hasReadings = ({ power, zones }) =>
  power !== null || zones.some((zone) => zone.ambientC !== null);

const sampleView = (system, { at, power, mode, fancoilSpeed, zones }, offsetAt) => ({
  at: isoLocal(at, offsetAt),
  power,
  mode,
  fancoilSpeed,
  zones: zones.map(({ index, ...values }) => {
    const { id, name } = zoneByIndex(system, index);
    return { zoneId: id, zoneName: name, ...values };
  }),
});

/**
 * What an installer needs to know about a stored alarm: the `samples` around its start, the `others`
 * that were active during it, and the `activity` before it. `activity` is given newest first.
 */
export function alarmReportView(system, stored, { samples, alarms, activity }, reader) {
  // Only the system has the latest evidence of an active alarm.
  const viewOf = (alarm) =>
    alarmView(system.alarms.find(({ id }) => id === alarm.id) ?? alarm, system, reader);
  const distanceOf = (other) => Math.abs(other.raisedAt - stored.raisedAt);
  return {
    alarm: viewOf(stored),
    others: alarms
      .filter((other) => other.id !== stored.id && overlaps(other, stored))
      .sort((a, b) => distanceOf(a) - distanceOf(b))
      .slice(0, REPORT_ENTRIES)
      .sort(newestFirst)
      .map(viewOf),
    samples: inPeriod(samples, alarmReportPeriod(stored))
      .filter(hasReadings)
      .map((sample) => sampleView(system, sample, reader.offsetAt)),
    activity: activity
      .filter(({ at }) => at <= stored.raisedAt)
      .slice(0, REPORT_ENTRIES)
      .map((entry) => activityView(entry, reader.offsetAt)),
  };
}
