import { zoneByIndex } from '../system.js';
import { roundTo } from '../temperature.js';

/** `{at, mode, zone}` for each sample that has the zone. */
export const samplesOfZone = (samples, index) =>
  samples
    .map((sample) => ({ at: sample.at, mode: sample.mode, zone: zoneByIndex(sample, index) }))
    .filter(({ zone }) => zone);

export const valuesOf = (zoneSamples, field) =>
  zoneSamples.map(({ zone }) => zone[field]).filter((value) => value !== null);

const sumOf = (values) => values.reduce((total, value) => total + value, 0);

export const meanOf = (values) =>
  values.length ? roundTo(sumOf(values) / values.length, 10) : null;

export const minutesRun = (zoneSamples) => ({
  heatMinutes: Math.round(sumOf(valuesOf(zoneSamples, 'heatSeconds')) / 60),
  coolMinutes: Math.round(sumOf(valuesOf(zoneSamples, 'coolSeconds')) / 60),
});
