import { Platform } from 'react-native';
import { selectSystemIds } from '../store/selectors';
import { stateAt } from './linking';

const openedByLink = () => Platform.OS === 'web' && /^\/app\/./.test(window.location.pathname);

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
  return () =>
    ids.length === 1 && !openedByLink() ? stateAt(`/app/systems/${ids[0]}`) : undefined;
}
