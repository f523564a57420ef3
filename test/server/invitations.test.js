import assert from 'node:assert/strict';
import { it } from 'node:test';
import { DAY, MAX_PEOPLE, MAX_SYSTEMS } from '#core';
import { LIMITS } from '../../server/limits.js';
import { onBothBackends } from '../support/backends.js';
import { PASSWORD, assertRefused, createClient } from '../support/client.js';
import { tally, times } from './support/calls.js';
import { MEMBER, accept, guestOf, invite, letIn, tokenOf } from './support/household.js';

const options = { env: { HVAC_PUBLIC_URL: 'https://home.example.com', HVAC_LOG_LEVEL: 'debug' } };

onBothBackends('Invitations', options, (context) => {
  it('lets one of several people in by one code', async () => {
    const { server } = context;
    const invitation = await invite(await server.home());
    const people = await times(4, () => server.signUp());
    assert.deepEqual(tally(await times(4, (at) => accept(people[at], invitation))), {
      200: 1,
      422: 3,
    });
  });

  it('takes a code as people type it, or its whole link', async () => {
    const { server } = context;
    const home = await server.home();
    const { code } = await invite(home);
    const { link } = await invite(home);
    assert.match(link, /^https:\/\/home\.example\.com\/app\/join\?invitation=\w{20}$/);
    for (const typed of [` ${code.toLowerCase().replace(/..../g, '$&– ')}`, `Join me: ${link} !`]) {
      assert.equal((await accept(await server.signUp(), { code: typed })).body.role, 'member');
    }
  });

  it('makes an account and lets it in together, or does neither', async () => {
    const { server } = context;
    const home = await server.home();
    const { code } = await invite(home, guestOf(home.system));
    const register = (email, invitation) =>
      server.anonymous.call('POST', '/auth/register', { email, password: PASSWORD, invitation });
    assertRefused(await register('new@example.com', 'WRONG'), 422, 'wrong_code');
    assertRefused(await register(home.owner.email, code), 409, 'email_taken');
    const { token } = (await register('new@example.com', code)).body;
    const states = await createClient(server.url, token).get('/systems');
    assert.deepEqual(
      states.map(({ id, role }) => [id, role]),
      [[home.system.id, 'guest']],
    );
  });

  it('refuses limits that cannot hold, and reads an end on the home’s clock', async () => {
    const home = await context.server.home({ timeZone: 'Asia/Tokyo' });
    const { owner, system } = home;
    const ask = (form) => owner.call('POST', `/systems/${system.id}/invitations`, form);
    for (const form of [
      { role: 'owner' },
      { role: 'guest' },
      { role: 'guest', zoneIds: [] },
      guestOf(system, MEMBER),
      { ...MEMBER, until: '2099-01-01T00:00Z' },
      guestOf(system, { until: '2001-01-01T00:00Z' }),
      guestOf(system, { until: '2099-02-31T00:00Z' }),
    ]) {
      assertRefused(await ask(form), 400, 'invalid');
    }
    assertRefused(await ask(guestOf((await context.server.home()).system)), 404, 'not_found');
    const { until } = await invite(home, guestOf(system, { until: '2099-01-01T11:00' }));
    assert.equal(until, '2099-01-01T11:00:00.000+09:00');
  });

  it('is not used up by a member, and gives a guest new terms', async () => {
    const { server } = context;
    const home = await server.home({ raw: true });
    const [member, guest] = [
      await letIn(server, home),
      await letIn(server, home, guestOf(home.system)),
    ];
    const zoneIds = [home.system.zones[1].id];
    const invitation = await invite(home, { role: 'guest', zoneIds });
    for (const person of [home.owner, member])
      assertRefused(await accept(person, invitation), 409, 'already_member');
    const before = await guest.state(home.system);
    const { zones, revision } = (await accept(guest, invitation)).body;
    assert.deepEqual(
      zones.map(({ id }) => id),
      zoneIds,
    );
    assert.ok(revision > before.revision);
  });

  it('ends when withdrawn, with the owner’s password, and after 7 days', async () => {
    const { server } = context;
    const home = await server.home();
    const { owner, system } = home;
    const path = `/systems/${system.id}/invitations`;
    const person = await server.signUp();
    for (const end of [
      ({ id }) => owner.delete(`${path}/${id}`),
      () => owner.post('/auth/password', { password: PASSWORD, newPassword: 'another one' }),
      () => server.clock.skip(7 * DAY),
    ]) {
      const { code, link, ...listed } = await invite(home);
      assert.deepEqual(await owner.get(path), [listed]);
      await end(listed);
      assert.deepEqual(await owner.get(path), []);
      assertRefused(await accept(person, { code }), 422, 'wrong_code');
    }
  });

  it('is not kept open by a clock that was a year ahead', async () => {
    const { server } = context;
    const home = await server.home({ raw: true });
    server.clock.step(365 * DAY);
    const invitation = await invite(home);
    server.clock.step(-365 * DAY);
    server.clock.skip(30 * DAY);
    assertRefused(await accept(await server.signUp(), invitation), 422, 'wrong_code');
  });

  it('keeps no code or token readable', async () => {
    const { server } = context;
    const home = await server.home();
    const [{ id, code }, { token }] = [await invite(home), await tokenOf(home.owner, 'read')];
    const { db } = server.services;
    const kept = JSON.stringify([
      await db.all('SELECT * FROM invitations'),
      await db.all('SELECT * FROM api_tokens'),
      await home.owner.get('/me/tokens'),
      server.log(),
    ]);
    assert.deepEqual(
      [id, code, token.slice(-64)].map((text) => kept.includes(text)),
      [true, false, false],
    );
  });

  it('limits wrong codes, by account and at registration', async () => {
    const { server } = context;
    const { max } = LIMITS.invitations;
    const person = await server.signUp();
    const form = { email: 'guesser@example.com', password: PASSWORD, invitation: 'WRONG' };
    for (const guess of [
      () => accept(person, { code: 'WRONG' }),
      () => server.anonymous.call('POST', '/auth/register', form),
    ]) {
      assert.deepEqual(tally(await times(max + 2, guess)), { 422: max, 429: 2 });
    }
  });

  it('holds 20 places in a system, the owner’s among them', async () => {
    const { owner, system } = await context.server.home();
    const ask = () => owner.call('POST', `/systems/${system.id}/invitations`, MEMBER);
    assert.deepEqual(tally(await times(MAX_PEOPLE + 1, ask)), { 201: MAX_PEOPLE - 1, 409: 2 });
  });

  it('counts the systems that an account owns apart from those it is let into', async () => {
    const { server } = context;
    const [owner, person] = await times(2, () => server.signUp());
    for (const credentials of await server.provision(MAX_SYSTEMS)) {
      const system = await owner.pair(await server.rawUnit({ credentials }));
      assert.equal((await accept(person, await invite({ owner, system }))).status, 200);
    }
    await person.pair(await server.rawUnit());
    assert.equal((await person.get('/systems')).length, MAX_SYSTEMS + 1);

    const another = await server.home({ raw: true });
    const invitation = await invite(another);
    assertRefused(await accept(person, invitation), 403, 'system_limit');
    assert.equal((await accept(owner, invitation)).status, 200);
    const transfer = `/systems/${another.system.id}/transfer`;
    assertRefused(
      await another.owner.call('POST', transfer, { userId: owner.user.id }),
      403,
      'system_limit',
    );
  });
});

onBothBackends(
  'Sign-up by invitation',
  { env: { HVAC_SIGN_UP: 'invited', HVAC_TRUST_PROXY: 'true' } },
  (context) => {
    it('takes one of several first accounts, and after it only the invited', async () => {
      const { server } = context;
      const register = (name, invitation) =>
        server.anonymous.call(
          'POST',
          '/auth/register',
          { email: `${name}@example.com`, password: PASSWORD, invitation },
          { 'x-forwarded-for': `10.0.0.${name}` },
        );
      const first = await times(6, register);
      assert.deepEqual(tally(first), { 201: 1, 403: 5 });
      const winner = first.findIndex(({ status }) => status === 201);
      // Not `email_taken`, which would tell a stranger who lives there.
      assertRefused(await register(winner), 403, 'sign_up_closed');
      assertRefused(await register(7, 'WRONG'), 403, 'sign_up_closed');

      const owner = createClient(server.url, first[winner].body.token);
      const { code } = await invite({ owner, system: await owner.pair(await server.rawUnit()) });
      assert.deepEqual(tally(await times(3, (at) => register(10 + at, code))), { 201: 1, 403: 2 });
    });
  },
);
