import { FANCOIL_SPEEDS, MODES, TARGET_RANGE } from './limits.js';
import { choice, flag, outputPct, targetC } from './schemas/fields.js';
import { zoneByIndex } from './system.js';
import { formatTemperature } from './temperature.js';

const onOrOff = (on) => (on ? 'on' : 'off');

/**
 * Everything that can be set on the equipment. Each belongs to the system, a zone or an outlet, has
 * the `schema` of a request's value, and a `phrase` for the activity log. One of the system is set
 * by a `command` of its own.
 */
export const SETTINGS = {
  power: {
    of: 'system',
    command: 'power',
    schema: flag('power'),
    phrase: ({ value }) => `power ${onOrOff(value)}`,
  },
  mode: {
    of: 'system',
    command: 'mode',
    schema: choice('The mode', MODES),
    phrase: ({ value }) => `mode ${value}`,
  },
  fancoilSpeed: {
    of: 'system',
    command: 'fancoil',
    schema: choice('The speed', FANCOIL_SPEEDS),
    phrase: ({ value }) => `fan coil ${value}`,
  },
  on: { of: 'zone', schema: flag('on'), phrase: ({ value }) => onOrOff(value) },
  targetC: {
    of: 'zone',
    schema: targetC,
    phrase: ({ value }, tempUnit) => `target ${formatTemperature(value, tempUnit)}`,
  },
  valveOpen: {
    of: 'zone',
    schema: flag('valveOpen'),
    phrase: ({ value }) => (value ? 'valve open' : 'valve closed'),
  },
  outputPct: {
    of: 'outlet',
    schema: outputPct,
    phrase: ({ value, outletName }) => `${outletName} ${value}%`,
  },
};

const fieldsOf = (holder) => Object.keys(SETTINGS).filter((field) => SETTINGS[field].of === holder);

export const SYSTEM_SETTINGS = fieldsOf('system');
export const ZONE_SETTINGS = fieldsOf('zone');
export const OUTLET_SETTINGS = fieldsOf('outlet');

/** Those of `fields` that `source` has. */
export function pick(source, fields) {
  const picked = {};
  for (const field of fields) if (source[field] !== undefined) picked[field] = source[field];
  return picked;
}

// A setting is one value: `{zone?, outlet?, field, value}`, by the unit's indexes. A tree is a
// command's `set`, a report or a system, which all hold settings under the same names.

export function settingsIn(tree) {
  const settings = [];
  const collect = (node, fields, zone, outlet) => {
    for (const field of fields) {
      if (node[field] != null) settings.push({ zone, outlet, field, value: node[field] });
    }
  };
  collect(tree, SYSTEM_SETTINGS);
  for (const zone of tree.zones ?? []) {
    collect(zone, ZONE_SETTINGS, zone.index);
    for (const outlet of zone.outlets ?? []) {
      // The opening of an outlet that cannot be adjusted is the equipment's own doing.
      if (outlet.adjustable !== false) collect(outlet, OUTLET_SETTINGS, zone.index, outlet.index);
    }
  }
  return settings;
}

export function holderOf(tree, { zone, outlet }) {
  if (!zone) return tree;
  const holder = tree.zones && zoneByIndex(tree, zone);
  return outlet ? holder?.outlets?.find(({ index }) => index === outlet) : holder;
}

export const valueIn = (tree, setting) => holderOf(tree, setting)?.[setting.field];

export const sameSetting = (a, b) =>
  a.field === b.field && a.zone === b.zone && a.outlet === b.outlet;

export const listsSetting = (list, setting) => list.some((each) => sameSetting(each, setting));

/** The `set` that holds these settings. */
export function setOf(settings) {
  const set = {};
  function childOf(parent, list, index) {
    parent[list] ??= [];
    if (!parent[list].some((child) => child.index === index)) parent[list].push({ index });
    return parent[list].find((child) => child.index === index);
  }
  for (const { zone, outlet, field, value } of settings) {
    const holder = zone ? childOf(set, 'zones', zone) : set;
    (outlet ? childOf(holder, 'outlets', outlet) : holder)[field] = value;
  }
  return set;
}

// Some devices round a target.
const holdsTarget = ({ targetC, targetRange }, wantedC) =>
  targetC !== null && Math.abs(targetC - wantedC) <= (targetRange ?? TARGET_RANGE).stepC / 2;

/** Whether a reading of the equipment has a setting's value. */
export function shows(reading, setting) {
  const holder = holderOf(reading, setting);
  if (!holder) return false;
  const { field, value } = setting;
  return field === 'targetC' ? holdsTarget(holder, value) : holder[field] === value;
}

/** Whether a zone has the switch and the target, where those are given. */
export const zoneShows = (zone, { on = zone.on, targetC }) =>
  zone.on === on && (targetC === undefined || holdsTarget(zone, targetC));
