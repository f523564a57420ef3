import { capitalised, countOf } from '@hvac-zone-control/core';

const look = (label, icon, tone = 'caption', detail = null) => ({ label, icon, tone, detail });

/** Why a zone is or is not getting air: core's `zoneStatus` values, and those of `zoneLook`. */
export const ZONE_STATUS = {
  heating: look('Heating', 'fire', 'accent'),
  cooling: look('Cooling', 'snowflake', 'cooling'),
  air: look('Getting air', 'weather-windy', 'cooling'),
  atTarget: look('At target', 'check'),
  warmEnough: look('Warm enough', 'check'),
  coolEnough: look('Cool enough', 'check'),
  off: look('Off', null),
  offByHand: look('Switched off', null),
  offBySchedule: look('Off by schedule', null),
  offWhileAway: look('Off while away', null),
  frostHeating: look(
    'Frost guard heating',
    'fire',
    'accent',
    'The room got close to freezing. It stops by itself once the room is safe.',
  ),
  frostHeld: look(
    'Off for the frost guard',
    'shield-outline',
    'caption',
    'The system is on only to keep another room from freezing.',
  ),
  waitingForPower: look('Waiting for power', 'power'),
  outletsClosed: look('Outlets closed', 'cancel', 'caption', 'Open an outlet to give it air.'),
  valveClosed: look('Valve closed', 'valve-closed', 'caption', 'Open the valve to serve it.'),
  wrongMode: look(
    'Wrong mode for this room',
    'swap-vertical',
    'caption',
    'The room is past its target, and this mode cannot bring it back.',
  ),
  noReading: look('No reading', 'thermometer-off'),
  fault: look('Stopped by a fault', 'alert-octagon', 'fault'),
  spill: look(
    'Open for duct protection',
    'shield-outline',
    'caption',
    'Too few outlets are open, so the unit lets spare air out here.',
  ),
  resting: look(
    'Starts in minutes',
    'timer-sand',
    'caption',
    'The equipment rests a few minutes between runs, then starts by itself.',
  ),
  idle: look('Waiting to start', 'timer-sand'),
  unreported: look('Not reported by the unit', 'help'),
};

export const SYSTEM_STATUS = {
  heating: 'Heating',
  cooling: 'Cooling',
  air: 'Moving air',
  fault: 'Stopped',
  resting: 'Resting',
  idle: 'Idle',
  off: 'Off',
};

export const CONNECTION = {
  online: { label: 'Online', tone: 'online' },
  fault: { label: 'Fault', tone: 'fault' },
  offline: { label: 'Offline', tone: 'caption' },
  unknown: { label: 'Last known', tone: 'caption' },
};

export const MODE_LOOKS = {
  heat: { icon: 'fire', tone: 'accent' },
  cool: { icon: 'snowflake', tone: 'cooling' },
  fan: { icon: 'fan', tone: 'cooling' },
  dry: { icon: 'water-outline', tone: 'cooling' },
  auto: { icon: 'autorenew', tone: 'text' },
};

export const asChoices = (values) => values.map((value) => ({ value, label: capitalised(value) }));

export function modeLine({ power, mode, supportsModeControl, zones }) {
  if (!power)
    return supportsModeControl && mode ? `Off · ${mode} mode` : 'Off · follows zone demand';
  const on = `${zones.filter((zone) => zone.on).length} of ${countOf(zones.length, 'zone')} on`;
  return `${mode ? capitalised(mode) : 'On'} · ${on}`;
}
