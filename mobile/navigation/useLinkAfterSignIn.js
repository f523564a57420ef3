import { useRef, useState } from 'react';
import { Platform } from 'react-native';
import { useSelector, useStore } from 'react-redux';
import { stateAt } from './linking';

/** The address at which the page was opened, if it needs a session. */
function openedLink() {
  if (Platform.OS !== 'web') return undefined;
  const path = window.location.pathname + window.location.search;
  return stateAt(path)?.routes[0].name === 'Main' ? path : undefined;
}

/**
 * Keeps the link that opened the app, as from a QR code or an alert, until a session proves good.
 * Returns that `link`, for Welcome to hold as `next`, and a listener for changes of screen that
 * follows it once the user has signed in.
 */
export function useLinkAfterSignIn(navigation) {
  const store = useStore();
  const [link, setLink] = useState(openedLink);
  const isServed = useSelector((state) => Boolean(link) && state.link.server === 'up');
  if (isServed) setLink(undefined);
  const next = useRef();

  function followLink() {
    const { mode } = store.getState().session;
    const route = navigation.getCurrentRoute();
    if (route.name === 'Welcome') next.current = route.params?.next;
    else if (mode === 'signedIn') {
      const state = typeof next.current === 'string' && stateAt(next.current);
      next.current = undefined;
      if (state) navigation.resetRoot(state);
    }
  }

  return { link, followLink };
}
