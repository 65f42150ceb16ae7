import { foldText } from '@notebook/model';
import type { SelectQueryBuilder } from 'kysely';
import type { Db, Tables } from '../../../foundations/db';
import { OperatorError } from '../../../foundations/OperatorError';
import { usageOf } from '../../../subjects/attachments/storeAttachment';
import type { UserRow } from '../../../subjects/auth/AuthTables';
import { methodsOf } from '../../../subjects/auth/userQueries';
import { seatsOf } from '../../../subjects/groups/access';
import { megabytes, printable } from '../printable';
import type { CommandContext } from '../withContext';

const mostShown = 50;

/** Without the deleted ones that are still being erased, whose email is their id. */
export function accountsIn(db: Db): SelectQueryBuilder<Tables, 'users', object> {
  return db.selectFrom('users').whereRef('email', 'is distinct from', 'id');
}

export function storedForm(emailOrId: string): string {
  return emailOrId.trim().normalize('NFC').toLowerCase();
}

export function findAccount(db: Db, emailOrId: string): Promise<UserRow | undefined> {
  return accountsIn(db)
    .selectAll()
    .where(emailOrId.includes('@') ? 'email' : 'id', '=', storedForm(emailOrId))
    .executeTakeFirst();
}

export async function requireAccount(db: Db, emailOrId: string): Promise<UserRow> {
  const user = await findAccount(db, emailOrId);
  if (!user) throw new OperatorError(`No account has the email or id ${emailOrId}. Try find.`);
  return user;
}

export function nameOf({ id, display_name, email }: UserRow): string {
  return printable(`${display_name} <${email ?? id}>`).trim();
}

export async function findAccounts(context: CommandContext, text: string): Promise<string> {
  const wanted = foldText(text.trim());
  // Not in SQL: the two databases fold case and accents differently.
  const users = await accountsIn(context.db).selectAll().orderBy('created_at', 'desc').execute();
  const found = users.filter(
    (user) => user.id === wanted || foldText(nameOf(user)).includes(wanted),
  );
  const parts = [];
  for (const user of found.slice(0, mostShown)) parts.push(await describe(context, user));
  if (found.length > mostShown) parts.push(`These are the newest ${mostShown} of ${found.length}.`);
  return parts.join('\n\n') || 'No account matches.';
}

async function describe(context: CommandContext, user: UserRow): Promise<string> {
  const { db } = context;
  const { used, quota } = await usageOf(context, db, user.id);
  const seats = await seatsOf(db, user.id).where('kind', '=', 'group').execute();
  const groups = seats.map(({ name, owner_id }) =>
    owner_id === user.id ? `${name} (owner)` : name,
  );
  return [
    nameOf(user),
    `Id: ${user.id}`,
    user.suspended_at && `Suspended since ${user.suspended_at.slice(0, 10)}`,
    `Joined ${user.created_at.slice(0, 10)}, email ${user.email_verified ? '' : 'not '}confirmed`,
    `Signs in with: ${(await methodsOf(db, user)).join(', ')}`,
    `Stores ${megabytes(used)} of ${megabytes(quota)}`,
    `Groups: ${printable(groups.join(', ')) || 'none'}`,
  ]
    .filter(Boolean)
    .join('\n  ');
}
