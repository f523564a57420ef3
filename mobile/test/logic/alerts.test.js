import { defineTask } from 'expo-task-manager';
import { createHttpClient } from '../../api/httpClient';
import { ApiError } from '../../api/apiError';
import { changePreferences } from '../../store/sessionActions';
import { DENIED, device } from '../support/device';
import { openPhone, pass } from '../support/phone';
import { createServer } from '../support/server';

jest.mock('../../api/httpClient');

let server;
let phone;
const titles = () => device.shown.map(({ content }) => content.title);
const channel = () => phone.dispatch((_dispatch, _getState, { connection }) => connection.push);
const runInBackground = () => Promise.all([defineTask.mock.lastCall[1](), pass(500)]);
const E03 = expect.stringContaining('E03');

beforeEach(async () => {
  server = createServer();
  createHttpClient.mockImplementation(server.createHttpClient);
  phone = await openPhone(server);
});

test('registering sends the token to the server', async () => {
  expect(await channel().permission()).toBe('granted');
  expect((await server.api.getUser()).pushToken).toMatch(/^local-/);
});

test('an alarm is announced once, across restarts', async () => {
  server.fault({ code: 'E03' });
  await pass(500);
  phone.quit();
  await openPhone(server);
  expect(titles()).toEqual([E03]);
});

test('an alarm that came and went while the app was closed is announced at opening', async () => {
  phone.quit();
  server.fault({ code: 'E03' });
  server.fault({ code: 'E03' }, false);
  await openPhone(server);
  expect(device.shown.map(({ content }) => content.body)).toEqual([
    expect.stringContaining('since cleared'),
  ]);
});

test('more than three at once become one summary', async () => {
  phone.quit();
  for (const code of ['W02', 'E03', 'X01', 'X02']) server.fault({ code });
  await openPhone(server);
  expect(titles()).toEqual(['4 new alarms']);
});

test('with an injected denial, an injected alarm reaches the app alone', async () => {
  const handler = jest.fn();
  channel().onAlarm(handler);
  channel().injectPermission('denied');
  await channel().injectAlarm(
    { code: 'E03', origin: 'unit', severity: 'fault', evidence: {} },
    'Home',
  );
  expect(handler).toHaveBeenCalledWith(expect.objectContaining({ title: E03 }));
  expect([await channel().register(), titles()]).toEqual([null, []]);
});

test.each([
  ['refused', DENIED],
  ['switched off in Android’s settings', { status: 'denied', granted: true, canAskAgain: true }],
])('notifications that are %s count as denied', async (_name, permission) => {
  device.permission = permission;
  expect(await channel().permission()).toBe('denied');
});

test('the background check announces an alarm, and the app does not repeat it', async () => {
  phone.quit();
  server.fault({ code: 'E03' });
  await runInBackground();
  expect(titles()).toEqual([E03]);
  await openPhone(server);
  expect(titles()).toEqual([E03]);
});

test('the background check says once that the session has ended', async () => {
  phone.quit();
  server.failure = () => new ApiError('unauthorized', 'Sign in again');
  await runInBackground();
  await runInBackground();
  expect(titles()).toEqual(['Signed out: alerts have stopped']);
});

test('the same code in several zones is announced as one', async () => {
  phone.quit();
  for (const zone of [1, 2, 3, 4]) server.fault({ code: 'W01', zone });
  await openPhone(server);
  expect(titles()).toEqual([expect.stringContaining('W01')]);
});

test('the open app and the background check, at the same time, announce an alarm once', async () => {
  server.answerDelay = (method) => (method === 'listAlarms' ? 200 : 10);
  server.fault({ code: 'E03' });
  await runInBackground();
  expect(server.callsTo('listAlarms')).toHaveLength(2);
  expect(titles()).toEqual([E03]);
});

describe('with ntfy on this phone', () => {
  const W02 = expect.stringContaining('W02');
  const feed = { id: 'mine', connected: true, lastSuccessAt: null };

  test.each([
    ['nothing that the feed does', { feed }, []],
    [
      'nothing that the feed did before a cut',
      { feed: { ...feed, connected: false, lastSuccessAt: '2027-01-11T09:05:00Z' } },
      [],
    ],
    ['what the feed leaves out', { feed, level: 'urgent' }, [W02]],
    ['all if ntfy is not connected', { feed: { ...feed, connected: false } }, [W02, E03]],
    ['all if the feed is now another phone’s', { feed: { ...feed, id: 'other' } }, [W02, E03]],
    ['all if the feed has ended', { feed: null }, [W02, E03]],
  ])('the background check announces %s', async (_name, alerts, expected) => {
    server.api.getAlerts = async () => ({ level: 'all', ...alerts });
    await phone.dispatch(changePreferences({ feedId: 'mine' }));
    phone.quit();
    for (const code of ['E03', 'W02']) server.fault({ code });
    await runInBackground();
    expect(titles()).toEqual(expected);
  });
});
