import { listOf } from '../alarms/codes/phrases.js';
import { OUTLET_STEP, TARGET_RANGE } from '../limits.js';
import { fitTarget, formatTemperature } from '../temperature.js';
import { canSetMode, modeCommand, powerCommand, zonesCommand, zonesOf } from './commands.js';

const HEAT_NOW_C = 18;

/** The valve and outlets that must be opened for a zone to get heat. */
function openingOf(state, zone) {
  // The frost guard shuts again what it opened itself, unless a person sets it too.
  const guarded = zone.frostGuard === 'heating';
  const hasValve = state.type === 'floor_gen2' && zone.valveOpen !== null;
  const adjustable = zone.outlets.filter((outlet) => outlet.adjustable);
  const shut = zone.outlets.every((outlet) => outlet.outputPct === 0);
  const opening = {};
  if (hasValve && (guarded || !zone.valveOpen)) opening.valveOpen = true;
  if (adjustable.length && (guarded || shut)) {
    opening.outlets = adjustable.map(({ id, outputPct }) => ({
      outletId: id,
      outputPct: shut ? 100 : Math.ceil(outputPct / OUTLET_STEP) * OUTLET_STEP,
    }));
  }
  return opening;
}

function heatingOf(state, zone) {
  const change = { zoneId: zone.id, on: true, ...openingOf(state, zone) };
  if (zone.targetC === null) return change;
  // A target that was set in another mode may be a summer's 26 °C.
  const ownC = (state.mode ?? 'heat') === 'heat' ? zone.targetC : HEAT_NOW_C;
  return { ...change, targetC: fitTarget(Math.max(ownC, HEAT_NOW_C), zone.targetRange) };
}

function describeHeating(state, { guarded, power, mode, changes }, tempUnit) {
  const isCold = (zone) => changes.some(({ zoneId }) => zoneId === zone.id);
  const rooms = changes.map(({ zoneId, targetC }) => {
    const { name } = state.zones.find(({ id }) => id === zoneId);
    return targetC === undefined ? name : `${name} to ${formatTemperature(targetC, tempUnit)}`;
  });
  if (guarded)
    return `Heat now takes over from the frost guard and heats ${listOf(rooms)}. Zones that the guard held off may be heated too.`;
  const steps = [
    power && 'turns the power on',
    mode && `sets ${mode} mode`,
    changes.some((change) => change.valveOpen) && 'opens the valve',
    changes.some((change) => change.outlets) && 'opens the outlets',
    `heats ${listOf(rooms)}`,
  ];
  const others = (power || mode) && state.zones.some((zone) => zone.on && !isCold(zone));
  const warning = others ? ' Other zones that are on will be heated too.' : '';
  return `Heat now ${listOf(steps.filter(Boolean))}.${warning}`;
}

export function heatNow(state, alarms, tempUnit) {
  const zones = zonesOf(state, alarms);
  if (!zones.length) return null;
  const heatMode = ['heat', 'auto'].find((mode) => canSetMode(state, mode));
  if (!heatMode && ![null, 'heat', 'auto'].includes(state.mode)) {
    return { note: `The unit is in ${state.mode} mode, which only its own panel can change.` };
  }
  // The frost guard puts back whatever no person has set, so what it set is sent all the same.
  const guarded = state.zones.some((zone) => zone.frostGuard);
  const mode = (guarded || state.mode !== heatMode) && heatMode;
  const power = guarded || !state.power;
  const changes = zones.map((zone) => heatingOf(state, zone));
  const isSet = (zone) => zone.on && (zone.targetC === null || zone.targetC >= TARGET_RANGE.minC);
  const opens = changes.some((change) => change.valveOpen || change.outlets);
  if (!mode && !power && !opens && zones.every(isSet)) {
    return { note: 'The heating is switched on here already.' };
  }
  return {
    label: 'Heat now',
    note: describeHeating(state, { guarded, power, mode, changes }, tempUnit),
    commands: [
      mode && modeCommand(mode),
      power && powerCommand(true),
      zonesCommand(changes),
    ].filter(Boolean),
    done: `Heating switched on in ${listOf(zones.map(({ name }) => name))}`,
  };
}
