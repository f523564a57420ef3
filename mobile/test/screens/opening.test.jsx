import { render, screen } from '@testing-library/react-native';
import { App } from '../../App';
import { watchOpeningState } from '../../navigation/openingState';
import { cache } from '../../services/cache';
import { vault } from '../../services/vault';
import { tap, wait } from '../support/app';
import { SESSION, storeFor } from '../support/phone';
import { createServer } from '../support/server';

test('the app opens on the only system, with the list one step back', async () => {
  const server = createServer();
  await vault.write(SESSION);
  await cache.snapshot.write({ clockOffset: 0, systems: await server.api.listSystems() });
  const store = storeFor(server);
  render(<App store={store} getOpeningState={watchOpeningState(store)} />);
  await wait();
  await wait();
  expect(screen.getByText('All off')).toBeOnTheScreen();
  await tap('Back');
  expect(screen.getByText('Add system')).toBeOnTheScreen();
});
