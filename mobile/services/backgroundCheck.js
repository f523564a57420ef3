import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';
import { createHttpClient } from '../api/httpClient';
import { cache } from './cache';
import { notifications } from './notifications';
import { createLocalPushChannel } from './pushChannel';
import { vault } from './vault';
import { wipeAccount } from './wipeAccount';

const TASK = 'check-alarms';
const SHORTEST_INTERVAL_MINUTES = 15;

const SIGNED_OUT = {
  title: 'Signed out: alerts have stopped',
  body: 'Open the app and sign in to get alarms again.',
  data: {},
};

/** What the phone runs now and then while the app is closed. */
async function checkInBackground() {
  const [session, preferences] = await Promise.all([vault.read(), cache.preferences.read()]);
  // With nothing that could be shown, alarms stay unannounced until the app is next opened.
  const audible = preferences?.alerts !== false && (await notifications.permission()) === 'granted';
  if (!session || !audible) return;

  let signedOut = false;
  const client = createHttpClient({ ...session, onUnauthorized: () => (signedOut = true) });
  try {
    const [systems, { tempUnit }] = await Promise.all([client.listSystems(), client.getUser()]);
    const settings = () => ({ tempUnit, enabled: true, feedId: preferences?.feedId });
    const announced = cache.announced;
    await createLocalPushChannel({ client, notifications, announced, settings }).poll(
      () => systems,
    );
  } catch (error) {
    if (!signedOut) throw error;
    await wipeAccount({ vault, cache });
    await notifications.show(SIGNED_OUT);
  }
}

// Defined as the module loads, since the phone may start the app for this alone, with no screen.
TaskManager.defineTask(TASK, () =>
  checkInBackground().then(
    () => BackgroundTask.BackgroundTaskResult.Success,
    () => BackgroundTask.BackgroundTaskResult.Failed,
  ),
);

const isAvailable = async () =>
  (await BackgroundTask.getStatusAsync()) === BackgroundTask.BackgroundTaskStatus.Available;

export const backgroundCheck = {
  async start() {
    if (!(await isAvailable())) return;
    await BackgroundTask.registerTaskAsync(TASK, { minimumInterval: SHORTEST_INTERVAL_MINUTES });
  },

  async stop() {
    if (await isAvailable()) await BackgroundTask.unregisterTaskAsync(TASK);
  },
};
