import type { PushChannel } from '@notebook/client';
import * as Notifications from 'expo-notifications';
import { notificationWords } from '../../i18n/notificationWords';
import { deviceLanguage } from '../language/deviceLocale';
import { hasPush } from './hasPush';
import { onTapOf, permission, prepareToShow, requestPermission } from './phoneNotifications';
import { timeZone } from './timeZone';

const expoChannel: PushChannel = {
  permission,
  requestPermission,
  timeZone,

  async subscribe() {
    await prepareToShow('news', notificationWords[deviceLanguage()].heading);
    const projectId = process.env.EXPO_PUBLIC_PUSH_PROJECT_ID;
    return { token: (await Notifications.getExpoPushTokenAsync({ projectId })).data };
  },

  async unsubscribe() {
    // Otherwise the library would register the device again at the next launch.
    await Notifications.setAutoServerRegistrationEnabledAsync(false);
    await Notifications.dismissAllNotificationsAsync();
    await Notifications.unregisterForNotificationsAsync();
  },

  onTap: (listener) =>
    onTapOf(
      ({ content }) => typeof content.data?.path === 'string',
      ({ content }) => listener(content.data!.path as string),
    ),
};

/** Null where this device cannot receive notifications from the server. */
export const pushChannel: PushChannel | null = hasPush ? expoChannel : null;
