import { once } from 'node:events';
import net from 'node:net';
import tls from 'node:tls';
import { Aedes } from 'aedes';
import { MAX_MESSAGE_BYTES, SECOND, commandTopic, reportTopic, serialField } from '#core';
import { listening, urlOfServer } from '../listen.js';
import { hasSecret, unitBySerial } from '../storage/units.js';
import { watchPacketSizes } from './packet-limit.js';

const PATIENCE = 10 * SECOND;
// A whole fleet reconnects at once after a restart.
const BACKLOG = 4096;
const SERVER_UNAVAILABLE = 3;

const ignore = () => undefined;

async function isUnit(db, clientId, serial, secret) {
  // A client id of another's choosing would knock that unit off.
  if (clientId !== serial || !secret || !serialField.isValidSync(serial, { strict: true })) {
    return false;
  }
  const unit = await unitBySerial(db, serial);
  return Boolean(unit) && hasSecret(unit, secret);
}

const accessRules = (db) => ({
  // Nothing is kept for later: a stored command or report would be a stale one.
  preConnect(_client, packet, done) {
    packet.clean = true;
    packet.will = undefined;
    done(null, true);
  },
  authenticate(client, serial, secret, done) {
    isUnit(db, client.id, serial, secret).then(
      (known) => done(null, known),
      (error) => done(Object.assign(error, { returnCode: SERVER_UNAVAILABLE })),
    );
  },
  authorizePublish(client, packet, done) {
    packet.retain = false;
    const allowed = packet.topic === reportTopic(client.id) && !client.conn.destroyed;
    done(allowed ? null : new Error('A unit may publish only its own report'));
  },
  authorizeSubscribe(client, subscription, done) {
    done(null, subscription.topic === commandTopic(client.id) ? subscription : null);
  },
});

/** The relay inside the server's own process. With it there are no other servers to tell. */
export function embeddedRelay({ settings, db, log }) {
  // With a concurrency limit, a few units that stopped reading would hold up all the others.
  const broker = new Aedes({
    ...accessRules(db),
    concurrency: 0,
    connectTimeout: PATIENCE,
    drainTimeout: PATIENCE,
  });
  const sockets = new Set();

  function accept(socket) {
    const isTooLarge = watchPacketSizes(MAX_MESSAGE_BYTES);
    broker.handle(socket);
    // Added after the broker's own listener, this only looks on as the broker reads.
    socket.on('data', (chunk) => isTooLarge(chunk) && socket.destroy());
  }

  const options = { noDelay: true, keepAlive: true, keepAliveInitialDelay: 6 * PATIENCE };
  const server = settings.tls
    ? tls.createServer({ ...options, ...settings.tls, handshakeTimeout: PATIENCE }, accept)
    : net.createServer(options, accept);
  server.on('tlsClientError', (_error, socket) => socket.destroy());
  server.on('connection', (socket) => {
    sockets.add(socket);
    socket.once('close', () => sockets.delete(socket));
  });

  return {
    async start({ onReport }) {
      await broker.listen();
      broker.on('publish', (packet, client) => client && onReport(client.id, packet.payload));
      const host = settings.relayHost ?? settings.host;
      const address = { host, port: settings.relayPort, backlog: BACKLOG };
      await listening(() => once(server.listen(address), 'listening'), address, 'HVAC_RELAY_PORT');
      server.on('error', (err) => log.error({ err }, 'The relay cannot accept a connection'));
      return urlOfServer(server, 'mqtt', { ...settings, host });
    },
    send(serial, payload) {
      // Only one client may hear the topic, so the broker need not search for its subscribers.
      const [client, topic] = [broker.clients[serial], commandTopic(serial)];
      if (client?.subscriptions[topic]) client.publish({ topic, payload, qos: 1 }, ignore);
    },
    disconnect: (serial) => broker.clients[serial]?.close(),
    follow: ignore,
    unfollow: ignore,
    tell: ignore,
    async stop() {
      const closed = new Promise((resolve) => server.close(resolve));
      await new Promise((resolve) => broker.close(resolve));
      for (const socket of sockets) socket.destroy();
      await closed;
    },
  };
}
