import type { AlertPermission, Reminders } from '@notebook/client';
import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';
import { reading as en } from '../../i18n/en/reading';
import { reading as es } from '../../i18n/es/reading';
import { reading as pt } from '../../i18n/pt/reading';

// Scheduling under the same identifier replaces the earlier notification on both systems.
const identifier = 'daily-reading';

// The reminder is worded as the account's language changes, before any screen follows it.
const alertTitles = { en: en.alert.title, pt: pt.alert.title, es: es.alert.title };

function permissionOf(status: Notifications.NotificationPermissionsStatus): AlertPermission {
  if (status.granted) return 'granted';
  return status.canAskAgain ? 'unasked' : 'denied';
}

export const reminders: Reminders | null = {
  permission: async () => permissionOf(await Notifications.getPermissionsAsync()),

  requestPermission: async () =>
    (await Notifications.requestPermissionsAsync()).granted ? 'granted' : 'denied',

  openSettings: () => Linking.openSettings(),

  async schedule({ time, language, readings }) {
    const title = alertTitles[language];
    const [hour, minute] = time.split(':').map(Number) as [number, number];
    // Without a handler, a notification that comes while the app is open is dropped.
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: false,
        shouldSetBadge: false,
      }),
    });
    await Notifications.setNotificationChannelAsync(identifier, {
      name: title,
      importance: Notifications.AndroidImportance.DEFAULT,
    });
    await Notifications.scheduleNotificationAsync({
      identifier,
      content: {
        title,
        body: readings.map(({ plan, passage }) => `${passage} · ${plan}`).join('\n'),
        sound: true,
      },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DAILY,
        channelId: identifier,
        hour,
        minute,
      },
    });
  },

  async cancel() {
    await Notifications.cancelScheduledNotificationAsync(identifier);
    await Notifications.dismissNotificationAsync(identifier);
  },

  onTap(listener) {
    function handle(response: Notifications.NotificationResponse | null) {
      if (response?.notification.request.identifier !== identifier) return;
      // Otherwise the same tap would be heard again after the next sign-in.
      Notifications.clearLastNotificationResponse();
      listener();
    }
    handle(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handle);
    return () => subscription.remove();
  },
};
