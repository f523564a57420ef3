import { DAY, HOUR, MINUTE, SECOND, formatDuration } from '@hvac-zone-control/core';
import moment from 'moment';

// The server writes each time with the home's offset, so the app needs no table of time zones.

export const atHome = (isoTime) => moment.parseZone(isoTime);

export const isElsewhere = (isoTime) => atHome(isoTime).utcOffset() !== moment(isoTime).utcOffset();

export const zoneLabel = (timeZone) => `${timeZone.split('/').pop().replace(/_/g, ' ')} time`;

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

export const clockOrDay = (...time) => dayAndClock(...time).replace(/^today /, '');

export function age(isoTime, now) {
  const ms = Math.max(0, now - Date.parse(isoTime));
  if (ms < 2 * SECOND) return 'just now';
  if (ms < MINUTE) return `${Math.floor(ms / SECOND)} s ago`;
  if (ms < HOUR) return `${Math.floor(ms / MINUTE)} min ago`;
  return ms < 2 * DAY ? `${Math.floor(ms / HOUR)} h ago` : `${Math.floor(ms / DAY)} days ago`;
}

export function timeLeft(isoTime, now) {
  const minutes = Math.round((Date.parse(isoTime) - now) / MINUTE);
  return minutes >= 1 ? `${formatDuration(minutes)} left` : 'ending';
}

export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0].map((weekday) => ({
  value: weekday,
  label: moment.weekdaysShort(weekday),
  name: moment.weekdays(weekday),
}));
