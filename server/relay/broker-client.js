import mqtt from 'mqtt';
import { SECOND } from '#core';
import { tuneSocket } from '../../transport/mqtt-socket.js';
import { reasonOf, setupProblem } from '../errors.js';
import { newId } from '../secrets.js';

export const withoutCredentials = (brokerUrl) => {
  const { protocol, host } = new URL(brokerUrl);
  return `${protocol}//${host}`;
};

/** A connection to the outside broker that comes back by itself and never sends anything twice. */
export async function connectToBroker(brokerUrl) {
  const address = withoutCredentials(brokerUrl);
  const { username, password } = new URL(brokerUrl);
  const client = await mqtt
    .connectAsync(
      address,
      {
        clientId: `server-${newId()}`,
        username: decodeURIComponent(username) || undefined,
        password: decodeURIComponent(password) || undefined,
        keepalive: 10,
        connectTimeout: 5 * SECOND,
        reconnectPeriod: SECOND,
        reconnectOnConnackError: true,
        resubscribe: false,
        queueQoSZero: false,
      },
      false,
    )
    .catch((error) => {
      throw setupProblem(`Cannot connect to the broker at ${address}: ${reasonOf(error)}`);
    });
  tuneSocket(client);
  // mqtt.js would send whatever was unacknowledged again on reconnecting, however much later.
  client.on('close', () => {
    for (const id of Object.keys(client.outgoing)) client.removeOutgoingMessage(Number(id));
  });
  return client;
}
