import {
  SAMPLE_INTERVAL,
  formatDuration,
  formatTemperature,
  temperatureDigits,
} from '@hvac-zone-control/core';
import { atHome } from './timeText';

const CALLS = { heat: 'asked for heat', cool: 'asked for cooling' };

const joined = (parts) => parts.filter(Boolean).join(' · ');

export const rangeText = (minC, maxC, tempUnit) =>
  `${temperatureDigits(minC, tempUnit)} to ${formatTemperature(maxC, tempUnit)}`;

function readingText({ ambientC, minC, maxC }, tempUnit) {
  if (ambientC === null) return 'no reading';
  const reading = formatTemperature(ambientC, tempUnit);
  return minC === maxC ? reading : `${rangeText(minC, maxC, tempUnit)}, average ${reading}`;
}

/** A point of a chart whose points are `step` apart, in words. */
export function pointText(point, step, tempUnit) {
  const start = atHome(point.at).format('ddd D MMM HH:mm');
  return joined([
    step > SAMPLE_INTERVAL ? `${start}–${atHome(point.at).add(step).format('HH:mm')}` : start,
    readingText(point, tempUnit),
    point.targetC !== null && `target ${formatTemperature(point.targetC, tempUnit)}`,
    CALLS[point.call],
    ...point.outletChanges.map(
      ({ name, fromPct, toPct }) => `${name} from ${fromPct}% to ${toPct}%`,
    ),
  ]);
}

export const runText = ({ heatMinutes, coolMinutes }) =>
  [
    heatMinutes > 0 && `heated ${formatDuration(heatMinutes)}`,
    coolMinutes > 0 && `cooled ${formatDuration(coolMinutes)}`,
  ]
    .filter(Boolean)
    .join(', ') || 'did not run';
