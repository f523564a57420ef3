import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import firstRelease from '../fixtures/cache-1.json';
import { labelled, openApp, tap, wait } from '../support/app';
import { createServer } from '../support/server';

const HOME = /^Home, /;
const KITCHEN = /^Kitchen, /;

let server;
beforeEach(() => {
  server = createServer();
});

test('controls stay locked until the unit has confirmed the power', async () => {
  server.atWall({ power: false });
  await openApp(server);
  server.lag = 5000;
  await tap(HOME, 'Power', KITCHEN);
  expect(labelled('Raise target')).toBeDisabled();
  expect(labelled('Outlet 1')).toBeDisabled();
  await wait(5000);
  expect(labelled('Raise target')).toBeEnabled();
});

test('a system removed elsewhere gives way to the list, with a word why', async () => {
  await openApp(server);
  await tap(HOME, KITCHEN);
  server.removeHome();
  await wait();
  await wait();
  expect(screen.getByText('No systems yet')).toBeOnTheScreen();
  expect(screen.getByText('Home was removed')).toBeOnTheScreen();
});

test('a screen reader finds the picker, can adjust the dial and the chart, and hears failures', async () => {
  await openApp(server);
  await tap(HOME);
  expect(labelled('Mode')).not.toHaveStyle({ opacity: 0 });
  await tap(KITCHEN);
  await wait();
  for (const label of ['Target', 'Temperature history']) {
    const { role, accessibilityRole } = labelled(label).props;
    expect([role, accessibilityRole]).toEqual([undefined, 'adjustable']);
  }
  server.silent = true;
  await tap('Zone on');
  await wait(10_000);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Home, Kitchen: Unit did not respond',
  );
});

test('a cache of release 1.0.0 opens with its timer, override, alarm and preset', async () => {
  for (const [key, value] of Object.entries(firstRelease)) {
    await AsyncStorage.setItem(key, JSON.stringify(value));
  }
  // The phone that wrote it had a slow clock.
  jest.setSystemTime(Date.now() - firstRelease['hvac.snapshot.1'].clockOffset);
  server.down = server.silent = true;
  await openApp(server);
  for (const label of [/^Bedroom, .*Was on.*50 min left/, /^Nursery, .*W01/, 'Apply Day']) {
    expect(labelled(label)).toBeOnTheScreen();
  }
  await tap(KITCHEN);
  expect(screen.getByText('Override until 10:00')).toBeOnTheScreen();
  await tap('Alarms, 1 active alarm');
  expect(labelled('Warning W01')).toBeOnTheScreen();
});
