// Gives each zone of a sample a column. The database converts the rows itself, as there may be
// millions: `[[1,20.5,21,"heat"],[2,null,null,null]]` becomes `20.5,21,heat,,` and `,,,,`.

const ZONES = [1, 2, 3, 4, 5, 6, 7, 8];

// The text between `[index,` and the next `]`, or NULL if the sample lacks the zone.
const ZONE_TEXT = {
  postgresql: (index) => `nullif(split_part(split_part(zones, '[${index},', 2), ']', 1), '')`,
  sqlite3(index) {
    const rest = `substr(zones, nullif(instr(zones, '[${index},'), 0) + 3, 40)`;
    return `substr(${rest}, 1, instr(${rest}, ']') - 1)`;
  },
};

export async function up(knex) {
  const { dialect } = knex.client;
  const converted = (index) =>
    `replace(replace(${ZONE_TEXT[dialect](index)}, 'null', ''), '"', '') || ',,'`;
  const steps = [
    `CREATE TABLE zone_samples (
      system_id text NOT NULL, at bigint NOT NULL, power smallint, mode text, fancoil_speed text,
      ${ZONES.map((index) => `zone_${index} text`)}, PRIMARY KEY (system_id, at)
    ) ${dialect === 'sqlite3' ? 'WITHOUT ROWID' : ''}`,
    `INSERT INTO zone_samples (system_id, at, ${ZONES.map((index) => `zone_${index}`)})
      SELECT system_id, at, ${ZONES.map(converted)} FROM samples`,
    'DROP TABLE samples',
    'ALTER TABLE zone_samples RENAME TO samples',
    'CREATE INDEX samples_at_index ON samples (at)',
  ];
  for (const sql of steps) await knex.raw(sql);
}
