import type { ColumnDefinitionBuilder } from 'kysely';
import type { Db } from '../../../foundations/db';
import { belongsTo, required } from '../../../foundations/db/columns';

const key = (column: ColumnDefinitionBuilder) => column.primaryKey();
const user = belongsTo('users.id');

export async function createAuthTables({ schema }: Db): Promise<void> {
  const expiring = (table: string, keyColumn: string) =>
    schema
      .createTable(table)
      .addColumn(keyColumn, 'text', key)
      .addColumn('expires_at', 'bigint', required);

  await schema
    .createTable('users')
    .addColumn('id', 'text', key)
    .addColumn('email', 'text', (column) => column.unique())
    .addColumn('email_verified', 'integer', (column) => column.notNull().defaultTo(0))
    .addColumn('password_hash', 'text')
    .addColumn('display_name', 'text', required)
    .addColumn('locale', 'text', (column) => column.notNull().defaultTo('en'))
    .addColumn('created_at', 'text', required)
    .execute();

  await schema
    .createTable('identities')
    .addColumn('provider', 'text', required)
    .addColumn('subject', 'text', required)
    .addColumn('user_id', 'text', user)
    .addColumn('client_id', 'text')
    .addColumn('refresh_token', 'text')
    .addPrimaryKeyConstraint('identities_key', ['provider', 'subject'])
    .addUniqueConstraint('identities_by_user', ['user_id', 'provider'])
    .execute();

  await expiring('sessions', 'token_hash').addColumn('user_id', 'text', user).execute();
  await expiring('mail_tokens', 'token_hash')
    .addColumn('user_id', 'text', user)
    .addColumn('purpose', 'text', required)
    .addColumn('email', 'text', required)
    .execute();
  for (const table of ['sessions', 'mail_tokens']) {
    await schema.createIndex(`${table}_by_user`).on(table).column('user_id').execute();
  }

  await expiring('provider_attempts', 'nonce')
    .addColumn('provider', 'text', required)
    .addColumn('display_name', 'text')
    .execute();
  await expiring('spent_tokens', 'token_hash').execute();
  await expiring('revocations', 'refresh_token').addColumn('client_id', 'text', required).execute();
}
