import type { NotificationSettings } from '@notebook/model';
import type { PushService } from '../../ports';
import { ours, path, type HttpApi } from './HttpApi';

export function httpPushService(api: HttpApi): PushService {
  return {
    async publicKey() {
      const reply = await api.request<{ publicKey: string }>('GET', '/push-key');
      return ours(reply?.publicKey, typeof reply?.publicKey === 'string');
    },
    subscribe: (body) =>
      api.command('PUT', `/push-subscriptions${'token' in body ? '/expo' : ''}`, { body }),
    unsubscribe: () => api.command('DELETE', '/push-subscriptions'),
    async settings() {
      const reply = await api.request<NotificationSettings>('GET', '/notification-settings');
      return ours(reply, Array.isArray(reply?.groups));
    },
    setLevel: (groupId, level) =>
      api.command('PUT', path('groups', groupId, 'notifications'), { body: { level } }),
    setFriendRequests: (friendRequests) =>
      api.command('PATCH', '/notification-settings', { body: { friendRequests } }),
  };
}
