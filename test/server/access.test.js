import assert from 'node:assert/strict';
import { it } from 'node:test';
import { commandTopic, reportTopic } from '#core';
import { onBothBackends } from '../support/backends.js';
import { assertRefused, openSocket, signIn } from '../support/client.js';
import { connectAs } from '../support/raw-unit.js';
import { add, fullHome, post, times } from './support/calls.js';

// The web app, the ways in, and what carries its secret elsewhere than in a header.
const OPEN = /^\/($|app|health$|live$|:topics\/|auth\/(?!logout|password))/;

onBothBackends('Access', { env: { HVAC_LOG_LEVEL: 'debug' } }, (context) => {
  it('refuses every route and the socket without a session', async () => {
    const { server } = context;
    const { owner, fill } = await fullHome(server);
    const revoked = await signIn(server.url, owner);
    const live = await revoked.live();
    await revoked.post('/auth/logout');
    assert.equal(await live.closed, 4401);
    const guarded = server.routes.filter(
      ({ method, url }) => !OPEN.test(url) && !['HEAD', 'OPTIONS'].includes(method),
    );
    assert.ok(guarded.length > 20);
    for (const { method, url } of guarded) {
      assertRefused(await server.anonymous.call(method, fill(url)), 401, 'unauthorized');
      assertRefused(await revoked.call(method, fill(url)), 401, 'unauthorized');
    }
    for (const greeting of ['{}', 'null', '?', JSON.stringify({ token: revoked.token })]) {
      const { socket, closed } = await openSocket(server.url);
      socket.send(greeting);
      assert.equal(await closed, 4401);
    }
  });

  it('keeps a unit to its own topics, and on the relay', async () => {
    const { server } = context;
    const { owner, unit, system } = await server.home({ raw: true, autoAnswer: true });
    const [other] = await server.provision();
    await assert.rejects(connectAs(server.relayUrl, { ...unit, secret: 'wrong' }));
    await assert.rejects(connectAs(server.relayUrl, other, { clientId: unit.serial }));
    const client = await connectAs(server.relayUrl, other);
    for (const topic of ['#', commandTopic(unit.serial), reportTopic(unit.serial), 'servers/+']) {
      await assert.rejects(client.subscribeAsync(topic));
    }
    client.publish(
      reportTopic(unit.serial),
      JSON.stringify(unit.nextReport({ faults: [{ code: 'E03' }] })),
    );
    await client.endAsync();
    // The embedded relay ends a connection at its first forbidden message.
    const again = await connectAs(server.relayUrl, other);
    again.publish(
      commandTopic(unit.serial),
      JSON.stringify({ v: 1, id: 'x', set: { mode: 'dry' } }),
    );
    await again.endAsync();
    assert.equal((await owner.command(system, 'power', { power: false })).status, 'confirmed');
    assert.deepEqual(await owner.get(`/systems/${system.id}/alarms`), []);
    assert.deepEqual(
      unit.commands.map(({ set }) => set),
      [{ power: false }],
    );
  });

  it('finds no zone or outlet of another home in a command', async () => {
    const [{ owner, system }, other] = await times(2, () => context.server.home());
    const [theirs] = other.system.zones;
    const outlets = [{ outletId: theirs.outlets[0].id, outputPct: 0 }];
    for (const change of [
      { zoneId: theirs.id, on: false },
      { zoneId: system.zones[0].id, outlets },
    ]) {
      assertRefused(await post(owner, system, 'zones', { zones: [change] }), 404, 'not_found');
    }
  });

  it('neither stores, logs nor repeats a secret', async () => {
    const { server } = context;
    const { owner, unit, system } = await server.home();
    const live = await owner.live();
    const { email, password, token } = owner;
    const answers = [
      await owner.call('POST', '/auth/login', `{"password":"${password}`),
      await owner.call('POST', '/auth/login', { email, password: [password] }),
      await owner.call('POST', '/auth/register', { email, password }),
      await owner.call('GET', `/nowhere/${token}?token=${token}`),
      await add(owner, unit),
      await add(owner, { ...unit, pairingCode: [unit.pairingCode] }),
      await owner.call('GET', '/me'),
      await owner.call('GET', '/systems'),
    ];
    await assert.rejects(connectAs(server.relayUrl, { serial: unit.secret, secret: unit.secret }));
    await owner.command(system, 'power', { power: false });
    let seen = server.log() + JSON.stringify([answers, live.events]);
    assert.doesNotMatch(seen, /argon2|Hash|test-password/);
    for (const table of ['users', 'sessions', 'units', 'systems', 'attempts']) {
      seen += JSON.stringify(await server.services.db.all(`SELECT * FROM ${table}`));
    }
    assert.ok(seen.includes(unit.serial));
    for (const secret of [password, token, unit.secret]) assert.ok(!seen.includes(secret));
    assert.doesNotMatch(seen, new RegExp(`\\b${unit.pairingCode}\\b`));
  });
});
