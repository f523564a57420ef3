import { Linking, Platform } from 'react-native';

/** The ntfy app on this device. Only the one for Android subscribes by a link. */
export const ntfyApp = {
  takesLinks: Platform.OS === 'android',

  /** Resolves to false if the app is not installed. */
  open: (link) =>
    Linking.openURL(link).then(
      () => true,
      () => false,
    ),
};
