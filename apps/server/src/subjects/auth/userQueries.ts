import { preferencesId, signInMethods, timestampOf, userOf } from '@notebook/model';
import type { Session, SignInMethod, User } from '@notebook/model';
import type { Insertable, Updateable } from 'kysely';
import { randomUUID } from 'node:crypto';
import type { Db, Transaction, Tables } from '../../foundations/db';
import { readDocuments } from '../documents';
import { unauthorized } from '../../foundations/http';
import type { UserRow } from './AuthTables';
import { refusal } from './refusal';
import { startSession } from './sessions/sessions';

type NewUser = Omit<Insertable<Tables['users']>, 'id' | 'created_at'>;

/** Undefined when the address belongs to another account. */
export async function insertUser(db: Db, user: NewUser, now: number): Promise<string | undefined> {
  const row = await db
    .insertInto('users')
    .values({ ...user, id: randomUUID(), created_at: timestampOf(now) })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returning('id')
    .executeTakeFirst();
  return row?.id;
}

export function findUser(db: Db, by: 'id' | 'email', value: string): Promise<UserRow | undefined> {
  return db.selectFrom('users').selectAll().where(by, '=', value).executeTakeFirst();
}

/** Makes every other change to this user's ways of signing in wait for `tx`. */
export function lockUser(tx: Transaction, userId: string): Promise<UserRow | undefined> {
  return tx
    .updateTable('users')
    .set(({ ref }) => ({ locale: ref('locale') }))
    .where('id', '=', userId)
    .returningAll()
    .executeTakeFirst();
}

export async function updateUser(
  tx: Transaction,
  userId: string,
  changes: Updateable<Tables['users']>,
): Promise<void> {
  await tx.updateTable('users').set(changes).where('id', '=', userId).execute();
}

export async function methodsOf(db: Db, user: UserRow): Promise<SignInMethod[]> {
  const identities = await db
    .selectFrom('identities')
    .select('provider')
    .where('user_id', '=', user.id)
    .execute();
  return signInMethods.filter((method) =>
    method === 'password'
      ? user.password_hash !== null
      : identities.some(({ provider }) => provider === method),
  );
}

export async function readUser(db: Db, userId: string): Promise<User> {
  const row = await findUser(db, 'id', userId);
  if (!row) throw unauthorized();
  const [preferences] = await readDocuments(db, userId, 'preferences', [preferencesId]);
  const account = {
    id: row.id,
    displayName: row.display_name,
    email: row.email,
    emailVerified: row.email_verified === 1,
    locale: row.locale,
    providers: await methodsOf(db, row),
    createdAt: row.created_at,
  };
  return userOf(account, preferences);
}

export async function signInUser(tx: Transaction, userId: string, now: number): Promise<Session> {
  if ((await lockUser(tx, userId))?.suspended_at) throw refusal('account-suspended');
  return { token: await startSession(tx, userId, now), user: await readUser(tx, userId) };
}
