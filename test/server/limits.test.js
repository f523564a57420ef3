import assert from 'node:assert/strict';
import { it } from 'node:test';
import { onBothBackends } from '../support/backends.js';
import { PASSWORD, assertRefused, openSocket } from '../support/client.js';
import { startTestServer } from '../support/server.js';
import { until } from '../support/wait.js';

const times = (count, work) => Promise.all(Array.from({ length: count }, (_, at) => work(at)));
const tally = (answers) =>
  answers.reduce((counts, { status }) => ({ ...counts, [status]: (counts[status] ?? 0) + 1 }), {});
const add = (owner, { serial, pairingCode }) =>
  owner.call('POST', '/systems', { serial, pairingCode, name: 'Home' });
const miscoded = (unit) => ({
  ...unit,
  pairingCode: unit.pairingCode === '000000' ? '000001' : '000000',
});

// The clock stands still, so that no window ends in the middle of a test.
const START = Date.now();
const options = {
  clock: { now: () => START },
  env: { HVAC_TRUST_PROXY: 'true' },
  limits: { socketGreeting: 1500, socketPing: 1500 },
};

onBothBackends('Limits', options, (context) => {
  it('gives a unit to one of two owners, and an owner 20 of 30 units', async () => {
    const { server } = context;
    const owners = await times(3, () => server.signUp());
    const units = [];
    for (const credentials of await server.provision(31))
      units.push(await server.rawUnit({ credentials }));
    assert.deepEqual(tally(await times(2, (at) => add(owners[at], units[30]))), { 201: 1, 409: 1 });
    assert.deepEqual(tally(await times(30, (at) => add(owners[2], units[at]))), {
      201: 20,
      403: 10,
    });
  });

  it('answers alike for an unknown serial and a silent unit', async () => {
    const owner = await context.server.signUp();
    const [unit] = await context.server.provision();
    const silent = await add(owner, unit);
    assertRefused(silent, 504, 'unit_unreachable');
    assert.deepEqual((await add(owner, { ...unit, serial: 'A00000000000' })).body, silent.body);
  });

  it('counts wrong pairing codes by account and by serial', async () => {
    const [unit] = await context.server.provision();
    const owners = await times(5, () => context.server.signUp());
    assert.deepEqual(tally(await times(8, () => add(owners[0], miscoded(unit)))), {
      422: 5,
      429: 3,
    });
    const rest = await times(20, (at) => add(owners[1 + (at % 4)], miscoded(unit)));
    assert.deepEqual(tally(rest), { 422: 15, 429: 5 });
  });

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

  it('drops sockets that never greet, or never answer', async () => {
    const mute = await openSocket(context.server.url);
    const deaf = await (await context.server.signUp()).live({ autoPong: false });
    assert.deepEqual([await mute.closed, await deaf.closed], [4408, 1006]);
  });
});

it('drops a socket that stops reading, rather than hold its events', async (t) => {
  const limits = { reports: { max: Infinity, within: 1 }, socketPing: 600_000 };
  const server = await startTestServer({ limits });
  t.after(server.close);
  const { owner, unit, system } = await server.home({ raw: true, autoAnswer: true });
  const live = await owner.live();
  live.socket.pause();
  const faults = Array.from({ length: 64 }, (_, at) => ({ code: `F${at}` }));
  // Some 25 MB of events, which is more than the system's own buffers hold.
  for (let round = 0; round < 10; round++) {
    await times(100, () => unit.report({ faults }));
    await owner.patch(`/systems/${system.id}`, { name: 'Home' });
  }
  live.socket.resume();
  assert.equal(await live.closed, 1006);
});
