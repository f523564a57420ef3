import { allows } from '@hvac-zone-control/core';
import { selectConfirmedSystems } from './selectors';

/** False for someone who is a guest everywhere: nothing about alarms is shown to them. */
export function selectGetsAlarms(state) {
  const systems = selectConfirmedSystems(state);
  return systems.length === 0 || systems.some((system) => allows(system, 'seeAlarms'));
}
