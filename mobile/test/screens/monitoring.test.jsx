import { MINUTE, SECOND, setAmbient } from '@hvac-zone-control/core';
import { screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { ApiError } from '../../api/apiError';
import { labelled, openApp, tap, wait } from '../support/app';
import { createServer } from '../support/server';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const HOME = /^Home, /;
const ALARMS = /^Alarms, /;

let server;
beforeEach(() => (server = createServer()));

async function openSystem() {
  await openApp(server);
  if (!screen.queryAllByLabelText(/^Kitchen, /).length) await tap(HOME);
}

test('the CSV goes to the share sheet as a file, whatever the system is called', async () => {
  server.api.getHistoryCsv = async () => 'Time,Name\r\n';
  await openSystem();
  await server.api.editSystem('home', { name: '../Flat 2?' });
  await tap(/^Kitchen, /, 'Export CSV');
  const [uri, { mimeType }] = shareAsync.mock.lastCall;
  expect([uri.split('/').pop(), mimeType]).toEqual(['history--Flat-2--24h.csv', 'text/csv']);
  expect(Buffer.from(await new File(uri).bytes()).toString()).toBe('\ufeffTime,Name\r\n');
});

test('Activity names Away, the frost guard and the person', async () => {
  const entry = (source, by) => ({
    id: source,
    source,
    by,
    at: '2027-01-11T08:00:00.000+00:00',
    changes: [{ field: 'power', value: true }],
  });
  server.api.listActivity = async () => [
    entry('away'),
    entry('frost_guard'),
    entry('app', 'partner@example.com'),
  ];
  await openSystem();
  await tap('Activity');
  for (const name of [/^Away · /, /^Frost guard · /, /^partner@example\.com · /]) {
    expect(screen.getByText(name)).toBeOnTheScreen();
  }
});

test('Heat now does not turn the power on if the mode could not be changed', async () => {
  server.atWall({ power: false, mode: 'cool' });
  for (let minute = 0; minute < 17; minute++) {
    jest.setSystemTime(Date.now() + MINUTE);
    server.home.happen((equipment) => setAmbient(equipment, 3, 2));
  }
  await openApp(server);
  server.failure = (method) => method === 'sendCommand' && new ApiError('invalid', 'Not now');
  await tap(ALARMS, 'Heat now');
  expect(server.callsTo('sendCommand').map(({ args }) => args[1].kind)).toEqual(['mode']);
  expect(screen.getByText(/Not now/)).toBeOnTheScreen();
  expect(labelled('Heat now')).toBeOnTheScreen();
});

test('an acknowledgement whose reply is lost is not called a failure', async () => {
  server.fault({ code: 'W02' });
  await openApp(server);
  server.answerDelay = (method) =>
    method === 'acknowledge' && server.callsTo(method).length === 1 ? 20 * SECOND : 10;
  await tap(ALARMS, 'Acknowledge');
  await wait(11 * SECOND);
  expect(screen.getByText('Acknowledged')).toBeOnTheScreen();
  expect(screen.queryByText(/reach|gone through/)).toBeNull();
});
