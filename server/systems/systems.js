import { found, isCommandFrom } from '#core';
import { recordWrites } from '../storage/records.js';
import { removeSystem } from '../storage/removal.js';
import { systemById } from '../storage/systems.js';
import { committing } from './commit.js';
import { PRIORITY, createQueue } from './queue.js';

const TICK = { type: 'tick' };

function priorityOf({ result }) {
  // Nothing times out while a unit's answer to its plan waits, and a whole fleet may answer at once.
  if (!result || isCommandFrom('plan', result.id)) return PRIORITY.routine;
  return isCommandFrom('app', result.id) ? PRIORITY.owner : PRIORITY.answer;
}

/** Hosts the rules: every event for a system goes through here. */
export function createSystems(services) {
  const { db, now, clock, announce, events } = services;
  const writers = [({ effects }) => recordWrites(effects)];

  const writesFor = (outcome) => writers.flatMap((writer) => writer(outcome));
  const perform = (outcome) => events.emit('advanced', outcome);
  const queue = createQueue(committing(services, { writesFor, perform }));

  const routinely = (serial, eventFor) =>
    queue.add(serial, { eventFor, priority: PRIORITY.routine });

  return {
    perform,
    writesFor,
    drain: queue.drain,

    /**
     * Has `writer(outcome)` give more `[sql, values]` for the commit of each outcome of `advance`,
     * whose `before` is the system as it was, unless that is new. It must do nothing else: after a
     * conflict its writes are dropped, and it is asked again.
     */
    addWrites: (writer) => writers.push(writer),

    read: async ({ id }) => found(await systemById(db, id), 'System'),

    /** An owner's event. Resolves, once it is committed, to what `advance` returned. */
    async request({ id, serial }, event) {
      // The unit may have been removed and paired anew, by someone else.
      const eventFor = ({ system }) => (system.id === id ? event : null);
      const task = { eventFor, priority: PRIORITY.owner };
      const outcome = found(await queue.add(serial, task), 'System');
      // The relay writes at the end of this round of the event loop. The unit is told first.
      if (outcome.effects.messages.length) await new Promise(setImmediate);
      return outcome;
    },

    /** Resolves to null if the unit has no system. */
    takeReport(serial, report) {
      const receivedAt = clock.steady();
      // Commands' deadlines are worked out from this uptime, so it must allow for the wait here.
      const eventFor = () => ({
        type: 'report',
        report: { ...report, uptimeMs: report.uptimeMs + Math.round(clock.steady() - receivedAt) },
      });
      return queue.add(serial, { eventFor, priority: priorityOf(report) });
    },

    tick: (serial) => routinely(serial, () => TICK),

    /** Another process, or an event just ahead in the queue, may have done the waking already. */
    tickIfDue: (serial) =>
      routinely(serial, ({ wakeAt }) => (wakeAt !== null && wakeAt <= now() ? TICK : null)),

    async remove({ id, ownerId }) {
      found(await db.transaction((tx) => removeSystem(tx, id)), 'System');
      await announce({ type: 'removed', ownerId, systemId: id });
    },
  };
}
