import type { CreateTableBuilder } from 'kysely';
import type { Db } from '../../foundations/db';
import { belongsTo, required } from '../../foundations/db/columns';

/** Rows that a member made go with the membership, whatever ends it. */
export function ofMember(table: string, column: string) {
  return (builder: CreateTableBuilder<string, string>) =>
    builder
      .addColumn('group_id', 'text', required)
      .addColumn(column, 'text', required)
      .addForeignKeyConstraint(
        `${table}_of_member`,
        ['group_id', column],
        'memberships',
        ['group_id', 'user_id'],
        (key) => key.onDelete('cascade'),
      );
}

export async function createGroupTables({ schema }: Db): Promise<void> {
  const index = (name: string, table: string, ...columns: string[]) =>
    schema.createIndex(name).on(table).columns(columns).execute();

  await schema
    .createTable('groups')
    .addColumn('id', 'text', (column) => column.primaryKey())
    .addColumn('kind', 'text', required)
    .addColumn('name', 'text', required)
    .addColumn('owner_id', 'text', (column) => column.references('users.id'))
    .addColumn('invite_code', 'text', (column) => column.unique())
    .addColumn('plan', 'text')
    .addColumn('seq', 'bigint', required)
    .addColumn('created_at', 'text', required)
    .execute();
  await index('groups_by_owner', 'groups', 'owner_id');

  await schema
    .createTable('memberships')
    .addColumn('group_id', 'text', belongsTo('groups.id'))
    .addColumn('user_id', 'text', belongsTo('users.id'))
    .addColumn('position', 'bigint', required)
    .addColumn('joined_at', 'text', required)
    .addColumn('epoch', 'bigint', required)
    .addColumn('reads_seq', 'bigint', required)
    .addColumn('chapters_read', 'integer')
    .addPrimaryKeyConstraint('memberships_key', ['group_id', 'user_id'])
    .execute();
  await index('memberships_by_user', 'memberships', 'user_id');

  await schema
    .createTable('invitations')
    .$call(ofMember('invitations', 'inviter_id'))
    .addColumn('user_id', 'text', belongsTo('users.id'))
    .addPrimaryKeyConstraint('invitations_key', ['group_id', 'user_id'])
    .execute();
  await index('invitations_by_user', 'invitations', 'user_id');

  await schema
    .createTable('shares')
    .$call(ofMember('shares', 'owner_id'))
    .addColumn('id', 'text', (column) => column.primaryKey())
    .addColumn('note_id', 'text', required)
    .addColumn('speaker_ids', 'text', required)
    .addColumn('speakers', 'text', required)
    .addColumn('hidden', 'integer', required)
    .addColumn('shared_at', 'text', required)
    .addColumn('shared_seq', 'bigint', required)
    .addColumn('seq', 'bigint', required)
    .addUniqueConstraint('shares_once', ['owner_id', 'note_id', 'group_id'])
    .execute();
  await index('shares_in_feed', 'shares', 'group_id', 'shared_seq');
  await index('shares_by_change', 'shares', 'group_id', 'seq', 'id');
  await index('shares_by_member', 'shares', 'group_id', 'owner_id');
  await index('shares_by_note', 'shares', 'note_id');

  await schema
    .createTable('share_removals')
    .addColumn('group_id', 'text', belongsTo('groups.id'))
    .addColumn('seq', 'bigint', required)
    .addColumn('share_id', 'text', required)
    .addPrimaryKeyConstraint('share_removals_key', ['group_id', 'seq', 'share_id'])
    .execute();

  await schema
    .createTable('share_reads')
    .$call(ofMember('share_reads', 'user_id'))
    .addColumn('share_id', 'text', belongsTo('shares.id'))
    .addColumn('seen', 'bigint', required)
    .addColumn('seq', 'bigint', required)
    .addPrimaryKeyConstraint('share_reads_key', ['share_id', 'user_id'])
    .execute();
  await index('share_reads_by_member', 'share_reads', 'group_id', 'user_id', 'seq');

  await schema
    .createTable('replies')
    .$call(ofMember('replies', 'author_id'))
    .addColumn('share_id', 'text', belongsTo('shares.id'))
    .addColumn('id', 'text', required)
    .addColumn('body', 'text', required)
    .addColumn('language', 'text', required)
    .addColumn('seq', 'bigint', required)
    .addColumn('created_at', 'text', required)
    .addPrimaryKeyConstraint('replies_key', ['share_id', 'id'])
    .execute();
  await index('replies_in_order', 'replies', 'share_id', 'seq');
  await index('replies_by_member', 'replies', 'group_id', 'author_id');
}
