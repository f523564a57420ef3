import { MAX_ZONES } from '#core';
import { numberZones } from './numbering.js';
import { chosenZones } from './options.js';

const isRoom = (zone) => !zone.notARoom;
const label = ({ id, name }) => (name ? `${id} (${name})` : String(id));
const labels = (zones) => zones.map(label).join(', ');

function pick(systems, wanted) {
  const withRooms = systems.filter(({ zones }) => zones.some(isRoom));
  if (!withRooms.length) {
    throw new Error(`it has no rooms: ${systems[0].zones[0].notARoom}`);
  }
  const system = withRooms.find(({ id }) => wanted === undefined || id === wanted);
  if (system) return system;
  const ids = withRooms.map(({ id }) => id).join(', ');
  throw new Error(`it lists no system ${wanted}. Give --system one of: ${ids}`);
}

function notesOn(systems, { id, zones, allZones }, zoneIds) {
  const unnumbered = allZones.filter((zone) => isRoom(zone) && !zone.index);
  const absent = zoneIds?.filter((wanted) => !allZones.some((zone) => zone.id === wanted)) ?? [];
  return [
    ...systems
      .filter((other) => other.id !== id)
      .map(
        (other) =>
          `Using system ${id}. Left out: system ${other.id}, with zones ${labels(other.zones)}. Choose with --system`,
      ),
    unnumbered.length > 0 &&
      `Left out: zones ${labels(unnumbered)}. Choose up to ${MAX_ZONES} with --zones`,
    absent.length > 0 && `The controller lists no zone ${absent.join(', ')}`,
    ...allZones
      .filter((zone) => zone.notARoom)
      .map((zone) => `Left out: zone ${label(zone)}, as ${zone.notARoom}`),
    ...zones
      .filter((zone) => zone.index !== zone.id)
      .map((zone) => `The controller’s zone ${label(zone)} is zone ${zone.index} in the app`),
  ].filter(Boolean);
}

/**
 * Which of a controller's systems and zones this unit stands for. The first choice is remembered,
 * so that a short reply never puts another system or zone in their place.
 */
export function createChoice(options, memory, missingFor) {
  const zoneIds = chosenZones(options.zones);
  const lastSeen = new Map();
  const { driver, system } = memory.facts;
  const sameAsBefore = driver === options.driver && (options.system ?? system) === system;
  const wantedSystem = () => options.system ?? memory.facts.system;
  // The file stays as it is until the new choice proves to exist.
  if (!sameAsBefore) memory.facts = {};

  /** A zone that a reply leaves out stands as it was for a while, marked as `carried`. */
  function withRecentlySeen(zones) {
    const now = performance.now();
    for (const zone of zones) lastSeen.set(zone.id, { zone, at: now });
    return [...lastSeen.values()]
      .filter(({ at }) => now - at <= missingFor)
      .map(({ zone }) => ({ ...zone, carried: !zones.includes(zone) }))
      .sort((a, b) => a.id - b.id);
  }

  function indexesFor(zones) {
    const known = Object.entries(memory.facts.indexes ?? {});
    return numberZones(
      zoneIds ?? zones.filter(isRoom).map(({ id }) => id),
      Object.fromEntries(known.filter(([id]) => zoneIds?.includes(Number(id)) ?? true)),
    );
  }

  /** The chosen system with its `zones` by `index` and `allZones`, and notes on the rest. */
  function choose(systems) {
    const picked = pick(systems, wantedSystem());
    const seen = withRecentlySeen(picked.zones);
    const indexes = indexesFor(seen);
    const allZones = seen.map((zone) => ({ ...zone, index: isRoom(zone) && indexes[zone.id] }));
    const zones = allZones.filter(({ index }) => index).sort((a, b) => a.index - b.index);
    if (!zones.length) throw new Error(`it lists none of the chosen zones, but ${labels(seen)}`);
    memory.keep({ driver: options.driver, system: picked.id, indexes });
    const chosen = { ...picked, zones, allZones };
    return { system: chosen, notes: notesOn(systems, chosen, zoneIds) };
  }

  return { wantedSystem, choose };
}
