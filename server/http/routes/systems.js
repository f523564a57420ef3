import { newSystemSchema, systemEditSchema } from '#core';
import { timeZoneNamed } from '../../calendar.js';
import { OWNERS_GRANT, membershipsOf } from '../../storage/members.js';
import { systemById, systemsOfOwner } from '../../storage/systems.js';
import { pair } from '../../systems/pairing.js';
import { stateOf } from '../../systems/views.js';
import { demand } from '../access.js';
import { stateAfter } from './state-after.js';

export const SYSTEM_ROUTES = [
  {
    method: 'GET',
    url: '/systems',
    summary:
      'The state of every system: the account’s own, oldest first, then those shared with it',
    answer: ['State'],
    async handle({ db, now }, { session }) {
      const own = await systemsOfOwner(db, session.user.id);
      const states = new Map(
        own.map((system) => [system.id, stateOf(system, now(), OWNERS_GRANT)]),
      );
      for (const grant of await membershipsOf(db, session.user.id, now())) {
        const system = await systemById(db, grant.systemId);
        if (system) states.set(system.id, stateOf(system, now(), grant));
      }
      return [...states.values()];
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
      stateOf(await pair(services, session.user.id, body), services.now(), OWNERS_GRANT),
  },
  {
    method: 'GET',
    url: '/systems/:systemId/state',
    summary: 'A system with its zones, outlets, presets and active alarms',
    answer: 'State',
    handle: async ({ systems, now }, { systemRef, grant }) =>
      stateOf(await systems.read(systemRef), now(), grant),
  },
  {
    method: 'PATCH',
    url: '/systems/:systemId',
    summary: 'Rename a system, or as its owner set its time zone or frost guard',
    body: systemEditSchema,
    refusals: ['unsupported'],
    ...stateAfter(({ session, body: { name, timeZone, frostGuard } }) => {
      if (timeZone !== undefined || frostGuard !== undefined) demand(session, 'configure');
      return {
        type: 'editSystem',
        name,
        timeZone: timeZone && timeZoneNamed(timeZone),
        frostGuard,
      };
    }),
  },
  {
    method: 'DELETE',
    url: '/systems/:systemId',
    summary: 'Remove a system with all its history, and free its unit',
    status: 204,
    handle: ({ systems }, { systemRef }) => systems.remove(systemRef),
  },
];
