import type { Op, Patch, PushRequest } from './changes';

/** All the news that `/api/live` gives. Content comes by REST, where access is checked each time. */
export type LiveMessage =
  | { type: 'ready' }
  /** With the `head` that a write left, by which its own device knows it. */
  | { type: 'account'; head?: string | null }
  | { type: 'social' }
  /** `edited` when nothing changed but what a shared note says. */
  | { type: 'group'; groupId: string; edited?: true };

/** A batch of one patch, for the socket, where it needs no headers. */
export type LiveEdit = Omit<PushRequest, 'ops'> &
  Pick<Op, 'opId' | 'collection' | 'docId' | 'baseRev'> & { patch: Patch };

export interface SavedEdit {
  type: 'saved';
  /** The document's, and the account's head. */
  rev: string;
  cursor?: string;
}

/** After `unsaved`, the same op by `POST /changes` gets the whole answer. */
export type LiveAnswer = SavedEdit | { type: 'unsaved' };

/** What the next edit on a socket is taken to say, wherever it is silent. */
export function impliedAfter(edit: LiveEdit, { rev, cursor }: SavedEdit): Partial<LiveEdit> {
  const { device, collection, docId } = edit;
  return { device, collection, docId, baseRev: rev, head: rev, after: cursor };
}

/** In bytes, for what a device sends. */
export const longestLiveMessage = 1024;

export const liveCloseCodes = { unauthorized: 4401, tryAgain: 1013 } as const;
