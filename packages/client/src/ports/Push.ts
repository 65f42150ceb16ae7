import type { NewsLevel, NotificationSettings, PushAddress, PushWishes } from '@notebook/model';
import type { AlertPermission } from './Reminders';

export interface PushService {
  publicKey(): Promise<string>;
  /** Replaces what this session subscribed with before. */
  subscribe(subscription: PushAddress & PushWishes): Promise<void>;
  unsubscribe(): Promise<void>;
  settings(): Promise<NotificationSettings>;
  setLevel(groupId: string, level: NewsLevel): Promise<void>;
  setFriendRequests(isWanted: boolean): Promise<void>;
}

/** The device's end of a push service. */
export interface PushChannel {
  permission(): Promise<AlertPermission>;
  requestPermission(): Promise<AlertPermission>;
  /** Gives the same address again while it stands. */
  subscribe(serverKey: () => Promise<string>): Promise<PushAddress>;
  unsubscribe(): Promise<void>;
  timeZone(): string;
  /** Hears which screen a tapped notification leads to. Returns the way to stop. */
  onTap(listener: (path: string) => void): () => void;
}
