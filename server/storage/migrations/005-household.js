// A system's owner stays in `systems.owner_id`; `members` holds everyone else, guests too.

const text = (table, name) => table.text(name).notNullable();
const time = (table, name) => table.bigInteger(name).notNullable();
const partOf = (table, name, parent) =>
  text(table, name).references('id').inTable(parent).onDelete('CASCADE');

function grant(table) {
  text(table, 'role');
  table.text('zone_ids');
  table.bigInteger('ends_at').index();
}

const TABLES = {
  members(table) {
    text(table, 'id').primary();
    partOf(table, 'system_id', 'systems');
    partOf(table, 'user_id', 'users').index();
    grant(table);
    time(table, 'joined_at');
    table.unique(['system_id', 'user_id']);
  },
  invitations(table) {
    text(table, 'id').primary();
    text(table, 'code_hash').unique();
    partOf(table, 'system_id', 'systems').index();
    grant(table);
    time(table, 'created_at');
    time(table, 'expires_at').index();
  },
  api_tokens(table) {
    text(table, 'id').primary();
    text(table, 'token_hash').unique();
    partOf(table, 'user_id', 'users').index();
    text(table, 'name');
    text(table, 'access');
    time(table, 'created_at');
    table.bigInteger('used_at');
  },
};

export async function up(knex) {
  for (const [name, define] of Object.entries(TABLES)) await knex.schema.createTable(name, define);
}
