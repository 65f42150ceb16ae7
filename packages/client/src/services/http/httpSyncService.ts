import type { ChangesPage, KnownReply, PushReply } from '@notebook/model';
import type { SyncService } from '../../ports';
import { ours, path, type HttpApi } from './HttpApi';
import { LiveSocket } from './LiveSocket';

export function httpSyncService(api: HttpApi): SyncService {
  let socket: LiveSocket | undefined;
  let watching: string[] = [];
  return {
    async push(body, timeoutMs) {
      const saving = socket?.push(body);
      const saved = saving && (await saving);
      if (saved) return saved;
      const reply = await api.request<PushReply>('POST', '/changes', { body, timeoutMs });
      const answersAll = body.ops.every(({ opId }, at) => reply?.results?.[at]?.opId === opId);
      return ours(reply, answersAll);
    },
    async pull({ ...query }, timeoutMs) {
      const page = await api.request<ChangesPage>('GET', '/changes', { query, timeoutMs });
      return ours(page, Array.isArray(page?.changes) && typeof page.cursor === 'string');
    },
    async known(body, timeoutMs) {
      const reply = await api.request<KnownReply>('POST', '/changes/known', { body, timeoutMs });
      return ours(reply, Array.isArray(reply?.revs));
    },
    versions: (noteId, { limit, timeoutMs } = {}) =>
      api.list(path('notes', noteId, 'versions'), { query: { limit }, timeoutMs }),
    share: (noteId, groupId, head) =>
      api.command('PUT', path('groups', groupId, 'notes', noteId), { query: { head } }),
    unshare: (noteId, groupId) => api.command('DELETE', path('groups', groupId, 'notes', noteId)),
    withdraw: (noteId) => api.command('PUT', path('notes', noteId, 'withdrawal')),
    undoWithdrawal: (noteId, head) =>
      api.command('DELETE', path('notes', noteId, 'withdrawal'), { query: { head } }),
    eraseReplies: (noteIds) => api.command('POST', '/shares/erase', { body: { noteIds } }),
    listen(listener) {
      const opened = (socket = new LiveSocket(api, listener, watching));
      return () => opened.close();
    },
    watchGroups(groupIds) {
      if (String(groupIds) !== String(watching)) socket?.watch(groupIds);
      watching = groupIds;
    },
  };
}
