import { generateVAPIDKeys } from 'web-push';
import type { Db } from '../../foundations/db';
import { belongsTo, required } from '../../foundations/db/columns';
import { ofMember } from '../groups/createGroupTables';

export async function createNotificationTables(db: Db): Promise<void> {
  const { schema } = db;
  const index = (table: string, ...columns: string[]) =>
    schema
      .createIndex(`${table}_by_${columns.join('_')}`)
      .on(table)
      .columns(columns)
      .execute();

  await schema
    .createTable('push_state')
    .addColumn('id', 'integer', (column) => column.primaryKey())
    .addColumn('public_key', 'text', required)
    .addColumn('private_key', 'text', required)
    .addColumn('noticed_until', 'bigint', required)
    .execute();
  const { publicKey, privateKey } = generateVAPIDKeys();
  await db
    .insertInto('push_state')
    .values({ id: 1, public_key: publicKey, private_key: privateKey, noticed_until: 0 })
    .execute();

  await schema
    .createTable('push_subscriptions')
    .addColumn('session_hash', 'text', (column) =>
      belongsTo('sessions.token_hash')(column).primaryKey(),
    )
    .addColumn('user_id', 'text', belongsTo('users.id'))
    .addColumn('address', 'text', (column) => column.notNull().unique())
    .addColumn('keys', 'text')
    .addColumn('news', 'integer', required)
    .addColumn('language', 'text', required)
    .addColumn('time_zone', 'text')
    .addColumn('alert_at', 'bigint')
    .addColumn('saved_at', 'bigint', required)
    .addColumn('ticket_id', 'text')
    .addColumn('receipt_at', 'bigint')
    .execute();
  for (const column of ['user_id', 'alert_at', 'receipt_at'])
    await index('push_subscriptions', column);

  await schema
    .createTable('push_outbox')
    .addColumn('session_hash', 'text', belongsTo('push_subscriptions.session_hash'))
    .addColumn('topic', 'text', required)
    .addColumn('id', 'text', (column) => column.notNull().unique())
    .addColumn('title', 'text', required)
    .addColumn('body', 'text', required)
    .addColumn('path', 'text', required)
    .addColumn('attempts', 'integer', required)
    .addColumn('due_at', 'bigint', required)
    .addPrimaryKeyConstraint('push_outbox_key', ['session_hash', 'topic'])
    .execute();
  await index('push_outbox', 'due_at');

  await schema
    .createTable('listeners')
    .addColumn('user_id', 'text', (column) => belongsTo('users.id')(column).primaryKey())
    .addColumn('friend_requests', 'integer', required)
    .addColumn('untold_since', 'bigint')
    .addColumn('quiet_until', 'bigint', required)
    .addColumn('quiet_ms', 'bigint', required)
    .execute();
  await index('listeners', 'untold_since');

  await schema
    .createTable('news_levels')
    .$call(ofMember('news_levels', 'user_id'))
    .addColumn('level', 'text', required)
    .addPrimaryKeyConstraint('news_levels_key', ['user_id', 'group_id'])
    .execute();

  // News is found by its time, so that writing a post costs nothing more for each listener.
  for (const [table, time] of [
    ['shares', 'shared_at'],
    ['replies', 'created_at'],
    ['prayers', 'created_at'],
    ['prayers', 'answered_at'],
  ] as const) {
    await index(table, time);
    await index(table, 'group_id', time);
  }
  await index('friend_requests', 'created_at');
}
