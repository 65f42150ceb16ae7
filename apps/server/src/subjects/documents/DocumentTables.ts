import type { CollectionName } from '@notebook/model';
import type { Generated } from 'kysely';

export interface DocumentRow {
  owner_id: string;
  collection: CollectionName;
  id: string;
  rev: string;
  /** Its place in the owner's change feed. */
  seq: number;
  updated_at: string;
  /** A tag's or speaker's name key, or the id of the note that a version belongs to. */
  lookup_key: string | null;
  /** The bytes of `body`, so that a page can be sized without reading any. */
  size: number;
  /** 1 if `body` names a photo, so that other writes need not ask about any. */
  has_photos: number;
  /** Which of the applied ops are its own, in the form that `rememberedOps` reads. */
  ops: string;
  /** JSON without `ownerId` and `sharedGroupIds`; null once deleted. */
  body: string | null;
}

export interface CounterRow {
  owner_id: string;
  seq: number;
  head: string | null;
  /** At least the size of the documents. Pruned history comes off only when they are counted anew. */
  bytes: number;
}

/** How far a run of revisions got. The head's own run is told by the counter instead. */
export interface RunRow {
  owner_id: string;
  run: string;
  last_seq: number;
}

export interface AppliedOpRow {
  owner_id: string;
  op_id: string;
  /** What the op wrote, as `collection/id`. */
  target: string;
}

export interface RefillRow {
  owner_id: string;
  target: string;
  /** The revision that the last refill made. `copy_of` holds only while it is the document's. */
  rev: string;
  /** JSON: the lost revisions that the document grew out of. */
  includes: string;
  copy_of: string | null;
}

declare module '../../foundations/db/Tables' {
  interface Tables {
    change_counters: CounterRow & {
      unknown_deletions: Generated<number>;
      /** Set by the operator, in place of `ACCOUNT_QUOTA_MB`. */
      quota_mb: number | null;
    };
    documents: DocumentRow;
    runs: RunRow;
    applied_ops: AppliedOpRow;
    refills: RefillRow;
  }
}
