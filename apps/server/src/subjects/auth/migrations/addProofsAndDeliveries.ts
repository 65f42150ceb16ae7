import type { Db } from '../../../foundations/db';
import { required } from '../../../foundations/db/columns';

export async function addProofsAndDeliveries({ schema }: Db): Promise<void> {
  // Nobody knows who holds a session that is already open, so it starts without a proof.
  await schema
    .alterTable('sessions')
    .addColumn('proved_at', 'bigint', (column) => column.notNull().defaultTo(0))
    .execute();
  await schema.alterTable('identities').addColumn('email', 'text').execute();

  await schema
    .createTable('mail_deliveries')
    .addColumn('key_hash', 'text', (column) => column.primaryKey())
    .addColumn('user_id', 'text', (column) => column.references('users.id').onDelete('cascade'))
    .addColumn('state', 'text', required)
    .addColumn('expires_at', 'bigint', required)
    .execute();
  await schema
    .createIndex('mail_deliveries_by_user')
    .on('mail_deliveries')
    .column('user_id')
    .execute();
}
