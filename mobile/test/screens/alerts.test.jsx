import { screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { openApp, tap, wait } from '../support/app';
import { device } from '../support/device';
import { createServer } from '../support/server';

const onAndroid = Platform.OS === 'android';

let server;

beforeEach(async () => {
  server = createServer();
  let feed = null;
  Object.assign(server.api, {
    getAlerts: async () => ({ level: 'all', feed, email: { status: 'unavailable' } }),
    sendTestAlert: async () => undefined,
    async startFeed() {
      feed = { id: 'feed', connected: false };
      return { id: feed.id, topic: 'secret' };
    },
  });
  Linking.openURL = jest.fn(async () => (feed = { ...feed, connected: true }));
  await openApp(server);
  await tap('Set up alerts');
  await wait();
});

test('one button subscribes ntfy on Android, and only there does the app then stay quiet', async () => {
  await tap('Subscribe with ntfy');
  expect(screen.getByText('secret')).toBeOnTheScreen();
  expect(Linking.openURL.mock.calls).toEqual(
    onAndroid ? [['ntfy://127.0.0.1:8080/secret?display=Zone%20Control&secure=false']] : [],
  );
  await tap('Done');
  server.fault({ code: 'E03' });
  await wait();
  expect(screen.getByLabelText(/^New alarm/)).toBeOnTheScreen();
  expect(device.shown).toHaveLength(onAndroid ? 0 : 1);
});

test('without ntfy, Android says to install it, and the app goes on announcing', async () => {
  Linking.openURL.mockRejectedValue(new Error('No Activity found to handle Intent'));
  await tap('Subscribe with ntfy');
  expect(screen.queryAllByText(/^Install ntfy/)).toHaveLength(onAndroid ? 1 : 0);
  server.fault({ code: 'E03' });
  await wait();
  expect(device.shown).toHaveLength(1);
});
