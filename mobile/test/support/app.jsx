import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../../App';
import { watchOpeningState } from '../../navigation/openingState';
import { vault } from '../../services/vault';
import { SESSION, pass, storeFor } from './phone';

export const wait = (ms = 800) => act(() => pass(ms));

/** The whole app on a phone, signed in to `server` unless told otherwise. */
export async function openApp(server, { signedIn = true } = {}) {
  if (signedIn) await vault.write(SESSION);
  const store = storeFor(server);
  render(<App store={store} getOpeningState={watchOpeningState(store)} />);
  await wait();
  await wait();
}

export const labelled = (label) => screen.getAllByLabelText(label).at(-1);

/** Taps each in turn, found by its label or else its words. */
export async function tap(...names) {
  for (const name of names) {
    fireEvent.press(screen.queryAllByLabelText(name).at(-1) ?? screen.getByText(name));
    await wait();
  }
}

export const type = (label, text) => fireEvent.changeText(labelled(label), text);
