import type { Reminders } from '@notebook/client';
import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';
import { reading as en } from '../../i18n/en/reading';
import { reading as es } from '../../i18n/es/reading';
import { reading as pt } from '../../i18n/pt/reading';
import { onTapOf, permission, prepareToShow, requestPermission } from '../push/phoneNotifications';
import { mostTriggers, reminderTriggers } from './reminderTriggers';

// Scheduling under the same identifier replaces the earlier notification on both systems.
const identifier = 'daily-reading';
const identifiers = Array.from({ length: mostTriggers }, (_, at) =>
  at === 0 ? identifier : `${identifier}-${at}`,
);

// The reminder is worded as the account's language changes, before any screen follows it.
const alertTitles = { en: en.alert.title, pt: pt.alert.title, es: es.alert.title };

export const reminders: Reminders | null = {
  permission,
  requestPermission,
  openSettings: () => Linking.openSettings(),

  async schedule(reminder) {
    const { language, readings } = reminder;
    const title = alertTitles[language];
    await prepareToShow(identifier, title);
    const body = readings.map(({ plan, passage }) => `${passage} · ${plan}`).join('\n');
    const triggers = reminderTriggers(reminder);
    for (const unused of identifiers.slice(triggers.length))
      await Notifications.cancelScheduledNotificationAsync(unused);
    for (const [at, trigger] of triggers.entries()) {
      await Notifications.scheduleNotificationAsync({
        identifier: identifiers[at],
        content: { title, body, sound: true },
        trigger: { ...trigger, channelId: identifier },
      });
    }
  },

  async cancel() {
    for (const each of identifiers) {
      await Notifications.cancelScheduledNotificationAsync(each);
      await Notifications.dismissNotificationAsync(each);
    }
  },

  onTap: (listener) =>
    onTapOf(
      (request) => identifiers.includes(request.identifier),
      () => listener(),
    ),
};
