// A system is stored in two parts. Its schedules' slots can outweigh all the rest, yet few events
// read them and fewer change them, so they have a row of their own and are parsed on first use.

const REMEMBERED = 256;

/** The text of everything but the slots. */
export const documentOf = (system) =>
  JSON.stringify({
    ...system,
    zones: system.zones.map((zone) => {
      const { enabled, version } = zone.schedule;
      return { ...zone, schedule: { enabled, version } };
    }),
  });

/** The text of the slots, by zone index. */
export const slotsOf = ({ zones }) =>
  JSON.stringify(Object.fromEntries(zones.map((zone) => [zone.index, zone.schedule.slots])));

class StoredSchedule {
  #readSlots;

  constructor({ enabled, version }, readSlots) {
    this.enabled = enabled;
    this.version = version;
    this.#readSlots = readSlots;
  }

  get slots() {
    return this.#readSlots();
  }
}

export function systemOf({ document, slots }) {
  const system = JSON.parse(document);
  let parsed;
  for (const zone of system.zones) {
    const readSlots = () => (parsed ??= JSON.parse(slots))[zone.index] ?? [];
    zone.schedule = new StoredSchedule(zone.schedule, readSlots);
  }
  return system;
}

/**
 * Spares parsing the systems that are being commanded, whose next event is moments away. The row is
 * still read, and a remembered system is used only if its text is the same, so none is ever stale.
 */
export function createRecentSystems() {
  const recent = new Map();
  return {
    systemOf(row) {
      const known = recent.get(row.serial);
      return known?.document === row.document ? known.system : systemOf(row);
    },
    noteSaved(system, document) {
      if (!recent.delete(system.serial) && system.commands.length === 0) return;
      recent.set(system.serial, { system, document });
      if (recent.size > REMEMBERED) recent.delete(recent.keys().next().value);
    },
  };
}
