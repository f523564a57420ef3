import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import App from './App';
import { createAppStore } from './store/createAppStore';
import { followUpgrades } from './store/followUpgrades';
import { deviceServices } from './services/deviceServices';

const store = createAppStore(deviceServices);
followUpgrades(store);

registerRootComponent(() => createElement(App, { store }));
