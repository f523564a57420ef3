import { asksOnlyForReport, staleReason } from '../protocol/command.js';
import { Refusal } from '../refusal.js';
import { createKeeper } from './keeper.js';

const REMEMBERED_COMMANDS = 64;

/**
 * One run of a unit, apart from its input and output: the real unit and the simulated one both go
 * through it. The host is as for `createKeeper`, with the run's `boot` for a `logId`.
 */
export function createUnitSession(host) {
  const { boot, uptimeMs } = host;
  const keeper = createKeeper({ ...host, logId: boot });
  let commandIds = [];
  let reading;
  let lastSent = null;
  let seq = 0;

  function checkInTime(command) {
    const reason = staleReason(command, { boot, uptimeMs: uptimeMs() });
    if (reason) throw new Refusal('stale', reason);
  }

  return {
    checkInTime,
    beginOwnWrite: keeper.beginOwnWrite,

    /** A message that is delivered twice must not undo one that came in between. */
    isRepeat({ id }) {
      if (commandIds.includes(id)) return true;
      commandIds = [...commandIds, id].slice(-REMEMBERED_COMMANDS);
      return false;
    },

    /** The `set` to write for a command, or null if it needs none. Throws a Refusal. */
    beginCommand(command) {
      checkInTime(command);
      if (command.plan) keeper.takePlan(command.plan);
      return command.plan || asksOnlyForReport(command) ? null : keeper.beginCommand(command);
    },

    /** The write has ended: well, or with an `error`. */
    endWrite: (error) =>
      keeper.endWrite({ reason: error?.message, refused: error instanceof Refusal }),

    observe(latest) {
      keeper.observe(latest);
      reading = latest;
    },

    /** The report to send on the latest reading, or null if there is no news and no `result`. */
    nextReport(result) {
      const plan = keeper.report();
      const text = JSON.stringify([reading, { ...plan, time: null }]);
      if (text === lastSent && !result) return null;
      lastSent = text;
      return { v: 1, boot, uptimeMs: uptimeMs(), seq: ++seq, ...reading, plan, result };
    },

    /** Makes the next reading count as news. */
    forgetSent() {
      lastSent = null;
    },
  };
}
