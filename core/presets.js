import { OUTLET_STEP } from './limits.js';
import { fitTarget } from './temperature.js';

const outletsOf = (zone) =>
  zone.outlets
    .filter((outlet) => outlet.adjustable)
    .map((outlet) => ({ outletId: outlet.id, outputPct: outlet.outputPct }));

export const captureZones = (zones, { withOutlets }) =>
  zones
    .filter((zone) => zone.reported)
    .map((zone) => ({
      zoneId: zone.id,
      on: zone.on,
      targetC: zone.targetC,
      outlets: withOutlets ? outletsOf(zone) : [],
    }));

export const holdsOutlets = (preset) => preset.zones.some((zone) => zone.outlets.length > 0);

const fitOutput = (outputPct) => Math.round(outputPct / OUTLET_STEP) * OUTLET_STEP;

// A value that we could not send, such as 35%, is left alone while it still stands.
const valueToSend = (saved, fitted, present) =>
  saved !== fitted && saved === present ? undefined : fitted;

function changeFor(saved, zone) {
  const change = { zoneId: zone.id };
  // Switching on a zone that runs by a timer would end the timer.
  if (!(saved.on && zone.timerUntil)) change.on = saved.on;
  if (saved.targetC !== null && zone.targetC !== null) {
    const fitted = fitTarget(saved.targetC, zone.targetRange);
    change.targetC = valueToSend(saved.targetC, fitted, zone.targetC);
  }
  change.outlets = saved.outlets.flatMap(({ outletId, outputPct }) => {
    const outlet = zone.outlets.find(({ id, adjustable }) => id === outletId && adjustable);
    const value = outlet && valueToSend(outputPct, fitOutput(outputPct), outlet.outputPct);
    return value === undefined ? [] : [{ outletId, outputPct: value }];
  });
  return change;
}

const changesFor = (preset, zones) =>
  preset.zones.flatMap((saved) => {
    const zone = zones.find(({ id, reported }) => id === saved.zoneId && reported);
    return zone ? [changeFor(saved, zone)] : [];
  });

const setsAnything = ({ on, targetC, outlets }) =>
  on !== undefined || targetC !== undefined || outlets.length > 0;

/** The changes of the `zones` command that applies a preset to the zones as they are now. */
export const presetChanges = (preset, zones) => changesFor(preset, zones).filter(setsAnything);

export function presetMatches(preset, zones) {
  const changes = changesFor(preset, zones);
  const stands = (change) => {
    const zone = zones.find(({ id }) => id === change.zoneId);
    const outputOf = (outletId) => zone.outlets.find(({ id }) => id === outletId).outputPct;
    return (
      zone.on === (change.on ?? zone.on) &&
      zone.targetC === (change.targetC ?? zone.targetC) &&
      change.outlets.every(({ outletId, outputPct }) => outputOf(outletId) === outputPct)
    );
  };
  return changes.length > 0 && changes.every(stands);
}
