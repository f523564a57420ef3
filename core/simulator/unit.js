import { createUnitSession } from '../keeper/session.js';
import { REPORT_INTERVAL } from '../limits.js';
import { Refusal } from '../refusal.js';
import { createEquipment, readEquipment, runEquipment, setEquipment } from './equipment.js';

/**
 * A unit that keeps plans, on simulated equipment, with no timers: call `run()` as time passes.
 *
 * `now()` is the time that really passes, and `send(report)` gets each report. Optional are the
 * first `equipment`, the unit's own `wallClock()`, `onSave(kind)`, and for equipment with quirks
 * `read(equipment)` and `write(equipment, set)`.
 */
export function createSimulatedUnit(options) {
  const { type, now, send, wallClock = now, read = readEquipment, write = setEquipment } = options;
  const stored = {};
  let equipment = options.equipment ?? createEquipment(type);
  let ranAt = now();
  let sentAt = -Infinity;
  let boots = 0;
  let session;

  function current() {
    equipment = runEquipment(equipment, now() - ranAt);
    ranAt = now();
    return equipment;
  }

  const observe = () => session.observe(read(current()));

  function save(kind, value) {
    stored[kind] = value;
    options.onSave?.(kind);
  }

  function start() {
    const bootedAt = now();
    const uptimeMs = () => Math.round(now() - bootedAt);
    session = createUnitSession({ boot: `boot${++boots}`, uptimeMs, wallClock, stored, save });
    observe();
  }

  function report(result) {
    if (now() - sentAt >= REPORT_INTERVAL) session.forgetSent();
    const news = session.nextReport(result);
    if (!news) return;
    sentAt = now();
    send(news);
  }

  /** Returns the Refusal that `action` ends in, if any. */
  function refusalOf(action) {
    try {
      action();
      return undefined;
    } catch (error) {
      if (error instanceof Refusal) return error;
      throw error;
    }
  }

  function apply(set) {
    const refusal = refusalOf(() => (equipment = write(current(), set)));
    session.endWrite(refusal);
    if (refusal) throw refusal;
  }

  function run(result) {
    observe();
    for (let set = session.beginOwnWrite(); set; set = session.beginOwnWrite()) {
      refusalOf(() => apply(set));
      observe();
    }
    report(result);
  }

  start();
  return {
    stored,
    equipment: current,

    /** Reads the equipment, does what is due, and reports any news. */
    run: () => run(),

    /** Reports at once, as after connecting. */
    reportAfresh() {
      session.forgetSent();
      run();
    },

    /** Takes a message from the server. Do not call it from inside `send`. */
    receive(command) {
      if (session.isRepeat(command)) return;
      const refusal = refusalOf(() => {
        const set = session.beginCommand(command);
        if (set) apply(set);
      });
      run({ id: command.id, ok: !refusal, reason: refusal?.message });
    },

    /** Something happens in the home: `change` takes the equipment and returns the next. */
    happen(change) {
      equipment = change(current());
      run();
    },

    /** A power cut, in which the equipment may `change`. What was stored is kept. */
    restart(change = (same) => same) {
      equipment = change(current());
      start();
      run();
    },
  };
}
