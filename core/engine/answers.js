import { noteAnswer, noteTimeout } from '../alarms/unit-link.js';
import { LATE_EFFECT, NO_ANSWER_MESSAGE } from '../limits.js';
import { afterTry } from '../plan/retries.js';
import { settingsIn } from '../settings.js';
import { logActivity } from './activity.js';
import { concernsZone, isByHand } from './commands.js';
import { honourCommand } from './hand-changes.js';
import { forgetRestartChanges } from './restarts.js';

// How a command ends: by the unit's answer, or by its deadline.

const MAX_TIMED_OUT = 32;

// Zones that were refused together are tried one by one, and a zone's failure is told only once.
function isWorthLogging({ retries }, command, { reason, refused }) {
  if (isByHand(command)) return true;
  if (refused && command.set.zones.length > 1) return false;
  const left = retries.filter(({ index }) => concernsZone(command, index));
  return (
    left.some((retry) => retry.reason === null) ||
    (!reason && left.length < command.set.zones.length)
  );
}

function finish(context, command, outcome) {
  const { system, now } = context;
  const { reason } = outcome;
  const { set, byHand, logged, notes, deadline, ...kept } = command;
  system.commands = system.commands.filter(({ id }) => id !== command.id);
  const ending = reason
    ? { status: 'failed', reason }
    : { status: 'confirmed', revision: system.revision };
  context.effects.commands.push(Object.assign(kept, ending));
  if (isWorthLogging(system, command, outcome)) {
    const { source, by } = command;
    logActivity(context, { source, by, reason }, [...settingsIn(set), ...notes]);
  }
  if (!isByHand(command)) system.retries = afterTry(system.retries, set, outcome, now);
}

export function expireCommands(context) {
  const { system, now } = context;
  for (const command of system.commands.filter(({ deadline }) => deadline <= now)) {
    const { payload, notes, ...kept } = command;
    finish(context, command, { reason: NO_ANSWER_MESSAGE });
    noteTimeout(context, command);
    system.timedOut = [...system.timedOut, kept].slice(-MAX_TIMED_OUT);
  }
}

export function takeAnswer(context, { id, ok, reason }) {
  const { system } = context;
  const open = system.commands.find((command) => command.id === id);
  const command = open ?? system.timedOut.find((each) => each.id === id);
  if (!command) return;
  noteAnswer(context);
  if (ok && isByHand(command)) {
    honourCommand(context, command);
    forgetRestartChanges(context, command.set);
  }
  // A late answer leaves the command failed, but nothing more can come of it.
  if (!open) system.timedOut = system.timedOut.filter((each) => each.id !== id);
  else if (ok) finish(context, open, {});
  else finish(context, open, { reason: reason ?? 'The unit refused the change', refused: true });
}

/** A report that was `madeAt` long after a command's deadline shows all that came of it. */
export function forgetTimedOut({ system }, madeAt) {
  const mayStillShow = ({ deadline }) => madeAt < deadline + LATE_EFFECT;
  if (!system.timedOut.every(mayStillShow)) system.timedOut = system.timedOut.filter(mayStillShow);
}
