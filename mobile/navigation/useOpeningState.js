import { useState } from 'react';
import { Platform } from 'react-native';
import { useStore } from 'react-redux';
import { selectSystemIds } from '../store/selectors';
import { stateAt } from './linking';

const openedByLink = () => Platform.OS === 'web' && /^\/app\/./.test(window.location.pathname);

/** With only one system, the app opens on it, and the list is one step back. */
export function useOpeningState() {
  const store = useStore();
  const [state] = useState(() => {
    const ids = selectSystemIds(store.getState());
    return ids.length === 1 && !openedByLink() ? stateAt(`/app/systems/${ids[0]}`) : undefined;
  });
  return state;
}
