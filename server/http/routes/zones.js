import { nameSchema } from '#core';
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
];
