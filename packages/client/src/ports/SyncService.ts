import type {
  ChangesPage,
  KnownReply,
  KnownRequest,
  LiveMessage,
  NoteVersion,
  PushReply,
  PushRequest,
} from '@notebook/model';

export const requestTimeoutMs = 10_000;

export interface PullRequest {
  after: string | null;
  head: string | null;
  limit: number;
  /** How many of the last updated notes may come ahead of their turn, as well as in it. */
  recent?: number;
}

export interface VersionsRequest {
  /** At most this many, in one page. */
  limit?: number;
  timeoutMs?: number;
}

export interface LiveListener {
  onMessage(message: LiveMessage): void;
  onClose(): void;
}

/** One account's documents on the server. Calls throw `RefusedError` or `UnreachableError`. */
export interface SyncService {
  /** Answers each op, in order. An op that was applied before is not applied again. */
  push(request: PushRequest, timeoutMs?: number): Promise<PushReply>;
  pull(request: PullRequest, timeoutMs?: number): Promise<ChangesPage>;
  known(request: KnownRequest, timeoutMs?: number): Promise<KnownReply>;
  /** Newest first. */
  versions(noteId: string, request?: VersionsRequest): Promise<NoteVersion[]>;
  /** Refused as `stale-share` if the note has changed since `head`, as by a later unshare. */
  share(noteId: string, groupId: string, head: string | null): Promise<void>;
  unshare(noteId: string, groupId: string): Promise<void>;
  /** Takes a note out of all its groups, and keeps the replies. */
  withdraw(noteId: string): Promise<void>;
  /** Can be refused as `stale-share` too. */
  undoWithdrawal(noteId: string, head: string | null): Promise<void>;
  /** Those that are kept for notes which the account has deleted. */
  eraseReplies(noteIds: string[]): Promise<void>;
  /** One connection, which says `ready` first. Returns the way to close it unheard. */
  listen(listener: LiveListener): () => void;
  /** The groups for which connections tell of edits to shared notes. At first there are none. */
  watchGroups?(groupIds: string[]): void;
}
