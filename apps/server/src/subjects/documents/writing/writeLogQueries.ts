import { sql } from 'kysely';
import { prepared, type Db, type Place, type Places } from '../../../foundations/db';
import type { CounterRow, WriteRow } from '../DocumentTables';

const counterOf = (db: Db, ownerId: Place<string>) =>
  db.selectFrom('change_counters').select(['seq', 'head']).where('owner_id', '=', ownerId);

export const readCounter = prepared(counterOf);

export const lockCounter = prepared((db, ownerId: Place<string>) =>
  counterOf(db, ownerId).select('bytes').forUpdate(),
);

/** Locks the row too, and also if another transaction has just made it. */
export const createCounter = prepared((db, ownerId: Place<string>) =>
  db
    .insertInto('change_counters')
    .values({ owner_id: ownerId, seq: 0, head: null, bytes: 0 })
    .onConflict((row) => row.column('owner_id').doUpdateSet({ seq: sql`change_counters.seq` }))
    .returning(['seq', 'head', 'bytes']),
);

export const setCounter = prepared(
  (db, ownerId: Place<string>, counter: Places<Omit<CounterRow, 'owner_id'>>) =>
    db.updateTable('change_counters').set(counter).where('owner_id', '=', ownerId),
);

export const insertWrites = prepared((db, writes: Places<WriteRow>[]) =>
  db.insertInto('writes').values(writes),
);

export const writesAt = prepared((db, ownerId: Place<string>, seqs: Place<number>[]) =>
  db.selectFrom('writes').select('rev').where('owner_id', '=', ownerId).where('seq', 'in', seqs),
);

export const writesOfOps = prepared((db, ownerId: Place<string>, opIds: Place<string>[]) =>
  db
    .selectFrom('writes')
    .select(['op_id', 'target'])
    .where('owner_id', '=', ownerId)
    .where('op_id', 'in', opIds),
);
