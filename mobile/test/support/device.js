// The phone's native modules, with the state that a test reads and sets.

export const device = {};

export const resetDevice = () =>
  Object.assign(device, {
    keychain: new Map(),
    permission: { status: 'undetermined', granted: false, canAskAgain: true },
    answer: { status: 'granted', granted: true, canAskAgain: true },
    network: { isConnected: true, type: 'wifi' },
    shown: [],
    channels: [],
    tasks: new Set(),
    lastResponse: null,
    listeners: { network: new Set(), appState: new Set(), response: new Set() },
  });

export const DENIED = { status: 'denied', granted: false, canAskAgain: false };

export const emit = (kind, event) => device.listeners[kind].forEach((listener) => listener(event));

export function subscribe(kind, listener) {
  const listeners = device.listeners[kind].add(listener);
  return { remove: () => listeners.delete(listener) };
}

export const secureStore = {
  getItemAsync: async (key) => device.keychain.get(key) ?? null,
  setItemAsync: async (key, value) => device.keychain.set(key, value),
  deleteItemAsync: async (key) => device.keychain.delete(key),
};

export const netInfo = {
  configure: () => undefined,
  refresh: async () => emit('network', device.network),
  addEventListener(listener) {
    listener(device.network);
    return subscribe('network', listener).remove;
  },
};

export const notifications = {
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: () => undefined,
  setNotificationChannelAsync: async (id) => device.channels.push(id),
  getPermissionsAsync: async () => device.permission,
  requestPermissionsAsync: async () => (device.permission = device.answer),
  scheduleNotificationAsync: async (request) => device.shown.push(request),
  getLastNotificationResponse: () => device.lastResponse,
  clearLastNotificationResponse: () => (device.lastResponse = null),
  addNotificationResponseReceivedListener: (listener) => subscribe('response', listener),
};

export const backgroundTask = {
  BackgroundTaskStatus: { Restricted: 1, Available: 2 },
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  getStatusAsync: async () => 2,
  registerTaskAsync: async (name) => device.tasks.add(name),
  unregisterTaskAsync: async (name) => device.tasks.delete(name),
};

export const timeDialog = {
  open: async () => ({ action: 'timeSetAction', timestamp: device.pickedTime.getTime() }),
};
