import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import App from './App';
import { createAppStore } from './store/createAppStore';
import { deviceServices } from './services/deviceServices';

const store = createAppStore(deviceServices);

registerRootComponent(() => createElement(App, { store }));
