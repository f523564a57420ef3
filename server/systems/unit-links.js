import { MINUTE, Refusal, planRemoval, readReport, reportRequest } from '#core';
import { logFailure } from '../jobs.js';
import { Unavailable } from '../errors.js';
import { createRateLimit } from '../limits.js';
import { newId } from '../secrets.js';
import { allSerials } from '../storage/systems.js';

function reportIn(payload) {
  try {
    return readReport(JSON.parse(payload.toString()));
  } catch (error) {
    if (error instanceof SyntaxError)
      throw new Refusal('invalid', 'Report refused: it is not JSON');
    throw error;
  }
}

/** The server's side of the unit protocol, over either relay. */
export function createUnitLinks({ db, relay, events, clock, limits, log }) {
  const overLimit = createRateLimit(limits.reports, clock.steady);
  const complainedLately = createRateLimit({ max: 1, within: MINUTE }, clock.steady);
  const answersDue = new Map();
  const listeners = new Map();
  const missed = new Set();
  let missedAny = false;

  // Answers to our own commands stand outside the limit, or a burst of taps would time out.
  function admits(serial, payload) {
    const due = answersDue.get(serial);
    if (!due || !payload.includes('"result"')) return !overLimit(serial);
    answersDue.set(serial, due - 1);
    return true;
  }

  function send(serial, message) {
    answersDue.set(serial, Math.min(limits.commands.max, (answersDue.get(serial) ?? 0) + 1));
    relay.send(serial, JSON.stringify(message));
  }

  const askForReport = (serial) => send(serial, reportRequest(newId()));

  events.on('advanced', ({ system, effects }) => {
    for (const message of effects.messages) send(system.serial, message);
  });
  // Units that got back to the broker before this server did have reported to nobody.
  events.on('gap', () => (missedAny = true));

  return {
    send,
    askForReport,

    /** Reads a unit's message, and hands it to `takeReport(serial, report)` if it is one. */
    async receive(serial, payload, takeReport) {
      if (!admits(serial, payload)) return;
      try {
        const report = reportIn(payload);
        for (const listener of listeners.get(serial) ?? []) listener(report);
        const isPaired = await takeReport(serial, report);
        // A unit that refuses the removal is asked again at its next routine report, not at once.
        const removal =
          isPaired || report.result?.ok === false ? null : planRemoval(report, newId());
        if (removal) send(serial, removal);
      } catch (error) {
        if (error instanceof Unavailable) missed.add(serial);
        else if (!(error instanceof Refusal)) logFailure(log, `take a report of ${serial}`, error);
        else if (!complainedLately(serial)) log.warn({ serial }, error.message);
      }
    },

    /** Runs `work` while `listener` hears the unit's reports, whichever process they fall to. */
    async listeningTo(serial, listener, work) {
      listeners.set(serial, [...(listeners.get(serial) ?? []), listener]);
      try {
        await relay.follow(serial);
        return await work();
      } finally {
        const others = listeners.get(serial).filter((other) => other !== listener);
        listeners.set(serial, others);
        if (others.length === 0) {
          listeners.delete(serial);
          relay.unfollow(serial);
        }
      }
    },

    /** A report that could not be stored is out of date by now, so a new one is asked for. */
    async askForMissed() {
      if (missedAny) for (const serial of await allSerials(db)) missed.add(serial);
      missedAny = false;
      for (const serial of missed) askForReport(serial);
      missed.clear();
    },
  };
}
