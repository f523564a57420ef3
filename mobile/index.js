import { registerRootComponent } from 'expo';
import { loadAsync } from 'expo-font';
import { createElement } from 'react';
import { Platform } from 'react-native';
import { App } from './App';
import { FONT_FILES } from './fontFiles';
import { watchOpeningState } from './navigation/openingState';
import { deviceServices } from './services/deviceServices';
import { createAppStore } from './store/createAppStore';
import { followUpgrades } from './store/followUpgrades';
import { restoreSession } from './store/sessionActions';

function createApp() {
  const store = createAppStore(deviceServices);
  const props = { store, getOpeningState: watchOpeningState(store) };
  return { store, show: () => registerRootComponent(() => createElement(App, props)) };
}

/** The server is asked first, so that its answer travels while the screens' libraries load. */
function startOnWeb() {
  const { store, show } = createApp();
  store.dispatch(restoreSession());
  followUpgrades(store);
  setTimeout(() => {
    loadAsync(FONT_FILES).catch(() => undefined);
    show();
  });
}

// Not at once: a library that takes a stack trace from here has Chrome parse the whole bundle again.
if (Platform.OS === 'web') queueMicrotask(startOnWeb);
// A phone also runs this file for its background check, which must open no session.
else createApp().show();
