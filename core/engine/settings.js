import { zoneByIndex } from '../system.js';

// A setting is one value that can be set: `{zone?, outlet?, field, value}`, by the unit's indexes.

const SYSTEM_FIELDS = ['power', 'mode', 'fancoilSpeed'];
const ZONE_FIELDS = ['on', 'targetC', 'valveOpen'];

/** The settings in a command's `set`, a report or a system, which share these names. */
export function settingsIn(tree) {
  const settings = [];
  const collect = (node, fields, zone, outlet) => {
    for (const field of fields) {
      if (node[field] != null) settings.push({ zone, outlet, field, value: node[field] });
    }
  };
  collect(tree, SYSTEM_FIELDS);
  for (const zone of tree.zones ?? []) {
    collect(zone, ZONE_FIELDS, zone.index);
    for (const outlet of zone.outlets ?? []) {
      // The opening of an outlet that cannot be adjusted is the equipment's own doing.
      if (outlet.adjustable !== false) collect(outlet, ['outputPct'], zone.index, outlet.index);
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
