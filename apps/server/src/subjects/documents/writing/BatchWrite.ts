import {
  decideWrite,
  photoIdsIn,
  type CheckedOp,
  type Content,
  type OpResult,
} from '@notebook/model';
import { isDeepStrictEqual } from 'node:util';
import type { AppliedOps } from '../log/AppliedOps';
import type { Allowance } from '../quota/Allowance';
import type { WrittenDocument } from '../SharingHooks';
import type { ServerFields } from '../ServerFields';
import type { StagedDocuments } from './StagedDocuments';
import { requireSmallReply } from './writeInSlices';
import type { WriteLog } from './WriteLog';

/** Decides a batch's ops in order, each seeing what those before it did. */
export class BatchWrite {
  readonly written: WrittenDocument[] = [];
  private replySize = 0;

  constructor(
    private readonly log: WriteLog,
    private readonly staged: StagedDocuments,
    private readonly appliedOps: AppliedOps,
    private readonly serverFields: ServerFields,
    private readonly allowance: Allowance,
  ) {}

  async decide(op: CheckedOp): Promise<OpResult> {
    const { opId, collection, docId, target } = op;
    const rev = this.staged.revOf(target);
    const decision = decideWrite(op, {
      appliedTo: this.appliedOps.targetOf(opId),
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
    requireSmallReply(this.replySize);
    const doc = body && { ...JSON.parse(body), ...this.serverFields.of(collection, docId) };
    return { opId, ...answer, rev, doc };
  }

  private apply(op: CheckedOp, { doc, body, size, lookupKey: lookup_key }: Content): OpResult {
    const { opId, collection, docId: id, target } = op;
    const { rev, seq } = this.log.append();
    const ops = this.appliedOps.add(op, rev, this.staged.opsOf(target));
    const updated_at = doc?.updatedAt ?? '';
    const has_photos = photoIdsIn(body ?? '').length > 0 ? 1 : 0;
    const content = { updated_at, lookup_key, size, has_photos, ops, body };
    this.staged.put({ owner_id: this.log.ownerId, collection, id, rev, seq, ...content });
    this.written.push({ collection, id, body, isShared: this.serverFields.areSet(collection, id) });

    const standing = doc && { ...doc, ...this.serverFields.of(collection, id) };
    const isAsSent = standing && isDeepStrictEqual(standing, op.payload);
    return { opId, applied: true, rev, ...(!isAsSent && { doc: standing }) };
  }
}
