import { MAX_ZONES } from '#core';

// A sample is one row, as a row for each zone would take eight writes and three times the space.
// Each zone has a column of its own, which holds its values in this order, a null as nothing:
//   ambientC,targetC,call,heatSeconds,coolSeconds,output of outlet 1,output of outlet 2,…

const ZONE_INDEXES = Array.from({ length: MAX_ZONES }, (_, position) => position + 1);
const columnOf = (index) => `zone_${index}`;
const COLUMNS = ['power', 'mode', 'fancoil_speed', ...ZONE_INDEXES.map(columnOf)];

// After the clock is set back, its intervals come round again, and what is true now wins.
const UPSERT = `INSERT INTO samples (system_id, at, ${COLUMNS}) VALUES (?, ?, ${COLUMNS.map(() => '?')})
  ON CONFLICT (system_id, at) DO UPDATE SET ${COLUMNS.map((name) => `${name} = excluded.${name}`)}`;

const textOf = ({ ambientC, targetC, call, heatSeconds, coolSeconds, outputs }) =>
  [ambientC, targetC, call, heatSeconds, coolSeconds, ...outputs].join();

const numberOf = (text) => (text === '' ? null : Number(text));

function zoneFrom(index, text) {
  const [ambientC, targetC, call, heatSeconds, coolSeconds, ...outputs] = text.split(',');
  return {
    index,
    ambientC: numberOf(ambientC),
    targetC: numberOf(targetC),
    call: call || null,
    heatSeconds: numberOf(heatSeconds),
    coolSeconds: numberOf(coolSeconds),
    outputs: outputs.map(numberOf),
  };
}

export function sampleWrite({ systemId, at, power, mode, fancoilSpeed, zones }) {
  const texts = ZONE_INDEXES.map(() => null);
  for (const zone of zones) texts[zone.index - 1] = textOf(zone);
  const powerBit = power === null ? null : Number(power);
  return [UPSERT, [systemId, at, powerBit, mode, fancoilSpeed, ...texts]];
}

const rowsIn = (db, columns, systemId, { from, until }) =>
  db.all(
    `SELECT at, ${columns} FROM samples WHERE system_id = ? AND at BETWEEN ? AND ? ORDER BY at`,
    [systemId, from, until],
  );

const zonesFrom = (index, text) => (text === null ? [] : [zoneFrom(index, text)]);

/** A system's samples in a period, oldest first. */
export async function samplesIn(db, systemId, period) {
  return (await rowsIn(db, COLUMNS, systemId, period)).map((row) => ({
    at: row.at,
    power: row.power === null ? null : Boolean(row.power),
    mode: row.mode,
    fancoilSpeed: row.fancoil_speed,
    zones: ZONE_INDEXES.flatMap((index) => zonesFrom(index, row[columnOf(index)])),
  }));
}

/** The same with only one zone, and none of the system's settings. */
export async function zoneSamplesIn(db, systemId, period, index) {
  const rows = await rowsIn(db, `${columnOf(index)} AS text`, systemId, period);
  return rows.map(({ at, text }) => ({ at, zones: zonesFrom(index, text) }));
}
