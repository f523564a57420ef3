import { plausibleReading } from '../alarms/readings.js';
import { outletIdOf, zoneIdOf } from '../ids.js';
import { ZONE_SETTINGS } from '../settings.js';
import { DAY } from '../time.js';
import { zoneByIndex } from '../system.js';

// A zone that the unit has left out for this long was removed. Its name and schedule are kept.
const RETIRE_AFTER = DAY;

const newZone = (systemId, { index, name }) => ({
  id: zoneIdOf(systemId, index),
  index,
  name: name ?? `Zone ${index}`,
  outletNames: {},
  schedule: { enabled: false, slots: [], version: 0 },
  edgeAt: null,
  overrideUntil: null,
  timerUntil: null,
  owed: null,
  watch: {},
});

function takeZone(context, zone, reported) {
  zone.reported = true;
  zone.retired = false;
  zone.reportedMs = context.system.link.watchedMs;
  for (const field of ZONE_SETTINGS) zone[field] = reported[field];
  zone.ambientC = plausibleReading(zone.watch, reported.ambientC, context.now);
  zone.targetRange = reported.targetRange;
  zone.demand = reported.demand;
  zone.spill = reported.spill;
  zone.outlets = reported.outlets.map((outlet) => ({
    id: outletIdOf(zone.id, outlet.index),
    name: zone.outletNames[outlet.index] ?? `Outlet ${outlet.index}`,
    ...outlet,
  }));
}

function missZone(context, zone) {
  zone.reported = false;
  zone.retired = context.system.link.watchedMs - zone.reportedMs >= RETIRE_AFTER;
  zone.ambientC = null;
  zone.demand = null;
  zone.spill = false;
}

export function mergeZones(context, reportedZones) {
  const { system } = context;
  for (const reported of reportedZones) {
    if (zoneByIndex(system, reported.index)) continue;
    system.zones.push(newZone(system.id, reported));
    system.zones.sort((a, b) => a.index - b.index);
  }
  for (const zone of system.zones) {
    const reported = reportedZones.find(({ index }) => index === zone.index);
    if (reported) takeZone(context, zone, reported);
    else missZone(context, zone);
  }
}
