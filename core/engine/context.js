import { STEADY_CLOCK } from './clock.js';

/**
 * One event's work. Rules may assign to the context's system, its `link`, its zones and their `watch`,
 * which are copies. Everything deeper is shared with the previous system: replace it, never edit it.
 */
export const createContext = (
  system,
  { now, newId, offsetAt, watchingSince, clock = STEADY_CLOCK },
) => ({
  now,
  newId,
  offsetAt,
  watchingSince,
  clock,
  system: {
    ...system,
    revision: Math.max(system.revision + 1, now),
    link: { ...system.link },
    zones: system.zones.map((zone) => ({ ...zone, watch: { ...zone.watch } })),
  },
  effects: { messages: [], commands: [], alarms: [], activity: [], samples: [] },
});
