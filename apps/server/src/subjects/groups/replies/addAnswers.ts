import type { Db } from '../../../foundations/db';
import { required } from '../../../foundations/db/columns';
import { ofMember } from '../createGroupTables';

export async function addAnswers(db: Db): Promise<void> {
  const replies = db.schema.alterTable('replies');
  await replies.addColumn('question', 'text').execute();
  await replies
    .addColumn('revision', 'integer', (column) => column.notNull().defaultTo(0))
    .execute();
  await replies
    .addColumn('changed_seq', 'bigint', (column) => column.notNull().defaultTo(0))
    .execute();
  await db
    .updateTable('replies')
    .set((eb) => ({ changed_seq: eb.ref('seq') }))
    .execute();
  await db.schema
    .createIndex('replies_by_change')
    .on('replies')
    .columns(['share_id', 'changed_seq', 'id'])
    .execute();

  await db.schema
    .createTable('amens')
    .$call(ofMember('amens', 'user_id'))
    .addColumn('share_id', 'text', required)
    .addColumn('reply_id', 'text', required)
    .addPrimaryKeyConstraint('amens_key', ['share_id', 'reply_id', 'user_id'])
    .addForeignKeyConstraint(
      'amens_of_reply',
      ['share_id', 'reply_id'],
      'replies',
      ['share_id', 'id'],
      (key) => key.onDelete('cascade'),
    )
    .execute();
  await db.schema
    .createIndex('amens_by_member')
    .on('amens')
    .columns(['group_id', 'user_id'])
    .execute();

  await db.schema.alterTable('groups').addColumn('pinned_share_id', 'text').execute();
}
