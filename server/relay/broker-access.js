import { on } from 'node:events';
import { SECOND, commandTopic, reportTopic } from '#core';
import { setupProblem } from '../errors.js';
import { connectToBroker } from './broker-client.js';

// Mosquitto's dynamic security plugin is set up by messages on this topic.
const CONTROL = '$CONTROL/dynamic-security/v1';
const PATIENCE = 30 * SECOND;
const HARMLESS = ['Role already exists', 'Client not found'];

// A role for each unit, as Mosquitto 2.0 does not put the user's name into a role's topics.
export const roleOf = (serial) => ({
  rolename: serial,
  acls: [
    { acltype: 'publishClientSend', topic: reportTopic(serial), allow: true },
    { acltype: 'subscribeLiteral', topic: commandTopic(serial), allow: true },
    { acltype: 'publishClientReceive', topic: commandTopic(serial), allow: true },
  ],
});

const commandsFor = ({ serial, secret }) => [
  { command: 'createRole', ...roleOf(serial) },
  // Deleting also ends a connection that was made with the old secret.
  { command: 'deleteClient', username: serial },
  {
    command: 'createClient',
    username: serial,
    clientid: serial,
    password: secret,
    roles: [{ rolename: serial }],
  },
];

async function grant(client, unit) {
  const answers = on(client, 'message', { signal: AbortSignal.timeout(PATIENCE) });
  client.publish(CONTROL, JSON.stringify({ commands: commandsFor(unit) }));
  const { value } = await answers.next();
  await answers.return();
  const { responses } = JSON.parse(value[1]);
  const refused = responses.find(({ error }) => error && !HARMLESS.includes(error));
  if (refused) throw new Error(refused.error);
}

/** Lets each unit sign in to the outside broker, with access to its own two topics alone. */
export async function grantBrokerAccess(brokerUrl, units) {
  const client = await connectToBroker(brokerUrl);
  try {
    await client.subscribeAsync(`${CONTROL}/response`);
    for (const unit of units) await grant(client, unit);
  } catch (error) {
    throw setupProblem(
      `The broker did not register the unit (${error.message}). It needs the dynamic security plugin, and HVAC_BROKER_URL its admin`,
    );
  } finally {
    await client.endAsync(true);
  }
}
