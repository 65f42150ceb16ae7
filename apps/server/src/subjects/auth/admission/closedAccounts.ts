import type { Db, Transaction } from '../../../foundations/db';
import type { UserRow } from '../AuthTables';
import { refusal } from '../refusal';
import { hashToken } from '../tokens';

interface WayIn {
  email: string | null;
  provider?: string;
  subject?: string;
}

function keysOf({ email, provider, subject }: WayIn): string[] {
  return [email, provider && `${provider} ${subject}`].flatMap((key) =>
    key ? hashToken(key) : [],
  );
}

/** Keeps the account's addresses and identities from making a new one. Only hashes stay. */
export async function barFromReturning(tx: Transaction, user: UserRow): Promise<void> {
  const identities = await tx
    .selectFrom('identities')
    .select(['provider', 'subject', 'email'])
    .where('user_id', '=', user.id)
    .execute();
  const account_hash = hashToken(user.id);
  const keys = [account_hash, ...[user, ...identities].flatMap(keysOf)];
  await tx
    .insertInto('closed_accounts')
    .values(keys.map((key_hash) => ({ key_hash, account_hash })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function requireNotClosed(db: Db, wayIn: WayIn): Promise<void> {
  const closed = db
    .selectFrom('closed_accounts')
    .selectAll()
    .where('key_hash', 'in', keysOf(wayIn));
  if (await closed.executeTakeFirst()) throw refusal('account-closed');
}

/** False when no closed account had this address or id. */
export async function letReturn(db: Db, emailOrId: string): Promise<boolean> {
  const account = db
    .selectFrom('closed_accounts')
    .select('account_hash')
    .where('key_hash', '=', hashToken(emailOrId));
  const { numDeletedRows } = await db
    .deleteFrom('closed_accounts')
    .where('account_hash', 'in', account)
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}
