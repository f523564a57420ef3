import AsyncStorage from '@react-native-async-storage/async-storage';
import { ApiError } from '../../api/apiError';
import { cache } from '../../services/cache';
import {
  changePreferences,
  exitDemo,
  restoreSession,
  signOut,
  startDemo,
} from '../../store/sessionActions';
import firstRelease from '../fixtures/cache-1.json';
import { device, emit } from '../support/device';
import { openPhone, pass, storeFor } from '../support/phone';
import { createServer } from '../support/server';

let server;
beforeEach(() => {
  server = createServer();
});

test.each([
  ['sleep', () => emit('appState', 'active'), 200],
  ['a network change', () => emit('network', { isConnected: true, type: 'cellular' }), 200],
  ['a silent loss', () => undefined, 32_000],
])('the socket reconnects and catches up after %s', async (_name, happen, within) => {
  const phone = await openPhone(server);
  server.sockets.clear();
  server.atWall({ mode: 'cool' });
  happen();
  await pass(within);
  expect([phone.system().mode, server.sockets.size]).toEqual(['cool', 1]);
});

test('the app is read-only while the server restarts, and recovers by itself', async () => {
  const phone = await openPhone(server);
  server.down = true;
  server.dropSockets();
  await pass(5000);
  expect(phone.reach()).toBe('away');
  server.down = false;
  await pass(20_000);
  expect([phone.reach(), server.sockets.size]).toEqual(['up', 1]);
});

test.each(['too_many_requests', 'unavailable'])(
  '%s backs off and stays signed in',
  async (code) => {
    server.live = false;
    const phone = await openPhone(server);
    server.failure = () => new ApiError(code, 'Later', 15_000);
    server.calls = [];
    await pass(30_000);
    expect(server.callsTo('listSystems')).toHaveLength(2);
    expect(phone.getState().session.mode).toBe('signedIn');
  },
);

test('a cold start with no server shows the last known state, read-only', async () => {
  (await openPhone(server)).quit();
  server.down = true;
  const phone = await openPhone(server);
  phone.change(3, { on: true });
  expect([phone.reach(), phone.zone(3).name, phone.zone(3).on]).toEqual(['away', 'Bedroom', false]);
});

test('the app works while the server answers, though the phone says that it is offline', async () => {
  const phone = await openPhone(server);
  emit('network', { isConnected: false, type: 'none' });
  expect(phone.reach()).toBe('phoneOffline');
  await pass(500);
  phone.change(3, { on: true });
  await pass(1000);
  expect([phone.reach(), server.home.equipment().zones[2].on]).toEqual(['up', true]);
});

test('a change of network that was missed in the background is read on waking', async () => {
  const phone = await openPhone(server);
  server.down = true;
  device.network = { isConnected: false, type: 'none' };
  emit('appState', 'active');
  await pass(500);
  expect(phone.reach()).toBe('phoneOffline');
});

test('the app follows a restored backup, whose revisions are older', async () => {
  const phone = await openPhone(server);
  const backup = server.home.state();
  phone.change(3, { on: true });
  await pass(2000);
  server.silent = true;
  server.api.listSystems = async () => [backup];
  server.dropSockets();
  await pass(2000);
  expect([phone.zone(3).on, phone.isWaiting()]).toEqual([false, false]);
  server.broadcast({
    type: 'state',
    state: { ...backup, revision: backup.revision + 1, mode: 'cool' },
  });
  await pass(100);
  expect(phone.system().mode).toBe('cool');
});

test('a late state does not bring a removed system back, but a later list does', async () => {
  const phone = await openPhone(server);
  const state = server.home.state();
  server.removeHome();
  server.broadcast({ type: 'state', state });
  await pass(15);
  expect(phone.system()).toBeUndefined();
  server.api.listSystems = async () => [state];
  await pass(61_000);
  expect(phone.system().name).toBe('Home');
});

test('the preferences of release 1.0.0 are kept', async () => {
  await AsyncStorage.setItem(
    'hvac.preferences.1',
    JSON.stringify(firstRelease['hvac.preferences.1']),
  );
  expect((await openPhone(server)).getState().preferences.theme).toBe('light');
});

test('a system removed on another phone leaves the cache', async () => {
  await openPhone(server);
  server.removeHome();
  await pass(2000);
  expect((await cache.snapshot.read()).systems).toEqual([]);
});

test('signing out wipes the token and the cache, and ends the background check', async () => {
  const phone = await openPhone(server);
  expect(device.tasks.size).toBe(1);
  phone.dispatch(signOut());
  await pass(3000);
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
  expect([device.keychain.size, device.tasks.size]).toEqual([0, 0]);
});

test('the demo neither reads nor writes the cache, and makes no call', async () => {
  const snapshot = firstRelease['hvac.snapshot.1'];
  await cache.snapshot.write(snapshot);
  const { dispatch, getState } = storeFor(server);
  await dispatch(restoreSession());
  await dispatch(startDemo());
  await dispatch(changePreferences({ theme: 'light' }));
  await pass(3000);
  expect(getState().systems.byId.home.serial).toBe('DEMO00000001');
  await dispatch(exitDemo());
  expect(await AsyncStorage.getAllKeys()).toEqual(['hvac.snapshot.1']);
  expect(await cache.snapshot.read()).toEqual(snapshot);
  expect([server.calls, server.sockets.size, getState().systems.ids]).toEqual([[], 0, []]);
});
