import { withHandChange } from '../plan/holds.js';
import { revisePlan } from '../plan/plan.js';
import { holdsOurPlan } from './link.js';

/** Commands that the unit may still turn out to have carried out, oldest first. */
export const unansweredOf = (system) => [...system.timedOut, ...system.commands];

function dropMeaning(system, ids, index) {
  const dropped = (commands) =>
    commands.map((command) =>
      ids.includes(command.id)
        ? { ...command, byHand: command.byHand.filter((change) => change.index !== index) }
        : command,
    );
  if (system.timedOut.length) system.timedOut = dropped(system.timedOut);
  if (system.commands.length) system.commands = dropped(system.commands);
}

/**
 * A zone took a person's change `at` that time: from a `command`, or with none at the wall. Each
 * counts once, and a switch also outdates the commands before it, whose answers may still come.
 */
export function takeHandChange(context, change, at, command) {
  const { system, offsetAt, clock } = context;
  revisePlan(context, withHandChange(system.plan, change, { at, offsetAt, clockId: clock.id }));
  const ids = unansweredOf(system).map(({ id }) => id);
  const earlier = ids.slice(0, command ? ids.indexOf(command.id) : system.timedOut.length);
  dropMeaning(system, [command?.id, ...(change.on === undefined ? [] : earlier)], change.index);
}

/** What an owner's command means for the plan now holds, in the zones whose change `wasTaken`. */
export function honourCommand(context, command, wasTaken = () => true) {
  const { system, now } = context;
  // A unit that has had our plan all along says in its log which commands it took, and when.
  if (command.logged && holdsOurPlan(system)) return;
  for (const change of command.byHand.filter(wasTaken)) {
    takeHandChange(context, change, Math.min(now, command.deadline), command);
  }
}
