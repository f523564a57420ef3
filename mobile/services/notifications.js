import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

const CHANNEL = 'alarms';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

async function openChannel() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: 'Alarms',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

// Android 13 reports "denied" before it has ever asked, so only a final no counts as one.
// It also reports `granted` beside a denied `status` once the app's notifications are switched off.
const permissionOf = ({ status, granted, canAskAgain }) => {
  if (granted) return status === 'denied' ? 'denied' : 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
};

/** The phone's own notifications. A permission is 'granted', 'denied' or 'undetermined'. */
export const notifications = {
  permission: async () => permissionOf(await Notifications.getPermissionsAsync()),

  async request() {
    // Android shows its question only once the app has a channel.
    await openChannel();
    return permissionOf(await Notifications.requestPermissionsAsync());
  },

  async show({ title, body, data }) {
    await openChannel();
    await Notifications.scheduleNotificationAsync({
      content: { title, body, data, sound: true },
      trigger: Platform.OS === 'android' ? { channelId: CHANNEL } : null,
    });
  },

  /** Calls back with a tapped notification's data, also for the one that started the app. */
  onOpen(listener) {
    const open = (response) => {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      listener(response.notification.request.content.data);
    };
    open(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(open);
    return () => subscription.remove();
  },

  openSettings: () => Linking.openSettings(),
};
