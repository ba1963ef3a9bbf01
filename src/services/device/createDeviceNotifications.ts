import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  clearLastNotificationResponse,
  getLastNotificationResponse,
  getPermissionsAsync,
  type NotificationResponse,
  requestPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { Platform } from 'react-native';
import type { Notifications } from '../platform/Notifications';

const CHANNEL_ID = 'alerts';

async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Callsign alerts',
    importance: AndroidImportance.HIGH,
  });
}

export function createDeviceNotifications(): Notifications {
  // The handler applies in the foreground, where the app shows its own banner. Android ignores
  // shouldShowBanner for a listed notification with sound, and puts its banner over the app's.
  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: false,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async requestPermission() {
      // Android prompts only once a channel exists.
      await createChannel();
      return (await requestPermissionsAsync()).granted;
    },

    hasPermission: async () => (await getPermissionsAsync()).granted,

    showNotification({ id, title, body }) {
      const request = {
        identifier: id,
        content: { title, body, sound: true },
        trigger: Platform.OS === 'android' ? { channelId: CHANNEL_ID } : null,
      };
      // iOS rejects the request when the permission is refused.
      createChannel()
        .then(() => scheduleNotificationAsync(request))
        .catch(() => undefined);
    },

    onOpen(listener) {
      const handleResponse = (response: NotificationResponse | null): void => {
        if (!response) return;
        clearLastNotificationResponse();
        listener(response.notification.request.identifier);
      };
      const subscription = addNotificationResponseReceivedListener(handleResponse);
      handleResponse(getLastNotificationResponse());
      return () => subscription.remove();
    },
  };
}
