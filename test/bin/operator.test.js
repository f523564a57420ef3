import assert from 'node:assert/strict';
import { join } from 'node:path';
import { it } from 'node:test';
import { onBothBackends } from '../support/backends.js';
import { assertRefused, signIn } from '../support/client.js';
import { runCli } from '../support/processes.js';
import { dirFor } from '../support/scoped.js';
import { until } from '../support/wait.js';

const tryPairing = (client, { serial, pairingCode }) =>
  client.call('POST', '/systems', { serial, pairingCode, name: 'Home' });

it('says so when `provision` makes a new database, and where', async (t) => {
  const env = { HVAC_DATA_DIR: await dirFor(t) };
  const { stdout, stderr } = await runCli(['provision'], env);
  assert.ok(stderr.startsWith(`Made a new database at ${join(env.HVAC_DATA_DIR, 'hvac.sqlite')}`));
  assert.equal(JSON.parse(stdout).serial.length, 12);
  assert.equal((await runCli(['provision'], env)).stderr, '');
});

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

  it('gives an unlinked unit a new pairing code, and refuses the old one', async () => {
    const { server } = context;
    const { owner, unit } = await server.home();
    const { stdout } = await runCli(['unlink', unit.serial], server.env);
    const [, pairingCode] = /pairing code (\d{6})/.exec(stdout);
    assertRefused(await tryPairing(owner, unit), 422, 'wrong_code');
    assert.equal((await owner.pair({ ...unit, pairingCode })).serial, unit.serial);
  });

  it('lifts the block that others’ guesses put on a unit, and leaves it connected', async () => {
    const { server } = context;
    const [unit, owner] = [await server.standIn(), await server.signUp()];
    const pairingCode = unit.pairingCode === '000000' ? '000001' : '000000';
    for (let stranger = 0; stranger < 4; stranger++) {
      const client = await server.signUp();
      for (let guess = 0; guess < 5; guess++) await tryPairing(client, { ...unit, pairingCode });
    }
    const blocked = await tryPairing(owner, unit);
    assertRefused(blocked, 429, 'too_many_requests');
    assert.match(blocked.body.error.message, /unblock/);
    assert.equal((await runCli(['unblock', unit.serial], server.env)).code, 0);
    assert.equal((await owner.pair(unit)).serial, unit.serial);
  });

  it('prints a line for each new unit', async () => {
    const { stdout } = await runCli(['provision', '--count', '3'], context.server.env);
    assert.match(stdout, /^(\{"serial":"\w{12}","pairingCode":"\d{6}","secret":"\w+"\}\n){3}$/);
  });
});
