// Times are milliseconds since 1970 and documents are JSON text, which both databases give back alike.

const text = (table, name) => table.text(name).notNullable();
const time = (table, name) => table.bigInteger(name).notNullable();
const partOf = (table, name, parent) =>
  text(table, name).references('id').inTable(parent).onDelete('CASCADE');

const TABLES = {
  users(table) {
    text(table, 'id').primary();
    text(table, 'email').unique();
    text(table, 'password_hash');
    text(table, 'temp_unit');
    table.text('push_token');
    time(table, 'created_at');
  },
  sessions(table) {
    text(table, 'token_hash').primary();
    partOf(table, 'user_id', 'users').index();
    time(table, 'used_at').index();
  },
  units(table) {
    text(table, 'serial').primary();
    text(table, 'secret_hash');
    text(table, 'code_hash');
  },
  systems(table) {
    text(table, 'id').primary();
    partOf(table, 'owner_id', 'users').index();
    text(table, 'serial').unique();
    time(table, 'created_at');
    table.bigInteger('revision').notNullable();
    table.bigInteger('wake_at').index();
    text(table, 'document');
  },
  schedules(table) {
    partOf(table, 'system_id', 'systems').primary();
    text(table, 'slots');
  },
  // A removed system's commands, alarms, activity and samples go in steps, not by cascade.
  removed_systems(table) {
    text(table, 'id').primary();
  },
  commands(table) {
    text(table, 'system_id');
    text(table, 'id');
    time(table, 'at').index();
    text(table, 'document');
    table.primary(['system_id', 'id']);
  },
  alarms(table) {
    text(table, 'id').primary();
    text(table, 'system_id');
    time(table, 'raised_at');
    table.bigInteger('cleared_at').index();
    text(table, 'document');
    table.index(['system_id', 'raised_at']);
  },
  activity(table) {
    table.bigIncrements('id');
    text(table, 'system_id');
    time(table, 'at').index();
    text(table, 'document');
    table.index(['system_id', 'id']);
  },
  attempts(table) {
    text(table, 'id');
    text(table, 'kind');
    text(table, 'subject');
    text(table, 'address');
    time(table, 'expires_at').index();
    table.primary(['id', 'kind']);
    table.index(['kind', 'subject', 'address']);
  },
  notices(table) {
    text(table, 'id').primary();
    time(table, 'at');
    text(table, 'document');
  },
};

// Without a row id, SQLite keeps a system's samples together instead of one to a page.
const samplesTable = (dialect) => `CREATE TABLE samples (
  system_id text NOT NULL, at bigint NOT NULL, zones text NOT NULL, PRIMARY KEY (system_id, at)
) ${dialect === 'sqlite3' ? 'WITHOUT ROWID' : ''}`;

export async function up(knex) {
  for (const [name, define] of Object.entries(TABLES)) await knex.schema.createTable(name, define);
  await knex.raw(samplesTable(knex.client.dialect));
  await knex.schema.alterTable('samples', (table) => table.index('at'));
}
