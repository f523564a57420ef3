import { readingsOf, settingsOf } from '../system-parts.js';
import { withPlan } from './with-plan.js';

// Splits each system's document, and its slots, into the parts that system-parts.js describes.

const PAGE = 100;

function partTable(table) {
  table.text('system_id').primary().references('id').inTable('systems').onDelete('CASCADE');
  table.text('document').notNullable();
}

function wholeSystem(row) {
  const system = JSON.parse(row.document);
  const slots = JSON.parse(row.slots);
  for (const zone of system.zones) zone.schedule.slots = slots[zone.index] ?? [];
  return system;
}

async function saveParts(knex, system) {
  const rowOf = (part) => ({ system_id: system.id, document: JSON.stringify(part) });
  await knex('system_settings').insert(rowOf(settingsOf(system)));
  await knex('plans').insert(rowOf(system.plan));
  await knex('systems')
    .where({ id: system.id })
    .update({ document: JSON.stringify(readingsOf(system)), saved_at: system.link.seenAt });
}

const pageAfter = (knex, id) =>
  knex('systems')
    .join('schedules', 'system_id', 'id')
    .where('id', '>', id)
    .orderBy('id')
    .limit(PAGE);

export async function up(knex) {
  await knex.schema.renameTable('notices', 'announcements');
  await knex.schema.createTable('system_settings', partTable);
  await knex.schema.createTable('plans', partTable);
  await knex.raw('ALTER TABLE systems ADD COLUMN saved_at bigint NOT NULL DEFAULT 0');
  await knex.raw('ALTER TABLE removed_systems ADD COLUMN serial text');

  let rows = await pageAfter(knex, '');
  while (rows.length) {
    for (const row of rows) await saveParts(knex, withPlan(wholeSystem(row)));
    rows = await pageAfter(knex, rows.at(-1).id);
  }
  await knex.raw('ALTER TABLE systems RENAME COLUMN document TO readings');
  await knex.schema.dropTable('schedules');
}
