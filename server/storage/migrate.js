import createKnex from 'knex';
import { setupProblem } from '../errors.js';
import * as firstRelease from './migrations/001-first-release.js';
import * as systemParts from './migrations/002-system-parts.js';
import * as zoneSamples from './migrations/003-zone-samples.js';
import * as alerts from './migrations/004-alerts.js';
import * as household from './migrations/005-household.js';

const MIGRATIONS = {
  '001-first-release': firstRelease,
  '002-system-parts': systemParts,
  '003-zone-samples': zoneSamples,
  '004-alerts': alerts,
  '005-household': household,
};
const NAMES = Object.keys(MIGRATIONS);

const migrationSource = {
  getMigrations: async () => NAMES,
  getMigrationName: (name) => name,
  // The way back from an upgrade is the backup taken before it.
  getMigration: async (name) => ({ ...MIGRATIONS[name], down: () => undefined }),
};

async function runMissing(knex, dialect) {
  const begun = await knex.schema.hasTable('knex_migrations');
  const done = begun ? await knex('knex_migrations').pluck('name') : [];
  if (done.some((name) => !NAMES.includes(name))) {
    throw setupProblem(
      `The database at ${dialect.location} is from a newer version. Upgrade, or restore a backup`,
    );
  }
  if (done.length === NAMES.length) return;
  // Knex's own lock refuses a second process instead of making it wait.
  await knex.transaction(async (trx) => {
    await trx.raw(dialect.lockMigrations);
    await trx.migrate.latest({ migrationSource, disableTransactions: true });
  });
}

const ignore = () => undefined;

/** Brings the tables up to date. Knex serves only here: queries go to the drivers themselves. */
export async function migrate(dialect) {
  // Every failure that Knex would print also reaches its caller.
  const knex = createKnex({ ...dialect.knex, log: { warn: ignore, error: ignore } });
  try {
    await runMissing(knex, dialect);
  } finally {
    await knex.destroy();
  }
}
