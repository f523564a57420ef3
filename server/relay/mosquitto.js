import { commandTopic, reportTopic } from '#core';
import { Unavailable, setupProblem } from '../errors.js';
import { connectToBroker, withoutCredentials } from './broker-client.js';

// The broker gives each report to one server of the group.
const SHARED_REPORTS = `$share/servers/${reportTopic('+')}`;
const ANNOUNCEMENTS = 'servers/';

// A clean session is sent nothing twice, so acknowledging gains a server nothing. It would only
// have the broker hold back all but 20 messages, and owners' answers would wait among the rest.
const UNANSWERED = { qos: 0 };

const ignore = () => undefined;

/** An outside broker, which several servers can share. It also carries their announcements. */
export function mosquittoRelay({ settings, health }) {
  let client;
  let stopped = false;

  const subscribe = () => client.subscribeAsync([SHARED_REPORTS, `${ANNOUNCEMENTS}+`], UNANSWERED);
  const ownTopic = () => ANNOUNCEMENTS + client.options.clientId;

  function publish(topic, payload, options) {
    if (client?.connected) client.publish(topic, payload, options, ignore);
  }

  function watchConnection(onGap) {
    let lastError;
    client.on('error', (error) => (lastError = error));
    client.on('close', () => {
      if (!stopped) health.noteDown('broker', lastError ?? new Error('the connection closed'));
    });
    client.on('connect', async () => {
      lastError = undefined;
      try {
        await subscribe();
        health.noteUp('broker');
        onGap();
      } catch (error) {
        client.stream.destroy(error);
      }
    });
  }

  return {
    /** `onGap` is called after a time in which reports and other servers' announcements were missed. */
    async start({ onReport, onAnnouncement, onGap }) {
      client = await connectToBroker(settings.brokerUrl);
      watchConnection(onGap);
      client.on('message', (topic, payload, { retain }) => {
        if (retain || topic === ownTopic()) return;
        if (topic.startsWith(ANNOUNCEMENTS)) onAnnouncement(payload);
        else onReport(topic.split('/')[1], payload);
      });
      await subscribe().catch((error) => {
        throw setupProblem(
          `The broker does not let this server subscribe (${error.message}). On Mosquitto 2.1, run: ` +
            "mosquitto_ctrl -u hvac dynsec addRoleACL admin subscribePattern '$share/servers/#' allow",
        );
      });
      // The units stayed on the broker while no server listened, so they will not report unasked.
      onGap();
      return withoutCredentials(settings.brokerUrl);
    },
    send: (serial, payload) => publish(commandTopic(serial), payload, { qos: 1 }),
    tell: (announcement) => publish(ownTopic(), JSON.stringify(announcement), UNANSWERED),
    // The broker ends a unit's connection itself when its secret is replaced.
    disconnect: ignore,
    follow: (serial) =>
      client.subscribeAsync(reportTopic(serial), UNANSWERED).catch((error) => {
        throw new Unavailable(error);
      }),
    unfollow: (serial) => client.connected && client.unsubscribe(reportTopic(serial), ignore),
    async stop() {
      stopped = true;
      await client?.endAsync(true);
    },
  };
}
