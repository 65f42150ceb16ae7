import { mailLinkLifetimesMs, type MailPurpose } from '@notebook/model';
import type { Db, Transaction } from '../../../foundations/db';
import type { Recipient } from '../../../foundations/mail';
import type { UserRow } from '../AuthTables';
import { refusal } from '../refusal';
import { hashToken, newToken } from '../tokens';
import { findUser, lockUser } from '../userQueries';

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

/** The user whose link this is, while it works. The link is not used up. */
export async function readMailToken(
  db: Db,
  purpose: MailPurpose,
  token: string,
  now: number,
): Promise<UserRow & { email: string }> {
  const link = await db
    .selectFrom('mail_tokens')
    .select(['user_id', 'email'])
    .where('token_hash', '=', hashToken(token))
    .where('purpose', '=', purpose)
    .where('expires_at', '>', now)
    .executeTakeFirst();
  const user = link && (await findUser(db, 'id', link.user_id));
  if (!user || user.email !== link.email) throw refusal('link-expired');
  return { ...user, email: link.email };
}

/** As `readMailToken`, with the user locked. It is read again, since the lock may have waited. */
export async function lockByMailToken(
  tx: Transaction,
  ...link: [purpose: MailPurpose, token: string, now: number]
): Promise<UserRow> {
  await lockUser(tx, (await readMailToken(tx, ...link)).id);
  return readMailToken(tx, ...link);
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
