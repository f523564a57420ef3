import { systemOf, textsOf } from './documents.js';
import { rowsBySerials, slotsWrite, systemUpdate } from './systems.js';

const REMEMBERED = 256;

// A row is parsed only when it is opened, so that one which cannot be read costs only itself.
function loadedFrom(serial, row) {
  let stored;
  const open = () => (stored ??= row && { system: systemOf(row), wakeAt: row.wakeAt });
  return { serial, open };
}

// The rules replace a schedule and never edit one.
const changesSlots = (before, after) =>
  after.zones.some((zone, at) => zone.schedule !== before.zones[at]?.schedule);

function changeOf({ loaded, outcomes }, writesFor) {
  const before = loaded.open();
  const { system, wakeAt } = outcomes.at(-1);
  const { document, zonesText } = textsOf(system, before);
  const others = outcomes.flatMap(writesFor);
  if (changesSlots(before.system, system)) others.push(slotsWrite(system));
  return {
    serial: loaded.serial,
    stored: { system, wakeAt, zonesText },
    update: systemUpdate(system, wakeAt, document, before.system.revision),
    others,
  };
}

/** Resolves to the changes that were written: those whose systems nobody else had changed. */
async function write(db, changes) {
  const counts = await db.runAll(changes.map(({ update }) => update));
  const written = changes.filter((_, at) => counts[at] === 1);
  await db.runAll(written.flatMap(({ others }) => others));
  return written;
}

/**
 * Loads and saves systems in batches. Those that were lately commanded are remembered instead of read,
 * as their next event may be moments away. Another process may have changed one since, so nothing that
 * came of a remembered system counts until a write has found its revision still in place.
 */
export function createSystemStore(db, writesFor) {
  const recent = new Map();

  function remember(serial, stored) {
    if (!recent.delete(serial) && stored.system.commands.length === 0) return;
    recent.set(serial, { serial, remembered: true, open: () => stored });
    if (recent.size > REMEMBERED) recent.delete(recent.keys().next().value);
  }

  return {
    /** `{serial, open}` for each serial. `open()` gives `{system, wakeAt}`, if the unit is paired. */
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
        .map((run) => changeOf(run, writesFor))
        .sort((a, b) => (a.serial < b.serial ? -1 : 1));
      const written = await (changes.length > 1 || changes[0]?.others.length
        ? db.transaction((tx) => write(tx, changes))
        : write(db, changes));

      for (const { serial, stored } of written) remember(serial, stored);
      const outdated = runs
        .filter(({ loaded, outcomes }) => loaded.remembered || outcomes.length > 0)
        .map(({ loaded }) => loaded.serial)
        .filter((serial) => !written.some((change) => change.serial === serial));
      for (const serial of outdated) recent.delete(serial);
      return outdated;
    },
  };
}
