import assert from 'node:assert/strict';
import { it } from 'node:test';
import { onBothBackends } from '../support/backends.js';
import { signIn } from '../support/client.js';
import { runCli } from '../support/processes.js';
import { until } from '../support/wait.js';

onBothBackends('The operator’s tools', {}, (context) => {
  it('obeys the operator’s tools while serving', async () => {
    const { server } = context;
    const { owner, unit, system } = await server.home({ raw: true });
    const live = await owner.live();
    const fresh = JSON.parse(
      (await runCli(['provision', '--serial', unit.serial], server.env)).stdout,
    );
    await until(() => !unit.client.connected);
    await server.standIn({ credentials: fresh });
    assert.equal((await owner.state(system)).serial, fresh.serial);
    await runCli(['unlink', unit.serial.toLowerCase()], server.env);
    assert.equal((await live.next('removed')).systemId, system.id);
    for (let guess = 0; guess < 10; guess++)
      await owner.call('POST', '/auth/login', { email: owner.email, password: 'no' });
    const { stdout } = await runCli(['reset-password', owner.email], server.env);
    assert.equal(await live.closed, 4401);
    const back = await signIn(server.url, { email: owner.email, password: stdout.trim() });
    assert.deepEqual(await back.get('/systems'), []);
  });

  it('prints a line for each new unit', async () => {
    const { stdout } = await runCli(['provision', '--count', '3'], context.server.env);
    assert.match(stdout, /^(\{"serial":"\w{12}","pairingCode":"\d{6}","secret":"\w+"\}\n){3}$/);
  });
});
