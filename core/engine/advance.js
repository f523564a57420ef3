import { acknowledge, forgetCleared } from '../alarms/lifecycle.js';
import { silenceWakeTime, watchSilence } from '../alarms/unit-link.js';
import { isOffline } from '../connection.js';
import { OFFLINE_AFTER } from '../limits.js';
import { endAway, setAway } from '../plan/away.js';
import { followPlan, planWakeTimes } from '../plan/follow.js';
import { addCoolTargets, copySchedule, saveSchedule } from '../plan/schedules.js';
import { blankSystem } from '../system.js';
import { earliest } from '../time.js';
import { expireCommands } from './answers.js';
import { followClock } from './clock.js';
import { createContext } from './context.js';
import { editSystem, renameOutlet, renameZone } from './edits.js';
import { updateUnitsPlan } from './plan-copy.js';
import { deletePreset, editPreset, savePreset } from './preset-edits.js';
import { takeReport } from './reports.js';
import { takeRequest } from './requests.js';
import { restartWakeTimes, watchRestartChanges } from './restarts.js';

const HANDLERS = {
  tick: () => undefined,
  report: takeReport,
  command: takeRequest,
  schedule: saveSchedule,
  copySchedule,
  addCoolTargets,
  setAway,
  endAway,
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
    ...planWakeTimes(system),
    ...restartWakeTimes(system),
  ];
  return earliest(times.filter((time) => time > now));
}

/**
 * The one entry to the rules: moves a system on by one event. `system` is not changed.
 *
 * Returns the next `system`; the `effects` to store and perform (`messages` for the unit, finished
 * `commands`, changed `alarms`, `activity` entries and `samples`); `wakeAt`, when it next needs a
 * `tick`, or null; and the event's `result`. Throws a Refusal for a request that it turns down.
 *
 * @param {import('../shapes.js').System} system
 * @param {import('../shapes.js').Host} host
 */
export function advance(system, event, host) {
  const context = createContext(system, host);
  followClock(context);
  expireCommands(context);
  const result = HANDLERS[event.type](context, event);
  followPlan(context);
  updateUnitsPlan(context);
  watchRestartChanges(context);
  watchSilence(context);
  forgetCleared(context);
  return { system: context.system, effects: context.effects, wakeAt: nextWake(context), result };
}

/** A newly paired system, from `{id, ownerId, serial, name, timeZone}` and its unit's report. */
export const createSystem = (identity, report, host) =>
  advance(blankSystem(identity, host.now), { type: 'report', report }, host);
