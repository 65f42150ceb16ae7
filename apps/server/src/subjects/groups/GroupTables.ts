import type { Language, PsalmNumbering } from '@notebook/model';

export interface GroupRow {
  id: string;
  kind: 'group' | 'pair';
  name: string;
  owner_id: string | null;
  invite_code: string | null;
  /** A `GroupPlan` as JSON. */
  plan: string | null;
  /** Counts the group's changes. It is raised under the row's lock, so no reader skips one. */
  seq: number;
  /** Counts those that may have changed the member list. */
  roster_seq: number;
  /** The `seq` of the latest change to its prayer requests. */
  prayer_seq: number;
  pinned_share_id: string | null;
  created_at: string;
  /** Who must confirm the members after a restore. Until then the group shows nothing. */
  awaits: 'owner' | 'friends' | 'operator' | null;
  /** The first of two friends to confirm. */
  confirmed_by: string | null;
}

export interface MembershipRow {
  group_id: string;
  user_id: string;
  /** The group's `seq` on joining, which orders members without trusting any clock. */
  position: number;
  joined_at: string;
  /** Changing it voids the feed that this member's devices have cached. */
  epoch: number;
  /** Counts this member's read marks, which concern nobody else. */
  reads_seq: number;
  /** Null until the member joins the group's plan. */
  chapters_read: number | null;
}

export interface ShareRow {
  id: string;
  group_id: string;
  owner_id: string;
  note_id: string;
  /** The note's `speakerIds` and their names, as JSON, so that a feed page is one query. */
  speaker_ids: string;
  speakers: string;
  /** 1 while the share is suspended, or its note has a `deletedAt`. */
  hidden: number;
  /** Why the note counts as unshared, with its replies kept. `undoable` precedes `deletion`. */
  suspension: 'undoable' | 'deletion' | 'restore' | null;
  /** When a deleted note's replies are removed. */
  expires_at: string | null;
  shared_at: string;
  shared_seq: number;
  /** The group's `seq` when what members see of the note last changed. */
  seq: number;
}

export interface WordsRow {
  body: string;
  language: Language;
  psalm_numbering: PsalmNumbering | null;
}

export interface ReplyRow extends WordsRow {
  share_id: string;
  id: string;
  group_id: string;
  author_id: string;
  /** An answer's `AskedQuestion`, as JSON. */
  question: string | null;
  revision: number;
  created_at: string;
  /** The group's `seq` when it was added. */
  seq: number;
  /** The group's `seq` when anything that members see of it last changed. */
  changed_seq: number;
}

declare module '../../foundations/db/Tables' {
  interface Tables {
    groups: GroupRow;
    memberships: MembershipRow;
    invitations: { group_id: string; user_id: string; inviter_id: string };
    shares: ShareRow;
    /** Names nobody. It tells devices which cached note to drop. */
    share_removals: { group_id: string; seq: number; share_id: string };
    share_reads: { share_id: string; group_id: string; user_id: string; seen: number; seq: number };
    replies: ReplyRow;
    amens: { share_id: string; reply_id: string; group_id: string; user_id: string };
  }
}
