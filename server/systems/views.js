import { alarmView, stateView } from '#core';
import { calendarOf } from '../calendar.js';

export const stateOf = (system, now) =>
  stateView(system, { now, offsetAt: calendarOf(system.timeZone) });

export const alarmOf = (alarm, system, { tempUnit }) =>
  alarmView(alarm, system, { offsetAt: calendarOf(system.timeZone), tempUnit });
