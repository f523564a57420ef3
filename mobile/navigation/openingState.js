import { Platform } from 'react-native';
import { selectSystemIds } from '../store/selectors';
import { stateAt } from './linking';

function stateOnSystem(id) {
  const path = `/app/systems/${id}`;
  if (Platform.OS === 'web') {
    const openedByLink = /^\/app\/./.test(window.location.pathname);
    if (openedByLink) return undefined;
    // For the browser's own Back.
    window.history.replaceState(null, '', '/app/systems');
    window.history.pushState(null, '', path);
  }
  return stateAt(path);
}

/**
 * Returns the function that gives the navigation's first state: the only system, if there is just
 * one, with the list one step back. It goes by the systems that were stored, whether or not the
 * server has answered by then.
 */
export function watchOpeningState(store) {
  let ids = [];
  const stop = store.subscribe(() => {
    ids = selectSystemIds(store.getState());
    if (store.getState().session.mode !== 'starting') stop();
  });
  return () => (ids.length === 1 ? stateOnSystem(ids[0]) : undefined);
}
