import {
  decideWrite,
  photoIdsIn,
  type CheckedOp,
  type Content,
  type OpResult,
} from '@notebook/model';
import { isDeepStrictEqual } from 'node:util';
import { ApiError } from '../../../foundations/http';
import type { Allowance } from '../quota/Allowance';
import type { WrittenDocument } from '../SharingHooks';
import type { ServerFields } from '../ServerFields';
import type { StagedDocuments } from './StagedDocuments';
import type { WriteLog } from './WriteLog';

const largestReply = 32_000_000;

/** Decides a batch's ops in order, each seeing what those before it did. */
export class BatchWrite {
  readonly written: WrittenDocument[] = [];
  private replySize = 0;

  constructor(
    private readonly log: WriteLog,
    private readonly staged: StagedDocuments,
    private readonly appliedOps: Map<string, string>,
    private readonly serverFields: ServerFields,
    private readonly allowance: Allowance,
  ) {}

  async decide(op: CheckedOp): Promise<OpResult> {
    const { opId, collection, docId, target } = op;
    const rev = this.staged.revOf(target);
    const decision = decideWrite(op, {
      appliedTo: this.appliedOps.get(opId),
      rev,
      isStray: this.staged.isStray(op),
      holderOfName: (key) => this.staged.holderOfName(collection, key),
    });
    const sizeBefore = rev === null ? null : this.staged.sizeOf(target);
    const refusal = decision.store && (await this.allowance.take(sizeBefore, decision.store.size));
    if (decision.store && !refusal) return this.apply(op, decision.store);

    const answer = decision.store ? { applied: false, refusal } : decision;
    const body = await this.staged.bodyOf(op);
    this.replySize += body?.length ?? 0;
    if (this.replySize > largestReply) {
      throw new ApiError(413, 'too-large', 'The reply would be too large; send fewer ops');
    }
    const doc = body && { ...JSON.parse(body), ...this.serverFields.of(collection, docId) };
    return { opId, ...answer, rev, doc };
  }

  private apply(op: CheckedOp, { doc, body, size, lookupKey: lookup_key }: Content): OpResult {
    const { opId, collection, docId: id, target } = op;
    const { owner_id, rev, seq } = this.log.append(opId, target);
    const updated_at = doc?.updatedAt ?? '';
    const has_photos = photoIdsIn(body ?? '').length > 0 ? 1 : 0;
    const content = { lookup_key, size, has_photos, body };
    this.staged.put({ owner_id, collection, id, rev, seq, updated_at, ...content });
    this.appliedOps.set(opId, target);
    this.written.push({ collection, id, body, isShared: this.serverFields.areSet(collection, id) });

    const standing = doc && { ...doc, ...this.serverFields.of(collection, id) };
    const isAsSent = standing && isDeepStrictEqual(standing, op.payload);
    return { opId, applied: true, rev, ...(!isAsSent && { doc: standing }) };
  }
}
