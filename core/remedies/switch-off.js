import { listOf } from '../alarms/codes/phrases.js';
import { powerCommand, zonesCommand, zonesOf } from './commands.js';

function switchOff(state, alarms) {
  const zones = zonesOf(state, alarms).filter((zone) => zone.on && !zone.heldOpen);
  if (!zones.length) return null;
  return {
    label: 'Switch off',
    commands: [zonesCommand(zones.map((zone) => ({ zoneId: zone.id, on: false })))],
    done: `${listOf(zones.map(({ name }) => name))} switched off`,
  };
}

const switchSystemOff = (state, why) =>
  state.power
    ? {
        label: 'Switch system off',
        note: `${why}, so only the power can stop it. That stops every zone${state.frostGuard ? '' : ', and no frost guard is on'}.`,
        commands: [powerCommand(false)],
        done: `${state.name} switched off`,
      }
    : null;

const whenHeldOpen = (state, alarms) =>
  zonesOf(state, alarms).some((zone) => zone.heldOpen)
    ? switchSystemOff(state, 'The equipment keeps this zone open')
    : null;

export const stopZones = (state, alarms) => switchOff(state, alarms) ?? whenHeldOpen(state, alarms);

export const stopStuckZones = (state, alarms) =>
  stopZones(state, alarms) ??
  switchSystemOff(state, 'A part that is stuck ignores the zone’s switch');
