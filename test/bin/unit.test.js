import assert from 'node:assert/strict';
import { it } from 'node:test';
import { runCli } from '../support/processes.js';
import { cliFor, serverFor } from '../support/scoped.js';

it('checks the equipment with no relay', async () => {
  const { stdout } = await runCli('unit --driver stand-in --type floor --check --json'.split(' '));
  assert.equal(JSON.parse(stdout).zones.length, 3);
});

it('says when it is connected, cut off and back', async (t) => {
  const server = await serverFor(t);
  const [{ serial, secret }] = await server.provision();
  const unit = cliFor(
    t,
    ['unit', '--driver', 'stand-in', '--relay', server.relayUrl, '--serial', serial],
    { HVAC_UNIT_SECRET: secret },
  );
  await unit.printed(/Connected/);
  await server.restart();
  await unit.printed(/Cut off[^]*Connected/);
  assert.equal(await unit.stop('SIGINT'), 0);
});
