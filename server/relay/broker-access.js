import { on } from 'node:events';
import { SECOND, commandTopic, reportTopic } from '#core';
import { setupProblem } from '../errors.js';
import { newId } from '../secrets.js';
import { connectToBroker } from './broker-client.js';

// Mosquitto's dynamic security plugin is set up by messages on this topic.
export const CONTROL = '$CONTROL/dynamic-security/v1';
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
  // Every administrator hears the answers to all the others.
  const correlationData = newId();
  const commands = commandsFor(unit).map((command) => ({ ...command, correlationData }));
  const answers = on(client, 'message', { signal: AbortSignal.timeout(PATIENCE) });
  client.publish(CONTROL, JSON.stringify({ commands }));
  for await (const [, payload] of answers) {
    const { responses } = JSON.parse(payload);
    if (!responses.some((each) => each.correlationData === correlationData)) continue;
    const refused = responses.find(({ error }) => error && !HARMLESS.includes(error));
    if (refused) throw new Error(refused.error);
    return;
  }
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
