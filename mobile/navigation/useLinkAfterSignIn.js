import { useRef } from 'react';
import { useStore } from 'react-redux';
import { stateAt } from './linking';

/**
 * Returns a listener for changes of screen. Once the user has signed in, it follows the link that
 * Welcome held as `next`.
 */
export function useLinkAfterSignIn(navigation) {
  const store = useStore();
  const next = useRef();
  return function followLink() {
    const { mode } = store.getState().session;
    if (mode === 'signedOut') {
      const route = navigation.getCurrentRoute();
      if (route.name === 'Welcome') next.current = route.params?.next;
      return;
    }
    const state = mode === 'signedIn' && typeof next.current === 'string' && stateAt(next.current);
    next.current = undefined;
    if (state) navigation.resetRoot(state);
  };
}
