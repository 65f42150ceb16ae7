import type { IdentityProvider } from '@notebook/model';
import type { Db } from '../../../foundations/db';
import { refusal } from '../refusal';
import { hashToken } from '../tokens';

const attemptLifetimeMs = 15 * 60_000;

export async function insertAttempt(
  db: Db,
  provider: IdentityProvider,
  nonce: string,
  now: number,
): Promise<void> {
  await db
    .insertInto('provider_attempts')
    .values({ nonce, provider, display_name: null, expires_at: now + attemptLifetimeMs })
    .execute();
}

export async function nameAttempt(db: Db, nonce: string, displayName: string): Promise<void> {
  await db
    .updateTable('provider_attempts')
    .set({ display_name: displayName })
    .where('nonce', '=', nonce)
    .execute();
}

export async function spendAttempt(
  db: Db,
  provider: IdentityProvider,
  secret: string,
  now: number,
): Promise<{ nonce: string; display_name: string | null }> {
  const attempt = await db
    .deleteFrom('provider_attempts')
    .where('nonce', '=', hashToken(secret))
    .where('provider', '=', provider)
    .where('expires_at', '>', now)
    .returning(['nonce', 'display_name'])
    .executeTakeFirst();
  if (!attempt) throw refusal('identity-refused');
  return attempt;
}

export async function spendIdToken(db: Db, idToken: string, expiresAt: number): Promise<void> {
  // One signature has several spellings in base64, so the token is known by what was signed.
  const signed = idToken.slice(0, idToken.lastIndexOf('.'));
  const inserted = await db
    .insertInto('spent_tokens')
    .values({ token_hash: hashToken(signed), expires_at: expiresAt })
    .onConflict((conflict) => conflict.doNothing())
    .returning('token_hash')
    .executeTakeFirst();
  if (!inserted) throw refusal('identity-refused');
}
