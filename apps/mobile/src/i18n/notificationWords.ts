import type { Language } from '@notebook/model';
import { notifications as en } from './en/notifications';
import { notifications as es } from './es/notifications';
import { notifications as pt } from './pt/notifications';

export type NotificationWords = typeof en;

/** Not among the translator's, so that they load with the screens that use them. */
export const notificationWords: Record<Language, NotificationWords> = { en, pt, es };
