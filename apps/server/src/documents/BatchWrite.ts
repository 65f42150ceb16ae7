import { collections, type OpResult, type Refusal } from '@notebook/model';

import { ApiError } from '../http';
import type { Accepted, CheckedOp } from './checkOp';
import { isSameJson } from './isSameJson';
import type { WrittenDocument } from './NoteSharing';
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
    private readonly shares: Map<string, string[]>,
  ) {}

  async decide(op: CheckedOp): Promise<OpResult> {
    const appliedTo = this.appliedOps.get(op.opId);
    if (appliedTo === op.target) return this.asItStands(op, true);
    if (appliedTo) {
      const message = 'This opId was already used for another document';
      return this.refuse(op, { status: 422, code: 'op-reused', message });
    }
    const { verdict } = op;
    if (verdict.refusal) return this.refuse(op, verdict.refusal);
    // Devices do not pull history, so they have no revision of it to name.
    const stale = op.baseRev !== this.staged.revOf(op.target);
    if (stale && !collections[op.collection].history) return this.asItStands(op, false);

    const name = verdict.content.lookup_key;
    const existingId = name && this.staged.holderOfName(op.collection, name);
    if (existingId && existingId !== op.docId) {
      const message = 'Another one has that name';
      return this.refuse(op, { status: 409, code: 'name-taken', message, existingId });
    }
    return this.apply(op, verdict);
  }

  private apply(op: CheckedOp, { content, asSent, sentGroupIds }: Accepted): OpResult {
    const { opId, collection, docId: id, target } = op;
    const { updated_at, lookup_key, size, body } = content;
    const { owner_id, rev, seq } = this.log.append(opId, target);
    this.staged.put({ owner_id, collection, id, rev, seq, updated_at, lookup_key, size, body });
    this.appliedOps.set(opId, target);

    const isNote = collection === 'notes';
    this.written.push({ collection, id, body, isShared: isNote && this.shares.has(id) });
    const standsAsSent = asSent && (!isNote || isSameJson(sentGroupIds, this.groupIdsOf(id)));
    if (standsAsSent && body) return { opId, applied: true, rev };
    return { opId, applied: true, rev, doc: this.present(op, body) };
  }

  private async refuse(op: CheckedOp, refusal: Refusal): Promise<OpResult> {
    return { ...(await this.asItStands(op, false)), refusal };
  }

  private async asItStands(op: CheckedOp, applied: boolean): Promise<OpResult> {
    const body = await this.staged.bodyOf(op);
    this.replySize += body?.length ?? 0;
    if (this.replySize > largestReply) {
      throw new ApiError(413, 'too-large', 'The reply would be too large; send fewer ops');
    }
    const doc = this.present(op, body);
    return { opId: op.opId, applied, rev: this.staged.revOf(op.target), doc };
  }

  private present({ collection, docId }: CheckedOp, body: string | null): OpResult['doc'] {
    const doc = body && JSON.parse(body);
    if (doc && collection === 'notes') doc.sharedGroupIds = this.groupIdsOf(docId);
    return doc;
  }

  private groupIdsOf(noteId: string): string[] {
    return this.shares.get(noteId) ?? [];
  }
}
