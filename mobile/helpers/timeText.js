import moment from 'moment';

// The server writes each time with the home's offset, so the app needs no table of time zones.

export const atHome = (isoTime) => moment.parseZone(isoTime);

export const isElsewhere = (isoTime) => atHome(isoTime).utcOffset() !== moment(isoTime).utcOffset();

export const cityOf = (timeZone) => timeZone.split('/').pop().replace(/_/g, ' ');

export const zoneLabel = (timeZone) => `${cityOf(timeZone)} time`;

const DAY_NAMES = {
  sameDay: '[today] HH:mm',
  nextDay: '[tomorrow] HH:mm',
  lastDay: '[yesterday] HH:mm',
  nextWeek: 'ddd HH:mm',
  lastWeek: 'ddd HH:mm',
  sameElse: 'D MMM HH:mm',
};

/** Such as "today 15:41", on the home's clock, which it names if it is not the phone's. */
export function dayAndClock(isoTime, now, timeZone) {
  const words = atHome(isoTime).calendar(now, DAY_NAMES);
  return timeZone && isElsewhere(isoTime) ? `${words} ${zoneLabel(timeZone)}` : words;
}

export const clockOrDay = (...time) =>
  dayAndClock(...time)
    .replace(/^today /, '')
    .replace(/^tomorrow 00:00/, 'midnight');

export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0].map((weekday) => ({
  value: weekday,
  label: moment.weekdaysShort(weekday),
  name: moment.weekdays(weekday),
}));
