import type { Db } from '../../foundations/db';

export async function addReachedPerson({ schema }: Db): Promise<void> {
  await schema
    .alterTable('friend_requests')
    .addColumn('reached_id', 'text', (column) => column.references('users.id').onDelete('set null'))
    .execute();
  await schema
    .createIndex('friend_requests_by_reached')
    .on('friend_requests')
    .column('reached_id')
    .execute();
}
