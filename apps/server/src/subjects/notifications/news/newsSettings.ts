import type { NewsLevel, NotificationSettings } from '@notebook/model';
import type { Db, Transaction } from '../../../foundations/db';
import type { Seat } from '../../groups/access';

export async function addListener(tx: Transaction, userId: string): Promise<void> {
  await tx
    .insertInto('listeners')
    .values({ user_id: userId, friend_requests: 1, quiet_until: 0, quiet_ms: 0 })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function readSettingsOf(db: Db, userId: string): Promise<NotificationSettings> {
  const listener = await db
    .selectFrom('listeners')
    .select('friend_requests')
    .where('user_id', '=', userId)
    .executeTakeFirst();
  const groups = await db
    .selectFrom('news_levels')
    .select(['group_id as id', 'level'])
    .where('user_id', '=', userId)
    .execute();
  return { groups, friendRequests: listener?.friend_requests !== 0 };
}

export async function setFriendRequests(
  tx: Transaction,
  userId: string,
  isWanted: boolean,
): Promise<void> {
  await addListener(tx, userId);
  await tx
    .updateTable('listeners')
    .set({ friend_requests: Number(isWanted) })
    .where('user_id', '=', userId)
    .execute();
}

export async function setLevel(tx: Transaction, seat: Seat, level: NewsLevel): Promise<void> {
  await tx
    .insertInto('news_levels')
    .values({ group_id: seat.id, user_id: seat.user_id, level })
    .onConflict((conflict) => conflict.columns(['user_id', 'group_id']).doUpdateSet({ level }))
    .execute();
}
