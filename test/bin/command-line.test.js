import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { copyFile, mkdir, readFile, writeFile } from 'node:fs/promises';
import { get } from 'node:https';
import { join } from 'node:path';
import { it } from 'node:test';
import { gzipSync } from 'node:zlib';
import { signIn, signUp } from '../support/client.js';
import { launchCli, makeTempDir, removeDir, runCli } from '../support/processes.js';
import { startTestServer } from '../support/server.js';

async function serverFor(t, options) {
  const server = await startTestServer(options);
  t.after(server.close);
  return server;
}

async function dirFor(t) {
  const dir = await makeTempDir();
  t.after(() => removeDir(dir));
  return dir;
}

async function restore(server, file) {
  await server.stop();
  await removeDir(server.env.HVAC_DATA_DIR);
  await mkdir(server.env.HVAC_DATA_DIR);
  await copyFile(file, join(server.env.HVAC_DATA_DIR, 'hvac.sqlite'));
  await server.start();
}

it('tries out with the same stand-ins, in the same state, after a restart', async (t) => {
  const server = await serverFor(t);
  await server.stop();
  const first = launchCli(['try'], server.env);
  const [line, serial, pairingCode] = await first.printed(/serial (\w+) +pairing code (\d+)/);
  const owner = await signUp(server.url);
  const system = await owner.pair({ serial, pairingCode });
  for (const order of ['fault 9 E03', 'fault 1 E03', 'wall 1 2 22.5']) first.type(order);
  await first.printed(/Name a unit from 1 to 3[^]*changed at the wall/);
  assert.equal(await first.stop('SIGINT'), 0);
  const second = launchCli(['try'], server.env);
  second.child.stdin.end();
  await second.printed(new RegExp(line));
  await owner.stateWhen(system, (state) => state.activeAlarms && state.zones[1].targetC === 22.5);
  assert.equal(await second.stop(), 0);
});

it('says what is wrong in one line', async (t) => {
  const server = await serverFor(t);
  const unit = ['unit', '--driver', 'stand-in', '--serial', 'A00000000000', '--relay'];
  async function assertSays(args, env, message) {
    const { code, stderr } = await runCli(args, { ...server.env, ...env });
    assert.deepEqual([code, stderr.trim().split('\n').length], [1, 1], stderr);
    assert.match(stderr, message);
  }
  await assertSays(['serve'], { HVAC_RELAY_PORT: '0' }, /in use.*HVAC_PORT/);
  await assertSays(['serve'], { HVAC_PORT: 'eighty' }, /HVAC_PORT must be/);
  await assertSays([...unit, 'mqtt://relay.invalid'], {}, /unencrypted/);
  await server.parts.db.run("INSERT INTO knex_migrations (name) VALUES ('999-later')");
  await assertSays(['serve'], {}, /newer version/);
});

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

it('serves both ports over TLS, to a unit that checks the certificate', async (t) => {
  const dir = await dirFor(t);
  const [cert, key] = [join(dir, 'cert.pem'), join(dir, 'key.pem')];
  const request =
    'req -x509 -newkey rsa:2048 -nodes -subj /CN=test -addext subjectAltName=IP:127.0.0.1';
  execFileSync('openssl', [...request.split(' '), '-out', cert, '-keyout', key], { stdio: 'pipe' });
  const server = await serverFor(t, { env: { HVAC_TLS_CERT: cert, HVAC_TLS_KEY: key } });
  const [response] = await once(
    get(`${server.url}/health`, { ca: await readFile(cert) }),
    'response',
  );
  assert.ok(response.resume().headers['strict-transport-security']);
  const [{ serial, secret }] = await server.provision();
  const args = ['unit', '--driver', 'stand-in', '--relay', server.relayUrl, '--serial', serial];
  for (const [env, said] of [
    [{ HVAC_UNIT_SECRET: secret }, /Cannot reach.*certificate/],
    [{ HVAC_UNIT_SECRET: 'wrong', NODE_EXTRA_CA_CERTS: cert }, /Refused/],
    [{ HVAC_UNIT_SECRET: secret, NODE_EXTRA_CA_CERTS: cert }, /Connected/],
  ]) {
    const unit = launchCli(args, env);
    await unit.printed(said);
    assert.equal(await unit.stop(), 0);
  }
});

it('serves the web app compressed, cached and under a strict policy', async (t) => {
  const webRoot = await dirFor(t);
  const script = `index-${'a'.repeat(32)}.js`;
  await writeFile(join(webRoot, 'index.html'), 'the app');
  await writeFile(join(webRoot, `${script}.gz`), gzipSync('code'));
  const { anonymous } = await serverFor(t, { webRoot });
  const page = await anonymous.call('GET', '/app/systems/1');
  assert.deepEqual([page.body, page.headers.get('cache-control')], ['the app', 'no-cache']);
  assert.match(page.headers.get('content-security-policy'), /script-src 'self';/);
  const { body, headers } = await anonymous.call('GET', `/app/${script}`);
  assert.deepEqual([body, headers.get('cache-control').endsWith('immutable')], ['code', true]);
  assert.equal((await anonymous.call('GET', '/app/gone.js')).status, 404);
});

it('checks the equipment with no relay', async () => {
  const { stdout } = await runCli('unit --driver stand-in --type floor --check --json'.split(' '));
  assert.equal(JSON.parse(stdout).zones.length, 3);
});
