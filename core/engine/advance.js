import { acknowledge, forgetCleared } from '../alarms/lifecycle.js';
import { silenceWakeTime, watchSilence } from '../alarms/unit-link.js';
import { isOffline } from '../connection.js';
import { OFFLINE_AFTER } from '../limits.js';
import { blankSystem } from '../system.js';
import { expireCommands } from './commands.js';
import { createContext } from './context.js';
import { editSystem, renameOutlet, renameZone, saveSchedule } from './edits.js';
import { passEdges, sendOwed } from './owed.js';
import { deletePreset, editPreset, savePreset } from './preset-edits.js';
import { takeReport } from './reports.js';
import { takeRequest } from './requests.js';

const HANDLERS = {
  tick: () => undefined,
  report: takeReport,
  command: takeRequest,
  schedule: saveSchedule,
  editSystem,
  renameZone,
  renameOutlet,
  savePreset,
  editPreset,
  deletePreset,
  acknowledge,
};

function nextWake(context) {
  const { system, now } = context;
  const online = !isOffline(system.link.seenAt, now);
  const times = [
    online ? system.link.seenAt + OFFLINE_AFTER + 1 : silenceWakeTime(context),
    ...system.commands.map((command) => command.deadline),
  ];
  for (const zone of system.zones) {
    times.push(zone.timerUntil, zone.overrideUntil, zone.edgeAt, online && zone.owed?.retryAt);
  }
  const ahead = times.filter((time) => time > now);
  return ahead.length ? Math.min(...ahead) : null;
}

/**
 * The one entry to the rules: moves a system on by one event. `system` is not changed.
 *
 * The host gives `now`, `newId()`, `offsetAt(instant)` for the home's time zone, and `watchingSince`,
 * the instant since which it could have heard the unit without a break.
 *
 * Returns the next `system`; the `effects` to store and perform (`messages` for the unit, finished
 * `commands`, changed `alarms`, `activity` entries and `samples`); `wakeAt`, when it next needs a
 * `tick`, or null; and the event's `result`. Throws a Refusal for a request that it turns down.
 */
export function advance(system, event, host) {
  const context = createContext(system, host);
  expireCommands(context);
  passEdges(context);
  const result = HANDLERS[event.type](context, event);
  sendOwed(context);
  watchSilence(context);
  forgetCleared(context);
  return { system: context.system, effects: context.effects, wakeAt: nextWake(context), result };
}

/** A newly paired system, from `{id, ownerId, serial, name, timeZone}` and its unit's report. */
export const createSystem = (identity, report, host) =>
  advance(blankSystem(identity, host.now), { type: 'report', report }, host);
