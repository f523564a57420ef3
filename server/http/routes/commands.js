import { commandSchema, commandView, found, parseCommand } from '#core';
import { TooMany, Unavailable } from '../../errors.js';
import { finishedCommand } from '../../storage/records.js';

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
    async handle({ systems, health, limits, overCommandLimit }, { session, systemRef, body }) {
      const wait = overCommandLimit(session.user.id);
      if (wait) throw new TooMany(limits.commands.what, wait);
      if (health.isDown('broker')) throw new Unavailable();
      const { result } = await systems.request(systemRef, { type: 'command', ...body });
      return commandView(result);
    },
  },
  {
    method: 'GET',
    url: '/systems/:systemId/commands/:commandId',
    summary: 'How a command stands',
    answer: 'Command',
    async handle({ db, systems }, { systemRef, params: { commandId } }) {
      // Open ones first: a command that finishes between the two reads is then still found.
      const open = (await systems.read(systemRef)).commands.find(({ id }) => id === commandId);
      return commandView(
        found(open ?? (await finishedCommand(db, systemRef.id, commandId)), 'Command'),
      );
    },
  },
];
