import { callOf } from '../air.js';
import { SAMPLE_INTERVAL } from '../limits.js';

/** One sample per system and interval. Each zone is `[index, ambientC, targetC, call]`. */
export function takeSample({ system, now, effects }) {
  const at = now - (now % SAMPLE_INTERVAL);
  if (at <= system.link.sampledAt) return;
  system.link.sampledAt = at;
  effects.samples.push({
    systemId: system.id,
    at,
    zones: system.zones
      .filter((zone) => zone.reported)
      .map((zone) => [
        zone.index,
        zone.ambientC,
        system.power && zone.on ? zone.targetC : null,
        callOf(system, zone),
      ]),
  });
}
