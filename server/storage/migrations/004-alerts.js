// `rank` orders work that is waiting: the lowest goes first.

const text = (table, name) => table.text(name).notNullable();
const time = (table, name) => table.bigInteger(name).notNullable();
const partOf = (table, name, parent) =>
  text(table, name).references('id').inTable(parent).onDelete('CASCADE');
const rank = (table) => table.integer('rank').notNullable();

const TABLES = {
  alert_outbox(table) {
    table.bigIncrements('id');
    text(table, 'system_id').index();
    rank(table);
    text(table, 'document');
    table.index(['rank', 'id']);
  },
  alert_states(table) {
    text(table, 'system_id').primary();
    rank(table);
    time(table, 'saved_at').index();
    table.bigInteger('due_at').index();
    text(table, 'document');
  },
  alert_levels(table) {
    partOf(table, 'user_id', 'users').primary();
    text(table, 'level');
  },
  feeds(table) {
    text(table, 'id').primary();
    text(table, 'topic_hash').unique();
    partOf(table, 'user_id', 'users');
    table.bigInteger('ended_at').index();
    table.bigInteger('read_at');
    table.bigInteger('delivered_at');
    table.index(['user_id', 'ended_at']);
  },
  feed_notices(table) {
    table.bigIncrements('id');
    text(table, 'notice_id');
    partOf(table, 'feed_id', 'feeds');
    table.text('system_id');
    time(table, 'at').index();
    text(table, 'document');
    table.index(['feed_id', 'id']);
    table.index(['system_id', 'feed_id', 'id']);
  },
  mailboxes(table) {
    partOf(table, 'user_id', 'users').primary();
    text(table, 'status');
    text(table, 'stop_key').unique();
    table.bigInteger('confirmed_at');
    table.bigInteger('delivered_at');
    table.bigInteger('failed_at');
    table.text('failure');
  },
  mails(table) {
    table.bigIncrements('id');
    partOf(table, 'user_id', 'users').index();
    table.text('system_id');
    text(table, 'kind');
    rank(table);
    time(table, 'due_at');
    table.integer('failures').notNullable();
    text(table, 'document');
    table.index(['rank', 'id', 'due_at']);
    table.index(['system_id', 'user_id', 'id']);
  },
  mail_links(table) {
    text(table, 'token_hash').primary();
    partOf(table, 'user_id', 'users').index();
    text(table, 'kind');
    time(table, 'expires_at').index();
  },
};

export async function up(knex) {
  for (const [name, define] of Object.entries(TABLES)) await knex.schema.createTable(name, define);
}
