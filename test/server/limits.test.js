import assert from 'node:assert/strict';
import { it } from 'node:test';
import { onBothBackends } from '../support/backends.js';
import { PASSWORD, assertRefused } from '../support/client.js';
import { until } from '../support/wait.js';
import { tally, times } from './support/calls.js';

// The clock stands still, so that no window ends in the middle of a test.
const START = Date.now();
const options = { clock: { now: () => START }, env: { HVAC_TRUST_PROXY: 'true' } };

onBothBackends('Limits', options, (context) => {
  it('counts wrong passwords and new accounts by address', async () => {
    const { anonymous, signUp } = context.server;
    const { email } = await signUp();
    const post = (path, form, address) =>
      anonymous.call(
        'POST',
        path,
        { email, password: PASSWORD, ...form },
        { 'x-forwarded-for': address },
      );
    assert.deepEqual(
      tally(await times(12, () => post('/auth/login', { password: 'no' }, '10.0.0.1'))),
      { 401: 10, 429: 2 },
    );
    assert.equal((await post('/auth/login', {}, '10.0.0.1')).headers.get('retry-after'), '900');
    assert.deepEqual(tally(await times(12, () => post('/auth/login', {}, '10.0.0.2'))), {
      200: 12,
    });
    assertRefused(await post('/auth/register', {}, '10.0.0.3'), 409, 'email_taken');
    const made = await times(31, (at) =>
      post('/auth/register', { email: `${at}@example.com` }, '10.0.0.3'),
    );
    assert.deepEqual(tally(made), { 201: 30, 429: 1 });
  });

  it('limits one address that tries a password on many emails', async () => {
    const tryOn = (at, address) =>
      context.server.anonymous.call(
        'POST',
        '/auth/login',
        { email: `nobody${at}@example.com`, password: PASSWORD },
        { 'x-forwarded-for': address },
      );
    assert.deepEqual(tally(await times(52, (at) => tryOn(at, '10.0.1.1'))), { 401: 50, 429: 2 });
    assertRefused(await tryOn(0, '10.0.1.2'), 401, 'wrong_sign_in');
  });

  it('takes 600 commands a minute', async () => {
    const { owner, system } = await context.server.home({ raw: true, autoAnswer: true });
    for (let round = 0; round < 60; round++)
      await times(10, () => owner.send(system, 'power', { power: true }));
    const command = { kind: 'power', payload: { power: true } };
    assertRefused(
      await owner.call('POST', `/systems/${system.id}/commands`, command),
      429,
      'too_many_requests',
    );
  });

  it('drops reports beyond 50 a second, but not an answer', async () => {
    const { owner, unit, system } = await context.server.home({ raw: true, autoAnswer: true });
    const live = await owner.live();
    await times(80, () => unit.report());
    await owner.send(system, 'power', { power: false });
    await live.next('command');
    const states = live.events.filter(({ type }) => type === 'state').length;
    assert.ok(states >= 50 && states <= 52, `${states} states`);
  });

  it('refuses more than 64 KiB by every way in', async () => {
    const { owner, unit } = await context.server.home({ raw: true });
    const large = 'x'.repeat(65 * 1024);
    assertRefused(await owner.call('PATCH', '/me', { pushToken: large }), 413, 'too_large');
    const live = await owner.live();
    live.socket.send(large);
    assert.equal(await live.closed, 1009);
    await unit.publish(large);
    await until(() => !unit.client.connected);
  });
});
