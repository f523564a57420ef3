import assert from 'node:assert/strict';
import { readFileSync, readdirSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { it } from 'node:test';
import { fileURLToPath } from 'node:url';
import { sqliteFile } from '../../server/storage/sqlite.js';
import { onSharedBackends } from '../support/backends.js';
import { assertRefused, createClient, signIn } from '../support/client.js';
import { runCli } from '../support/processes.js';
import { serverFor } from '../support/scoped.js';

async function backUp(server) {
  const file = join(server.dir, 'backup');
  const { code, stderr } = await runCli(['backup', file], server.env);
  assert.deepEqual([code, stderr, statSync(file).mode & 0o777], [0, '', 0o600]);
  return file;
}

async function restore(server, file) {
  await server.stop();
  const result = await runCli(['restore', file], server.env);
  await server.start();
  return result;
}

it('restores a backup taken while serving, and keeps what it replaced', async (t) => {
  const server = await serverFor(t);
  const { owner, system } = await server.home();
  const file = await backUp(server);
  assert.match((await runCli(['backup', file], server.env)).stderr, /exists already/);
  await owner.patch(`/systems/${system.id}`, { name: 'Renamed' });

  const { stdout } = await restore(server, file);
  assert.equal((await (await signIn(server.url, owner)).state(system)).name, 'Home');
  assert.equal(statSync(sqliteFile(server.env.HVAC_DATA_DIR)).mode & 0o777, 0o600);

  await restore(server, sqliteFile(/kept in (.+)/.exec(stdout)[1]));
  assert.equal((await (await signIn(server.url, owner)).state(system)).name, 'Renamed');
});

it('brings no session, API token, invitation or feed back to life', async (t) => {
  const server = await serverFor(t);
  const { owner, system } = await server.home();
  const { token } = await owner.post('/me/tokens', { name: 'Script', access: 'control' });
  const { code } = await owner.post(`/systems/${system.id}/invitations`, { role: 'member' });
  const { topic } = await owner.post('/me/alerts/feed', {});
  await restore(server, await backUp(server));

  for (const client of [owner, createClient(server.url, token)]) {
    assertRefused(await client.call('GET', '/systems'), 401, 'unauthorized');
  }
  const stranger = await server.signUp();
  await stranger.call('POST', '/invitations/accept', { code });
  assert.deepEqual(await stranger.get('/systems'), []);
  // As a phone asks that is catching up from the last message that it had.
  const feed = await fetch(`${server.url}/${topic}/json?poll=1&since=0123456789ab`);
  assert.match(await feed.text(), /restored from a backup, which ends this feed/);
  assert.equal((await (await signIn(server.url, owner)).get('/me/alerts')).feed, null);
});

it('changes nothing while the server runs, or for a file that is no whole backup', async (t) => {
  const server = await serverFor(t);
  const { owner, system } = await server.home();
  const file = await backUp(server);
  assert.match((await runCli(['restore', file], server.env)).stderr, /stop the server first/);

  for (const content of ['', 'a shopping list', readFileSync(file).subarray(0, 20_000)]) {
    writeFileSync(file, content);
    const { code, stderr } = await restore(server, file);
    assert.deepEqual([code, /was not restored/.test(stderr)], [1, true], stderr);
  }
  assert.equal((await owner.state(system)).name, 'Home');
  assert.ok(readdirSync(server.env.HVAC_DATA_DIR).every((name) => name.startsWith('hvac.sqlite')));
});

it('restores a backup of release 1.0 over a damaged database', async (t) => {
  const server = await serverFor(t);
  await server.stop();
  writeFileSync(sqliteFile(server.env.HVAC_DATA_DIR), 'damaged'.repeat(1000));
  await restore(server, fileURLToPath(new URL('../fixtures/database-1.0.sqlite', import.meta.url)));
  const [state] = await (await signIn(server.url, { email: 'owner@example.com' })).get('/systems');
  assert.deepEqual(
    [state.presets[0].name, state.zones[0].scheduleEnabled, state.faults[0].code],
    ['Day', true, 'E03'],
  );
});

onSharedBackends('Backups', {}, (context) => {
  it('restores a backup taken while serving, into an empty database only', async (t) => {
    const { server } = context;
    const { owner, system } = await server.home();
    await owner.command(system, 'power', { power: false });
    const file = await backUp(server);
    assert.match((await runCli(['restore', file], server.env)).stderr, /has data/);
    await owner.delete(`/systems/${system.id}`);
    await server.services.db.run('CREATE DATABASE restored');
    await server.stop();

    const HVAC_DATABASE_URL = new URL('/restored', context.env.HVAC_DATABASE_URL).href;
    const env = { ...context.env, HVAC_DATABASE_URL };
    assert.equal((await runCli(['restore', file], env)).stderr, '');
    const restored = await serverFor(t, { env });
    const before = createClient(restored.url, owner.token);
    assertRefused(await before.call('GET', '/systems'), 401, 'unauthorized');
    const back = await signIn(restored.url, owner);
    assert.equal((await back.command(system, 'power', { power: true })).status, 'confirmed');
    assert.equal((await back.get(`/systems/${system.id}/activity`)).length, 2);
  });
});
