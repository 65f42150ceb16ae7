import { sql, SqliteIntrospector, type CreateTableBuilder } from 'kysely';
import type { Db } from '../../../foundations/db';
import { belongsTo, required } from '../../../foundations/db/columns';

/**
 * Replaces the row for every write with runs and applied ops. Nothing says which of the earlier
 * ops were answered, so those are all kept.
 */
export async function compactWriteLog(db: Db): Promise<void> {
  // SQLite would store each key twice, and write both.
  const keyedOnce = <Table extends CreateTableBuilder<string, string>>(table: Table) =>
    db.introspection instanceof SqliteIntrospector ? table.modifyEnd(sql`without rowid`) : table;
  const create = (name: string, key: string, value: string, type: 'text' | 'bigint') =>
    db.schema
      .createTable(name)
      .addColumn('owner_id', 'text', belongsTo('users.id'))
      .addColumn(key, 'text', required)
      .addColumn(value, type, required)
      .addPrimaryKeyConstraint(`${name}_key`, ['owner_id', key])
      .$call(keyedOnce)
      .execute();

  await create('runs', 'run', 'last_seq', 'bigint');
  await sql`insert into runs (owner_id, run, last_seq)
    select owner_id, substr(rev, length(rev) - 11), max(seq) from writes group by 1, 2`.execute(db);

  await create('applied_ops', 'op_id', 'target', 'text');
  await sql`insert into applied_ops (owner_id, op_id, target)
    select owner_id, op_id, target from writes where op_id is not null order by 1, 2`.execute(db);

  await db.schema.dropTable('writes').execute();
  await db.schema
    .alterTable('documents')
    .addColumn('ops', 'text', (column) => column.notNull().defaultTo(''))
    .execute();
}
