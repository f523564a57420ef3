import AsyncStorage from '@react-native-async-storage/async-storage';

// The number in a key is the version of its format.
export function cacheEntry(key) {
  return {
    // A cache that cannot be read is an empty one: the server still has everything.
    read: () =>
      AsyncStorage.getItem(key)
        .then(JSON.parse)
        .catch(() => null),
    write: (value) => AsyncStorage.setItem(key, JSON.stringify(value)),
    clear: () => AsyncStorage.removeItem(key),
  };
}

export const cache = {
  preferences: cacheEntry('hvac.preferences.1'),
  demo: cacheEntry('hvac.demo.1'),
  snapshot: cacheEntry('hvac.snapshot.1'),
  schedules: cacheEntry('hvac.schedules.1'),
  announced: cacheEntry('hvac.announced.1'),
};
