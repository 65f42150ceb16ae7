import { timestampOf } from '@notebook/model';
import { sql } from 'kysely';
import type { Context } from '../../../foundations/Context';
import type { Db, Transaction } from '../../../foundations/db';
import { endSessions } from '../sessions/sessions';
import { hashToken } from '../tokens';
import { updateUser } from '../userQueries';

const columns = ['token_hash', 'user_id', 'expires_at'] as const;

function setAsideOf(tx: Transaction, userId: string) {
  return tx.selectFrom('suspended_sessions').where('user_id', '=', userId);
}

/** Sessions are set aside, so that devices can learn why they stopped, and can later go on. */
export async function suspendUser(
  context: Context,
  tx: Transaction,
  userId: string,
): Promise<void> {
  await updateUser(tx, userId, { suspended_at: timestampOf(context.clock.now()) });
  await tx
    .insertInto('suspended_sessions')
    .columns(columns)
    .expression(tx.selectFrom('sessions').select(columns).where('user_id', '=', userId))
    .execute();
  await endSessions(context, tx, userId);
}

export async function reinstateUser(tx: Transaction, userId: string): Promise<void> {
  await updateUser(tx, userId, { suspended_at: null });
  await tx
    .insertInto('sessions')
    .columns([...columns, 'proved_at'])
    .expression(setAsideOf(tx, userId).select([...columns, sql.lit(0).as('proved_at')]))
    .execute();
  await tx.deleteFrom('suspended_sessions').where('user_id', '=', userId).execute();
}

/** Once the user's row has taken the set-aside sessions with it, devices hear that it is gone. */
export async function markSuspendedSessionsDeleted(tx: Transaction, userId: string): Promise<void> {
  await tx
    .insertInto('spent_tokens')
    .columns(['token_hash', 'expires_at'])
    .expression(setAsideOf(tx, userId).select(['token_hash', 'expires_at']))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function isOfSuspendedAccount(db: Db, token: string): Promise<boolean> {
  const row = await db
    .selectFrom('suspended_sessions')
    .select('user_id')
    .where('token_hash', '=', hashToken(token))
    .executeTakeFirst();
  return row !== undefined;
}
