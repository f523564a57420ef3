import { editedTarget, targetText, typedTarget } from '@hvac-zone-control/core';
import moment from 'moment';
import { array, mixed, object } from 'yup';

// The form's times have no offset, so the server reads them on each home's own clock.

const USUAL_AWAY = { heatC: 12, coolC: 28 };
const DATE = 'YYYY-MM-DD';
const WALL_TIME = 'YYYY-MM-DDTHH:mm';

const partsOf = (isoTime) => ({ date: isoTime.slice(0, 10), time: isoTime.slice(11, 16) });

export const wallTimeOf = (parts) => (parts ? `${parts.date}T${parts.time}` : undefined);

/** The instant `now` on the system's clock. */
export const homeNow = (system, now) =>
  moment(now).utcOffset(system.lastSeenAt.slice(-6)).format(WALL_TIME);

export const dateAfter = (wallNow, days) => moment.utc(wallNow).add(days, 'days').format(DATE);

/** Noon, which has the home ready by evening; or two hours from now, if that is later in the day. */
export function usualReturn(date, wallNow) {
  const soon = partsOf(moment.utc(wallNow).add(2, 'hours').startOf('hour').format(WALL_TIME));
  if (soon.date > date) return { date, time: '23:59' };
  return soon.date === date && soon.time > '12:00' ? soon : { date, time: '12:00' };
}

/** The phone's idea of `now` may lag behind the state that it has just received. */
export const isAwayUpcoming = ({ away, serverTime }, now = 0) =>
  Date.parse(away.from) > Math.max(now, Date.parse(serverTime));

/** The form, from the Away of `system` if any. `from` is null for now, `until` for no end. */
export function awayValues(system, { now, cools, tempUnit }) {
  const away = system?.away;
  const holds = (away?.heatC ?? away?.coolC ?? null) !== null;
  const { heatC, coolC } = holds ? away : USUAL_AWAY;
  return {
    from: away && isAwayUpcoming(system, now) ? partsOf(away.from) : null,
    until: away?.until ? partsOf(away.until) : null,
    holds,
    heat: targetText(heatC, tempUnit),
    cool: cools ? targetText(coolC, tempUnit) : '',
  };
}

export const awayRequest = ({ from, until, holds, heat, cool }, away, tempUnit) => ({
  from: wallTimeOf(from),
  until: wallTimeOf(until),
  heatC: holds ? editedTarget(heat, away?.heatC, tempUnit) : undefined,
  coolC: holds ? editedTarget(cool, away?.coolC, tempUnit) : undefined,
});

export const timeAfter = (earliestOf, message) =>
  mixed()
    .nullable()
    .test('time', (parts, { parent, createError }) => {
      if (!parts) return true;
      if (!moment.utc(wallTimeOf(parts), WALL_TIME, true).isValid()) {
        return createError({ message: 'Choose a date and a time' });
      }
      return wallTimeOf(parts) > earliestOf(parent) || createError({ message });
    });

export function awayFormSchema(wallNow, tempUnit) {
  const target = mixed().when('holds', ([holds], unused) =>
    holds ? typedTarget(tempUnit, { optional: true }) : unused,
  );
  return object({
    systemIds: array().min(1, 'Choose at least one system'),
    from: timeAfter(() => wallNow, 'That time has passed. Choose a later one, or Now'),
    until: timeAfter(({ from }) => wallTimeOf(from) ?? wallNow, 'Choose a time after you leave'),
    heat: target,
    cool: target,
  });
}
