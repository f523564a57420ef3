import {
  awaySchema,
  coolTargetsSchema,
  scheduleCopySchema,
  scheduleSchema,
  scheduleView,
} from '#core';
import { stateAfter } from './state-after.js';

export const PLAN_ROUTES = [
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
  {
    method: 'POST',
    url: '/zones/:zoneId/schedule/copy',
    summary: 'Copy a zone’s schedule to other zones of its system: to all of them, or to none',
    body: scheduleCopySchema,
    refusals: ['stale_version'],
    ...stateAfter(({ params, body }) => ({ type: 'copySchedule', ...params, ...body })),
  },
  {
    method: 'POST',
    url: '/systems/:systemId/cool-targets',
    summary: 'Give a cooling target to every slot that has none',
    body: coolTargetsSchema,
    ...stateAfter(({ body }) => ({ type: 'addCoolTargets', ...body })),
  },
  {
    method: 'PUT',
    url: '/systems/:systemId/away',
    summary: 'Set Away, from now or a later time, until a time or until it is ended',
    body: awaySchema,
    ...stateAfter(({ body }) => ({ type: 'setAway', ...body })),
  },
  {
    method: 'DELETE',
    url: '/systems/:systemId/away',
    summary: 'End Away, or call off one that has not begun',
    ...stateAfter(() => ({ type: 'endAway' })),
  },
];
