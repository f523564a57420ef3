import assert from 'node:assert/strict';
import { join } from 'node:path';
import { it } from 'node:test';
import fc from 'fast-check';
import { openDatabase } from '../../server/storage/database.js';
import { sampleWrite, samplesIn, zoneSamplesIn } from '../../server/storage/samples.js';
import { onBothBackends } from '../support/backends.js';
import { insertReleasedSamples, releasedTables } from '../support/released-samples.js';

const START = Date.now();
const ALL_TIME = { from: START, until: START + 1000 };

const degrees = fc.option(fc.integer({ min: -200, max: 1000 }).map((tenths) => tenths / 10));
const READING = {
  index: fc.integer({ min: 1, max: 8 }),
  ambientC: degrees,
  targetC: degrees,
  call: fc.constantFrom('heat', 'cool', null),
};

function someSamples(fields, zoneFields) {
  const zones = fc
    .uniqueArray(fc.record({ ...READING, ...zoneFields }), { selector: ({ index }) => index })
    .map((list) => list.map((zone) => ({ ...zone })).sort((a, b) => a.index - b.index));
  return fc
    .sample(fc.record({ ...fields, zones }), { seed: 3, numRuns: 300 })
    .map((sample, position) => ({ at: START + position, ...sample }));
}

onBothBackends('Samples', {}, (context) => {
  it('come back as they were stored, whole or one zone’s', async () => {
    const { db } = context.server.services;
    const samples = someSamples(
      {
        power: fc.option(fc.boolean()),
        mode: fc.constantFrom('heat', 'dry', null),
        fancoilSpeed: fc.constantFrom('low', null),
      },
      {
        heatSeconds: fc.nat(600),
        coolSeconds: fc.nat(600),
        outputs: fc.array(fc.option(fc.nat(100)), { maxLength: 8 }),
      },
    );
    await db.runAll(samples.map((sample) => sampleWrite({ systemId: 'home', ...sample })));
    assert.deepEqual(await samplesIn(db, 'home', ALL_TIME), samples);
    assert.deepEqual(
      (await zoneSamplesIn(db, 'home', ALL_TIME, 5)).map(({ zones }) => zones),
      samples.map(({ zones }) => zones.filter(({ index }) => index === 5)),
    );
  });

  it('of release 1.0.0 keep every reading, and claim no run time', async (t) => {
    const { server, postgres } = context;
    if (postgres) await server.services.db.run('CREATE DATABASE released');
    const databaseUrl = postgres?.url.replace(/postgres$/, 'released');
    const samples = someSamples({}, {});
    const knex = await releasedTables({ url: databaseUrl, file: join(server.dir, 'hvac.sqlite') });
    await insertReleasedSamples(knex, 'home', samples).finally(() => knex.destroy());

    const db = await openDatabase({ databaseUrl, dataDir: server.dir });
    t.after(db.close);
    const uncounted = { heatSeconds: null, coolSeconds: null, outputs: [] };
    assert.deepEqual(
      await samplesIn(db, 'home', ALL_TIME),
      samples.map(({ at, zones }) => ({
        at,
        power: null,
        mode: null,
        fancoilSpeed: null,
        zones: zones.map((zone) => ({ ...zone, ...uncounted })),
      })),
    );
  });
});
