import { collectionNames, parseJson } from '@notebook/model';
import { observable, runInAction } from 'mobx';
import { keys } from './storedFormat';
import type { WriteQueue } from './WriteQueue';

interface Cursor {
  after: string | null;
  /** How many records the server was known to hold. Fewer at launch means that some are lost. */
  agreedCount: number;
  /** Whether a pull ever reached the end. */
  caughtUp: boolean;
}

interface StoredCursor extends Cursor {
  /** Those that the app knew. It passed over the documents of any other. */
  collections?: string[];
}

/** How far the device has followed the server. */
export class SyncPosition {
  private newestRev: string | null;
  private readonly cursor;

  constructor(
    private readonly writes: WriteQueue,
    stored: { head?: string; cursor?: string },
  ) {
    const start: Cursor = { after: null, agreedCount: 0, caughtUp: false };
    this.newestRev = parseJson<string | null>(stored.head) ?? null;
    const { collections, ...cursor } = { ...start, ...parseJson<StoredCursor>(stored.cursor) };
    const skippedNone = collectionNames.every((name) => collections?.includes(name));
    this.cursor = observable(skippedNone ? cursor : { ...start, caughtUp: cursor.caughtUp });
  }

  /** The newest server revision seen. A server that does not know it was restored from a backup. */
  get head(): string | null {
    return this.newestRev;
  }

  get after(): string | null {
    return this.cursor.after;
  }

  /** Observable. */
  get caughtUp(): boolean {
    return this.cursor.caughtUp;
  }

  /** Reaches storage before the records that came with it. */
  setHead(head: string | null): void {
    if (head === this.newestRev) return;
    this.newestRev = head;
    this.writes.set(keys.head, 'head', () => JSON.stringify(head));
  }

  /** Reaches storage after the records that came with it. */
  advance(after: string, agreedCount: number, isAtEnd: boolean): void {
    const caughtUp = this.caughtUp || isAtEnd;
    if (after !== this.after || caughtUp !== this.caughtUp) {
      this.store({ after, agreedCount, caughtUp });
    }
  }

  rewind(): void {
    this.store({ after: null, agreedCount: 0, caughtUp: this.caughtUp });
  }

  expectsMoreThan(agreedCount: number): boolean {
    return this.cursor.agreedCount > agreedCount;
  }

  private store(cursor: Cursor) {
    runInAction(() => Object.assign(this.cursor, cursor));
    const stored: StoredCursor = { ...cursor, collections: collectionNames };
    this.writes.set(keys.cursor, 'last', () => JSON.stringify(stored));
  }
}
