import { REPORT_INTERVAL } from '#core';
import { systemOf } from './system-parts.js';
import { partWrites, rowsBySerials, systemUpdate } from './systems.js';

// With thousands, clearing away their earlier values costs more than reading them again.
const REMEMBERED = 200;

/**
 * Each report puts off the time at which its unit would count as offline, and storing that means
 * rewriting an index. A wake that comes early does no harm, so it stays until it is about to come, or
 * for longer while a command is waiting on the commit.
 */
function wakeToStore({ system, effects, wakeAt: wanted }, stored, now) {
  const isUrgent = system.commands.length + effects.commands.length > 0;
  const soon = now + (isUrgent ? 0 : 1.5 * REPORT_INTERVAL);
  const mayStay = stored !== null && stored <= wanted && stored > soon;
  return mayStay ? stored : wanted;
}

/** Resolves to the changes that were written: those whose systems nobody else had changed. */
async function write(db, changes) {
  const counts = await db.runAll(changes.map(({ update }) => update));
  const written = changes.filter((_, at) => counts[at] === 1);
  await db.runAll(written.flatMap(({ others }) => others));
  return written;
}

/**
 * Readings come again with the next report, and a command under way has timed out by the time the
 * power is back. But no zone may be switched on with its timer's end at risk.
 */
const mustOutlastPowerCut = ({ stored, others }) =>
  others.length > 0 ||
  stored.system.commands.some(({ byHand }) => byHand.some(({ timerUntil }) => timerUntil));

// A row that cannot be read must cost only its own system.
function loadedFrom(serial, row) {
  try {
    return { serial, stored: row && { system: systemOf(row), wakeAt: row.wakeAt } };
  } catch (error) {
    return { serial, error };
  }
}

/**
 * Loads and saves systems in batches, and remembers some instead of reading them again. Another
 * process may have changed one since, so nothing that came of a remembered system counts until a
 * write has found its revision still in place.
 */
export function createSystemStore({ db, now, settings }, writesFor) {
  const recent = new Map();

  // The answer to a command is moments away. The next report may fall to another server, if there
  // are several; and as units report in turn, making room for it would only push out one due sooner.
  function remember({ serial, stored }) {
    const hasRoom = !settings.brokerUrl && recent.size < REMEMBERED;
    if (!recent.delete(serial) && !hasRoom && stored.system.commands.length === 0) return;
    recent.set(serial, { serial, stored, remembered: true });
    if (recent.size > REMEMBERED) recent.delete(recent.keys().next().value);
  }

  function changeOf({ loaded, outcomes }) {
    const { serial, stored: before } = loaded;
    const last = outcomes.at(-1);
    const { system } = last;
    const stored = { system, wakeAt: wakeToStore(last, before.wakeAt, now()) };
    return {
      serial,
      stored,
      update: systemUpdate(stored, before, now()),
      others: [...partWrites(system, before.system), ...outcomes.flatMap(writesFor)],
    };
  }

  return {
    /** `{serial, stored, error}` for each serial. `stored` is `{system, wakeAt}`, if it is paired. */
    async load(serials) {
      const unknown = serials.filter((serial) => !recent.has(serial));
      const rows = unknown.length ? await rowsBySerials(db, unknown) : [];
      const rowOf = (serial) => rows.find((row) => row.serial === serial);
      return serials.map((serial) => recent.get(serial) ?? loadedFrom(serial, rowOf(serial)));
    },

    /** Saves the `outcomes` made of each `loaded` system. Resolves to the serials to load again. */
    async save(runs) {
      // Every process locks rows in the same order, so that no two wait for each other.
      const changes = runs
        .filter(({ outcomes }) => outcomes.length > 0)
        .map(changeOf)
        .sort((a, b) => (a.serial < b.serial ? -1 : 1));
      const database = changes.some(mustOutlastPowerCut) ? db : db.unsynced;
      const written = await (changes.length > 1 || changes[0]?.others.length
        ? database.transaction((tx) => write(tx, changes))
        : write(database, changes));

      written.forEach(remember);
      const outdated = runs
        .filter(({ loaded, outcomes }) => loaded.remembered || outcomes.length > 0)
        .map(({ loaded }) => loaded.serial)
        .filter((serial) => !written.some((change) => change.serial === serial));
      for (const serial of outdated) recent.delete(serial);
      return outdated;
    },
  };
}
