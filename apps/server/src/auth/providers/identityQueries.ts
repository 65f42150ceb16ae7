import type { Language } from '@notebook/model';
import type { Transaction } from '../../db';
import { insertUser } from '../userQueries';
import type { Identity } from './Providers';

/** The id of the user who has the identity, which keeps Apple's newest token from now on. */
export async function renewIdentity(
  tx: Transaction,
  { provider, subject, clientId, refreshToken }: Identity,
): Promise<string | undefined> {
  const row = await tx
    .updateTable('identities')
    .set(refreshToken ? { client_id: clientId, refresh_token: refreshToken } : { subject })
    .where('provider', '=', provider)
    .where('subject', '=', subject)
    .returning('user_id')
    .executeTakeFirst();
  return row?.user_id;
}

export async function insertIdentity(
  tx: Transaction,
  userId: string,
  { provider, subject, clientId, refreshToken }: Identity,
): Promise<void> {
  await tx
    .insertInto('identities')
    .values({
      provider,
      subject,
      user_id: userId,
      client_id: clientId,
      refresh_token: refreshToken,
    })
    .execute();
}

/** Accounts are never joined by email: where another has the address, this one starts without. */
export async function insertUserWithIdentity(
  tx: Transaction,
  identity: Identity,
  locale: Language,
  now: number,
): Promise<string> {
  const user = { password_hash: null, display_name: identity.displayName, locale };
  const insertWith = (email: string | null) =>
    insertUser(tx, { ...user, email, email_verified: email === null ? 0 : 1 }, now);
  const userId = (await insertWith(identity.email)) ?? (await insertWith(null))!;
  await insertIdentity(tx, userId, identity);
  return userId;
}
