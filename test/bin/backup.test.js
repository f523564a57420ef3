import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { statSync } from 'node:fs';
import { copyFile, mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { it } from 'node:test';
import { onSharedBackends, program } from '../support/backends.js';
import { createClient, signIn } from '../support/client.js';
import { removeDir, runCli } from '../support/processes.js';
import { serverFor } from '../support/scoped.js';

async function restore(server, file) {
  await server.stop();
  await removeDir(server.env.HVAC_DATA_DIR);
  await mkdir(server.env.HVAC_DATA_DIR);
  await copyFile(file, join(server.env.HVAC_DATA_DIR, 'hvac.sqlite'));
  await server.start();
}

it('restores a backup taken while serving', async (t) => {
  const server = await serverFor(t);
  const { owner, system } = await server.home();
  const file = join(server.dir, 'backup.sqlite');
  assert.equal((await runCli(['backup', file], server.env)).code, 0);
  assert.match((await runCli(['backup', file], server.env)).stderr, /exists already/);
  await owner.delete(`/systems/${system.id}`);
  await restore(server, file);
  assert.equal((await owner.state(system)).name, 'Home');
});

it('opens the database of release 1.0', async (t) => {
  const server = await serverFor(t);
  await restore(server, new URL('../fixtures/database-1.0.sqlite', import.meta.url));
  const [state] = await (await signIn(server.url, { email: 'owner@example.com' })).get('/systems');
  assert.deepEqual(
    [state.presets[0].name, state.zones[0].scheduleEnabled, state.faults[0].code],
    ['Day', true, 'E03'],
  );
});

onSharedBackends('Backups', {}, (context) => {
  it('restores a backup taken while serving into an empty database', async (t) => {
    const { server, env } = context;
    const { owner, system } = await server.home();
    await owner.command(system, 'power', { power: false });
    const file = join(server.dir, 'backup.dump');
    const { code, stderr } = await runCli(['backup', file], server.env);
    assert.deepEqual([code, stderr, statSync(file).mode & 0o777], [0, '', 0o600]);
    await owner.delete(`/systems/${system.id}`);
    await server.services.db.run('CREATE DATABASE restored');
    await server.stop();
    const HVAC_DATABASE_URL = new URL('/restored', env.HVAC_DATABASE_URL).href;
    execFileSync(program('pg_restore'), ['--dbname', HVAC_DATABASE_URL, file]);
    const restored = await serverFor(t, { env: { ...env, HVAC_DATABASE_URL } });
    const back = createClient(restored.url, owner.token);
    assert.equal((await back.command(system, 'power', { power: true })).status, 'confirmed');
    assert.equal((await back.get(`/systems/${system.id}/activity`)).length, 2);
  });
});
