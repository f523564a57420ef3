import { watchRooms } from '../alarms/rooms.js';
import { watchFaults } from '../alarms/unit-faults.js';
import { noteReport } from '../alarms/unit-link.js';
import { changesBetween } from '../changes.js';
import { isOffline } from '../connection.js';
import { retrySoon, settlePlan } from '../plan/follow.js';
import { forgetTimedOut, takeAnswer } from './answers.js';
import { takeCommandedChanges, takeWallChanges } from './attribution.js';
import { mergeEquipment } from './equipment.js';
import { isOvertaken, moveLink } from './link.js';
import { takeRestart } from './restarts.js';
import { takeSample } from './samples.js';
import { takeUnitsLog } from './unit-log.js';

/** Returns when the report was made. */
function takeState(context, report) {
  const { system, now } = context;
  const { boot, seenAt } = system.link;
  const restarted = boot !== null && report.boot !== boot;
  const wasOffline = isOffline(seenAt, now);
  const returned = restarted || wasOffline;
  const changes = changesBetween(system, report);

  noteReport(context, { restarted });
  const { elapsed, madeAt } = moveLink(context, report);
  mergeEquipment(context, report);

  const unlogged = takeUnitsLog(context, report, changes, { madeAt, returned });
  const unexplained = takeCommandedChanges(context, unlogged, report);
  if (restarted) takeRestart(context, unexplained);
  // A change of unknown age counts from the start of the gap, so it overrides no later slot.
  else if (unexplained.length) takeWallChanges(context, unexplained, wasOffline ? seenAt : madeAt);
  if (returned) retrySoon(context);

  watchFaults(context, report.faults);
  watchRooms(context, elapsed);
  takeSample(context, elapsed);
  return madeAt;
}

/** A report as `readReport` returns it. The unit is the truth: only this changes what is shown. */
export function takeReport(context, { report }) {
  const isNewest = !isOvertaken(context.system.link, report, context.now);
  const madeAt = isNewest && takeState(context, report);
  if (report.result) takeAnswer(context, report.result);
  if (!isNewest) return;
  forgetTimedOut(context, madeAt);
  settlePlan(context, madeAt);
}
