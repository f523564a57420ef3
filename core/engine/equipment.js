import { plausibleReading } from '../alarms/readings.js';
import { outletIdOf, zoneIdOf } from '../ids.js';
import { SYSTEM_SETTINGS, ZONE_SETTINGS } from '../settings.js';
import { DAY } from '../time.js';
import { keptIfEqual, zoneByIndex } from '../system.js';

// A zone that the unit has left out for this long was removed. Its name and schedule are kept.
const RETIRE_AFTER = DAY;

const newZone = (systemId, { index, name }) => ({
  id: zoneIdOf(systemId, index),
  index,
  name: name ?? `Zone ${index}`,
  outletNames: {},
  outlets: [],
  wanted: null,
  watch: {},
});

const sameOutlets = (known, reported) =>
  known.length === reported.length &&
  reported.every((outlet, at) =>
    Object.keys(outlet).every((key) => outlet[key] === known[at][key]),
  );

function takeZone(context, zone, reported) {
  const targetRange = keptIfEqual(zone.targetRange, reported.targetRange);
  const sameThermostat = (zone.targetC === null) === (reported.targetC === null);
  if (targetRange !== zone.targetRange || !sameThermostat) zone.wanted = null;
  zone.reported = true;
  zone.retired = false;
  zone.reportedMs = context.system.link.watchedMs;
  for (const field of ZONE_SETTINGS) zone[field] = reported[field];
  zone.ambientC = plausibleReading(zone.watch, reported.ambientC, context.now);
  zone.targetRange = targetRange;
  zone.demand = reported.demand;
  zone.spill = reported.spill;
  zone.heldOpen = reported.heldOpen;
  if (sameOutlets(zone.outlets, reported.outlets)) return;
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

function mergeZones(context, reportedZones) {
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

/** Makes the system show what the report says of its equipment. */
export function mergeEquipment(context, report) {
  const { system } = context;
  if (report.mode !== system.mode) for (const zone of system.zones) zone.wanted = null;
  system.type = report.type;
  system.supportsModeControl = report.supportsModeControl;
  system.hasFancoil = report.hasFancoil;
  system.modes = keptIfEqual(system.modes, report.modes);
  system.resting = report.resting;
  for (const field of SYSTEM_SETTINGS) system[field] = report[field];
  mergeZones(context, report.zones);
}
