import { noteAnswer, noteTimeout } from '../alarms/unit-link.js';
import { commandIdOf } from '../ids.js';
import { COMMAND_TIMEOUT, NO_ANSWER_MESSAGE } from '../limits.js';
import { MINUTE } from '../time.js';
import { logActivity } from './activity.js';
import { honourIntents } from './overrides.js';
import { settingsIn, valueIn } from '../settings.js';
import { zoneByIndex } from '../system.js';

// Equipment can be slow to show a write that began just inside its deadline.
const LATE_EFFECT = 2 * MINUTE;
const MAX_LAPSED = 32;

/** `intents` say, per zone index, what follows once it is confirmed: a timer, or the schedule. */
export function sendCommand(context, { kind, payload, source, set, intents = [], expiresAt }) {
  const { system, now } = context;
  const { boot, uptimeMs, seenAt } = system.link;
  const deadline = Math.min(now + COMMAND_TIMEOUT, expiresAt ?? Infinity);
  const id = commandIdOf(source, context.newId());
  const command = {
    id,
    systemId: system.id,
    kind,
    payload,
    source,
    status: 'sent',
    createdAt: now,
    deadline,
    set,
    intents,
  };
  system.commands = [...system.commands, command];
  context.effects.messages.push({
    v: 1,
    id,
    boot,
    notAfterUptimeMs: uptimeMs + deadline - seenAt,
    set,
  });
  return command;
}

function finish(context, command, reason) {
  const { system } = context;
  const { set, intents, deadline, ...kept } = command;
  system.commands = system.commands.filter((open) => open !== command);
  const outcome = reason
    ? { status: 'failed', reason }
    : { status: 'confirmed', revision: system.revision };
  context.effects.commands.push(Object.assign(kept, outcome));
  const notes = intents.filter((intent) => intent.field);
  logActivity(context, command.source, [...settingsIn(set), ...notes], reason);
}

export function expireCommands(context) {
  const { system, now } = context;
  for (const command of system.commands.filter(({ deadline }) => deadline <= now)) {
    finish(context, command, NO_ANSWER_MESSAGE);
    noteTimeout(context, command);
    const lapse = { id: command.id, set: command.set, until: command.deadline + LATE_EFFECT };
    system.lapsed = [...system.lapsed, lapse].slice(-MAX_LAPSED);
  }
}

export function takeResult(context, { id, ok, reason }) {
  const command = context.system.commands.find((open) => open.id === id);
  // A late answer settles nothing, but it does show that the unit listens.
  if (command || context.system.lapsed.some((lapse) => lapse.id === id)) noteAnswer(context);
  if (!command) return;
  finish(context, command, ok ? null : (reason ?? 'The unit refused the change'));
  if (command.source === 'app') {
    if (ok) honourIntents(context, command);
  } else {
    settleDebts(context, command);
  }
}

// A debt that arose after the command left is a new one, and stays.
function settleDebts(context, command) {
  for (const { index } of command.set.zones) {
    const zone = zoneByIndex(context.system, index);
    if (zone.owed?.commandId === command.id) zone.owed = null;
  }
}

/** Whether a command of ours, open or lately timed out, accounts for a changed setting. */
export const wasCommanded = (commands, setting) =>
  commands.some((command) => valueIn(command.set, setting) === setting.value);

/** Called after a report, so that one which ends a long silence is still explained. */
export function forgetLapsed({ system, now }) {
  system.lapsed = system.lapsed.filter((lapse) => lapse.until > now);
}

export const hasOpenCommand = (system, zone) =>
  system.commands.some((command) => command.set.zones?.some(({ index }) => index === zone.index));
