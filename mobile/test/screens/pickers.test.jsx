import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions, Platform } from 'react-native';
import { labelled, openApp, tap, wait } from '../support/app';
import { device, timeDialog } from '../support/device';
import { createServer } from '../support/server';

beforeEach(async () => {
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });
  await openApp(createServer());
  await tap(/^Home, /);
});

/** Picks `isoTime` in the phone's own picker. Resolves to what that was given to show. */
async function pick(label, isoTime) {
  if (Platform.OS === 'android') {
    const open = jest.spyOn(timeDialog, 'open');
    device.pickedTime = new Date(isoTime);
    await tap(new RegExp(`^${label}, `));
    const [{ value, timeZoneName }] = open.mock.lastCall;
    return `${new Date(value).toISOString()} ${timeZoneName}`;
  }
  const { date, timeZoneName } = labelled(label).props;
  fireEvent(labelled(label), 'change', { nativeEvent: { timestamp: Date.parse(isoTime) } });
  await wait();
  return `${new Date(date).toISOString()} ${timeZoneName}`;
}

test('a slot takes its end from the phone’s picker, whatever the phone’s time zone', async () => {
  await tap(/^Kitchen, /, 'Schedule', 'Add slot');
  expect(await pick('End', '2027-01-11T00:00Z')).toMatch(/T09:00:00.000Z GMT$/);
  await tap('Save');
  expect(screen.getByText('07:00–24:00')).toBeOnTheScreen();
});

test('Away takes a distant return date from the phone’s picker', async () => {
  await tap('Away', 'Friday 15 January');
  expect(await pick('Return date', '2027-03-28T00:00Z')).toBe('2027-01-15T00:00:00.000Z GMT');
  await tap('Set Away');
  expect(screen.getByText(/^Away until 28 Mar 12:00/)).toBeOnTheScreen();
});
