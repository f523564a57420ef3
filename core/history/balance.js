import { unsampledRuns } from '../engine/samples.js';
import { historyPeriod, inPeriod } from './ranges.js';
import { meanOf, minutesRun, samplesOfZone } from './zone-samples.js';

const DIRECTIONS = { heat: 1, cool: -1 };

const hadTarget = ({ mode, zone }) =>
  zone.targetC !== null && zone.ambientC !== null && mode !== 'fan' && mode !== 'dry';

// A room that is past its target is not short of it. Without a fixed mode, its call gives the side.
function shortfallOf({ mode, zone }) {
  const direction = DIRECTIONS[mode] ?? DIRECTIONS[zone.call] ?? 0;
  return Math.max(0, direction * (zone.targetC - zone.ambientC));
}

export const balancePeriod = (now) => historyPeriod('24h', now);

/**
 * Each zone's last 24 hours: how long it ran, and `shortC`, how far it was from its target on average
 * while it had one. That is null if it had none.
 */
export function balanceView(system, samples, { now }) {
  const period = balancePeriod(now);
  const lastDay = [...inPeriod(samples, period), unsampledRuns(system)];
  return system.zones
    .filter((zone) => !zone.retired)
    .map((zone) => {
      const zoneSamples = samplesOfZone(lastDay, zone.index);
      return {
        zoneId: zone.id,
        shortC: meanOf(zoneSamples.filter(hadTarget).map(shortfallOf)),
        // The run time of the very first sample lies before the period.
        ...minutesRun(zoneSamples.filter(({ at }) => at > period.from)),
      };
    });
}
