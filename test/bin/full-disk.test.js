import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { it } from 'node:test';
import { CLI, launch } from '../support/processes.js';
import { dirFor, serverFor } from '../support/scoped.js';
import { until } from '../support/wait.js';

const options = { skip: !existsSync('/dev/full') && 'this system has no /dev/full' };

const withFullOutput = (args, env) =>
  launch('sh', ['-c', 'exec "$@" >/dev/full 2>&1', 'sh', process.execPath, CLI, ...args], { env });

for (const command of ['serve', 'try']) {
  it(`goes on with ${command} when its output cannot be written`, options, async (t) => {
    const server = await serverFor(t, { env: { HVAC_LOG_LEVEL: 'info' } });
    await server.stop();
    const cli = withFullOutput([command], server.env);
    t.after(() => cli.stop('SIGKILL'));
    await until(() => server.anonymous.get('/health'));
    const { owner, unit, system } = await server.home({ raw: true, autoAnswer: true });
    await unit.publish('not a report, which is logged');
    assert.equal((await owner.command(system, 'power', { power: false })).status, 'confirmed');
    assert.equal(await cli.stop(), 0);
  });
}

it('fails to provision when the secret cannot be printed', options, async (t) => {
  assert.equal(await withFullOutput(['provision'], { HVAC_DATA_DIR: await dirFor(t) }).exited, 1);
});
