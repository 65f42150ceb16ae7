import type { Person } from '@notebook/model';
import type { Db, Operand } from '../../foundations/db';

/** A subquery: the ids of those whom the user has blocked. */
export function blockedBy(db: Db, userId: Operand<string>) {
  return db.selectFrom('blocks').select('blocked_id').where('blocks.user_id', '=', userId);
}

/** A subquery: the ids of those who have blocked the user. */
export function blockersOf(db: Db, userId: string) {
  return db.selectFrom('blocks').select('blocks.user_id').where('blocked_id', '=', userId);
}

export async function isBlocked(db: Db, userId: string, otherId: string): Promise<boolean> {
  return (await blockedBy(db, userId).where('blocked_id', '=', otherId).execute()).length > 0;
}

export function blockedPeople(db: Db, userId: string): Promise<Person[]> {
  return db
    .selectFrom('blocks')
    .innerJoin('users', 'users.id', 'blocks.blocked_id')
    .select((eb) => ['id', eb.fn.coalesce('known_as', 'display_name').as('displayName')])
    .where('user_id', '=', userId)
    .orderBy('displayName')
    .execute();
}
