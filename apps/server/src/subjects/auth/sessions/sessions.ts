import { dayInMs } from '@notebook/model';
import type { Context } from '../../../foundations/Context';
import {
  isStorageFailure,
  prepared,
  type Db,
  type Transaction,
  type Place,
} from '../../../foundations/db';
import type { Session } from '../../../foundations/http';
import { hashToken, newToken } from '../tokens';

const lifetimeMs = 90 * dayInMs;

export function bearerToken(authorization = ''): string | undefined {
  return /^Bearer (\S{1,200})$/i.exec(authorization)?.[1];
}

export async function startSession(db: Db, userId: string, now: number): Promise<string> {
  const token = newToken();
  await db
    .insertInto('sessions')
    .values({
      token_hash: hashToken(token),
      user_id: userId,
      expires_at: now + lifetimeMs,
      proved_at: now,
    })
    .execute();
  return token;
}

/** Runs on every request, so it is one look-up by primary key, and one write a day. */
export async function authenticate({ db, clock }: Context, token: string): Promise<Session | null> {
  const tokenHash = hashToken(token);
  const now = clock.now();
  const [row] = await sessionsWith(db, tokenHash);
  if (!row || row.expires_at <= now) return null;
  if (row.expires_at < now + lifetimeMs - dayInMs) {
    await db
      .updateTable('sessions')
      .set({ expires_at: now + lifetimeMs })
      .where('token_hash', '=', tokenHash)
      .execute()
      .catch((error) => {
        // People can still read while the database cannot be written.
        if (!isStorageFailure(error)) throw error;
      });
  }
  return { userId: row.user_id, tokenHash };
}

const sessionsWith = prepared((db, tokenHash: Place<string>) =>
  db.selectFrom('sessions').select(['user_id', 'expires_at']).where('token_hash', '=', tokenHash),
);

export async function sessionExists(db: Db, { tokenHash }: Session): Promise<boolean> {
  return (await sessionsWith(db, tokenHash)).length > 0;
}

/** Ends all of a user's sessions, `only` one, or all `but` one. Their sockets close too. */
export async function endSessions(
  { live }: Context,
  tx: Transaction,
  userId: string,
  { only, but }: { only?: Session; but?: Session } = {},
): Promise<void> {
  let query = tx.deleteFrom('sessions').where('user_id', '=', userId);
  if (only) query = query.where('token_hash', '=', only.tokenHash);
  if (but) query = query.where('token_hash', '!=', but.tokenHash);
  await query.execute();
  live.sessionsEnded(tx, userId);
}

/** Lets the user's other devices, and nobody else, learn that the account is gone. */
export async function markSessionsDeleted(tx: Transaction, userId: string): Promise<void> {
  const columns = ['token_hash', 'expires_at'] as const;
  await tx
    .insertInto('spent_tokens')
    .columns(columns)
    .expression(tx.selectFrom('sessions').select(columns).where('user_id', '=', userId))
    .execute();
}

export async function wasOfDeletedAccount(db: Db, token: string): Promise<boolean> {
  const row = await db
    .selectFrom('spent_tokens')
    .select('token_hash')
    .where('token_hash', '=', hashToken(token))
    .executeTakeFirst();
  return row !== undefined;
}
