import type { Db } from '../../foundations/db';
import { belongsTo, required } from '../../foundations/db/columns';

export async function createSafetyTables({ schema }: Db): Promise<void> {
  await schema
    .createTable('blocks')
    .addColumn('user_id', 'text', belongsTo('users.id'))
    .addColumn('blocked_id', 'text', belongsTo('users.id'))
    .addPrimaryKeyConstraint('blocks_key', ['user_id', 'blocked_id'])
    .execute();
  await schema.createIndex('blocks_by_blocked').on('blocks').column('blocked_id').execute();

  // A report outlives the group, note or reply that it is about.
  await schema
    .createTable('reports')
    .addColumn('id', 'text', (column) => column.primaryKey())
    .addColumn('created_at', 'text', required)
    .addColumn('reporter_id', 'text', (column) =>
      column.references('users.id').onDelete('set null'),
    )
    .addColumn('reported_id', 'text', belongsTo('users.id'))
    .addColumn('kind', 'text', required)
    .addColumn('group_id', 'text', required)
    .addColumn('share_id', 'text')
    .addColumn('reply_id', 'text')
    .addColumn('reason', 'text', required)
    .addColumn('details', 'text', required)
    .addColumn('content', 'text', required)
    .addColumn('resolved_at', 'text')
    .execute();
}
