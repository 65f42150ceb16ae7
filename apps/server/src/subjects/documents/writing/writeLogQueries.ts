import { sql } from 'kysely';
import { prepared, type Db, type Place, type Places } from '../../../foundations/db';
import type { CounterRow, RunRow } from '../DocumentTables';

const counterOf = (db: Db, ownerId: Place<string>) =>
  db.selectFrom('change_counters').select(['seq', 'head']).where('owner_id', '=', ownerId);

export const readCounter = prepared(counterOf);

export const lockCounter = prepared((db, ownerId: Place<string>) =>
  counterOf(db, ownerId).select(['bytes', 'quota_mb']).forUpdate(),
);

/** Locks the row too, and also if another transaction has just made it. */
export const createCounter = prepared((db, ownerId: Place<string>) =>
  db
    .insertInto('change_counters')
    .values({ owner_id: ownerId, seq: 0, head: null, bytes: 0 })
    .onConflict((row) => row.column('owner_id').doUpdateSet({ seq: sql`change_counters.seq` }))
    .returning(['seq', 'head', 'bytes', 'quota_mb']),
);

export const setCounter = prepared(
  (db, ownerId: Place<string>, counter: Places<Omit<CounterRow, 'owner_id'>>) =>
    db.updateTable('change_counters').set(counter).where('owner_id', '=', ownerId),
);

export const setRun = prepared((db, run: Places<RunRow>) =>
  db
    .insertInto('runs')
    .values(run)
    .onConflict((row) =>
      row.columns(['owner_id', 'run']).doUpdateSet({ last_seq: sql`excluded.last_seq` }),
    ),
);

export const readRuns = prepared((db, ownerId: Place<string>, runs: Place<string>[]) =>
  db
    .selectFrom('runs')
    .select(['run', 'last_seq'])
    .where('owner_id', '=', ownerId)
    .where('run', 'in', runs),
);
