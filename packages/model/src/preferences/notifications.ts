import type { Language } from '../text';

/** What a member hears of in one group. */
export const newsLevels = ['all', 'replies', 'none'] as const;
export type NewsLevel = (typeof newsLevels)[number];

/** They hold for every device of the account on which notifications are on. */
export interface NotificationSettings {
  /** A group that is not listed is at `all`. */
  groups: { id: string; level: NewsLevel }[];
  friendRequests: boolean;
}

/** A browser's `PushSubscription`, as its `toJSON` gives it. */
export interface BrowserAddress {
  endpoint: string;
  expirationTime?: number | null;
  keys: { p256dh: string; auth: string };
}

/** A phone's, at Expo's push service. */
export interface PhoneAddress {
  token: string;
}

export type PushAddress = BrowserAddress | PhoneAddress;

export interface PushWishes {
  /** Whether the device is told about groups and friend requests. */
  news: boolean;
  language: Language;
  /** Asks for the daily reading alert, by this zone's clock. */
  timeZone?: string;
}
