import { mailLinkLifetimesMs, type MailPurpose } from '@notebook/model';
import type { Db, Transaction } from '../db';
import type { Recipient } from '../mail';
import type { UserRow } from './AuthTables';
import { refusal } from './refusal';
import { hashToken, newToken } from './tokens';
import { lockUser } from './userQueries';

export async function issueMailToken(
  db: Db,
  { id, email }: Recipient,
  purpose: MailPurpose,
  now: number,
): Promise<string> {
  const token = newToken();
  const expires_at = now + mailLinkLifetimesMs[purpose];
  await db
    .insertInto('mail_tokens')
    .values({ token_hash: hashToken(token), user_id: id, purpose, email, expires_at })
    .execute();
  return token;
}

/** Uses up the token, and the user's others of its purpose. Resolves to the user, locked. */
export async function spendMailToken(
  tx: Transaction,
  purpose: MailPurpose,
  token: string,
  now: number,
): Promise<UserRow> {
  const link = await tx
    .deleteFrom('mail_tokens')
    .where('token_hash', '=', hashToken(token))
    .where('purpose', '=', purpose)
    .where('expires_at', '>', now)
    .returning(['user_id', 'email'])
    .executeTakeFirst();
  const user = link && (await lockUser(tx, link.user_id));
  if (!user || user.email !== link.email) throw refusal('link-expired');
  await voidMailTokens(tx, user.id, [purpose]);
  return user;
}

export async function voidMailTokens(
  tx: Transaction,
  userId: string,
  purposes: MailPurpose[] = ['reset-password', 'verify-email'],
): Promise<void> {
  await tx
    .deleteFrom('mail_tokens')
    .where('user_id', '=', userId)
    .where('purpose', 'in', purposes)
    .execute();
}
