import { stringify } from 'csv-stringify/sync';
import { setImmediate as letOthersRun } from 'node:timers/promises';
import { DAY, inTempUnit, isoLocal, isoUtc, roundTo } from '#core';
import { calendarOf } from '../calendar.js';
import { samplesIn } from '../storage/samples.js';

// A spreadsheet runs a name such as "=A1", and turns "007", "1/2", "May 2" or "true" into a value,
// quoted or not. One that splits at semicolons would start a new cell inside a name.
const LOOKS_LIKE_A_VALUE = /^[\p{N}\p{P}\p{Sm}\p{Sc}]|^(true|false)$/iu;
const LOOKS_LIKE_A_DATE =
  /^(jan(uary)?|feb(ruary)?|mar(ch)?|apr(il)?|may|june?|july?|aug(ust)?|sep(t|tember)?|oct(ober)?|(nov|dec)(ember)?)[\W\d]*\d$/i;

const asText = (name) =>
  (LOOKS_LIKE_A_VALUE.test(name) || LOOKS_LIKE_A_DATE.test(name) ? `'${name}` : name).replace(
    /;(?=[\s"]*[=+\-@])/g,
    ";'",
  );

// Spreadsheets take this form for a date and time, and one with a T or an offset for text.
const dateAndTime = (isoTime) => isoTime.slice(0, 16).replace('T', ' ');

const minutesOf = (seconds) => (seconds === null ? null : roundTo(seconds / 60, 100));

function tableOf(system, tempUnit) {
  const offsetAt = calendarOf(system.timeZone);
  const names = new Map(system.zones.map(({ index, name }) => [index, asText(name)]));
  const outlets = [
    ...new Set(system.zones.flatMap((zone) => zone.outlets.map(({ index }) => index))),
  ].sort();
  const degrees = (celsius) =>
    celsius === null ? null : roundTo(inTempUnit(celsius, tempUnit), 10);

  const header = [
    `Time (${system.timeZone})`,
    'UTC',
    'Zone',
    'Name',
    `Room (°${tempUnit})`,
    `Target (°${tempUnit})`,
    'Heating (min)',
    'Cooling (min)',
    'Power',
    'Mode',
    'Fan',
    ...outlets.map((index) => `Outlet ${index} (%)`),
  ];
  function rowsOf({ at, power, mode, fancoilSpeed, zones }) {
    const times = [dateAndTime(isoLocal(at, offsetAt)), dateAndTime(isoUtc(at))];
    return zones.map((zone) => [
      ...times,
      zone.index,
      names.get(zone.index),
      degrees(zone.ambientC),
      degrees(zone.targetC),
      minutesOf(zone.heatSeconds),
      minutesOf(zone.coolSeconds),
      power,
      mode,
      fancoilSpeed,
      ...outlets.map((index) => zone.outputs[index - 1]),
    ]);
  }
  return { header, rowsOf };
}

const FORMAT = { record_delimiter: 'windows', cast: { boolean: (on) => (on ? 'on' : 'off') } };

/** A row for each zone of each sample in the period. It is made a day at a time: a month is long. */
export async function historyCsv(db, system, period, tempUnit) {
  const { header, rowsOf } = tableOf(system, tempUnit);
  // Without the byte order mark, Excel does not read the file as UTF-8.
  const parts = [stringify([header], { ...FORMAT, bom: true })];
  for (let { from } = period; from <= period.until; from += DAY) {
    const until = Math.min(from + DAY - 1, period.until);
    const samples = await samplesIn(db, system.id, { from, until });
    parts.push(stringify(samples.flatMap(rowsOf), FORMAT));
    await letOthersRun();
  }
  return parts.join('');
}
