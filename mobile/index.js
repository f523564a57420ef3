import { registerRootComponent } from 'expo';
import { loadAsync } from 'expo-font';
import { createElement } from 'react';
import { Platform } from 'react-native';
import App, { FONTS } from './App';
import { watchOpeningState } from './navigation/openingState';
import { deviceServices } from './services/deviceServices';
import { createAppStore } from './store/createAppStore';
import { followUpgrades } from './store/followUpgrades';
import { restoreSession } from './store/sessionActions';

const store = createAppStore(deviceServices);
const getOpeningState = watchOpeningState(store);

// A phone also runs this file for its background check, which must open no session.
if (Platform.OS === 'web') {
  // App would ask for these once it is drawn. Asked for now, they travel meanwhile.
  store.dispatch(restoreSession());
  loadAsync(FONTS).catch(() => undefined);
  followUpgrades(store);
}

registerRootComponent(() => createElement(App, { store, getOpeningState }));
