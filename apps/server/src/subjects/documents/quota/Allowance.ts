import type { Refusal } from '@notebook/model';
import type { Transaction } from '../../../foundations/db';
import { cannotStore } from '../../../foundations/http';
import type { WriteLog } from '../writing/WriteLog';
import { quotaRefusal } from './quota';
import { countUnknownDeletion, unknownDeletionRefusal } from './unknownDeletions';

/** What a batch may still add. Deleting and shortening a document always work. */
export class Allowance {
  constructor(
    private readonly tx: Transaction,
    private readonly log: WriteLog,
    /** How many bytes the documents may still grow by. */
    private room: number,
    private readonly diskHasRoom: boolean,
  ) {}

  /** `sizeBefore` is null for a document that was never written, and a deletion's `size` is 0. */
  async take(sizeBefore: number | null, size: number): Promise<Refusal | undefined> {
    if (sizeBefore === null && size === 0) {
      const isCounted = await countUnknownDeletion(this.tx, this.log.ownerId);
      return isCounted ? undefined : unknownDeletionRefusal;
    }
    const growth = size - (sizeBefore ?? 0);
    if (growth > this.room) return quotaRefusal;
    if (growth > 0 && !this.diskHasRoom) {
      const { status, code, message } = cannotStore();
      return { status, code, message };
    }
    this.room -= growth;
    this.log.bytes += growth;
    return undefined;
  }
}
