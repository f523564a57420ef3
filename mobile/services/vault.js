import * as SecureStore from 'expo-secure-store';

// The background check must be able to read the token while an iPhone is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const secureEntry = (key) => ({
  read: async () => JSON.parse(await SecureStore.getItemAsync(key, OPTIONS)),
  write: (value) => SecureStore.setItemAsync(key, JSON.stringify(value), OPTIONS),
  clear: () => SecureStore.deleteItemAsync(key, OPTIONS),
});

/** Keeps `{serverUrl, token}` together, so a token is only ever sent to the server that gave it. */
export const vault = secureEntry('hvac.session.1');

/** Sessions that were ended on this phone, whose servers have not heard of it yet. */
export const signOuts = secureEntry('hvac.signOuts.1');
