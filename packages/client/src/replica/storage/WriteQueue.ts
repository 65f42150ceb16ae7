import { observable, runInAction } from 'mobx';
import type { Clock, StorageArea, StorageWrite } from '../../ports';
import type { ReplicaRecord } from '../ReplicaRecord';
import { RecordEdits } from './RecordEdits';

/**
 * The app can be killed between any two writes, so what waits is written in this order:
 * `head`, which vouches for every revision after it; a `safeguard`, which keeps a copy of text that
 * a `change` is about to replace; then the changes; `last`, whatever says that they were made.
 */
const turns = ['head', 'safeguard', 'change', 'last'] as const;
export type WriteTurn = (typeof turns)[number];

interface WaitingWrite {
  turn: WriteTurn;
  /** Called only when it is written, so a value replaced meanwhile costs nothing. Null removes. */
  encode: (() => string) | null;
  /** The record that it encodes, if its document is open and so will change again and again. */
  open?: ReplicaRecord;
}

type KeyedWrite = [key: string, write: WaitingWrite];

const writesPerCall = 50;
const retryMs = 2000;

/** Writes in the background, and holds on to whatever a full or failing store turns down. */
export class WriteQueue {
  private waiting = new Map<string, WaitingWrite>();
  /** Taken from `waiting`, and not yet known to be stored. */
  private underWay: KeyedWrite[] = [];
  private running: Promise<void> = Promise.resolve();
  private next: Promise<void> | null = null;
  private readonly blockers = new Set<Promise<void>>();
  private cancelRetry?: () => void;
  private isClosed = false;
  private readonly lastFailure = observable.box<Error | null>(null, { deep: false });

  constructor(
    private readonly area: StorageArea,
    private readonly clock: Clock,
    readonly edits = new RecordEdits([]),
  ) {}

  /** Why the last write failed, until one succeeds. Observable. */
  get failure(): Error | null {
    return this.lastFailure.get();
  }

  set(key: string, turn: WriteTurn, encode: WaitingWrite['encode'], open?: ReplicaRecord): void {
    if (this.isClosed) return;
    this.enqueue(key, { turn, encode, open });
    void this.flush();
  }

  /** Holds all writes back for `work`, which may add one that has to come first. */
  waitFor(work: Promise<void>): void {
    const blocker: Promise<void> = work.then(() => void this.blockers.delete(blocker));
    this.blockers.add(blocker);
  }

  /** Resolves once all that was set before is stored. */
  flush(): Promise<void> {
    if (this.next) return this.next;
    const next = this.running.then(async () => {
      while (this.blockers.size > 0) await Promise.all(this.blockers);
      this.next = null;
      return this.writeWaiting();
    });
    this.running = next.catch(() => {});
    return (this.next = next);
  }

  /** For when the app may end before the writes do. */
  setAside(): void {
    if (this.isClosed) return;
    const unstored = [...this.underWay, ...(this.blockers.size === 0 ? this.waitingInOrder() : [])];
    if (unstored.length > 0) this.area.setAside?.(unstored.flatMap((write) => this.whole(write)));
  }

  /** Makes a last attempt. Nothing is written afterwards, so the area can be erased. */
  async close(): Promise<void> {
    this.isClosed = true;
    await this.flush().catch(() => {});
    this.waiting.clear();
  }

  private enqueue(key: string, write: WaitingWrite) {
    const staysSafeguard = write.encode && this.waiting.get(key)?.turn === 'safeguard';
    this.waiting.set(key, staysSafeguard ? { ...write, turn: 'safeguard' } : write);
  }

  private waitingInOrder(): KeyedWrite[] {
    const all = [...this.waiting];
    return turns.flatMap((turn) => all.filter(([, write]) => write.turn === turn));
  }

  private async writeWaiting() {
    this.cancelRetry?.();
    this.underWay = this.waitingInOrder();
    this.waiting = new Map();
    try {
      while (this.underWay.length > 0) {
        const some = this.underWay.slice(0, writesPerCall);
        await this.area.write(some.flatMap((write) => this.shortest(write)));
        this.underWay.splice(0, writesPerCall);
      }
      this.report(null);
    } catch (error) {
      this.edits.failed();
      const newer = this.waiting;
      this.waiting = new Map(this.underWay.splice(0));
      newer.forEach((write, key) => this.enqueue(key, write));
      this.report(error instanceof Error ? error : new Error(String(error)));
      if (!this.isClosed) this.cancelRetry = this.clock.after(retryMs, () => void this.flush());
      throw error;
    }
  }

  private whole([key, { encode }]: KeyedWrite): StorageWrite[] {
    return this.edits.replacing(key, encode?.() ?? null);
  }

  private shortest([key, write]: KeyedWrite): StorageWrite[] {
    return write.open ? this.edits.writesFor(key, write.open) : this.whole([key, write]);
  }

  private report(failure: Error | null) {
    if (!failure !== !this.failure) runInAction(() => this.lastFailure.set(failure));
  }
}
