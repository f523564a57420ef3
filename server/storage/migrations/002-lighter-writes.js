// In the order of their key, a system's samples lie together instead of one to a page.
const CLUSTER_SAMPLES = [
  `CREATE TABLE clustered (system_id text NOT NULL, at bigint NOT NULL, zones text NOT NULL,
   PRIMARY KEY (system_id, at)) WITHOUT ROWID`,
  'INSERT INTO clustered SELECT system_id, at, zones FROM samples',
  'DROP TABLE samples',
  'ALTER TABLE clustered RENAME TO samples',
  'CREATE INDEX samples_at_index ON samples (at)',
];

async function moveSlots(knex, id) {
  const row = await knex('systems').where({ id }).first('document');
  const system = JSON.parse(row.document);
  const slots = {};
  for (const { index, schedule } of system.zones) {
    slots[index] = schedule.slots;
    delete schedule.slots;
  }
  await knex('schedules').insert({ system_id: id, slots: JSON.stringify(slots) });
  await knex('systems')
    .where({ id })
    .update({ document: JSON.stringify(system) });
}

export async function up(knex) {
  await knex.schema.createTable('schedules', (table) => {
    table.text('system_id').notNullable().primary().references('systems.id').onDelete('CASCADE');
    table.text('slots').notNullable();
  });
  for (const id of await knex('systems').pluck('id')) await moveSlots(knex, id);

  // A removed system's records are deleted in steps instead of by cascade.
  await knex.schema.createTable('removed_systems', (table) => {
    table.text('id').notNullable().primary();
  });
  for (const name of ['commands', 'alarms', 'activity', 'samples']) {
    await knex.schema.alterTable(name, (table) => table.dropForeign('system_id'));
  }

  if (knex.client.dialect === 'sqlite3') for (const sql of CLUSTER_SAMPLES) await knex.raw(sql);
}
