import { act, fireEvent, screen } from '@testing-library/react-native';
import { Modal, Platform, Share } from 'react-native';
import { vault } from '../../services/vault';
import { labelled, openApp, tap, type, wait } from '../support/app';
import { DENIED, device, emit } from '../support/device';
import { SESSION } from '../support/phone';
import { createServer } from '../support/server';

const onAndroid = Platform.OS === 'android';
const HOME = /^Home, /;
const KITCHEN = /^Kitchen, /;

let server;
const unit = () => server.home.equipment();
const zoneSwitch = (name) => screen.getByRole('switch', { name });

beforeEach(() => {
  server = createServer();
});

async function open(...taps) {
  await openApp(server);
  await tap(...taps);
}

test('signing in keeps the token in the secure store', async () => {
  await openApp(server, { signedIn: false });
  type('Email', ' Owner@Example.com');
  type('Password', 'a long password');
  type('Server', '127.0.0.1:8080');
  await tap('Sign in');
  await wait();
  expect(await vault.read()).toEqual(SESSION);
  expect(labelled(HOME)).toBeOnTheScreen();
});

test('a zone is switched from its card, and a preset puts it back', async () => {
  await server.api.savePreset('home', 'Day');
  await open(HOME, 'Bedroom');
  expect(zoneSwitch('Bedroom')).toBeChecked();
  expect(unit().zones[2].on).toBe(true);
  await tap('Apply Day');
  expect(labelled('Apply Day, matches now')).toBeOnTheScreen();
  expect(unit().zones[2].on).toBe(false);
});

test.each([
  ['°C', '21.5', 21.5],
  ['°F', '71', 21.5],
])('the stepper steps in %s', async (choice, shown, targetC) => {
  await open('Settings', choice, 'Systems', HOME, KITCHEN, 'Raise target');
  expect(labelled('Target')).toHaveAccessibilityValue({
    text: new RegExp(`^${shown}\\s${choice}`),
  });
  expect(unit().zones[1].targetC).toBe(targetC);
});

test('a slider stays under the finger, and sends on release', async () => {
  await open(HOME, KITCHEN);
  const slide = (event, value) =>
    fireEvent(labelled('Outlet 1'), event, { nativeEvent: { value } });
  slide('rNCSliderSlidingStart', 60);
  slide('rNCSliderValueChange', 90);
  server.atWall({ zones: [{ index: 2, outlets: [{ index: 1, outputPct: 20 }] }] });
  await wait();
  expect([labelled('Outlet 1').props.value, server.callsTo('sendCommand')]).toEqual([90, []]);
  slide('rNCSliderSlidingComplete', 90);
  await wait();
  expect(unit().zones[1].outlets[0].outputPct).toBe(90);
});

test('the mode is chosen with the phone’s picker', async () => {
  await open(HOME);
  if (onAndroid) {
    fireEvent(labelled('Mode'), 'select', { nativeEvent: { position: 0 } });
    await wait();
  } else {
    await tap('Mode');
    fireEvent(labelled('Mode wheel'), 'valueChange', 'cool');
    await tap('Done');
  }
  expect(unit().mode).toBe('cool');
});

test('with power off the target is locked, and the zone switch still works', async () => {
  await open(HOME, 'Power', KITCHEN, 'Zone on');
  expect(labelled('Raise target')).toBeDisabled();
  expect(screen.getByText('Applies when power is on')).toBeOnTheScreen();
  expect(unit().zones[1].on).toBe(false);
});

test('a tapped notification opens its alarm, whose report goes to the share sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  await open();
  server.fault({ code: 'E03' });
  await wait();
  const [request] = device.shown;
  expect(request.trigger).toEqual(onAndroid ? { channelId: device.channels[0] } : null);
  act(() => emit('response', { notification: { request } }));
  await tap('Acknowledge', 'Share report', 'Share');
  expect(server.home.state().alarms[0].acknowledged).toBe(true);
  expect(share.mock.lastCall[0].message).toMatch(/^E03[^]*TEST00000001[^]*Kitchen: 20\.9 °C/);
});

test('a notification that starts the app opens its alarm', async () => {
  server.fault({ code: 'E03' });
  const data = { systemId: 'home', alarmId: server.home.state().alarms[0].id };
  device.lastResponse = { notification: { request: { content: { data } } } };
  await open();
  expect(labelled('Fault E03')).toBeOnTheScreen();
});

test('Settings says when notifications are blocked', async () => {
  device.answer = DENIED;
  await open('Settings');
  expect(screen.getByText(/Notifications are blocked/)).toBeOnTheScreen();
});

test('offline, a banner shows and the controls are disabled', async () => {
  await open(HOME);
  server.down = true;
  act(() => emit('network', { isConnected: false, type: 'none' }));
  await wait();
  expect(screen.getByText(/You are offline/)).toBeOnTheScreen();
  expect(zoneSwitch('Bedroom')).toBeDisabled();
});

test('the demo raises a fault with no call, and forgets it on exit', async () => {
  await openApp(server, { signedIn: false });
  await tap('Try demo', 'Simulate', /^Raise a unit fault/);
  expect(labelled(/^Home, Fault/)).toBeOnTheScreen();
  await tap('Exit', 'Try demo');
  expect(labelled(/^Home, Online/)).toBeOnTheScreen();
  expect(server.calls).toEqual([]);
});

test('a screen reader moves the target', async () => {
  await open(HOME, KITCHEN);
  fireEvent(labelled('Target'), 'accessibilityAction', {
    nativeEvent: { actionName: 'decrement' },
  });
  await wait();
  expect(unit().zones[1].targetC).toBe(20.5);
});

test('a menu and the dialog that it opens share one modal', async () => {
  await open(HOME, 'System menu');
  const modal = screen.UNSAFE_getByType(Modal);
  await tap('Rename');
  expect(screen.UNSAFE_getByType(Modal)).toBe(modal);
  type('Name', ' Villa ');
  await tap('Save');
  expect(server.home.state().name).toBe('Villa');
});
