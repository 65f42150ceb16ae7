import { timestampOf, type SharedNote } from '@notebook/model';
import type { WorkspaceCore } from '../../workspace/WorkspaceCore';
import type { NoteStores } from '../notes';
import type { CommunityStore } from './CommunityStore';

/** `sharing` and `unsharing` have not reached the server yet. */
export type ShareState = 'shared' | 'sharing' | 'unsharing';

/** Between the notebook and groups: who sees a note, and copies of other people's. */
export class NoteSharing {
  constructor(
    private readonly community: CommunityStore,
    private readonly workspace: WorkspaceCore & NoteStores,
  ) {}

  /** By group id. Empty for a note that only its author can see. Observable. */
  audienceOf(noteId: string): Map<string, ShareState> {
    const { replica, sync } = this.workspace;
    const sharedWith = replica.get('notes', noteId)?.sharedGroupIds ?? [];
    const audience = new Map<string, ShareState>(sharedWith.map((id) => [id, 'shared']));
    for (const [groupId, wanted] of sync.shares.pendingOf(noteId)) {
      // An unshare always shows: the share may have reached the server since the last pull.
      if (!wanted) audience.set(groupId, 'unsharing');
      else if (!audience.has(groupId)) audience.set(groupId, 'sharing');
    }
    return audience;
  }

  /** Works offline: the command waits in the sync queue. */
  set(noteId: string, groupId: string, shared: boolean): void {
    this.workspace.sync.shares.set(noteId, groupId, shared);
  }

  /** How many replies unsharing would delete. */
  repliesTo(noteId: string, groupId: string): number {
    const notes = this.community.find(groupId)?.feed.unordered ?? [];
    const own = notes.find(
      ({ id, author }) => id === noteId && author.id === this.workspace.userId,
    );
    return own?.replyCount ?? 0;
  }

  get rulesAccepted(): boolean {
    return this.workspace.preferences.values.communityRulesAcceptedAt != null;
  }

  acceptRules(): void {
    const { preferences, ports } = this.workspace;
    preferences.update({ communityRulesAcceptedAt: timestampOf(ports.clock.now()) });
  }

  /** The copy is the reader's own from then on, and is shared with nobody. Returns its id. */
  copyToNotebook(shared: SharedNote): string {
    const { notes, speakers } = this.workspace;
    const { title, body, language, studyDate, references, dismissedReferences } = shared;
    const speakerIds = [...new Set(shared.speakers.map((name) => speakers.ensure(name).id))];
    const draft = notes.open(notes.create());
    draft.update({ title, body, language, studyDate, speakerIds, references, dismissedReferences });
    draft.close();
    return draft.id;
  }
}
