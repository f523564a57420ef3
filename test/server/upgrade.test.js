import assert from 'node:assert/strict';
import { copyFile, readFile } from 'node:fs/promises';
import { it } from 'node:test';
import pg from 'pg';
import { MINUTE, setAmbient } from '#core';
import { sqliteFile } from '../../server/storage/sqlite.js';
import { onBothBackends } from '../support/backends.js';
import { createClient, signIn } from '../support/client.js';
import { dirFor, serverFor } from '../support/scoped.js';
import { createClock } from '../support/clock.js';
import { until } from '../support/wait.js';

// Release 1.0.0 wrote each database at 08:00, and beside it what its API then answered. Zone 1 is
// overridden until 09:00, zone 2 has a frost alarm, and zone 3 runs on a timer until 08:30.
const fixture = (name) => new URL(`../fixtures/1.0.0/${name}`, import.meta.url);

// An alarm's message is worded anew from its evidence, which is compared.
const NOT_STORED = ['serverTime', 'message'];

async function oldSqlite(t) {
  const dir = await dirFor(t);
  await copyFile(fixture('hvac.sqlite'), sqliteFile(dir));
  return { HVAC_DATA_DIR: dir };
}

async function oldPostgres({ server, env }) {
  await server.services.db.run('CREATE DATABASE old');
  const url = new URL('/old', env.HVAC_DATABASE_URL).href;
  const client = new pg.Client(url);
  await client.connect();
  await client.query(await readFile(fixture('postgres.sql'), 'utf8'));
  await client.end();
  return { HVAC_DATABASE_URL: url };
}

/** `value` without the fields that `old` did not have. */
function fieldsKnownTo(old, value) {
  if (!old || !value || typeof old !== 'object') return value;
  if (Array.isArray(old)) return value.map((item, at) => fieldsKnownTo(old[at], item));
  return Object.fromEntries(
    Object.keys(old).map((key) => [key, fieldsKnownTo(old[key], value[key])]),
  );
}

onBothBackends('A database of release 1.0.0', {}, (context) => {
  it('answers as it did, and its timer, override and alarm run their course', async (t) => {
    const { savedAt, token, systemId, answers, ...saved } = JSON.parse(
      await readFile(fixture(context.shared ? 'postgres.json' : 'sqlite.json')),
      (key, value) => (NOT_STORED.includes(key) ? undefined : value),
    );
    const clock = createClock();
    clock.skipTo(savedAt);
    const env = await (context.shared ? oldPostgres(context) : oldSqlite(t));
    const server = await serverFor(t, { env, clock });
    const owner = createClient(server.url, token);
    await signIn(server.url, { email: 'owner@example.com' });
    for (const [path, old] of Object.entries(answers)) {
      assert.deepEqual(fieldsKnownTo(old, await owner.get(path)), old);
    }
    const state = answers[`/systems/${systemId}/state`];
    const points = await owner.get(`/systems/${systemId}/history?zoneId=${state.zones[1].id}`);
    const sampled = points.filter(({ ambientC }) => ambientC !== null);
    assert.deepEqual(fieldsKnownTo(saved.history, sampled), saved.history);

    const unit = await server.rawUnit({ ...saved.unit, autoAnswer: true });
    const zone = (index) => unit.equipment.zones[index - 1];
    async function stateAfter(minutes) {
      clock.skip(minutes * MINUTE);
      const due = clock.now();
      await unit.report();
      return owner.stateWhen(state, ({ lastSeenAt }) => Date.parse(lastSeenAt) >= due);
    }
    const idsOf = ({ alarms }) => alarms.map(({ id }) => id);

    assert.deepEqual(idsOf(await stateAfter(1)), idsOf(state));
    unit.equipment = setAmbient(unit.equipment, 2, 10);
    assert.equal((await stateAfter(1)).activeAlarms, 0);
    assert.equal((await stateAfter(25)).zones[2].on, true);
    await stateAfter(4);
    await until(() => !zone(3).on);
    assert.deepEqual([zone(1).on, zone(1).targetC], [true, 24]);
    await stateAfter(30);
    await until(() => !zone(1).on);
  });
});
