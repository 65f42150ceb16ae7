import {
  batchLimits,
  isLabelCollection,
  noteLimits,
  sizeProblem,
  unknownDeletion,
} from '@notebook/model';
import type { CollectionName, Documents, Op, OpResult, Refusal } from '@notebook/model';
import { runInAction } from 'mobx';
import type { Ports, SyncService } from '../ports';
import type { Replica } from '../replica';
import type { Task } from '../scheduler';
import type { Outbox } from './Outbox';
import { isAboutContent, Pace } from './Pace';
import type { PatchSender } from './PatchSender';
import { mergeIntoNamesake } from './mergeIntoNamesake';

type Copy = Documents[CollectionName] | null;

// Freezing a batch happens in one go, and so does sending it. This keeps both short for the screen.
const mostOps = 50;
const opOverhead = 200;
const slowestBytesPerMs = 0.5;

export class Uploader {
  private readonly pace: Pace;
  private readonly task: Task;

  constructor(
    private readonly replica: Replica,
    private readonly outbox: Outbox,
    private readonly sender: PatchSender,
    { clock, scheduler }: Pick<Ports, 'clock' | 'scheduler'>,
  ) {
    this.pace = new Pace(batchLimits.bytes / 4, batchLimits.bytes, clock);
    this.task = scheduler.start();
  }

  /** Says whether there was anything to send. */
  async sendBatch(service: SyncService): Promise<boolean> {
    const { ops, size } = runInAction(() => this.freezeBatch());
    if (ops.length === 0) return false;
    // When the store is failing the batch goes all the same: the server may then be the only safe
    // place, and the worst that a kill can do is double a line.
    await this.replica.isStored();
    // In a long upload the store's next write begins at this very moment.
    if (ops.length === mostOps) await this.task.pause();
    if (this.replica.isClosed) return false;
    const { position, records } = this.replica;
    const longestMs = size / slowestBytesPerMs;
    try {
      const reply = await this.pace.run(
        { size, canShrink: ops.length > 1, longestMs },
        (timeoutMs) =>
          this.sender.push(service, { head: position.head, after: position.after, ops }, timeoutMs),
      );
      position.setHead(reply.head);
      await this.task.each([...ops.entries()], ([index, op]) =>
        this.settle(op, reply.results[index]!),
      );
      this.task.finish();
      // Given when nobody else wrote meanwhile, and saves pulling the batch straight back.
      if (reply.cursor) position.advance(reply.cursor, records.agreedCount, true);
    } catch (error) {
      if (!isAboutContent(error)) throw error;
      // Ever smaller batches single out the op at fault.
      const { status, code, message } = error;
      if (ops.length === 1) this.refuse(ops[0]!, { status, code, message });
    }
    return true;
  }

  private freezeBatch() {
    const { records, reconciler } = this.replica;
    const ops: Op[] = [];
    let size = 0;
    for (const [collection, docId] of this.outbox.due()) {
      const { local = null, pending } = records.get(collection, docId);
      const payload = pending ? pending.payload : local;
      const opSize = JSON.stringify(payload).length + opOverhead;
      // A huge paste would hold up the link for minutes, only to be refused.
      const refusal = !pending && opSize > noteLimits.body && sizeRefusal(collection, payload);
      if (refusal) {
        this.outbox.park(collection, docId, payload, refusal);
        continue;
      }
      if (ops.length === mostOps || (ops.length > 0 && size + opSize > this.pace.size)) break;
      if (!pending) reconciler.freeze(collection, docId, payload);
      const op = payload ? 'upsert' : 'delete';
      ops.push({ collection, docId, op, ...records.get(collection, docId).pending! });
      size += opSize;
    }
    return { ops, size };
  }

  private settle(op: Op, { applied, rev, doc = op.payload, refusal, refill }: OpResult) {
    // What the server never had is as deleted as it can be.
    if (refusal && refusal.code !== unknownDeletion) return this.refuse(op, refusal);
    this.replica.reconciler.answered(
      op.collection,
      op.docId,
      { rev, doc: doc as Copy, refill },
      applied,
    );
  }

  private refuse({ collection, docId, payload }: Op, refusal: Refusal) {
    this.replica.reconciler.refused(collection, docId);
    // An edit made since then makes a new op.
    if (this.replica.records.get(collection, docId).local !== payload) return;
    if (refusal.existingId && isLabelCollection(collection)) {
      return mergeIntoNamesake(this.replica, this.outbox, collection, docId, refusal.existingId);
    }
    this.outbox.park(collection, docId, payload, sizeRefusal(collection, payload) ?? refusal);
  }
}

function sizeRefusal(collection: CollectionName, payload: Op['payload']): Refusal | undefined {
  const message = payload && sizeProblem(collection, payload);
  return message ? { status: 413, code: 'too-large', message } : undefined;
}
