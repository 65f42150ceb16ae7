import type { Note, Refusal } from '@notebook/model';
import type { WorkspaceCore } from '../../workspace/WorkspaceCore';
import { JsonCache } from '../JsonCache';
import type { NoteDraft, NoteStores } from '../notes';
import type { CommunityStore } from './CommunityStore';
import type { SharingStore } from './SharingStore';
import { CachedMap } from './talk/CachedMap';

export interface UnsentPost {
  note: Note;
  /** `draft` until its writer taps Post. */
  state: 'draft' | 'waiting' | Refusal;
}

/** Notes that were begun inside a group. Each is private until it is posted there. */
export class PostingStore {
  private readonly groupIds: CachedMap<string>;

  constructor(
    private readonly community: CommunityStore,
    private readonly sharing: SharingStore,
    private readonly workspace: WorkspaceCore & NoteStores,
  ) {
    const cache = new JsonCache(workspace.area, 'groups/posting/');
    workspace.onClose(() => cache.close());
    this.groupIds = new CachedMap(cache);
  }

  /** Returns the new note's id. */
  begin(groupId: string): string {
    const noteId = this.workspace.notes.create();
    void this.groupIds.set(noteId, groupId);
    return noteId;
  }

  /** The group that a note is being written for. Observable. */
  destinationOf(noteId: string): string | undefined {
    const groupId = this.groupIds.get(noteId);
    if (!groupId || !this.community.find(groupId)) return undefined;
    return this.sharing.audienceOf(noteId).has(groupId) ? undefined : groupId;
  }

  post(draft: NoteDraft): void {
    const groupId = this.destinationOf(draft.id);
    draft.flush();
    if (groupId) this.sharing.set(draft.id, groupId, true);
    this.keepPrivate(draft.id);
  }

  keepPrivate(noteId: string): void {
    void this.groupIds.set(noteId, null);
  }

  /** The user's posts that the group cannot read yet. Observable. */
  unsentIn(groupId: string): UnsentPost[] {
    const { replica, sync, userId } = this.workspace;
    const states = new Map<string, UnsentPost['state']>();
    for (const [noteId] of this.groupIds.entries)
      if (this.destinationOf(noteId) === groupId) states.set(noteId, 'draft');
    for (const one of sync.shares.pending)
      if (one.groupId === groupId && one.shared) states.set(one.noteId, 'waiting');
    for (const one of sync.shares.refused)
      if (one.groupId === groupId) states.set(one.noteId, one.refusal);
    return [...states].flatMap(([noteId, state]) => {
      const note = replica.get('notes', noteId);
      if (!note || note.deletedAt) return [];
      const posted = this.community.find(groupId)?.feed.unordered ?? [];
      return posted.some(({ id, author }) => id === noteId && author.id === userId)
        ? []
        : { note, state };
    });
  }
}
