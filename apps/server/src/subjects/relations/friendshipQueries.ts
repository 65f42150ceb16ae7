import type { Friend } from '@notebook/model';
import { lockUser } from '../auth/userQueries';
import type { Db, Transaction } from '../../foundations/db';

/** Whatever changes between two people holds their locks, taken in one order. */
export async function lockPeople(tx: Transaction, userIds: string[]): Promise<boolean> {
  for (const id of [...userIds].sort()) if (!(await lockUser(tx, id))) return false;
  return true;
}

export function findFriendship(db: Db, userId: string, friendId: string) {
  return db
    .selectFrom('friendships')
    .select('group_id')
    .where('user_id', '=', userId)
    .where('friend_id', '=', friendId)
    .executeTakeFirst();
}

export function friendsOf(db: Db, userId: string): Promise<Friend[]> {
  return db
    .selectFrom('friendships')
    .innerJoin('users', 'users.id', 'friendships.friend_id')
    .select(['users.id', 'display_name as displayName', 'group_id as groupId'])
    .where('user_id', '=', userId)
    .orderBy('display_name')
    .execute();
}
