import { SECOND } from '@hvac-zone-control/core';
import { watchForSlowCalls } from '../api/slowCalls';
import { createLocalPushChannel } from '../services/pushChannel';
import { createCommandFlow } from './commandFlow';
import { noticeArrived } from './messagesSlice';
import { selectConfirmedSystems, selectTempUnit } from './selectors';
import { permissionRead } from './sessionSlice';
import { startSync } from './sync';

// A save writes every system, so an account with many saves less often.
const SAVE_WAIT_PER_SYSTEM = SECOND / 2;

const ignore = () => undefined;

function inMemory() {
  let stored = null;
  return { read: async () => stored, write: async (value) => (stored = value) };
}

/** Everything that runs while a session is open. The demo gets no cache and no network. */
export function openConnection({ client, services, isDemo, dispatch, getState }) {
  const { cache, network, notifications } = services;
  const systems = () => selectConfirmedSystems(getState());
  let saveTimer = null;
  let alarmStamp = null;
  let registered = isDemo;

  const push = createLocalPushChannel({
    client,
    notifications,
    announced: isDemo ? inMemory() : cache.announced,
    settings: () => ({
      tempUnit: selectTempUnit(getState()),
      feedId: getState().preferences.feedId,
      enabled: getState().preferences.alerts,
    }),
  });

  const readPermission = async () => dispatch(permissionRead(await push.permission()));

  async function register() {
    const pushToken = await push.register();
    dispatch(permissionRead(pushToken ? 'granted' : 'denied'));
    if (pushToken) await client.editUser({ pushToken });
  }

  function save() {
    clearTimeout(saveTimer);
    saveTimer = null;
    const { session, link } = getState();
    const snapshot = { user: session.user, clockOffset: link.clockOffset, systems: systems() };
    cache.snapshot.write(snapshot).catch(ignore);
  }

  function changed() {
    if (!isDemo) saveTimer ??= setTimeout(save, SAVE_WAIT_PER_SYSTEM * (1 + systems().length));
  }

  function pollAlarms() {
    const stamp = systems()
      .map(({ id, lastAlarmAt }) => `${id} ${lastAlarmAt}`)
      .join();
    if (stamp === alarmStamp) return;
    alarmStamp = stamp;
    push.poll(systems).catch(() => (alarmStamp = null));
  }

  function onNews() {
    changed();
    pollAlarms();
    // Permission is asked for once there is a system to be told about.
    if (!registered && systems().length && getState().preferences.alerts) {
      registered = true;
      register().catch(ignore);
    }
  }

  const refresh = () => sync.refresh();
  // A connection that hangs gives no error, so a slow call has the server checked on.
  const watchedClient = watchForSlowCalls(client, refresh);
  const commands = createCommandFlow({ client: watchedClient, dispatch, getState, refresh });
  const sync = startSync({
    client,
    dispatch,
    getState,
    network: isDemo ? null : network,
    onCommand: commands.hear,
    onNews,
  });

  const stopNotices = push.onAlarm((notice) => dispatch(noticeArrived(notice)));
  const stopForeground = network.watchForeground((inFront) => {
    if (inFront) {
      sync.resume();
      readPermission().catch(ignore);
    } else if (saveTimer) {
      save();
    }
  });
  readPermission().catch(ignore);

  return {
    client: watchedClient,
    commands,
    push,
    register,
    onNews,
    refresh,
    close() {
      clearTimeout(saveTimer);
      stopNotices();
      stopForeground();
      sync.stop();
      commands.close();
      client.close();
    },
  };
}
