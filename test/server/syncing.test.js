import assert from 'node:assert/strict';
import { it } from 'node:test';
import { readReport, setFault } from '#core';
import { serverFor } from '../support/scoped.js';

it('SQLite waits for the disk, unless a commit holds only readings or a command with no timer', async (t) => {
  const server = await serverFor(t);
  const { db, systems } = server.services;
  // Just after a sample of history, so that no report here stores one.
  server.clock.skipTo('2040-01-01T00:00:10Z');
  const { owner, unit, system } = await server.home({ raw: true, autoAnswer: true });
  await db.run('CREATE TEMP TABLE saves (synced)');
  await db.run(`CREATE TEMP TRIGGER note AFTER UPDATE ON systems
    BEGIN INSERT INTO saves SELECT synchronous = 2 FROM pragma_synchronous; END`);

  async function syncsOf(work) {
    await work;
    return (await db.all('DELETE FROM saves RETURNING synced')).map(({ synced }) => synced === 1);
  }
  const report = () => systems.takeReport(unit.serial, readReport(unit.nextReport()));
  const change = (settings) =>
    owner.command(system, 'zones', { zones: [{ zoneId: system.zones[0].id, ...settings }] });

  assert.deepEqual(await syncsOf(report()), [false]);
  assert.deepEqual(await db.one('PRAGMA synchronous'), { synchronous: 2 });
  assert.deepEqual(await syncsOf(change({ on: false })), [false, true]);
  assert.deepEqual(await syncsOf(change({ runForMinutes: 30 })), [true, true]);
  unit.equipment = setFault(unit.equipment, { code: 'E03' }, true);
  assert.deepEqual(await syncsOf(report()), [true]);
});
