import { Refusal, formatTemperature, readReport } from '#core';
import { createEnvelope } from './envelope.js';

const onOrOff = (on) => (on ? 'on' : 'off');
const degrees = (celsius) => (celsius === null ? '-' : formatTemperature(celsius, 'C'));

/** One report of the equipment. Nothing is written to it. */
export async function readOnce(driver) {
  const reading = await driver.read().catch((error) => {
    throw new Refusal('setup', `Cannot read the equipment: ${error.message}`);
  });
  return createEnvelope().reportOf(reading);
}

function columns(rows) {
  const widths = rows[0].map((_, at) => Math.max(...rows.map((row) => row[at].length)));
  return rows.map((row) =>
    row
      .map((cell, at) => cell.padEnd(widths[at]))
      .join('  ')
      .trimEnd(),
  );
}

const zoneRow = (zone) => [
  String(zone.index),
  zone.name ?? '-',
  onOrOff(zone.on),
  degrees(zone.ambientC),
  degrees(zone.targetC),
  zone.demand ?? '-',
  zone.outlets.map(({ outputPct }) => `${outputPct}%`).join(' ') || '-',
];

const faultLine = ({ code, zone, message }) =>
  `Fault ${code}${zone ? ` in zone ${zone}` : ''}${message ? `: ${message}` : ''}`;

/** A report as lines to show. It is read as the server would, which also makes its texts safe. */
export function describeReport(raw) {
  const { type, power, mode, zones, faults } = readReport(raw);
  return [
    `Type ${type}, power ${onOrOff(power)}, mode ${mode ?? 'unknown'}`,
    ...columns([
      ['Zone', 'Name', 'Switch', 'Room', 'Target', 'Demand', 'Outlets'],
      ...zones.map(zoneRow),
    ]),
    ...(faults.length ? faults.map(faultLine) : ['No faults']),
  ];
}
