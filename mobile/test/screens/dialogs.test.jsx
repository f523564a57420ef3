import { act, fireEvent, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { ApiError } from '../../api/apiError';
import { labelled, openApp, tap, type, wait } from '../support/app';
import { createServer } from '../support/server';

let server;
const nameOnServer = () => server.home.state().name;

beforeEach(async () => {
  server = createServer();
  await openApp(server);
  await tap(/^Home, /, 'System menu', 'Rename');
  type('Name', 'Villa');
});

test('a request under way cannot be cancelled, or sent a second time', async () => {
  server.delay = () => 2000;
  fireEvent.press(labelled('Save'));
  await tap('Save');
  act(() => screen.UNSAFE_getByType(Modal).props.onRequestClose());
  expect(screen.queryByText('Cancel')).toBeNull();
  expect(labelled('Name')).toBeOnTheScreen();
  await wait(2000);
  expect([nameOnServer(), server.callsTo('editSystem').length]).toEqual(['Villa', 1]);
});

test('a change made elsewhere is told before it is overwritten', async () => {
  await server.api.editSystem('home', { name: 'Chalet' });
  await wait();
  await tap('Save');
  expect(screen.getByText(/just been named Chalet/)).toBeOnTheScreen();
  expect(nameOnServer()).toBe('Chalet');
  await tap('Save');
  expect(nameOnServer()).toBe('Villa');
});

test('a form’s error goes when a field is corrected', async () => {
  for (const code of ['invalid', 'forbidden']) {
    server.failure = () => new ApiError(code, 'Not that one');
    await tap('Save');
    expect(screen.getByText('Not that one')).toBeOnTheScreen();
    type('Name', `Villa ${code}`);
    await wait();
    expect(screen.queryByText('Not that one')).toBeNull();
  }
});
