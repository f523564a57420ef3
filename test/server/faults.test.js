import assert from 'node:assert/strict';
import { randomInt } from 'node:crypto';
import { it } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { onBothBackends, onSharedBackends } from '../support/backends.js';
import { assertRefused, createClient } from '../support/client.js';
import { startTestServer } from '../support/server.js';
import { until } from '../support/wait.js';

const KILLS = Number(process.env.KILLS ?? 3);
const healthy = (server) => until(() => server.anonymous.get('/health'));

onBothBackends('Being killed', { ownProcess: true }, (context) => {
  it(`loses nothing over ${KILLS} kills under load`, async () => {
    const { server } = context;
    const { owner, unit, system } = await server.home();
    const commands = [];
    const raised = [];
    let named = 0;
    for (let kill = 0; kill < KILLS; kill++) {
      await unit.unplug();
      unit.plug();
      await unit.connected();
      raised.push(`K${kill}`);
      unit.raiseFault(`K${kill}`);
      const repeat = async (work) => {
        for (;;) await work().then(() => sleep(5));
      };
      const load = Promise.allSettled([
        repeat(async () =>
          commands.push(await owner.send(system, 'power', { power: commands.length % 2 === 0 })),
        ),
        repeat(() =>
          owner.patch(`/systems/${system.id}`, { name: String(named + 1) }).then(() => named++),
        ),
      ]);
      await sleep(randomInt(50, 400));
      await server.stop('SIGKILL');
      await load;
      await server.start();
      assert.ok((Number((await owner.state(system)).name) || 0) >= named);
    }
    await unit.connected();
    unit.reportAfresh();
    assert.ok(commands.length > 0);
    for (const command of commands)
      assert.match((await owner.outcome(command)).status, /^(confirmed|failed)$/);
    await owner.stateWhen(system, ({ activeAlarms }) => activeAlarms === KILLS);
    const alarms = await owner.get(`/systems/${system.id}/alarms`);
    assert.deepEqual(alarms.map(({ code }) => code).sort(), raised.sort());
  });
});

onSharedBackends('Several machines', {}, (context) => {
  it('shares events and limits between two servers, and outlives one', async (t) => {
    const { server, env } = context;
    const second = await startTestServer({ env, ownProcess: true });
    t.after(second.close);
    const { owner, unit, system } = await server.home();
    const there = createClient(second.url, owner.token);
    const lives = [await owner.live(), await there.live()];
    for (const client of [owner, there, there, owner]) {
      const { id } = await client.send(system, 'power', { power: true });
      for (const live of lives)
        await live.next(
          'command',
          ({ command }) => command.id === id && command.status === 'confirmed',
        );
    }
    const guess = (at) =>
      [owner, there][at % 2].call('POST', '/auth/login', { email: owner.email, password: 'no' });
    const guesses = await Promise.all(Array.from({ length: 14 }, (_, at) => guess(at)));
    assert.equal(guesses.filter(({ status }) => status === 401).length, 10);
    unit.silence();
    const open = await there.send(system, 'power', { power: false });
    await second.stop('SIGKILL');
    server.clock.skip(11_000);
    assert.equal((await owner.outcome(open)).status, 'failed');
    assert.equal((await owner.get(`/systems/${system.id}/activity`)).length, 5);
  });

  for (const [service, part] of [
    ['postgres', 'database'],
    ['mosquitto', 'broker'],
  ]) {
    it(`answers 503 while the ${part} is away, then recovers`, async () => {
      const { server } = context;
      const { owner, unit, system } = await server.home();
      await context[service].stop();
      await until(async () => (await server.anonymous.call('GET', '/health')).status === 503);
      unit.raiseFault('E03');
      const command = { kind: 'power', payload: { power: false } };
      assertRefused(
        await owner.call('POST', `/systems/${system.id}/commands`, command),
        503,
        'unavailable',
      );
      assert.match(server.log(), new RegExp(`The ${part} is unavailable`));
      await context[service].start();
      await healthy(server);
      await unit.connected();
      await owner.stateWhen(system, (state) => state.activeAlarms === 1 && state.power);
      assert.equal((await owner.command(system, 'power', { power: false })).status, 'confirmed');
    });
  }
});

it('syncs every SQLite commit, and answers 503 while the disk is full', async (t) => {
  const server = await startTestServer();
  t.after(server.close);
  const { db } = server.parts;
  assert.deepEqual(await db.one('PRAGMA synchronous'), { synchronous: 2 });
  const { owner, system } = await server.home();
  await db.one('PRAGMA max_page_count = 1');
  let kept = 0;
  const refusal = await until(async () => {
    const answer = await owner.call('POST', `/systems/${system.id}/presets`, {
      name: String(kept),
    });
    return answer.status === 201 ? !++kept : answer;
  });
  assertRefused(refusal, 503, 'unavailable');
  assert.match(server.log(), /disk is full/);
  assert.equal((await owner.get(`/systems/${system.id}/presets`)).length, kept);
  await db.one('PRAGMA max_page_count = 1000000');
  await healthy(server);
  await owner.post(`/systems/${system.id}/presets`, { name: 'After' });
});
