import { systemIdOf } from '@hvac-zone-control/core';
import { records } from './records';

let lastWrite = Promise.resolve();

/** Keeps a schedule on the phone, to be shown offline. Those of removed systems go. */
const keep =
  (zoneId, schedule) =>
  (_dispatch, getState, { services: { cache } }) => {
    async function write() {
      const kept = { ...(await cache.schedules.read()), [zoneId]: schedule };
      const { session, systems } = getState();
      if (session.mode !== 'signedIn') return;
      const current = Object.entries(kept).filter(([id]) => systems.byId[systemIdOf(id)]);
      await cache.schedules.write(Object.fromEntries(current));
    }
    lastWrite = lastWrite.then(write, write);
    return lastWrite;
  };

export const schedules = records.injectEndpoints({
  endpoints: (build) => ({
    zoneSchedule: build.query({
      query: (zoneId) => (client) => client.getSchedule(zoneId),
      onQueryStarted: (zoneId, { dispatch, queryFulfilled }) =>
        queryFulfilled.then(({ data }) => dispatch(keep(zoneId, data))).catch(() => undefined),
    }),
    lastKnownSchedule: build.query({
      queryFn: async (zoneId, { extra }) => ({
        data: (await extra.services.cache.schedules.read())?.[zoneId] ?? null,
      }),
    }),
  }),
});

export const { useZoneScheduleQuery, useLastKnownScheduleQuery } = schedules;
