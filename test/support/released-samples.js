import createKnex from 'knex';
import * as firstRelease from '../../server/storage/migrations/001-first-release.js';

/** Knex on a new database with release 1.0.0's tables: a SQLite `file`, or PostgreSQL's `url`. */
export async function releasedTables({ file, url }) {
  const knex = createKnex(
    url
      ? { client: 'pg', connection: url }
      : { client: 'better-sqlite3', connection: { filename: file }, useNullAsDefault: true },
  );
  await knex.migrate.latest({
    migrationSource: {
      getMigrations: async () => ['001-first-release'],
      getMigrationName: (name) => name,
      getMigration: async () => ({ ...firstRelease, down: () => undefined }),
    },
  });
  return knex;
}

const releasedText = (zones) =>
  JSON.stringify(zones.map((zone) => [zone.index, zone.ambientC, zone.targetC, zone.call]));

/** Stores samples as 1.0.0 did. */
export const insertReleasedSamples = (knex, systemId, samples) =>
  knex.batchInsert(
    'samples',
    samples.map(({ at, zones }) => ({ system_id: systemId, at, zones: releasedText(zones) })),
    400,
  );
