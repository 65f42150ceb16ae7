import type { Db } from '../../../foundations/db';
import { belongsTo, required } from '../../../foundations/db/columns';

export async function createRefillsTable({ schema }: Db): Promise<void> {
  await schema
    .createTable('refills')
    .addColumn('owner_id', 'text', belongsTo('users.id'))
    .addColumn('target', 'text', required)
    .addColumn('rev', 'text', required)
    .addColumn('includes', 'text', required)
    .addColumn('copy_of', 'text')
    .addPrimaryKeyConstraint('refills_key', ['owner_id', 'target'])
    .execute();
}
