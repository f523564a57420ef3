import { useRef } from 'react';
import { useStore } from 'react-redux';
import { stateAt, welcomeWith } from './linking';

// Where a QR code, an invitation and an alert lead.
const LINKED_SCREENS = ['AddSystem', 'Join', 'Alarms'];

/**
 * Returns a listener for changes of screen. Once the user has signed in, it follows the link that
 * Welcome held as `next`.
 */
export function useLinkAfterSignIn(navigation) {
  const store = useStore();
  const next = useRef();
  const openLink = useRef();

  function whileSignedOut(route) {
    if (route.name !== 'Welcome') return;
    next.current = route.params?.next;
    // The link was opened with a session that turned out to have ended.
    if (openLink.current) navigation.resetRoot(welcomeWith(openLink.current));
    openLink.current = undefined;
  }

  function whileSignedIn(route) {
    openLink.current = LINKED_SCREENS.includes(route.name) ? route.path : undefined;
    const state = typeof next.current === 'string' && stateAt(next.current);
    next.current = undefined;
    if (state) navigation.resetRoot(state);
  }

  return function followLink() {
    const { mode } = store.getState().session;
    if (mode === 'signedOut') whileSignedOut(navigation.getCurrentRoute());
    if (mode === 'signedIn') whileSignedIn(navigation.getCurrentRoute());
  };
}
