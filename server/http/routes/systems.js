import { newSystemSchema, systemEditSchema } from '#core';
import { timeZoneNamed } from '../../calendar.js';
import { systemsOfOwner } from '../../storage/systems.js';
import { pair } from '../../systems/pairing.js';
import { stateOf } from '../../systems/views.js';
import { stateAfter } from './state-after.js';

export const SYSTEM_ROUTES = [
  {
    method: 'GET',
    url: '/systems',
    summary: 'The state of every system, oldest first',
    answer: ['State'],
    async handle({ db, now }, { session }) {
      const systems = await systemsOfOwner(db, session.user.id);
      return systems.map((system) => stateOf(system, now()));
    },
  },
  {
    method: 'POST',
    url: '/systems',
    summary: 'Pair a unit',
    body: newSystemSchema,
    status: 201,
    answer: 'State',
    refusals: [
      'system_limit',
      'too_many_requests',
      'wrong_code',
      'already_linked',
      'unit_unreachable',
    ],
    handle: async (services, { session, body }) =>
      stateOf(await pair(services, session.user.id, body), services.now()),
  },
  {
    method: 'GET',
    url: '/systems/:systemId/state',
    summary: 'A system with its zones, outlets, presets and active alarms',
    answer: 'State',
    handle: async ({ systems, now }, { systemRef }) =>
      stateOf(await systems.read(systemRef), now()),
  },
  {
    method: 'PATCH',
    url: '/systems/:systemId',
    summary: 'Rename a system or set its time zone',
    body: systemEditSchema,
    ...stateAfter(({ body: { name, timeZone } }) => ({
      type: 'editSystem',
      name,
      timeZone: timeZone && timeZoneNamed(timeZone),
    })),
  },
  {
    method: 'DELETE',
    url: '/systems/:systemId',
    summary: 'Remove a system with all its history, and free its unit',
    status: 204,
    handle: ({ systems }, { systemRef }) => systems.remove(systemRef),
  },
];
