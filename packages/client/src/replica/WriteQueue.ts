import { observable, runInAction } from 'mobx';
import type { Clock, StorageArea, StorageWrite } from '../ports';

/**
 * The app can be killed between any two writes, so what waits is written in this order:
 * `head`, which vouches for every revision after it; then whatever keeps a copy of text that a
 * `change` is about to replace; then the changes; `last`, whatever says that they were made.
 */
const turns = ['head', 'keepsake', 'change', 'last'] as const;
export type WriteTurn = (typeof turns)[number];

interface WaitingWrite {
  turn: WriteTurn;
  /** Called only when it is written, so a value replaced meanwhile costs nothing. Null removes. */
  encode: (() => string) | null;
}

const writesPerCall = 100;
const retryMs = 2000;

/** Writes in the background, and holds on to whatever a full or failing store turns down. */
export class WriteQueue {
  private waiting = new Map<string, WaitingWrite>();
  private running: Promise<void> = Promise.resolve();
  private next: Promise<void> | null = null;
  private readonly blockers = new Set<Promise<void>>();
  private cancelRetry?: () => void;
  private isClosed = false;
  private readonly lastFailure = observable.box<Error | null>(null, { deep: false });

  constructor(
    private readonly area: StorageArea,
    private readonly clock: Clock,
  ) {}

  /** Why the last write failed, until one succeeds. Observable. */
  get failure(): Error | null {
    return this.lastFailure.get();
  }

  set(key: string, turn: WriteTurn, encode: WaitingWrite['encode']): void {
    if (this.isClosed) return;
    this.enqueue(key, { turn, encode });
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

  /** Makes a last attempt. Nothing is written afterwards, so the area can be erased. */
  async close(): Promise<void> {
    this.isClosed = true;
    await this.flush().catch(() => {});
    this.waiting.clear();
  }

  private enqueue(key: string, write: WaitingWrite) {
    const staysKeepsake = write.encode && this.waiting.get(key)?.turn === 'keepsake';
    this.waiting.set(key, staysKeepsake ? { ...write, turn: 'keepsake' } : write);
  }

  private async writeWaiting() {
    this.cancelRetry?.();
    const all = [...this.waiting];
    const ordered = turns.flatMap((turn) => all.filter(([, write]) => write.turn === turn));
    this.waiting = new Map();
    let stored = 0;
    try {
      for (; stored < ordered.length; stored += writesPerCall) {
        const some = ordered.slice(stored, stored + writesPerCall);
        await this.area.write(
          some.map(([key, { encode }]): StorageWrite => [key, encode?.() ?? null]),
        );
      }
      this.report(null);
    } catch (error) {
      const newer = this.waiting;
      this.waiting = new Map(ordered.slice(stored));
      newer.forEach((write, key) => this.enqueue(key, write));
      this.report(error instanceof Error ? error : new Error(String(error)));
      if (!this.isClosed) this.cancelRetry = this.clock.after(retryMs, () => void this.flush());
      throw error;
    }
  }

  private report(failure: Error | null) {
    if (!failure !== !this.failure) runInAction(() => this.lastFailure.set(failure));
  }
}
