import type { Db } from '../../foundations/db';
import { belongsTo, required } from '../../foundations/db/columns';

const owner = belongsTo('users.id');

export async function createDocumentTables({ schema }: Db): Promise<void> {
  await schema
    .createTable('change_counters')
    .addColumn('owner_id', 'text', (column) => owner(column).primaryKey())
    .addColumn('seq', 'bigint', required)
    .addColumn('head', 'text')
    .execute();

  await schema
    .createTable('documents')
    .addColumn('owner_id', 'text', owner)
    .addColumn('collection', 'text', required)
    .addColumn('id', 'text', required)
    .addColumn('rev', 'text', required)
    .addColumn('seq', 'bigint', required)
    .addColumn('updated_at', 'text', required)
    .addColumn('lookup_key', 'text')
    .addColumn('size', 'integer', required)
    .addColumn('body', 'text')
    .addPrimaryKeyConstraint('documents_key', ['owner_id', 'collection', 'id'])
    .execute();
  const index = (name: string, ...columns: string[]) =>
    schema
      .createIndex(name)
      .on('documents')
      .columns(['owner_id', ...columns]);
  await index('documents_in_feed', 'seq', 'collection', 'size').execute();
  await index('documents_by_update', 'collection', 'updated_at', 'id').execute();
  await index('documents_by_lookup', 'collection', 'lookup_key', 'updated_at', 'id')
    .where('lookup_key', 'is not', null)
    .execute();

  await schema
    .createTable('writes')
    .addColumn('owner_id', 'text', owner)
    .addColumn('seq', 'bigint', required)
    .addColumn('rev', 'text', required)
    .addColumn('op_id', 'text')
    .addColumn('target', 'text')
    .addPrimaryKeyConstraint('writes_key', ['owner_id', 'seq'])
    .addUniqueConstraint('writes_by_op', ['owner_id', 'op_id'])
    .execute();
}
