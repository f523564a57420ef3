import { isActive } from '../alarms/lifecycle.js';
import { heatNow } from './heat-now.js';
import { putBack } from './put-back.js';
import { stopStuckZones, stopZones } from './switch-off.js';

const REMEDIES = { S04: putBack, Z04: stopZones, Z05: heatNow, Z07: stopStuckZones };

/**
 * What the app can do about `alarms` of one code, given the API's `state`; or null. That is a button's
 * `label`, the ordinary `commands` to send, each once the one before is confirmed, and what to say when
 * they are `done`. A `note` says what else the button does, or alone, why there is none.
 */
export function remedyFor(state, alarms, tempUnit) {
  const [{ origin, code }] = alarms;
  const remedy = origin === 'server' && alarms.every(isActive) && REMEDIES[code];
  return remedy ? remedy(state, alarms, tempUnit) : null;
}
