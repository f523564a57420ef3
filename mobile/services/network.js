import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

// Left on, NetInfo tests the internet with requests of its own to a third party.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network = {
  /** Calls back with `{online, kind}` now and at each change. Returns the way to stop. */
  watch: (listener) =>
    NetInfo.addEventListener(({ isConnected, type }) =>
      listener({ online: isConnected !== false, kind: type }),
    ),

  /** Calls back with whether the app is in front, each time that changes. */
  watchForeground(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      // An iPhone tells an app in the background of no change of network.
      if (state === 'active') NetInfo.refresh();
      listener(state === 'active');
    });
    return () => subscription?.remove();
  },
};
