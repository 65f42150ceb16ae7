import type { AlertPermission, PushChannel } from '@notebook/client';
import type { BrowserAddress } from '@notebook/model';
import { timeZone } from './timeZone';

function permissionOf(answer: NotificationPermission): AlertPermission {
  return answer === 'default' ? 'unasked' : answer;
}

function isMadeWith(key: string, { options }: PushSubscription): boolean {
  const bytes = String.fromCharCode(...new Uint8Array(options.applicationServerKey!));
  return bytes === atob(key.replaceAll('-', '+').replaceAll('_', '/'));
}

const webPush: PushChannel = {
  permission: async () => permissionOf(Notification.permission),
  requestPermission: async () => permissionOf(await Notification.requestPermission()),
  timeZone,

  async subscribe(serverKey) {
    const applicationServerKey = await serverKey();
    const { pushManager } = await navigator.serviceWorker.ready;
    // A server that was set up anew has another key, and a browser holds one subscription a site.
    const earlier = await pushManager.getSubscription();
    if (earlier && isMadeWith(applicationServerKey, earlier))
      return earlier.toJSON() as BrowserAddress;
    await earlier?.unsubscribe();
    const subscription = await pushManager.subscribe({
      userVisibleOnly: true,
      applicationServerKey,
    });
    return subscription.toJSON() as BrowserAddress;
  },

  async unsubscribe() {
    const worker = await navigator.serviceWorker.getRegistration();
    if (!worker) return;
    for (const shown of await worker.getNotifications()) shown.close();
    await (await worker.pushManager.getSubscription())?.unsubscribe();
  },

  onTap(listener) {
    const hear = ({ data }: MessageEvent) => data?.type === 'OPEN' && listener(data.path);
    navigator.serviceWorker.addEventListener('message', hear);
    return () => navigator.serviceWorker.removeEventListener('message', hear);
  },
};

// Plain HTTP has no service worker, and an iPhone has the others only on the Home Screen.
const isSupported =
  'serviceWorker' in navigator && 'PushManager' in window && 'Notification' in window;

export const pushChannel: PushChannel | null = isSupported ? webPush : null;
