import assert from 'node:assert/strict';
import { it } from 'node:test';
import { onSharedBackends } from '../support/backends.js';
import { createClient } from '../support/client.js';
import { serverFor } from '../support/scoped.js';
import { busyHome } from './support/busy-home.js';
import { times } from './support/calls.js';

onSharedBackends('Several servers', {}, (context) => {
  it('shares events and limits between two servers, and ends the commands of one that died', async (t) => {
    const { server, env } = context;
    const second = await serverFor(t, { env, ownProcess: true });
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
    const guesses = await times(14, guess);
    assert.equal(guesses.filter(({ status }) => status === 401).length, 10);
    unit.silence();
    const open = await there.send(system, 'power', { power: false });
    await second.stop('SIGKILL');
    server.clock.skip(11_000);
    assert.equal((await owner.outcome(open)).status, 'failed');
    assert.equal((await owner.get(`/systems/${system.id}/activity`)).length, 5);
  });
});

// The load may use up a minute's commands, and the checks need some more.
const limits = { commands: { max: Infinity, within: 1 } };

onSharedBackends('One of two servers', { limits }, (context) => {
  it('loses nothing when it is killed under load', async (t) => {
    const { server, env } = context;
    const doomed = await serverFor(t, { env, ownProcess: true });
    const owner = await server.signUp();
    const homes = await times(4, () => busyHome(server, owner));
    const [staying, moving] = [homes.slice(0, 2), homes.slice(2)];
    const stopping = new AbortController();
    t.after(() => stopping.abort());
    const load = (some, client) =>
      Promise.all(some.map((home) => home.work(client, stopping.signal)));
    const loads = Promise.all([
      load(staying, owner),
      // As a load balancer would, once the first server has gone.
      load(moving, createClient(doomed.url, owner.token)).then(() => load(moving, owner)),
    ]);
    const progress = () => Promise.race([loads, Promise.all(homes.map((home) => home.progress()))]);
    await progress();
    await doomed.stop('SIGKILL');
    await progress();
    stopping.abort();
    await loads;
    await Promise.all(homes.map((home) => home.check()));
  });
});
