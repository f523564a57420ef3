// A system is stored in two parts. Its schedules' slots can outweigh all the rest, yet few events
// read them and fewer change them, so they have a row of their own and are parsed on first use.

// JSON leaves its slots out, as they are no field of its own.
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

const withoutSlots = (zone) =>
  zone.schedule instanceof StoredSchedule
    ? zone
    : { ...zone, schedule: new StoredSchedule(zone.schedule) };

function sameFields(a, b, but) {
  for (const field in a) if (a[field] !== b[field] && field !== but) return false;
  for (const field in b) if (!(field in a)) return false;
  return true;
}

// The rules copy a zone and its `watch`, and replace whatever else they change.
const sameZones = (zones, others) =>
  zones.length === others.length &&
  zones.every((zone, at) => sameFields(zone, others[at], 'watch')) &&
  zones.every(({ watch }, at) => sameFields(watch, others[at].watch));

/**
 * The `document`: the text of everything but the slots. Most of it is the `zonesText`, which is
 * taken from the `earlier` `{system, zonesText}` if no zone has changed, as when a command leaves.
 */
export function textsOf({ zones, ...rest }, earlier) {
  const zonesText =
    earlier?.zonesText && sameZones(zones, earlier.system.zones)
      ? earlier.zonesText
      : JSON.stringify(zones.map(withoutSlots));
  return { zonesText, document: `{"zones":${zonesText},${JSON.stringify(rest).slice(1)}` };
}

/** The text of the slots, by zone index. */
export const slotsOf = ({ zones }) =>
  JSON.stringify(Object.fromEntries(zones.map((zone) => [zone.index, zone.schedule.slots])));

export function systemOf({ document, slots }) {
  const system = JSON.parse(document);
  let parsed;
  for (const zone of system.zones) {
    const readSlots = () => (parsed ??= JSON.parse(slots))[zone.index] ?? [];
    zone.schedule = new StoredSchedule(zone.schedule, readSlots);
  }
  return system;
}
