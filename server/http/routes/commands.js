import {
  actionOfCommand,
  commandSchema,
  commandView,
  covers,
  found,
  parseCommand,
  zonesNamedIn,
} from '#core';
import { TooMany, Unavailable } from '../../errors.js';
import { finishedCommand } from '../../storage/records.js';
import { commandOf } from '../../systems/views.js';
import { demand } from '../access.js';

export const COMMAND_ROUTES = [
  {
    method: 'POST',
    url: '/systems/:systemId/commands',
    summary: 'Send a command to the unit',
    body: commandSchema,
    readBody: parseCommand,
    status: 202,
    answer: 'Command',
    refusals: [
      'unit_offline',
      'unsupported',
      'power_off',
      'no_schedule',
      'expired',
      'too_many_requests',
    ],
    async handle(
      { systems, health, limits, overCommandLimit },
      { session, systemRef, grant, body },
    ) {
      found(
        zonesNamedIn(body).every((id) => covers(grant, id)),
        'Zone',
      );
      demand(session, actionOfCommand(body));
      const wait = overCommandLimit(session.user.id);
      if (wait) throw new TooMany(limits.commands.what, wait);
      if (health.isDown('broker')) throw new Unavailable();
      const event = { type: 'command', ...body, by: session.user.email };
      const { result } = await systems.request(systemRef, event);
      return commandView(result);
    },
  },
  {
    method: 'GET',
    url: '/systems/:systemId/commands/:commandId',
    summary: 'How a command stands',
    answer: 'Command',
    async handle({ db, systems }, { session, systemRef, grant, params: { commandId } }) {
      // Open ones first: a command that finishes between the two reads is then still found.
      const open = (await systems.read(systemRef)).commands.find(({ id }) => id === commandId);
      const command = open ?? (await finishedCommand(db, systemRef.id, commandId));
      return found(command && commandOf(command, grant, session.user), 'Command');
    },
  },
];
