import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { isForeignKeyViolation, type Db, type Transaction } from '../db';
import { ApiError, unauthorized } from '../http';
import type { WriteRow } from './DocumentTables';

export interface Position {
  seq: number;
  head: string | null;
}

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
      const { seq, head } = await tx
        .insertInto('change_counters')
        .values({ owner_id: ownerId, seq: 0, head: null })
        .onConflict((row) => row.column('owner_id').doUpdateSet({ seq: sql`change_counters.seq` }))
        .returning(['seq', 'head'])
        .executeTakeFirstOrThrow();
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
    await this.tx.insertInto('writes').values(this.added.splice(0)).execute();
    await this.tx
      .updateTable('change_counters')
      .set({ seq: this.seq, head: this.head })
      .where('owner_id', '=', this.ownerId)
      .execute();
  }
}

export async function positionOf(db: Db, ownerId: string): Promise<Position> {
  const position = await db
    .selectFrom('change_counters')
    .select(['seq', 'head'])
    .where('owner_id', '=', ownerId)
    .executeTakeFirst();
  return position ?? { seq: 0, head: null };
}

export async function knownRevs(db: Db, ownerId: string, revs: string[]): Promise<string[]> {
  const seqs = revs.flatMap((rev) => /^\d{1,15}(?=-)/.exec(rev)?.map(Number) ?? []);
  if (seqs.length === 0) return [];
  const rows = await db
    .selectFrom('writes')
    .select('rev')
    .where('owner_id', '=', ownerId)
    .where('seq', 'in', seqs)
    .execute();
  const known = new Set(rows.map(({ rev }) => rev));
  return revs.filter((rev) => known.has(rev));
}

/** The target of each of these ops that has been applied. */
export async function knownOps(
  db: Db,
  ownerId: string,
  opIds: string[],
): Promise<Map<string, string>> {
  if (opIds.length === 0) return new Map();
  const rows = await db
    .selectFrom('writes')
    .select(['op_id', 'target'])
    .where('owner_id', '=', ownerId)
    .where('op_id', 'in', opIds)
    .execute();
  return new Map(rows.map(({ op_id, target }) => [op_id!, target!]));
}

export async function requireKnownHead(
  db: Db,
  ownerId: string,
  current: Position,
  head: string | null,
): Promise<void> {
  if (head === null || head === current.head) return;
  if ((await knownRevs(db, ownerId, [head])).length === 0) throw unknownHead();
}

export function unknownHead(): ApiError {
  return new ApiError(409, 'unknown-head', 'The server was restored from an earlier backup');
}
