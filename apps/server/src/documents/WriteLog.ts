import { randomUUID } from 'node:crypto';
import { isForeignKeyViolation, preparedSlices, type Transaction } from '../db';
import { unauthorized } from '../http';
import type { WriteRow } from './DocumentTables';
import type { Position } from './knownWrites';
import { createCounter, insertWrites, lockCounter, setCounter } from './writeLogQueries';

/**
 * An account's writes, in order. Opening it locks the account's counter row until the commit,
 * so writes become visible in the order of their numbers and a cursor never skips one.
 */
export class WriteLog implements Position {
  private readonly added: WriteRow[] = [];

  private constructor(
    private readonly tx: Transaction,
    private readonly ownerId: string,
    public seq: number,
    public head: string | null,
  ) {}

  static async open(tx: Transaction, ownerId: string): Promise<WriteLog> {
    try {
      const { seq, head } =
        (await lockCounter(tx, ownerId))[0] ?? (await createCounter(tx, ownerId))[0]!;
      return new WriteLog(tx, ownerId, seq, head);
    } catch (error) {
      // The account was deleted after the session was checked.
      throw isForeignKeyViolation(error) ? unauthorized() : error;
    }
  }

  /** The random part tells this write from one that had its number before a restore. */
  append(opId: string | null, target: string | null): WriteRow {
    this.seq += 1;
    this.head = `${this.seq}-${randomUUID().slice(-12)}`;
    const write = { owner_id: this.ownerId, seq: this.seq, rev: this.head, op_id: opId, target };
    this.added.push(write);
    return write;
  }

  async save(): Promise<void> {
    if (this.added.length === 0) return;
    for (const some of preparedSlices(this.added)) await insertWrites(this.tx, some);
    await setCounter(this.tx, this.ownerId, this.seq, this.head);
  }
}
