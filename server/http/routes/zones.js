import { nameSchema, scheduleSchema, scheduleView } from '#core';
import { stateAfter } from './state-after.js';

export const ZONE_ROUTES = [
  {
    method: 'PATCH',
    url: '/zones/:zoneId',
    summary: 'Rename a zone',
    body: nameSchema,
    ...stateAfter(({ params, body }) => ({ type: 'renameZone', ...params, ...body })),
  },
  {
    method: 'PATCH',
    url: '/outlets/:outletId',
    summary: 'Rename an outlet',
    body: nameSchema,
    ...stateAfter(({ params, body }) => ({ type: 'renameOutlet', ...params, ...body })),
  },
  {
    method: 'GET',
    url: '/zones/:zoneId/schedule',
    summary: 'A zone’s weekly schedule',
    answer: 'Schedule',
    handle: async ({ systems }, { systemRef, params }) =>
      scheduleView(await systems.read(systemRef), params.zoneId),
  },
  {
    method: 'PUT',
    url: '/zones/:zoneId/schedule',
    summary: 'Replace a zone’s weekly schedule',
    body: scheduleSchema,
    answer: 'Schedule',
    refusals: ['stale_version'],
    async handle({ systems }, { systemRef, params: { zoneId }, body }) {
      const { system } = await systems.request(systemRef, { type: 'schedule', zoneId, ...body });
      return scheduleView(system, zoneId);
    },
  },
];
