import assert from 'node:assert/strict';
import { it } from 'node:test';
import { LIMITS } from '../../server/limits.js';
import { assertRefused, openSocket } from '../support/client.js';
import { serverFor } from '../support/scoped.js';
import { times } from './support/calls.js';

it('tells a plain request that the address is for a WebSocket', async (t) => {
  const { anonymous } = await serverFor(t);
  assertRefused(await anonymous.call('GET', '/live'), 400, 'invalid');
});

it('pings a socket, and drops those that never greet or never answer', async (t) => {
  const server = await serverFor(t, { limits: { socketGreeting: 1500, socketPing: 1500 } });
  const mute = await openSocket(server.url);
  const deaf = await (await server.signUp()).live({ autoPong: false });
  await deaf.next('ping');
  assert.deepEqual([await mute.closed, await deaf.closed], [4408, 1006]);
});

it('closes the oldest socket of an account that has too many, without signing it out', async (t) => {
  const server = await serverFor(t);
  const { owner, system } = await server.home();
  const oldest = await owner.live();
  const others = await times(LIMITS.socketsPerAccount, () => owner.live());
  assert.equal(await oldest.closed, 1013);
  await owner.patch(`/systems/${system.id}`, { name: 'Crowded' });
  await Promise.all(
    others.map((live) => live.next('state', ({ state }) => state.name === 'Crowded')),
  );
  await server.stop();
  assert.deepEqual(new Set(await Promise.all(others.map(({ closed }) => closed))), new Set([1012]));
});

it('drops a socket that stops reading, rather than hold its events', async (t) => {
  const limits = { reports: { max: Infinity, within: 1 }, socketPing: 600_000 };
  const server = await serverFor(t, { limits });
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
