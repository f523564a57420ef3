import assert from 'node:assert/strict';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { get } from 'node:https';
import { it } from 'node:test';
import { onSharedBackends, startMosquitto } from '../support/backends.js';
import { runCli } from '../support/processes.js';
import { certificateFor, cliFor, serverFor } from '../support/scoped.js';

it('serves both ports over TLS, to a unit that checks the certificate', async (t) => {
  const { cert, key } = await certificateFor(t);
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
    const unit = cliFor(t, args, env);
    await unit.printed(said);
    assert.equal(await unit.stop(), 0);
  }
});

onSharedBackends('TLS', {}, (context) => {
  it('reaches Mosquitto over TLS, only with its certificate trusted', async (t) => {
    const tls = await certificateFor(t);
    const broker = await startMosquitto(tls);
    t.after(broker.close);
    const untrusting = { ...context.env, HVAC_BROKER_URL: broker.url };
    assert.match((await runCli(['provision'], untrusting)).stderr, /Cannot connect.*certificate/);
    const env = { ...untrusting, NODE_EXTRA_CA_CERTS: tls.cert };
    const credentials = JSON.parse((await runCli(['provision'], env)).stdout);
    const server = await serverFor(t, { env, ownProcess: true });
    const { owner, system } = await server.home({
      credentials,
      tls: { ca: await readFile(tls.cert) },
    });
    assert.match(server.relayUrl, /^mqtts:/);
    assert.equal((await owner.command(system, 'power', { power: false })).status, 'confirmed');
  });
});
