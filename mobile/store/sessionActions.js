import { createDemoClient } from '../api/demo/demoClient';
import { createDemoWorld } from '../api/demo/demoWorld';
import { phoneTimeZone } from '../services/timeZone';
import { wipeAccount } from '../services/wipeAccount';
import { openConnection } from './connection';
import { clockRestored } from './linkSlice';
import { DEFAULT_PREFERENCES, preferencesChanged } from './preferencesSlice';
import { records } from './records';
import { selectIsDemo } from './selectors';
import { sessionEnded, sessionStarted } from './sessionSlice';
import { queueSignOut, resumeSignOuts } from './signOutQueue';
import { listReceived } from './systemsSlice';

const SIGNED_OUT = 'You were signed out. Sign in again to get alerts.';

const ignore = () => undefined;

const connect = (mode, user, client) => (dispatch, getState, extra) => {
  const { services } = extra;
  // Sign in and Try demo can both be under way; the first to finish wins.
  if (extra.connection) return;
  dispatch(sessionStarted({ mode, user }));
  const isDemo = mode === 'demo';
  extra.connection = openConnection({ client, services, isDemo, dispatch, getState });
};

const disconnect = (farewell) => (dispatch, _getState, extra) => {
  extra.connection?.close();
  extra.connection = null;
  dispatch(sessionEnded(farewell));
  dispatch(records.util.resetApiState());
};

export const forgetAccount =
  (farewell) =>
  async (dispatch, _getState, { services }) => {
    dispatch(disconnect(farewell));
    await wipeAccount(services);
    await services.backgroundCheck?.stop().catch(ignore);
  };

export const openAccount =
  (session, user) =>
  (dispatch, _getState, { services }) => {
    const onUnauthorized = () => dispatch(forgetAccount(SIGNED_OUT));
    dispatch(connect('signedIn', user, services.createHttpClient({ ...session, onUnauthorized })));
    services.backgroundCheck?.start().catch(ignore);
  };

const loadPreferences =
  () =>
  async (dispatch, _getState, { services }) => {
    const stored = await services.cache.preferences.read();
    const serverUrl = stored?.serverUrl ?? services.defaultServerUrl();
    dispatch(preferencesChanged({ ...DEFAULT_PREFERENCES, ...stored, serverUrl }));
  };

export const changePreferences =
  (changes) =>
  async (dispatch, getState, { services: { cache } }) => {
    dispatch(preferencesChanged(changes));
    if (selectIsDemo(getState())) return;
    await cache.preferences.write({ ...(await cache.preferences.read()), ...changes });
  };

export const startDemo =
  () =>
  async (dispatch, _getState, { services }) => {
    // First, so that the button shows its spinner while the demo lives through its first day.
    await services.cache.demo.write(true);
    const client = createDemoClient(createDemoWorld(phoneTimeZone()));
    dispatch(connect('demo', null, client));
  };

export const exitDemo =
  () =>
  async (dispatch, _getState, { services }) => {
    dispatch(disconnect());
    await services.cache.demo.clear();
    await dispatch(loadPreferences());
  };

export const restoreSession =
  () =>
  async (dispatch, getState, { services: { vault, cache } }) => {
    const [session, snapshot, inDemo] = await Promise.all([
      // A keychain entry restored from another phone's backup cannot be decrypted.
      vault.read().catch(() => null),
      cache.snapshot.read(),
      cache.demo.read(),
      dispatch(loadPreferences()),
    ]);
    if (getState().session.mode !== 'starting') return;
    if (session && snapshot) {
      dispatch(clockRestored(snapshot.clockOffset));
      dispatch(listReceived({ systems: snapshot.systems }));
    }
    if (session) dispatch(openAccount(session, snapshot?.user ?? null));
    else await dispatch(inDemo ? startDemo() : sessionEnded());
    await dispatch(resumeSignOuts());
  };

/** Works with no network too: the server is then told at the next contact. */
export const signOut =
  () =>
  async (dispatch, _getState, { services }) => {
    const session = await services.vault.read();
    await dispatch(forgetAccount());
    if (session) await dispatch(queueSignOut(session));
  };

export const switchAlerts =
  (alerts) =>
  async (dispatch, _getState, { connection }) => {
    await Promise.all([dispatch(changePreferences({ alerts })), alerts && connection.register()]);
  };
