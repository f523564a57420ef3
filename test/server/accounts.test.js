import assert from 'node:assert/strict';
import { it } from 'node:test';
import { DAY } from '#core';
import { onBothBackends } from '../support/backends.js';
import { assertRefused, signIn } from '../support/client.js';
import { times } from './support/calls.js';

onBothBackends('Accounts', {}, (context) => {
  it('ignores case and outer spaces in an email, but not in a password', async () => {
    const { anonymous } = context.server;
    const form = { email: ' Ann@Example.COM ', password: ' eight 8' };
    const { status, body } = await anonymous.call('POST', '/auth/register', form);
    assert.deepEqual(
      [status, body.user.email, body.user.tempUnit, body.user.pushToken],
      [201, 'ann@example.com', 'C', null],
    );
    const login = (password) =>
      anonymous.call('POST', '/auth/login', { email: 'ANN@example.com', password });
    assertRefused(await login('eight 8'), 401, 'wrong_sign_in');
    const again = await login(form.password);
    assert.deepEqual([again.status, again.body.user], [200, body.user]);
    for (const password of ['seven 7', 'x'.repeat(201)]) {
      assertRefused(
        await anonymous.call('POST', '/auth/register', { email: 'b@example.com', password }),
        400,
        'invalid',
      );
    }
  });

  it('signs out one phone only', async () => {
    const owner = await context.server.signUp();
    const other = await signIn(context.server.url, owner);
    assert.equal((await other.call('POST', '/auth/logout')).status, 204);
    assert.deepEqual(await owner.get('/me'), owner.user);
  });

  it('ends other sessions with a new password, and frees the unit with the account', async () => {
    const { server } = context;
    const { owner, unit } = await server.home();
    const [own, other] = [await owner.live(), await (await signIn(server.url, owner)).live()];
    const change = { password: 'not it', newPassword: 'another password' };
    assertRefused(await owner.call('POST', '/auth/password', change), 403, 'wrong_password');
    await owner.post('/auth/password', { ...change, password: owner.password });
    assert.equal(await other.closed, 4401);
    assert.equal((await owner.patch('/me', { tempUnit: 'F', pushToken: 'abc' })).pushToken, 'abc');
    await owner.delete('/account');
    assert.equal(await own.closed, 4401);
    assert.equal((await (await server.signUp()).pair(unit)).serial, unit.serial);
  });

  it('keeps an account if the password sent with its deletion is wrong', async () => {
    const owner = await context.server.signUp();
    assertRefused(
      await owner.call('DELETE', '/account', { password: 'no' }),
      403,
      'wrong_password',
    );
    assertRefused(await owner.call('DELETE', '/account', { password: '' }), 400, 'invalid');
    await owner.delete('/account', { password: owner.password });
    assertRefused(await owner.call('GET', '/me'), 401, 'unauthorized');
  });

  it('tells the other phone of a new temperature unit', async () => {
    const owner = await context.server.signUp();
    const live = await (await signIn(context.server.url, owner)).live();
    const user = await owner.patch('/me', { tempUnit: 'F' });
    assert.deepEqual(await live.next('user'), { type: 'user', user });
  });

  it('signs nobody out, and locks nobody out, for a clock that was a year ahead', async () => {
    const { server } = context;
    const owner = await server.signUp();
    server.clock.step(365 * DAY);
    await owner.get('/me');
    await times(10, () =>
      owner.call('POST', '/auth/login', { email: owner.email, password: 'no' }),
    );
    server.clock.step(-365 * DAY);
    // It must see the step before the day passes, as it would in a real day.
    server.services.clock.read();
    server.clock.skip(DAY);
    assert.deepEqual(await owner.get('/me'), (await signIn(server.url, owner)).user);
  });

  it('ends a session after 90 days unused, and no other', async () => {
    const { server } = context;
    const idle = await server.signUp();
    const used = await signIn(server.url, idle);
    for (let month = 0; month < 3; month++) {
      server.clock.skip(31 * DAY);
      await used.get('/me');
    }
    assertRefused(await idle.call('GET', '/me'), 401, 'unauthorized');
  });
});
