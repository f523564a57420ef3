import { Refusal } from '#core';
import { createControllerDriver } from '../controller/driver.js';
import { advantageAir } from './advantage-air/index.js';
import { airzone } from './airzone/index.js';
import { createStandInDriver } from './stand-in.js';

/**
 * A driver is made from the options of the `unit` command, with `dataDir` and `say(line)`. It has:
 *
 * - `read()`: resolves to a report without its envelope. Rejects if the equipment cannot be read now;
 *   the unit then sends nothing, so old values never pass for live ones.
 * - `write(set, {checkInTime})`: resolves once the equipment has taken a command's `set`. It calls
 *   `checkInTime()` before each write that it starts after a wait. It rejects with a Refusal to tell
 *   the owner why not; after any other error the command goes unanswered.
 * - `pollInterval`: milliseconds from the end of one reading to the next.
 * - `watch(onChange)`, if the equipment can tell of a change by itself.
 *
 * The unit never has two calls to a driver open at once.
 */
const DRIVERS = new Map([
  ['stand-in', createStandInDriver],
  ['airzone', (options) => createControllerDriver(airzone, options)],
  ['advantage-air', (options) => createControllerDriver(advantageAir, options)],
]);

export function createDriver(name, options) {
  if (DRIVERS.has(name)) return DRIVERS.get(name)({ ...options, driver: name });
  throw new Refusal('setup', `The driver must be one of: ${[...DRIVERS.keys()].join(', ')}`);
}
