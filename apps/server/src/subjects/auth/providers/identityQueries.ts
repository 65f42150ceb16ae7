import type { Language, LinkedIdentity } from '@notebook/model';
import type { Db, Transaction } from '../../../foundations/db';
import { refusal } from '../refusal';
import { findUser, insertUser } from '../userQueries';
import type { Identity } from './Providers';

export function identitiesOf(db: Db, userId: string): Promise<LinkedIdentity[]> {
  return db
    .selectFrom('identities')
    .select(['provider', 'email'])
    .where('user_id', '=', userId)
    .orderBy('provider')
    .execute();
}

/** The id of the user who has the identity, which keeps its newest address and Apple token. */
export async function renewIdentity(
  tx: Transaction,
  { provider, subject, email, clientId, refreshToken }: Identity,
): Promise<string | undefined> {
  const row = await tx
    .updateTable('identities')
    .set({ email, ...(refreshToken && { client_id: clientId, refresh_token: refreshToken }) })
    .where('provider', '=', provider)
    .where('subject', '=', subject)
    .returning('user_id')
    .executeTakeFirst();
  return row?.user_id;
}

export async function insertIdentity(
  tx: Transaction,
  userId: string,
  { provider, subject, email, clientId, refreshToken }: Identity,
): Promise<void> {
  await tx
    .insertInto('identities')
    .values({
      provider,
      subject,
      user_id: userId,
      email,
      client_id: clientId,
      refresh_token: refreshToken,
    })
    .execute();
}

/** Accounts are never joined by email. The provider vouches for it, so its holder may be told. */
export async function insertUserWithIdentity(
  tx: Transaction,
  identity: Identity,
  locale: Language,
  now: number,
): Promise<string> {
  const user = { password_hash: null, display_name: identity.displayName, locale };
  const insertWith = (email: string | null) =>
    insertUser(tx, { ...user, email, email_verified: email === null ? 0 : 1 }, now);
  let userId = await insertWith(identity.email);
  if (!userId) {
    // The same identity's other sign-in may have just made the account that has the address.
    const ownId = await renewIdentity(tx, identity);
    if (ownId) return ownId;
    const holder = await findUser(tx, 'email', identity.email!);
    if (holder?.password_hash || holder?.email_verified) throw refusal('account-exists');
    // No reset can win the address back from this holder, who must not lock its owner out.
    userId = (await insertWith(null))!;
  }
  await insertIdentity(tx, userId, identity);
  return userId;
}
