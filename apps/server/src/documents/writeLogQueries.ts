import { sql } from 'kysely';
import { prepared, type Db } from '../db';
import type { WriteRow } from './DocumentTables';

const counterOf = (db: Db, ownerId: string) =>
  db.selectFrom('change_counters').select(['seq', 'head']).where('owner_id', '=', ownerId);

export const readCounter = prepared(counterOf);

export const lockCounter = prepared((db, ownerId: string) => counterOf(db, ownerId).forUpdate());

/** Locks the row too, and also if another transaction has just made it. */
export const createCounter = prepared((db, ownerId: string) =>
  db
    .insertInto('change_counters')
    .values({ owner_id: ownerId, seq: 0, head: null })
    .onConflict((row) => row.column('owner_id').doUpdateSet({ seq: sql`change_counters.seq` }))
    .returning(['seq', 'head']),
);

export const setCounter = prepared((db, ownerId: string, seq: number, head: string | null) =>
  db.updateTable('change_counters').set({ seq, head }).where('owner_id', '=', ownerId),
);

export const insertWrites = prepared((db, writes: WriteRow[]) =>
  db.insertInto('writes').values(writes),
);

export const writesAt = prepared((db, ownerId: string, seqs: number[]) =>
  db.selectFrom('writes').select('rev').where('owner_id', '=', ownerId).where('seq', 'in', seqs),
);

export const writesOfOps = prepared((db, ownerId: string, opIds: string[]) =>
  db
    .selectFrom('writes')
    .select(['op_id', 'target'])
    .where('owner_id', '=', ownerId)
    .where('op_id', 'in', opIds),
);
