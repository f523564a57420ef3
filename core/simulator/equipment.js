import { Refusal } from '../refusal.js';
import { OUTLET_SETTINGS, SYSTEM_SETTINGS, ZONE_SETTINGS, pick } from '../settings.js';
import { roundTo } from '../temperature.js';
import { MINUTE } from '../time.js';
import { control, hasFault, isBlind } from './control.js';
import { factoryEquipment } from './models.js';
import { drift } from './physics.js';

// The simulated system of the stand-in unit and the demo. Each function returns the next equipment.

export const createEquipment = (type) => control(factoryEquipment(type));

export function runEquipment(equipment, ms) {
  let next = equipment;
  for (let left = ms; left > 0; left -= MINUTE) next = control(drift(next, Math.min(left, MINUTE)));
  return next;
}

const refuse = (reason) => {
  throw new Refusal('refused', reason);
};

function changed(items, changes = [], what, change) {
  for (const { index } of changes) {
    if (!items.some((item) => item.index === index)) refuse(`There is no ${what} ${index}`);
  }
  return items.map((item) => {
    const wanted = changes.find(({ index }) => index === item.index);
    return wanted ? change(item, wanted) : item;
  });
}

function setZone(equipment, zone, wanted) {
  const { valveOpen, outlets } = wanted;
  if (valveOpen !== undefined && valveOpen !== zone.valveOpen) {
    if (zone.valveOpen === null) refuse('This system has no zone valves');
    if (hasFault(equipment, ['E05'], zone.index)) refuse('The valve is stuck');
  }
  return {
    ...zone,
    ...pick(wanted, ZONE_SETTINGS),
    outlets: changed(zone.outlets, outlets, 'outlet', (outlet, change) => ({
      ...outlet,
      ...pick(change, OUTLET_SETTINGS),
    })),
  };
}

/** Takes a command's `set`, or a change at the wall, whole; or throws a Refusal. */
export const setEquipment = (equipment, set) =>
  control({
    ...equipment,
    ...pick(set, SYSTEM_SETTINGS),
    zones: changed(equipment.zones, set.zones, 'zone', (zone, wanted) =>
      setZone(equipment, zone, wanted),
    ),
  });

export function setFault(equipment, { code, zone = null }, present) {
  const others = equipment.faults.filter((fault) => fault.code !== code || fault.zone !== zone);
  return control({ ...equipment, faults: present ? [...others, { code, zone }] : others });
}

/** A failure that the equipment does not notice: it runs, and gives no heat. */
export const setHeaterDead = (equipment, heaterDead) => ({ ...equipment, heaterDead });

/** A hard frost outside, in which an unheated room soon falls towards freezing. */
export const setFrost = (equipment, frost) => ({ ...equipment, frost });

export const setAmbient = (equipment, index, ambientC) =>
  control({
    ...equipment,
    zones: changed(equipment.zones, [{ index }], 'zone', (zone) => ({ ...zone, ambientC })),
  });

/** A report without its envelope (`v`, `boot`, `seq`, `uptimeMs`, `result`). */
export const readEquipment = (equipment) => ({
  type: equipment.type,
  supportsModeControl: equipment.supportsModeControl,
  hasFancoil: equipment.hasFancoil,
  ...pick(equipment, SYSTEM_SETTINGS),
  resting: equipment.resting,
  zones: equipment.zones.map((zone) => ({
    index: zone.index,
    name: zone.name,
    ...pick(zone, ZONE_SETTINGS),
    ambientC: isBlind(equipment, zone) ? null : roundTo(zone.ambientC, 10),
    demand: zone.demand,
    spill: zone.spill,
    outlets: zone.outlets.map((outlet) => ({
      index: outlet.index,
      ...pick(outlet, OUTLET_SETTINGS),
      positionPct: Math.round(outlet.positionPct),
    })),
  })),
  faults: equipment.faults,
});
