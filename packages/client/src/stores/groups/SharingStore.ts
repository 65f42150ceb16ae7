import { timestampOf, type SharedNote, type SuspendedShare } from '@notebook/model';
import { action, computed, makeObservable } from 'mobx';
import type { WorkspaceCore } from '../../workspace/WorkspaceCore';
import type { NoteStores } from '../notes';
import type { CommunityStore } from './CommunityStore';

/** `sharing` and `unsharing` have not reached the server yet. */
export type ShareState = 'shared' | 'sharing' | 'unsharing';

/** Between the notebook and groups: who sees a note, and copies of other people's. */
export class SharingStore {
  constructor(
    private readonly community: CommunityStore,
    private readonly workspace: WorkspaceCore & NoteStores,
  ) {
    makeObservable(this, { unconfirmed: computed, answer: action });
  }

  /** By group id. Empty for a note that only its author can see. Observable. */
  audienceOf(noteId: string): Map<string, ShareState> {
    const { replica, sync } = this.workspace;
    const sharedWith = replica.get('notes', noteId)?.sharedGroupIds ?? [];
    const withdrawal = sync.shares.withdrawalOf(noteId);
    const state = withdrawal === 'withdraw' ? 'unsharing' : 'shared';
    const audience = new Map<string, ShareState>(sharedWith.map((id) => [id, state]));
    for (const share of withdrawal === 'undo' ? this.suspendedOnServer : []) {
      const returns = share.noteId === noteId && share.cause === 'deletion';
      if (returns && !audience.has(share.groupId)) audience.set(share.groupId, 'sharing');
    }
    for (const [groupId, wanted] of sync.shares.pendingOf(noteId)) {
      // An unshare always shows: the share may have reached the server since the last pull.
      if (!wanted) audience.set(groupId, 'unsharing');
      else if (audience.get(groupId) !== 'shared') audience.set(groupId, 'sharing');
    }
    return audience;
  }

  /** Works offline: the command waits in the sync queue. */
  set(noteId: string, groupId: string, shared: boolean): void {
    this.workspace.sync.shares.set(noteId, groupId, shared);
  }

  /** Where a note was shared until a restore or its deletion. Observable. */
  suspendedOf(noteId: string): SuspendedShare[] {
    return this.suspendedOnServer.filter((share) => share.noteId === noteId && this.isOpen(share));
  }

  /** Those that a restore suspended. Their author has done nothing, so is asked unprompted. */
  get unconfirmed(): SuspendedShare[] {
    return this.suspendedOnServer.filter(
      (share) => share.cause === 'restore' && this.isOpen(share),
    );
  }

  titleOf({ noteId }: SuspendedShare): string {
    return this.workspace.replica.get('notes', noteId)?.title ?? '';
  }

  /** Sharing again brings the replies back. Not sharing deletes them. */
  answer(shares: SuspendedShare[], shared: boolean): void {
    for (const { noteId, groupId } of shares) this.set(noteId, groupId, shared);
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
    const { title, body, language, studyDate, references, dismissedReferences, mainPassage } =
      shared;
    const speakerIds = [...new Set(shared.speakers.map((name) => speakers.ensure(name).id))];
    const draft = notes.open(notes.create());
    draft.update({
      title,
      body,
      language,
      psalmNumbering: shared.psalmNumbering ?? 'hebrew',
      studyDate,
      speakerIds,
      references,
      dismissedReferences,
      ...(mainPassage && { mainPassage }),
    });
    draft.close();
    return draft.id;
  }

  /** Whether the author has yet to answer, and can. */
  private isOpen({ noteId, groupId }: SuspendedShare) {
    const canAnswer = this.workspace.replica.get('notes', noteId) && this.community.find(groupId);
    return Boolean(canAnswer) && !this.audienceOf(noteId).has(groupId);
  }

  // A view that an earlier version cached has no such list.
  private get suspendedOnServer() {
    return this.community.overview?.suspendedShares ?? [];
  }
}
