import { deviceServices } from '../../services/deviceServices';
import { vault } from '../../services/vault';
import { changeZone } from '../../store/controlActions';
import { createAppStore } from '../../store/createAppStore';
import { selectReach, selectSystem } from '../../store/selectors';
import { restoreSession } from '../../store/sessionActions';

export const SESSION = { serverUrl: 'http://127.0.0.1:8080', token: 'token' };

export const pass = (ms) => jest.advanceTimersByTimeAsync(ms);

export const storeFor = ({ createHttpClient }) =>
  createAppStore({ ...deviceServices, createHttpClient });

/** The real store, started as on a phone that is signed in to `server`. */
export async function openPhone(server) {
  await vault.write(SESSION);
  const { dispatch, getState, subscribe } = storeFor(server);
  await dispatch(restoreSession());
  await pass(1500);
  const system = () => selectSystem(getState(), 'home');
  const zone = (index) => system().zones[index - 1];

  /** A list that gains each new value of `read()`. */
  function watch(read) {
    const seen = [read()];
    subscribe(() => read() === seen.at(-1) || seen.push(read()));
    return seen;
  }

  return {
    dispatch,
    getState,
    system,
    zone,
    watch,
    reach: () => selectReach(getState()),
    message: () => getState().messages.foot?.text,
    change: (index, change, options) => dispatch(changeZone(zone(index).id, change, options)),
    isWaiting: () => JSON.stringify(system()).includes('"pending"'),
    quit: () => dispatch((_dispatch, _getState, { connection }) => connection.close()),
  };
}
