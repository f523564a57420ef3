import { describeAlarm } from '../alarms/catalogue.js';
import { isoLocal } from '../time.js';

export const newestFirst = (a, b) => b.raisedAt - a.raisedAt;

/** An alarm without its words, which depend on who reads it. `describeAlarm` gives those. */
export const alarmFacts = (alarm, system, offsetAt) => ({
  ...alarm,
  zoneName: system.zones.find(({ id }) => id === alarm.zoneId)?.name ?? alarm.zoneName,
  raisedAt: isoLocal(alarm.raisedAt, offsetAt),
  clearedAt: isoLocal(alarm.clearedAt, offsetAt),
});

const withText = (facts, tempUnit) => ({ ...facts, ...describeAlarm(facts, tempUnit) });

export const alarmView = (alarm, system, { offsetAt, tempUnit }) =>
  withText(alarmFacts(alarm, system, offsetAt), tempUnit);
