import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { it } from 'node:test';
import { SECOND } from '#core';
import { connectToBroker } from '../../server/relay/broker-client.js';
import { createRelayLink } from '../../unit/relay-link.js';

const CONNACK = Buffer.from([0x20, 2, 0, 0]);
const options = { timeout: 20 * SECOND };

/** A broker that answers only what the test writes. `next()` is the next socket to send anything. */
async function silentBroker(t) {
  const server = createServer((socket) => {
    t.after(() => socket.destroy());
    socket.on('error', () => socket.destroy());
    socket.once('data', () => server.emit('heard', socket));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  t.after(() => server.close());
  t.mock.timers.enable({ apis: ['setTimeout'] });
  return {
    host: `127.0.0.1:${server.address().port}`,
    next: async () => (await once(server, 'heard'))[0],
  };
}

function openLink(t, relayUrl) {
  const link = createRelayLink({ relayUrl, serial: 'ABCDEFGH2345', secret: 'secret' });
  t.after(link.close);
  link.open();
  return link;
}

/** How the broker's side of a connection ends: `closed`, or an error's code. */
const endOf = (socket) =>
  once(socket, 'end').then(
    () => 'closed',
    (error) => error.code,
  );

async function connectServer(t, broker) {
  const connecting = connectToBroker(`mqtt://${broker.host}`);
  const socket = await broker.next();
  socket.write(CONNACK);
  const client = await connecting;
  t.after(() => client.end(true));
  return { client, socket };
}

for (const [scheme, end] of [
  ['mqtt', 'ECONNRESET'],
  ['mqtts', 'closed'],
]) {
  it(`a unit gives up an unanswered login on ${scheme}, and tries again`, options, async (t) => {
    const broker = await silentBroker(t);
    const link = openLink(t, `${scheme}://${broker.host}`);
    const ended = endOf(await broker.next());
    const said = once(link, 'status');
    t.mock.timers.tick(10 * SECOND);
    assert.equal(await ended, end);
    assert.match((await said)[1], /Cannot reach the relay/);
    t.mock.timers.tick(SECOND);
    await broker.next();
  });
}

it('a server resets an unanswered login, and keeps an answered one', options, async (t) => {
  const broker = await silentBroker(t);
  const { client, socket } = await connectServer(t, broker);
  const errors = [];
  client.on('error', ({ message }) => errors.push(message));
  socket.destroy();
  const ended = endOf(await broker.next());
  t.mock.timers.tick(4.5 * SECOND);
  assert.deepEqual(errors, ['no answer']);
  assert.equal(await ended, 'ECONNRESET');

  (await broker.next()).write(CONNACK);
  await once(client, 'connect');
  t.mock.timers.tick(6 * SECOND);
  assert.deepEqual(errors, ['no answer']);
  assert.equal(client.stream.destroyed, false);
});
