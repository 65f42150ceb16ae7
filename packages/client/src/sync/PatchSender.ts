import { patchBetween, patchLimit, patchSourceOf } from '@notebook/model';
import type { Op, Patch, PushReply, PushRequest } from '@notebook/model';
import type { SyncService } from '../ports';
import type { Replica } from '../replica';

/** News of a write can come after the answers to a few more. */
const mostOwnHeads = 8;

/** Sends a batch's documents as changes to what the server has, and whole where that fails. */
export class PatchSender {
  /** Whether the last batch showed that there is nothing to pull. */
  isCaughtUp = false;
  private ownHeads: (string | null)[] = [];

  constructor(private readonly replica: Replica) {}

  /** Whether this device's own batch left that head, with nothing unseen before it. */
  hasMade(head: string): boolean {
    return this.ownHeads.includes(head);
  }

  async push(service: SyncService, batch: PushRequest, timeoutMs?: number): Promise<PushReply> {
    this.isCaughtUp = false;
    const ops = batch.ops.map((op) => this.shortened(op));
    const first = await this.send(service, { ...batch, ops }, timeoutMs);
    // Whatever the reason, since a server from before patches gives one of its own.
    const refused = batch.ops.filter((_, at) => ops[at]!.patch && first.results[at]!.refusal);
    const again = { head: first.head, after: first.cursor ?? batch.after, ops: refused };
    const last = refused.length > 0 ? await this.send(service, again, timeoutMs) : first;
    this.isCaughtUp = last.cursor !== undefined;
    const results = batch.ops.map(
      (op, at) => last.results[refused.indexOf(op)] ?? first.results[at]!,
    );
    return { ...last, results };
  }

  private async send(service: SyncService, batch: PushRequest, timeoutMs?: number) {
    const reply = await service.push({ ...batch, device: this.replica.deviceId }, timeoutMs);
    if (reply.cursor) this.ownHeads = [...this.ownHeads, reply.head].slice(-mostOwnHeads);
    return reply;
  }

  private shortened(whole: Op): Op {
    const { payload, ...op } = whole;
    const base =
      payload && !op.refill && this.replica.records.get(...patchSourceOf(op, payload)).base;
    if (!base) return whole;
    const patch = patchBetween(base, payload);
    const isShorter = JSON.stringify(patch).length < JSON.stringify(payload).length;
    return isShorter && isWithinLimit(patch) ? { ...op, patch } : whole;
  }
}

function isWithinLimit({ text = {}, set = {}, unset = [] }: Patch): boolean {
  const parts = [Object.keys(text), ...Object.values(text), Object.keys(set), unset];
  return parts.every((part) => part.length <= patchLimit);
}
