import { randomUUID } from 'node:crypto';
import { isForeignKeyViolation, shortLists, type Transaction } from '../../../foundations/db';
import { unauthorized } from '../../../foundations/http';
import type { WriteRow } from '../DocumentTables';
import type { Position } from './knownWrites';
import { createCounter, insertWrites, lockCounter, setCounter } from './writeLogQueries';

/** By account, the revision that this process made last. It must not come back with a backup. */
const lastMade = new Map<string, string>();

/**
 * An account's writes, in order. Opening it locks the account's counter row until the commit,
 * so writes become visible in the order of their numbers and a cursor never skips one.
 */
export class WriteLog implements Position {
  readonly added: WriteRow[] = [];

  private constructor(
    private readonly tx: Transaction,
    readonly ownerId: string,
    public seq: number,
    public head: string | null,
    public bytes: number,
  ) {}

  static async open(tx: Transaction, ownerId: string): Promise<WriteLog> {
    try {
      const { seq, head, bytes } =
        (await lockCounter(tx, ownerId))[0] ?? (await createCounter(tx, ownerId))[0]!;
      return new WriteLog(tx, ownerId, seq, head, bytes);
    } catch (error) {
      // The account was deleted after the session was checked.
      throw isForeignKeyViolation(error) ? unauthorized() : error;
    }
  }

  /**
   * The random part, the run, tells this write from one that had its number before a restore.
   * A run goes on only from the revision made last, so no restore can make it fork.
   */
  append(opId: string | null, target: string | null): WriteRow {
    this.seq += 1;
    const source = this.head === lastMade.get(this.ownerId) ? this.head : randomUUID();
    this.head = `${this.seq}-${source.slice(-12)}`;
    lastMade.set(this.ownerId, this.head);
    const write = { owner_id: this.ownerId, seq: this.seq, rev: this.head, op_id: opId, target };
    this.added.push(write);
    return write;
  }

  async save(): Promise<void> {
    if (this.added.length === 0) return;
    for (const some of shortLists(this.added)) await insertWrites(this.tx, some);
    const { seq, head, bytes } = this;
    await setCounter(this.tx, this.ownerId, { seq, head, bytes });
  }
}
