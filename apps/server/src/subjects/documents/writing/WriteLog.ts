import { randomUUID } from 'node:crypto';
import { isForeignKeyViolation, type Transaction } from '../../../foundations/db';
import { unauthorized } from '../../../foundations/http';
import { knownRevs, runOf, type Position } from './knownWrites';
import { createCounter, lockCounter, setCounter, setRun } from './writeLogQueries';

/** By account, the revision that this process made last. It must not come back with a backup. */
const lastMade = new Map<string, string>();

/**
 * An account's writes, in order. Opening it locks the account's counter row until the commit,
 * so writes become visible in the order of their numbers and a cursor never skips one.
 */
export class WriteLog implements Position {
  private readonly start: Position;

  private constructor(
    private readonly tx: Transaction,
    readonly ownerId: string,
    public seq: number,
    public head: string | null,
    public bytes: number,
    readonly quotaMb: number | null,
    private readonly run: string,
  ) {
    this.start = { seq, head };
  }

  static async open(tx: Transaction, ownerId: string): Promise<WriteLog> {
    try {
      const { seq, head, bytes, quota_mb } =
        (await lockCounter(tx, ownerId))[0] ?? (await createCounter(tx, ownerId))[0]!;
      const run = await ownRun(tx, ownerId, { seq, head });
      return new WriteLog(tx, ownerId, seq, head, bytes, quota_mb, run);
    } catch (error) {
      // The account was deleted after the session was checked.
      throw isForeignKeyViolation(error) ? unauthorized() : error;
    }
  }

  append(): { seq: number; rev: string } {
    this.seq += 1;
    this.head = `${this.seq}-${this.run}`;
    lastMade.set(this.ownerId, this.head);
    return { seq: this.seq, rev: this.head };
  }

  async save(): Promise<void> {
    const { tx, ownerId, start, seq, head, bytes } = this;
    if (seq === start.seq) return;
    if (start.head !== null && runOf(start.head) !== this.run) {
      await setRun(tx, { owner_id: ownerId, run: runOf(start.head), last_seq: start.seq });
    }
    await setCounter(tx, ownerId, { seq, head, bytes });
  }
}

/**
 * A revision's random part, its run, tells it from one that had its number before a restore.
 * A run goes on only while the database holds all of it, so no restore can make it fork.
 */
async function ownRun(tx: Transaction, ownerId: string, position: Position): Promise<string> {
  const last = lastMade.get(ownerId);
  const [held] = await knownRevs(tx, ownerId, position, last ? [last] : []);
  return held ? runOf(held) : randomUUID().slice(-12);
}
