import assert from 'node:assert/strict';
import { it } from 'node:test';
import fc from 'fast-check';
import { commandTopic, reportTopic } from '#core';
import { ROUTES } from '../../server/http/routes/index.js';
import { onBothBackends } from '../support/backends.js';
import { assertRefused, createClient, openSocket, signIn } from '../support/client.js';
import { runCli } from '../support/processes.js';
import { connectAs } from '../support/raw-unit.js';
import { until } from '../support/wait.js';

const OPEN = ['/', '/app', '/app/*', '/health', '/auth/register', '/auth/login', '/live'];

/** A home with one of everything, and `fill`, which puts its ids into a route's address. */
async function fullHome(server) {
  const home = await server.home({ raw: true, autoAnswer: true });
  const { owner, unit, system } = home;
  await unit.report({ faults: [{ code: 'E03' }] });
  const ids = {
    systemId: system.id,
    zoneId: system.zones[0].id,
    outletId: system.zones[0].outlets[0].id,
    alarmId: (await owner.stateWhen(system, (state) => state.activeAlarms)).alarms[0].id,
    commandId: (await owner.command(system, 'power', { power: true })).id,
    presetId: (await owner.post(`/systems/${system.id}/presets`, { name: 'Day' })).presets[0].id,
  };
  return {
    ...home,
    fill: (url) => url.replace(/:(\w+)/g, (_, name) => ids[name] ?? assert.fail(name)),
  };
}

onBothBackends('Access', {}, (context) => {
  it('refuses every route and the socket to all but the owner', async () => {
    const { server } = context;
    const { owner, fill } = await fullHome(server);
    const stranger = await server.signUp();
    const revoked = await signIn(server.url, owner);
    const live = await revoked.live();
    await revoked.post('/auth/logout');
    assert.equal(await live.closed, 4401);
    const guarded = server.routes.filter(
      ({ method, url }) => !OPEN.includes(url) && !['HEAD', 'OPTIONS'].includes(method),
    );
    assert.ok(guarded.length > 20);
    for (const { method, url } of guarded) {
      assertRefused(await server.anonymous.call(method, fill(url)), 401, 'unauthorized');
      assertRefused(await revoked.call(method, fill(url)), 401, 'unauthorized');
      if (url.includes(':'))
        assertRefused(await stranger.call(method, fill(url)), 404, 'not_found');
    }
    for (const greeting of ['{}', 'null', '?', JSON.stringify({ token: revoked.token })]) {
      const { socket, closed } = await openSocket(server.url);
      socket.send(greeting);
      assert.equal(await closed, 4401);
    }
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
    assert.equal((await owner.command(system, 'power', { power: false })).status, 'confirmed');
    assert.deepEqual(await owner.get(`/systems/${system.id}/alarms`), []);
  });

  it('neither stores nor logs a secret', async () => {
    const { server } = context;
    const { owner, unit } = await server.home();
    let seen = server.log();
    for (const table of ['users', 'sessions', 'units', 'systems', 'attempts']) {
      seen += JSON.stringify(await server.parts.db.all(`SELECT * FROM ${table}`));
    }
    assert.ok(seen.includes(unit.serial));
    for (const secret of [owner.password, owner.token, unit.secret, `"${unit.pairingCode}"`]) {
      assert.ok(!seen.includes(secret));
    }
  });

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
    const { stdout } = await runCli(['reset-password', owner.email], server.env);
    assert.equal(await live.closed, 4401);
    const back = await signIn(server.url, { email: owner.email, password: stdout.trim() });
    assert.deepEqual(await back.get('/systems'), []);
  });

  it('answers malformed requests and reports without failing', async () => {
    const { server } = context;
    const { owner, unit, system, fill } = await fullHome(server);
    const text = fc.string({ unit: 'binary' });
    const junk = fc.oneof(
      fc.jsonValue({ maxDepth: 2 }),
      text,
      fc.constantFrom('zones', '\0', 'a/b'),
    );
    const routes = ROUTES.filter(
      ({ method, url }) => method !== 'DELETE' && url !== '/auth/logout',
    );
    const request = fc.asyncProperty(
      fc.constantFrom(...routes),
      junk,
      junk,
      text,
      async (route, a, b, word) => {
        const keys = Object.keys(route.body?.fields ?? {});
        const body = keys.length
          ? Object.fromEntries(keys.map((key, at) => [key, at % 2 ? a : b]))
          : a;
        const query = new URLSearchParams({ before: word, zoneId: word });
        const answer = await owner.call(
          route.method,
          `${fill(route.url)}?${query}`,
          route.method === 'GET' ? undefined : body,
        );
        assert.ok(answer.status < 500);
      },
    );
    await fc.assert(request, { seed: 7, numRuns: 400 });
    for (const path of [
      '/systems/%00/state',
      '/systems/%zz/state',
      `/systems/${'a'.repeat(300)}/state`,
      '/app/%00.js',
    ]) {
      assert.match(
        String((await createClient(server.url, owner.token).call('GET', path)).status),
        /^40[04]$/,
      );
    }
    const keys = fc.constantFrom(...Object.keys(unit.nextReport()));
    for (const [key, value] of fc.sample(fc.tuple(keys, junk), { seed: 7, numRuns: 200 })) {
      server.clock.skip(25);
      await unit.report({ [key]: value });
    }
    await unit.publish('not JSON');
    await until(
      async () => (await owner.command(system, 'power', { power: false })).status === 'confirmed',
    );
    assert.doesNotMatch(server.log(), /"level":"error"/);
  });
});
