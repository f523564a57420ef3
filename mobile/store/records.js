import { PAGE_SIZE, systemIdOf } from '@hvac-zone-control/core';
import { createApi } from '@reduxjs/toolkit/query/react';
import { raisedLast } from '../helpers/alarmText';

/** The next page of several systems' histories as one list. `cursors` hold where each one stands. */
async function alarmHistoryPage(client, systemIds, cursors) {
  const lists = await Promise.all(systemIds.map((id) => client.listAlarms(id, cursors[id])));
  const alarms = lists
    .flat()
    .filter((alarm) => alarm.clearedAt)
    .sort(raisedLast)
    .slice(0, PAGE_SIZE);
  const reached = Object.fromEntries(alarms.map((alarm) => [alarm.systemId, alarm.id]));
  return { items: alarms, next: alarms.length === PAGE_SIZE ? { ...cursors, ...reached } : null };
}

async function activityPage(client, systemId, before) {
  const items = await client.listActivity(systemId, before || undefined);
  return { items, next: items.length >= PAGE_SIZE ? items[items.length - 1].id : null };
}

// A phone may be upgraded before its server, whose points then lack these.
const completePoint = (point) => ({
  minC: point.ambientC,
  maxC: point.ambientC,
  outletChanges: [],
  ...point,
});

const paged = (initialPageParam) => ({ initialPageParam, getNextPageParam: (page) => page.next });

/** What screens fetch when they open. A query is a function of the session's client. */
export const records = createApi({
  reducerPath: 'records',
  tagTypes: ['alarms'],
  refetchOnMountOrArgChange: true,
  async baseQuery(ask, { extra }) {
    try {
      return { data: await ask(extra.connection.client) };
    } catch ({ code, message }) {
      return { error: { code, message } };
    }
  },
  endpoints: (build) => ({
    history: build.query({
      query:
        ({ zoneId, range }) =>
        (client) =>
          client.getHistory(systemIdOf(zoneId), zoneId, range),
      transformResponse: (points) => points.map(completePoint),
    }),
    runtime: build.query({
      query:
        ({ zoneId, range }) =>
        (client) =>
          client.getRuntime(systemIdOf(zoneId), range, zoneId),
    }),
    balance: build.query({ query: (systemId) => (client) => client.getBalance(systemId) }),
    alarmReport: build.query({
      query: (alarmId) => (client) => client.getAlarmReport(alarmId),
      keepUnusedDataFor: 0,
    }),
    activity: build.infiniteQuery({
      infiniteQueryOptions: paged(''),
      query:
        ({ queryArg, pageParam }) =>
        (client) =>
          activityPage(client, queryArg, pageParam),
    }),
    alarmHistory: build.infiniteQuery({
      infiniteQueryOptions: paged({}),
      query:
        ({ queryArg, pageParam }) =>
        (client) =>
          alarmHistoryPage(client, queryArg, pageParam),
      providesTags: ['alarms'],
    }),
  }),
});

export const {
  useHistoryQuery,
  useRuntimeQuery,
  useBalanceQuery,
  useAlarmReportQuery,
  useActivityInfiniteQuery,
  useAlarmHistoryInfiniteQuery,
} = records;
