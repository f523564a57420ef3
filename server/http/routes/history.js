import {
  HISTORY_RANGES,
  PAGE_SIZE,
  activityView,
  choice,
  exactText,
  found,
  historyStart,
  historyView,
  record,
} from '#core';
import { calendarOf } from '../../calendar.js';
import { activityBefore, samplesSince } from '../../storage/records.js';

export const HISTORY_ROUTES = [
  {
    method: 'GET',
    url: '/systems/:systemId/history',
    summary: 'A zone’s temperatures, oldest first; `range` is 24h unless given',
    query: record({
      zoneId: exactText('zoneId').required('zoneId is missing'),
      range: choice('The range', Object.keys(HISTORY_RANGES)),
    }),
    answer: ['HistoryPoint'],
    async handle(services, { systemRef, query: { zoneId, range = '24h' } }) {
      const now = services.now();
      const system = await services.systems.read(systemRef);
      const { index } = found(
        system.zones.find(({ id }) => id === zoneId),
        'Zone',
      );
      const samples = await samplesSince(
        services.db,
        systemRef.id,
        index,
        historyStart(range, now),
      );
      const offsetAt = calendarOf(system.timeZone);
      return historyView(system, zoneId, range, samples, { now, offsetAt });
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
