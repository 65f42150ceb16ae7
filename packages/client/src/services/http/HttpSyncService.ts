import {
  allPages,
  parseJson,
  type ChangesPage,
  type KnownReply,
  type KnownRequest,
  type LiveMessage,
  type NoteVersion,
  type Page,
  type PushReply,
  type PushRequest,
} from '@notebook/model';
import type { LiveListener, PullRequest, SyncService, VersionsRequest } from '../../ports';
import { ours, type HttpApi } from './HttpApi';

export class HttpSyncService implements SyncService {
  constructor(private readonly api: HttpApi) {}

  async push(body: PushRequest, timeoutMs?: number): Promise<PushReply> {
    const reply = await this.api.request<PushReply>('POST', '/changes', { body, timeoutMs });
    const answersAll = body.ops.every(({ opId }, index) => reply?.results?.[index]?.opId === opId);
    return ours(reply, answersAll);
  }

  async pull(request: PullRequest, timeoutMs?: number): Promise<ChangesPage> {
    const query = { ...request };
    const page = await this.api.request<ChangesPage>('GET', '/changes', { query, timeoutMs });
    return ours(page, Array.isArray(page?.changes) && typeof page.cursor === 'string');
  }

  async known(body: KnownRequest, timeoutMs?: number): Promise<KnownReply> {
    const reply = await this.api.request<KnownReply>('POST', '/changes/known', { body, timeoutMs });
    return ours(reply, Array.isArray(reply?.revs));
  }

  async versions(
    noteId: string,
    { limit, timeoutMs }: VersionsRequest = {},
  ): Promise<NoteVersion[]> {
    const path = `/notes/${encodeURIComponent(noteId)}/versions`;
    return allPages(async (after) => {
      const query = { after, limit };
      const page = await this.api.request<Page<NoteVersion>>('GET', path, { query, timeoutMs });
      return ours(limit ? { ...page, next: null } : page, Array.isArray(page?.items));
    });
  }

  share(noteId: string, groupId: string, head: string | null): Promise<void> {
    return command(this.api.request('PUT', sharePath(noteId, groupId), { query: { head } }));
  }

  unshare(noteId: string, groupId: string): Promise<void> {
    return command(this.api.request('DELETE', sharePath(noteId, groupId)));
  }

  withdraw(noteId: string): Promise<void> {
    return command(this.api.request('PUT', withdrawalPath(noteId)));
  }

  undoWithdrawal(noteId: string, head: string | null): Promise<void> {
    return command(this.api.request('DELETE', withdrawalPath(noteId), { query: { head } }));
  }

  eraseReplies(noteIds: string[]): Promise<void> {
    return command(this.api.request('POST', '/shares/erase', { body: { noteIds } }));
  }

  listen(listener: LiveListener): () => void {
    const { serverUrl, WebSocket } = this.api.network;
    const socket = new WebSocket(`${serverUrl.replace(/^http/, 'ws')}/api/live`);
    socket.onopen = () => socket.send(JSON.stringify({ token: this.api.token() }));
    socket.onmessage = ({ data }) => {
      const message = parseJson<LiveMessage>(data);
      if (message) listener.onMessage(message);
    };
    // A close follows every error.
    socket.onerror = () => {};
    socket.onclose = () => listener.onClose();
    return () => {
      socket.onopen = socket.onmessage = socket.onclose = null;
      socket.close();
    };
  }
}

async function command(request: Promise<unknown>): Promise<void> {
  const reply = await request;
  ours(reply, reply === undefined);
}

function withdrawalPath(noteId: string): string {
  return `/notes/${encodeURIComponent(noteId)}/withdrawal`;
}

function sharePath(noteId: string, groupId: string): string {
  return `/groups/${encodeURIComponent(groupId)}/notes/${encodeURIComponent(noteId)}`;
}
