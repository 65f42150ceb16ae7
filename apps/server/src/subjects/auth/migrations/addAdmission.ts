import type { Db } from '../../../foundations/db';
import { belongsTo, required } from '../../../foundations/db/columns';

export async function addAdmission({ schema }: Db): Promise<void> {
  await schema.alterTable('users').addColumn('suspended_at', 'text').execute();
  await schema
    .createTable('suspended_sessions')
    .addColumn('token_hash', 'text', (column) => column.primaryKey())
    .addColumn('user_id', 'text', belongsTo('users.id'))
    .addColumn('expires_at', 'bigint', required)
    .execute();
  await schema
    .createTable('closed_accounts')
    .addColumn('key_hash', 'text', (column) => column.primaryKey())
    .addColumn('account_hash', 'text', required)
    .execute();
  await schema
    .createTable('sign_up_codes')
    .addColumn('code', 'text', (column) => column.primaryKey())
    .execute();
}
