import type { User } from '@notebook/model';
import type { Context } from '../../foundations/Context';
import type { Transaction } from '../../foundations/db';
import { unauthorized, type Session } from '../../foundations/http';
import type { UserRow } from './AuthTables';
import { sessionExists } from './sessions/sessions';
import { lockUser, readUser } from './userQueries';

/** Locks the user, and refuses a session that ended while the request waited for the lock. */
export async function lockSignedInUser(tx: Transaction, session: Session): Promise<UserRow> {
  const user = await lockUser(tx, session.userId);
  if (!user || !(await sessionExists(tx, session))) throw unauthorized();
  return user;
}

/** One account's changes take turns. Resolves to the user as it then stands. */
export function changeAccount(
  context: Context,
  session: Session,
  change: (tx: Transaction, user: UserRow) => Promise<void>,
): Promise<User> {
  return context.transaction(async (tx) => {
    await change(tx, await lockSignedInUser(tx, session));
    return readUser(tx, session.userId);
  });
}
