import type { CollectionName } from '@notebook/model';
import type { Context } from '../../foundations/Context';
import type { Db, Transaction } from '../../foundations/db';

export interface WrittenDocument {
  collection: CollectionName;
  id: string;
  /** As stored; null for a deletion. */
  body: string | null;
  /** Whether it is a note that is in any group. */
  isShared: boolean;
}

/** All that personal documents need to know about groups. */
export interface SharingHooks {
  /** For at most 1,000 notes. A note that is not shared has no entry. */
  groupIdsOf(db: Db, ownerId: string, noteIds: string[]): Promise<Map<string, string[]>>;
  /** Called inside the write, after storing, with a batch's applied ops in their order. */
  documentsWritten(
    context: Context,
    tx: Transaction,
    ownerId: string,
    written: WrittenDocument[],
  ): Promise<void>;
  /** The members' shape of someone else's note. Null is a 404; it may also throw a refusal. */
  readAsMember(context: Context, readerId: string, noteId: string): Promise<object | null>;
}
