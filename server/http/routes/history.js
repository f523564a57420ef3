import { setImmediate as letOthersRun } from 'node:timers/promises';
import {
  HISTORY_RANGES,
  PAGE_SIZE,
  activityView,
  balancePeriod,
  balanceView,
  choice,
  exactText,
  found,
  historyPeriod,
  historyView,
  record,
  runtimePeriod,
  runtimeView,
  zonesAskedFor,
} from '#core';
import { calendarOf } from '../../calendar.js';
import { activityBefore } from '../../storage/records.js';
import { samplesIn, zoneSamplesIn } from '../../storage/samples.js';
import { historyCsv } from '../history-csv.js';

const rangeField = choice('The range', Object.keys(HISTORY_RANGES));

async function systemWithClock({ systems, now }, systemRef) {
  const system = await systems.read(systemRef);
  return { system, clock: { now: now(), offsetAt: calendarOf(system.timeZone) } };
}

export const HISTORY_ROUTES = [
  {
    method: 'GET',
    url: '/systems/:systemId/history',
    summary: 'A zone’s temperatures, oldest first; `range` is 24h unless given',
    query: record({ zoneId: exactText('zoneId').required('zoneId is missing'), range: rangeField }),
    answer: ['HistoryPoint'],
    async handle(services, { systemRef, query: { zoneId, range = '24h' } }) {
      const { system, clock } = await systemWithClock(services, systemRef);
      const { index } = found(
        system.zones.find(({ id }) => id === zoneId),
        'Zone',
      );
      const period = historyPeriod(range, clock.now);
      const samples = await zoneSamplesIn(services.db, system.id, period, index);
      return historyView(system, zoneId, range, samples, clock);
    },
  },
  {
    method: 'GET',
    url: '/systems/:systemId/history.csv',
    summary: 'Every zone’s samples, for a spreadsheet; `range` is 24h unless given',
    query: record({ range: rangeField }),
    contentType: 'text/csv; charset=utf-8',
    headers: () => ({ 'content-disposition': 'attachment; filename="history.csv"' }),
    async handle(services, { session, systemRef, query: { range = '24h' } }) {
      const { system, clock } = await systemWithClock(services, systemRef);
      return historyCsv(
        services.db,
        system,
        historyPeriod(range, clock.now),
        session.user.tempUnit,
      );
    },
  },
  {
    method: 'GET',
    url: '/systems/:systemId/runtime',
    summary:
      'Minutes of heating and cooling of each zone, or of `zoneId`, by the home’s days; `range` is 24h unless given',
    query: record({ zoneId: exactText('zoneId'), range: rangeField }),
    answer: ['Runtime'],
    async handle(services, { systemRef, query: { zoneId, range = '24h' } }) {
      const { system, clock } = await systemWithClock(services, systemRef);
      const period = runtimePeriod(range, clock);
      const rows = [];
      for (const zone of zonesAskedFor(system, zoneId)) {
        const samples = await zoneSamplesIn(services.db, system.id, period, zone.index);
        rows.push(...runtimeView(system, zone, range, samples, clock));
        await letOthersRun();
      }
      return rows;
    },
  },
  {
    method: 'GET',
    url: '/systems/:systemId/balance',
    summary: 'How long each zone ran in the last 24 hours, and how far short of its target it was',
    answer: ['Balance'],
    async handle(services, { systemRef }) {
      const { system, clock } = await systemWithClock(services, systemRef);
      const samples = await samplesIn(services.db, system.id, balancePeriod(clock.now));
      return balanceView(system, samples, clock);
    },
  },
  {
    method: 'GET',
    url: '/systems/:systemId/activity',
    summary: `${PAGE_SIZE} entries of the activity log, newest first; with \`before\`, those older than it`,
    query: record({
      before: exactText('before').matches(/^\d{0,15}$/, 'before must be the id of an entry'),
    }),
    answer: ['ActivityEntry'],
    async handle({ db, systems }, { systemRef, query: { before } }) {
      const offsetAt = calendarOf((await systems.read(systemRef)).timeZone);
      const entries = await activityBefore(db, systemRef.id, before ? Number(before) : undefined);
      return entries.map((entry) => activityView(entry, offsetAt));
    },
  },
];
