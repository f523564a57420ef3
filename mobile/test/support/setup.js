import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState, Dimensions } from 'react-native';
import { resetDevice, subscribe } from './device';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => require('./device').netInfo);
jest.mock('expo-background-task', () => require('./device').backgroundTask);
jest.mock('expo-notifications', () => require('./device').notifications);
jest.mock('expo-secure-store', () => require('./device').secureStore);
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-screens', () => ({
  ...jest.requireActual('react-native-screens'),
  enableScreens: () => undefined,
}));

// The time picker's own JavaScript runs, and asks for all four of Android's dialogs.
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker',
  () => require('./device').timeDialog,
);
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker',
  () => require('./device').timeDialog,
);
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker',
  () => ({}),
);
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker',
  () => ({}),
);

beforeEach(async () => {
  jest.useFakeTimers({ now: Date.parse('2027-01-11T09:00:00Z') });
  jest.clearAllTimers();
  resetDevice();
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });
  AppState.addEventListener = (_event, listener) => subscribe('appState', listener);
  await AsyncStorage.clear();
});
