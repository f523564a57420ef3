import { registerRootComponent } from 'expo';
import { loadAsync } from 'expo-font';
import { createElement } from 'react';
import App, { FONTS } from './App';
import { createAppStore } from './store/createAppStore';
import { followUpgrades } from './store/followUpgrades';
import { restoreSession } from './store/sessionActions';
import { deviceServices } from './services/deviceServices';

const store = createAppStore(deviceServices);
followUpgrades(store);

// Asked for before anything is drawn, so that the answers travel meanwhile. App waits for both.
store.dispatch(restoreSession());
loadAsync(FONTS).catch(() => undefined);

registerRootComponent(() => createElement(App, { store }));
