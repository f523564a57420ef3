import assert from 'node:assert/strict';
import { it } from 'node:test';
import Database from 'better-sqlite3';
import { HOUR } from '#core';
import { sqliteFile } from '../../server/storage/sqlite.js';
import { onSharedBackends } from '../support/backends.js';
import { assertRefused } from '../support/client.js';
import { serverFor } from '../support/scoped.js';
import { until } from '../support/wait.js';

const healthy = (server) => until(() => server.anonymous.get('/health'));

onSharedBackends('Outages', {}, (context) => {
  for (const [service, part] of [
    ['postgres', 'database'],
    ['mosquitto', 'broker'],
  ]) {
    it(`answers 503 while the ${part} is away, then recovers`, async () => {
      const { server } = context;
      const { owner, unit, system } = await server.home();
      await context[service].stop();
      await until(async () => (await server.anonymous.call('GET', '/health')).status === 503);
      unit.raiseFault('E03');
      const command = { kind: 'power', payload: { power: false } };
      assertRefused(
        await owner.call('POST', `/systems/${system.id}/commands`, command),
        503,
        'unavailable',
      );
      assert.match(server.log(), new RegExp(`The ${part} is unavailable`));
      await context[service].start();
      await healthy(server);
      await unit.connected();
      await owner.stateWhen(system, (state) => state.activeAlarms === 1 && state.power);
      assert.equal((await owner.command(system, 'power', { power: false })).status, 'confirmed');
    });
  }

  it('asks for the reports that it missed while it was stopped', async () => {
    const { server } = context;
    const { owner, unit, system } = await server.home({ raw: true });
    await server.stop();
    unit.equipment.power = false;
    await unit.report();
    await server.start();
    assert.equal((await owner.stateWhen(system, ({ power }) => !power)).connection, 'online');
  });
});

it('answers 503 while the disk is full', async (t) => {
  const server = await serverFor(t);
  const { db } = server.services;
  const { owner, system } = await server.home();
  await db.one('PRAGMA max_page_count = 1');
  let kept = 0;
  const refusal = await until(async () => {
    const answer = await owner.call('POST', `/systems/${system.id}/presets`, {
      name: String(kept),
    });
    return answer.status === 201 ? !++kept : answer;
  });
  assertRefused(refusal, 503, 'unavailable');
  assert.match(server.log(), /disk is full/);
  assert.equal((await owner.get(`/systems/${system.id}/presets`)).length, kept);
  await db.one('PRAGMA max_page_count = 1000000');
  await healthy(server);
  await owner.post(`/systems/${system.id}/presets`, { name: 'After' });
});

it('goes on reading while another process holds SQLite’s write lock, and refuses writes', async (t) => {
  const server = await serverFor(t);
  const { owner, unit, system } = await server.home({ raw: true });
  const rename = (name) => owner.call('PATCH', `/systems/${system.id}`, { name });
  const other = new Database(sqliteFile(server.env.HVAC_DATA_DIR));
  t.after(() => other.close());
  other.exec('BEGIN IMMEDIATE');
  // Long enough that the session's use is due to be noted.
  server.clock.skip(2 * HOUR);

  const refused = rename('Locked out');
  const reads = Promise.all([owner.state(system), server.anonymous.call('GET', '/health')]);
  assert.equal((await Promise.race([reads, refused]))[0]?.name, 'Home');
  unit.equipment.power = false;
  await unit.report();
  assertRefused(await refused, 503, 'unavailable');
  assertRefused(await server.anonymous.call('GET', '/health'), 503, 'unavailable');

  const waiting = rename('Let in');
  other.exec('ROLLBACK');
  assert.equal((await waiting).status, 200);
  await healthy(server);
  await owner.stateWhen(system, ({ power }) => !power);
});
