import assert from 'node:assert/strict';
import { it } from 'node:test';
import { DAY, HOUR, MAX_TOKENS, SECOND, isoUtc } from '#core';
import { onBothBackends } from '../support/backends.js';
import { PASSWORD, assertRefused, createClient } from '../support/client.js';
import { serverFor } from '../support/scoped.js';
import { tally, times } from './support/calls.js';
import { accept, guestOf, invite, letIn, membership, tokenOf } from './support/household.js';

// No ping comes, so whatever a socket is told, it is told at once.
const limits = { socketPing: 600_000 };

const assertShutOut = async (person, system) =>
  assertRefused(await person.call('GET', `/systems/${system.id}/state`), 404, 'not_found');

onBothBackends('People', { limits }, (context) => {
  /** The same person, on a second server where there can be one. */
  async function elsewhere(t) {
    const { server, env, shared } = context;
    const { url } = shared ? await serverFor(t, { env, limits, clock: server.clock }) : server;
    return (person) => createClient(url, person.token);
  }

  it('tells a member everything until the moment of their removal, and again once invited back', async (t) => {
    const there = await elsewhere(t);
    const home = await context.server.home({ raw: true, autoAnswer: true });
    const { owner, unit, system } = home;
    const member = await context.server.signUp();
    const [live, ownersLive] = [await there(member).live(), await there(owner).live()];
    await accept(member, await invite(home));
    await live.next('state', ({ state }) => state.role === 'member');
    await unit.report({ faults: [{ code: 'E03' }] });
    await live.next('alarm');

    await owner.delete(membership(system, member));
    await assertShutOut(there(member), system);
    await owner.patch(`/systems/${system.id}`, { name: 'Private' });
    await ownersLive.next('state', ({ state }) => state.name === 'Private');
    await live.next('removed');
    assert.doesNotMatch(JSON.stringify(live.events), /Private/);
    assert.deepEqual(await there(member).get('/systems'), []);

    await accept(member, await invite(home));
    await live.next('state', ({ state }) => state.name === 'Private');
  });

  it('hands a system to a member with all that it holds, and ends its invitations', async (t) => {
    const there = await elsewhere(t);
    const { server } = context;
    const home = await server.home({ raw: true, autoAnswer: true });
    const { owner: seller, system } = home;
    const [buyer, guest] = [await letIn(server, home), await letIn(server, home, guestOf(system))];
    const schedule = `/zones/${system.zones[0].id}/schedule`;
    const slots = [{ weekday: 1, start: '06:00', end: '08:00', targetC: 20 }];
    const saved = await seller.put(schedule, { enabled: false, slots });
    const open = await invite(home);
    const [sellersLive, buyersLive] = [await there(seller).live(), await there(buyer).live()];
    await there(seller).command(system, 'power', { power: true });

    const handTo = ({ user }) =>
      seller.call('POST', `/systems/${system.id}/transfer`, { userId: user.id });
    assertRefused(await handTo(guest), 409, 'not_member');
    assertRefused(await handTo(await server.signUp()), 404, 'not_found');
    const { role, ownerId } = (await handTo(buyer)).body;
    assert.deepEqual([role, ownerId], ['member', buyer.user.id]);
    await sellersLive.next('state', ({ state }) => state.role === 'member');
    await buyersLive.next('state', ({ state }) => state.role === 'owner');
    assertRefused(await there(seller).call('DELETE', `/systems/${system.id}`), 403, 'forbidden');
    assertRefused(await accept(await server.signUp(), open), 422, 'wrong_code');

    await seller.delete('/account');
    assert.equal(
      (await there(buyer).command(system, 'power', { power: false })).status,
      'confirmed',
    );
    assert.equal((await buyer.state(system)).ownerId, buyer.user.id);
    assert.deepEqual(await buyer.get(schedule), saved);
    assert.deepEqual(await buyer.get(`/systems/${system.id}/members`), [
      { userId: buyer.user.id, email: buyer.email, role: 'owner', zoneIds: null, until: null },
      { userId: guest.user.id, email: guest.email, ...guestOf(system), until: null },
    ]);
    assert.ok(buyersLive.events.every(({ type }) => type !== 'removed'));
  });

  it('has one owner after two hand-overs at once', async () => {
    const home = await context.server.home();
    const path = `/systems/${home.system.id}`;
    const members = await times(2, () => letIn(context.server, home));
    const handOver = (at) =>
      home.owner.call('POST', `${path}/transfer`, { userId: members[at].user.id });
    assert.deepEqual(tally(await times(2, handOver)), { 200: 1, 403: 1 });
    const people = await home.owner.get(`${path}/members`);
    assert.deepEqual(
      people.map(({ role }) => role),
      ['owner', 'member', 'member'],
    );
  });

  it('lets anyone but the owner leave', async () => {
    const { server } = context;
    const home = await server.home();
    const { owner, system } = home;
    for (const person of [await letIn(server, home), await letIn(server, home, guestOf(system))]) {
      const token = await tokenOf(person, 'control');
      assertRefused(await token.call('DELETE', membership(system, person)), 403, 'forbidden');
      await person.delete(membership(system, person));
      await assertShutOut(person, system);
    }
    assertRefused(await owner.call('DELETE', membership(system, owner)), 403, 'forbidden');
  });

  it('tells a member when the system goes, also with its owner’s account', async () => {
    for (const pathOf of [({ id }) => `/systems/${id}`, () => '/account']) {
      const home = await context.server.home();
      const live = await (await letIn(context.server, home)).live();
      await home.owner.delete(pathOf(home.system));
      assert.equal((await live.next('removed')).systemId, home.system.id);
    }
  });

  it('closes a token’s socket when it is revoked, or the password changes', async (t) => {
    const there = await elsewhere(t);
    const { owner, system } = await context.server.home();
    for (const end of [
      ({ id }) => owner.delete(`/me/tokens/${id}`),
      () => owner.post('/auth/password', { password: PASSWORD, newPassword: 'another one' }),
    ]) {
      const token = await tokenOf(owner, 'read');
      const live = await there(token).live();
      assertRefused(
        await (await context.server.signUp()).call('DELETE', `/me/tokens/${token.id}`),
        404,
        'not_found',
      );
      await owner.patch(`/systems/${system.id}`, { name: 'Watched' });
      await live.next('state');
      await end(token);
      assert.equal(await live.closed, 4401);
      assertRefused(await token.call('GET', '/systems'), 401, 'unauthorized');
    }
  });

  it('ends a guest’s stay on time, with nothing else happening', async (t) => {
    const there = await elsewhere(t);
    const { server } = context;
    const home = await server.home({ raw: true });
    const end = server.clock.now() + HOUR;
    const guest = await letIn(server, home, guestOf(home.system, { until: isoUtc(end) }));
    const live = await there(guest).live();
    server.clock.skipTo(end - SECOND);
    // A greeting checks the account's access, as each ping does.
    await there(guest).live();
    await live.next('removed');
    assert.ok(server.clock.now() >= end);
    await assertShutOut(guest, home.system);
    assert.equal((await home.owner.get(`/systems/${home.system.id}/members`)).length, 1);
  });

  it('keeps 20 tokens for an account, however long they lie unused', async () => {
    const { server } = context;
    const owner = await server.signUp();
    const made = await times(MAX_TOKENS + 1, () =>
      owner.call('POST', '/me/tokens', { name: 'Hall', access: 'read' }),
    );
    assert.deepEqual(tally(made), { 201: MAX_TOKENS, 409: 1 });
    server.clock.skip(200 * DAY);
    const { token } = made.find(({ status }) => status === 201).body;
    assert.deepEqual(await createClient(server.url, token).get('/systems'), []);
  });
});
