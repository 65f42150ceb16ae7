import { createHash, randomBytes } from 'node:crypto';
import type { Context } from '../Context';
import type { Db } from '../db';

export interface Session {
  userId: string;
  tokenHash: string;
}

const lifetimeMs = 90 * 86_400_000;

export async function startSession(db: Db, userId: string, now: number): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await db
    .insertInto('sessions')
    .values({ token_hash: hashToken(token), user_id: userId, expires_at: now + lifetimeMs })
    .execute();
  return token;
}

/** Runs on every request, so it is one look-up by primary key. */
export async function authenticate({ db, clock }: Context, token: string): Promise<Session | null> {
  const tokenHash = hashToken(token);
  const row = await db
    .selectFrom('sessions')
    .select(['user_id', 'expires_at'])
    .where('token_hash', '=', tokenHash)
    .executeTakeFirst();
  return row && row.expires_at > clock.now() ? { userId: row.user_id, tokenHash } : null;
}

function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}
