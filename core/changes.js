import { OUTLET_SETTINGS, SYSTEM_SETTINGS, ZONE_SETTINGS, shows, valueIn } from './settings.js';
import { zoneByIndex } from './system.js';

/**
 * The settings that differ between two looks at the equipment, each with the value that it came
 * `from`. A `sideEffect` is the equipment's own doing, and never a person's change.
 */
export function changesBetween(before, after) {
  const changes = [];
  function compare(old, now, fields, zone, outlet) {
    for (const field of fields) {
      const from = old[field];
      const value = now[field];
      if (from === value || from == null || value == null) continue;
      // A valve that cannot be set opens and closes with demand.
      if (field === 'valveOpen' && after.type !== 'floor_gen2') continue;
      // Many thermostats keep a target for each mode.
      const withMode =
        field === 'targetC' && (before.mode !== after.mode || before.power !== after.power);
      const sideEffect = withMode || (field === 'on' && (old.heldOpen || now.heldOpen));
      changes.push({ zone, outlet, field, value, from, sideEffect });
    }
  }
  compare(before, after, SYSTEM_SETTINGS);
  for (const zone of after.zones) {
    const old = zoneByIndex(before, zone.index);
    if (!old) continue;
    compare(old, zone, ZONE_SETTINGS, zone.index);
    if (old.outlets === zone.outlets) continue;
    for (const outlet of zone.outlets) {
      const known = outlet.adjustable && old.outlets.find(({ index }) => index === outlet.index);
      if (known) compare(known, outlet, OUTLET_SETTINGS, zone.index, outlet.index);
    }
  }
  return changes;
}

/** Whether a `set` asked for a change that `reading` shows. */
export function accountsFor(set, change, reading) {
  const value = valueIn(set, change);
  return value !== undefined && shows(reading, { ...change, value });
}
