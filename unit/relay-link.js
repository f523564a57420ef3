import { EventEmitter } from 'node:events';
import mqtt from 'mqtt';
import { Refusal, SECOND, commandTopic, isPrivateHost, reportTopic } from '#core';
import { tuneSocket } from '../transport/mqtt-socket.js';

const FIRST_RETRY = SECOND / 4;
const LONGEST_RETRY = 15 * SECOND;
// A connection that lasts less than this was no success: two units may be sharing a serial.
const STEADY_AFTER = 5 * SECOND;
const REFUSED_CODES = [2, 4, 5];
// Nothing is ever sent again: a lost command times out, and a lost report is replaced.
const NO_RECEIPTS = { qos: 0 };

const ignore = () => undefined;

function checkedAddress(relayUrl) {
  const url = URL.canParse(relayUrl) ? new URL(relayUrl) : null;
  if (!url?.hostname || !['mqtt:', 'mqtts:'].includes(url.protocol)) {
    throw new Refusal(
      'setup',
      'The relay must be an address such as mqtts://relay.example.com:8883',
    );
  }
  if (url.protocol === 'mqtt:' && !isPrivateHost(url.hostname)) {
    throw new Refusal(
      'setup',
      `${url.hostname} is not on a private network, so the secret would travel unencrypted. Use mqtts://`,
    );
  }
  return `${url.protocol}//${url.host}`;
}

function statusAfter(error, wasConnected, address) {
  if (wasConnected) return ['cut-off', 'Cut off from the relay. Reconnecting'];
  if (REFUSED_CODES.includes(error?.code)) {
    return ['refused', 'Refused by the relay: check the serial and the secret. Still trying'];
  }
  const reason = error?.message || error?.code || 'the connection closed';
  return ['unreachable', `Cannot reach the relay at ${address} (${reason}). Still trying`];
}

/**
 * The unit's connection to the relay, which comes back by itself between `open()` and `close()`.
 * Emits `connected`, `command` with a payload, and `status` with its name and a line to show.
 */
export function createRelayLink({ relayUrl, serial, secret, tls }) {
  const address = checkedAddress(relayUrl);
  const link = new EventEmitter();
  let client = null;
  let retryTimer;
  let failures = 0;

  function setStatus(status, line) {
    if (status === link.status) return;
    link.status = status;
    link.emit('status', status, line);
  }

  function retryLater() {
    const wait = Math.min(LONGEST_RETRY, FIRST_RETRY * 2 ** failures++);
    // Spread out, so that a fleet does not come back in one instant.
    retryTimer = setTimeout(connect, wait * (0.5 + Math.random() / 2));
  }

  // A new client each time: one that reconnects would send the reports that it had queued.
  function connect() {
    const own = mqtt.connect(address, {
      ...tls,
      clientId: serial,
      username: serial,
      password: secret,
      keepalive: 30,
      connectTimeout: 10 * SECOND,
      reconnectPeriod: 0,
    });
    tuneSocket(own);
    let connectedAt = null;
    let lastError;
    client = own;
    own.on('error', (error) => {
      lastError = error;
      own.stream.destroy();
    });
    own.on('message', (_topic, payload) => link.emit('command', payload));
    own.once('connect', () => {
      own.subscribe(commandTopic(serial), NO_RECEIPTS, (error) => {
        if (error) return own.emit('error', error);
        connectedAt = performance.now();
        setStatus('connected', `Connected to the relay at ${address} as ${serial}`);
        return link.emit('connected');
      });
    });
    own.once('close', () => {
      if (client !== own) return;
      client = null;
      own.end(true);
      if (connectedAt !== null && performance.now() - connectedAt > STEADY_AFTER) failures = 0;
      retryLater();
      setStatus(...statusAfter(lastError, connectedAt !== null, address));
    });
  }

  return Object.assign(link, {
    status: 'closed',

    open() {
      if (client) return;
      clearTimeout(retryTimer);
      failures = 0;
      connect();
    },

    /** A report that cannot go now is dropped: the one sent on reconnecting replaces it. */
    send(report) {
      if (link.status !== 'connected') return;
      client.publish(reportTopic(serial), JSON.stringify(report), NO_RECEIPTS, ignore);
    },

    async close() {
      const closing = client;
      client = null;
      link.status = 'closed';
      clearTimeout(retryTimer);
      await closing?.endAsync(true);
    },
  });
}
