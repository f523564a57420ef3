import { alertLevelOf, saveAlertLevel } from '../storage/alerts/levels.js';
import { alertsTransaction } from '../storage/alerts/outbox.js';
import { emailChannel } from './channels/email.js';
import { feedChannel } from './channels/feed.js';
import { dispatchJob, outboxWrites } from './dispatch.js';
import { newNotice } from './notice.js';

/**
 * The ways to reach a closed app. Each is made from the server's services, and has:
 *
 * - `name`, its key in `GET /me/alerts`.
 * - `enqueue(tx, userId, notice)`, which stores the notice if that person uses the channel. From
 *   the commit on, the channel must deliver it at least once.
 * - `status(userId)`, which resolves to what Settings shows.
 */
const CHANNELS = [feedChannel, emailChannel];

const TEST = {
  title: 'Test from Zone Control',
  message: 'Alarms will reach you here, also with the app closed.',
};

export async function alerts(services) {
  const { db, now, systems, jobs, attempt } = services;
  const channels = await Promise.all(CHANNELS.map((create) => create(services)));
  systems.addWrites(outboxWrites);
  jobs.push(dispatchJob(services, channels));

  async function settingsOf(userId) {
    const settings = { level: await alertLevelOf(db, userId) };
    for (const { name, status } of channels) settings[name] = await status(userId);
    return settings;
  }

  /** On every channel, or `only` on the one named. */
  function sendTest(userId, only) {
    const notice = newNotice(now(), TEST);
    const chosen = channels.filter(({ name }) => !only || name === only);
    const send = () =>
      alertsTransaction(db, async (tx) => {
        for (const channel of chosen) await channel.enqueue(tx, userId, notice);
      });
    return attempt([{ kind: 'alertTests', subject: userId }], send, () => true);
  }

  services.alerts = {
    settingsOf,
    sendTest,
    setLevel: (userId, level) => saveAlertLevel(db, userId, level),
    ...Object.fromEntries(channels.map((channel) => [channel.name, channel])),
  };
}
