import type { Db } from '../../foundations/db';
import { belongsTo, required } from '../../foundations/db/columns';

export async function createFriendTables({ schema }: Db): Promise<void> {
  await schema
    .createTable('friend_codes')
    .addColumn('user_id', 'text', (column) => belongsTo('users.id')(column).primaryKey())
    .addColumn('code', 'text', (column) => column.notNull().unique())
    .execute();

  await schema
    .createTable('friend_requests')
    .addColumn('id', 'text', (column) => column.primaryKey())
    .addColumn('requester_id', 'text', belongsTo('users.id'))
    .addColumn('addressee_id', 'text', (column) =>
      column.references('users.id').onDelete('cascade'),
    )
    .addColumn('address_hash', 'text')
    .addColumn('address_hint', 'text')
    .addColumn('status', 'text', required)
    .addColumn('created_at', 'text', required)
    .addUniqueConstraint('friend_requests_by_addressee', ['addressee_id', 'requester_id'])
    .addUniqueConstraint('friend_requests_by_address', ['address_hash', 'requester_id'])
    .execute();
  await schema
    .createIndex('friend_requests_by_requester')
    .on('friend_requests')
    .column('requester_id')
    .execute();

  await schema
    .createTable('friendships')
    .addColumn('user_id', 'text', belongsTo('users.id'))
    .addColumn('friend_id', 'text', belongsTo('users.id'))
    .addColumn('group_id', 'text', belongsTo('groups.id'))
    .addPrimaryKeyConstraint('friendships_key', ['user_id', 'friend_id'])
    .execute();
  for (const column of ['friend_id', 'group_id']) {
    await schema.createIndex(`friendships_by_${column}`).on('friendships').column(column).execute();
  }
}
