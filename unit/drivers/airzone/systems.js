import { heatsWater } from './temperatures.js';

// An id of 0 means "all" to the controller, so such a zone must never be written to.
const isId = (id) => Number.isInteger(id) && id > 0;

const isWhole = ({ systemID, zoneID, on }) =>
  isId(systemID) && isId(zoneID) && [0, 1, false, true].includes(on);

const hasModes = (raw) => Array.isArray(raw.modes) && raw.modes.length > 0;

const distinct = (values) => [...new Set(values)].sort((a, b) => a - b);

const zoneOf = (raw) => ({
  id: raw.zoneID,
  name: typeof raw.name === 'string' ? raw.name.trim() : '',
  notARoom: heatsWater(raw) && 'it sets the temperature of water, not of a room',
  raw,
});

function groupsOf(systemID, raws) {
  const masters = distinct(raws.filter(hasModes).map(({ zoneID }) => zoneID));
  function masterIdOf(raw) {
    if (hasModes(raw)) return raw.zoneID;
    return masters.length !== 1 && isId(raw.master_zoneID) ? raw.master_zoneID : (masters[0] ?? 0);
  }
  const groups = distinct(raws.map(masterIdOf));
  return groups.map((masterId) => ({
    id: groups.length > 1 ? `${systemID}.${masterId}` : String(systemID),
    zones: raws.filter((raw) => masterIdOf(raw) === masterId).map(zoneOf),
  }));
}

/** Each master zone and its followers share a mode, which makes them one system to us. */
export function systemsOf(raws) {
  const whole = raws.filter(isWhole);
  return distinct(whole.map(({ systemID }) => systemID)).flatMap((id) =>
    groupsOf(
      id,
      whole.filter(({ systemID }) => systemID === id),
    ),
  );
}

/** The zone that takes mode and speed, even where `--zones` leaves it out of the app. */
export function masterOf({ allZones }) {
  const raws = allZones.map(({ raw }) => raw);
  return raws.find(hasModes) ?? raws.find((raw) => raw.zoneID === raw.master_zoneID) ?? raws[0];
}
