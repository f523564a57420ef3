import { commandIdOf } from '../ids.js';
import { COMMAND_TIMEOUT } from '../limits.js';
import { holdsOurPlan, uptimeAt } from './link.js';

export const isByHand = (command) => command.source === 'app';

export const concernsZone = ({ set }, index) =>
  set.zones !== undefined && set.zones.some((zone) => zone.index === index);

// No cut can then leave a zone on with its end unknown.
function meaningFor({ plan, link }, command) {
  const byHand = command.byHand.map(({ timerUntil, ...change }) =>
    timerUntil ? { ...change, timerUntilUptimeMs: uptimeAt(link, timerUntil) } : change,
  );
  return isByHand(command)
    ? { planVersion: plan.version, byHand }
    : { logSeen: link.keeper.logSeen };
}

/** `byHand` is what an owner's command will mean for the plan, once the zones have taken it. */
export function sendCommand(context, request) {
  const { kind, payload, source, by, set, byHand = [], expiresAt, wantedUntil } = request;
  const { system, now } = context;
  const { link } = system;
  const deadline = Math.min(now + COMMAND_TIMEOUT, expiresAt ?? Infinity);
  const id = commandIdOf(source, context.newId());
  const command = {
    id,
    systemId: system.id,
    kind,
    payload,
    source,
    by,
    status: 'sent',
    createdAt: now,
    deadline,
    set,
    byHand,
    logged: holdsOurPlan(system),
    notes: request.notes ?? [],
  };
  system.commands = [...system.commands, command];
  context.effects.messages.push({
    v: 1,
    id,
    boot: link.boot,
    notAfterUptimeMs: uptimeAt(link, Math.min(deadline, wantedUntil ?? Infinity)),
    set,
    ...(link.keeper && meaningFor(system, command)),
  });
  return command;
}
