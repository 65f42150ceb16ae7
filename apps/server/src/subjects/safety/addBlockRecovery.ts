import type { Db } from '../../foundations/db';
import { belongsTo, required } from '../../foundations/db/columns';

export async function addBlockRecovery({ schema }: Db): Promise<void> {
  await schema.alterTable('blocks').addColumn('known_as', 'text').execute();
  await schema.createTable('restores').addColumn('restored_at', 'text', required).execute();
  await schema
    .createTable('lifted_blocks')
    .addColumn('user_id', 'text', belongsTo('users.id'))
    .addColumn('blocked_id', 'text', belongsTo('users.id'))
    .addColumn('lifted_at', 'text', required)
    .addPrimaryKeyConstraint('lifted_blocks_key', ['user_id', 'blocked_id'])
    .execute();
  await schema
    .createIndex('lifted_blocks_by_blocked')
    .on('lifted_blocks')
    .column('blocked_id')
    .execute();
}
