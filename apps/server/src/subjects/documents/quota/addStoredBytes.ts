import { sql } from 'kysely';
import type { Db } from '../../../foundations/db';

export async function addStoredBytes(db: Db): Promise<void> {
  await db.schema
    .alterTable('change_counters')
    .addColumn('bytes', 'bigint', (column) => column.notNull().defaultTo(0))
    .execute();
  await sql`update change_counters set bytes = (
    select coalesce(sum(size), 0) from documents where documents.owner_id = change_counters.owner_id
  )`.execute(db);
}
