import Constants from 'expo-constants';
import { Platform } from 'react-native';

const DEVELOPMENT_PORT = process.env.EXPO_PUBLIC_API_PORT ?? 8080;

/** What Welcome's Server field holds until the owner types another address. */
export function defaultServerUrl() {
  if (process.env.EXPO_PUBLIC_API_URL) return process.env.EXPO_PUBLIC_API_URL;
  const page = Platform.OS === 'web' ? window.location : null;
  if (!__DEV__) return page?.origin ?? '';
  // In development the server runs on the computer that serves the code.
  const host = page?.hostname ?? Constants.expoConfig?.hostUri?.replace(/:\d+.*$/, '');
  return host ? `http://${host}:${DEVELOPMENT_PORT}` : '';
}
