import type { AlertPermission } from '@notebook/client';
import * as Notifications from 'expo-notifications';

// What the daily alert and the server's notifications have in common on a phone.

export async function permission(): Promise<AlertPermission> {
  const status = await Notifications.getPermissionsAsync();
  if (status.granted) return 'granted';
  return status.canAskAgain ? 'unasked' : 'denied';
}

export async function requestPermission(): Promise<AlertPermission> {
  return (await Notifications.requestPermissionsAsync()).granted ? 'granted' : 'denied';
}

/** `name` is what Android's settings call this kind of notification. */
export async function prepareToShow(channelId: string, name: string): Promise<void> {
  // Without a handler, a notification that comes while the app is open is dropped.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });
  await Notifications.setNotificationChannelAsync(channelId, {
    name,
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

/** Also hears of the tap that launched the app. Returns the way to stop listening. */
export function onTapOf(
  isMine: (request: Notifications.NotificationRequest) => boolean,
  listener: (request: Notifications.NotificationRequest) => void,
): () => void {
  function handle(response: Notifications.NotificationResponse | null) {
    if (!response || !isMine(response.notification.request)) return;
    // Otherwise the same tap would be heard again after the next sign-in.
    Notifications.clearLastNotificationResponse();
    listener(response.notification.request);
  }
  handle(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(handle);
  return () => subscription.remove();
}
