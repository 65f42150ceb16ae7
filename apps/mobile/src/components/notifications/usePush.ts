import type { Client } from '@notebook/client';
import { NewsSettings, PushStore } from '@notebook/client/push';
import { useEffect, useState } from 'react';
import { notificationWords, type NotificationWords } from '@/i18n/notificationWords';
import { pushChannel } from '@/platform/push/pushChannel';
import { useClient } from '../client';
import { useLanguage } from '../useLanguage';

const stores = new WeakMap<Client, PushStore>();

export function pushOf(client: Client): PushStore {
  if (!stores.has(client)) stores.set(client, new PushStore(client, pushChannel));
  return stores.get(client)!;
}

export function usePush(): { push: PushStore; words: NotificationWords } {
  return { push: pushOf(useClient()), words: notificationWords[useLanguage()] };
}

/** For someone who is signed in. Read anew each time, since another device may have changed them. */
export function useNewsSettings(): NewsSettings {
  const { push } = usePush();
  const [settings] = useState(() => new NewsSettings(push.service!));
  useEffect(() => void settings.load(), [settings]);
  return settings;
}
