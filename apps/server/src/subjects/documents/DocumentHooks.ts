import type { Context } from '../../foundations/Context';
import type { Db, Transaction } from '../../foundations/db';
import type { DocumentRow } from './DocumentTables';
import type { SharingHooks } from './SharingHooks';

/** All that personal documents need to know about photos. */
export interface PhotoHooks {
  /** Of those that notes name. */
  photoBytesOf(db: Db, ownerId: string): Promise<number>;
  /** Called inside the write, once history has been pruned, with the documents that may matter. */
  followMentions(
    context: Context,
    tx: Transaction,
    ownerId: string,
    changed: DocumentRow[],
  ): Promise<void>;
}

export type DocumentHooks = SharingHooks & PhotoHooks;
