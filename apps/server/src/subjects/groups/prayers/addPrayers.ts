import type { Db } from '../../../foundations/db';
import { required } from '../../../foundations/db/columns';
import { ofMember } from '../createGroupTables';

export async function addPrayers({ schema }: Db): Promise<void> {
  const index = (name: string, table: string, ...columns: string[]) =>
    schema.createIndex(name).on(table).columns(columns).execute();

  await schema
    .alterTable('groups')
    .addColumn('prayer_seq', 'bigint', (column) => column.notNull().defaultTo(0))
    .execute();

  await schema
    .createTable('prayers')
    .$call(ofMember('prayers', 'author_id'))
    .addColumn('id', 'text', required)
    .addColumn('body', 'text', required)
    .addColumn('language', 'text', required)
    .addColumn('psalm_numbering', 'text')
    .addColumn('updates', 'text', required)
    .addColumn('suspended', 'integer', required)
    .addColumn('created_at', 'text', required)
    .addColumn('answered_at', 'text')
    .addColumn('seq', 'bigint', required)
    .addColumn('changed_seq', 'bigint', required)
    .addPrimaryKeyConstraint('prayers_key', ['group_id', 'id'])
    .execute();
  await index('prayers_by_change', 'prayers', 'group_id', 'changed_seq', 'id');
  await index('prayers_by_member', 'prayers', 'group_id', 'author_id');

  await schema
    .createTable('prayer_marks')
    .$call(ofMember('prayer_marks', 'user_id'))
    .addColumn('prayer_id', 'text', required)
    .addPrimaryKeyConstraint('prayer_marks_key', ['group_id', 'prayer_id', 'user_id'])
    .addForeignKeyConstraint(
      'prayer_marks_of_prayer',
      ['group_id', 'prayer_id'],
      'prayers',
      ['group_id', 'id'],
      (key) => key.onDelete('cascade'),
    )
    .execute();
  await index('prayer_marks_by_member', 'prayer_marks', 'group_id', 'user_id');
}
