import { mailLinkPath, type MailPurpose } from '@notebook/model';
import { OperatorError } from '../../../foundations/OperatorError';
import { letReturn } from '../../../subjects/auth/admission/closedAccounts';
import { reinstateUser, suspendUser } from '../../../subjects/auth/admission/suspending';
import type { UserRow } from '../../../subjects/auth/AuthTables';
import { issueMailToken } from '../../../subjects/auth/mail/mailTokenQueries';
import type { CommandContext } from '../withContext';
import { findAccount, nameOf, requireAccount, storedForm } from './findAccounts';

export async function suspend(context: CommandContext, account: string): Promise<string> {
  const user = await requireAccount(context.db, account);
  if (user.suspended_at) return `${nameOf(user)} is already suspended.`;
  await context.confirm(
    `${nameOf(user)} will be unable to sign in, sync or use groups. Nothing is deleted.`,
  );
  await context.transaction((tx) => suspendUser(context, tx, user.id));
  return `${nameOf(user)} is suspended. To undo it, use reinstate.`;
}

export async function reinstate(context: CommandContext, account: string): Promise<string> {
  const { db } = context;
  const wasClosed = await letReturn(db, storedForm(account));
  if (wasClosed && !(await findAccount(db, account))) return `${account} may make a new account.`;
  const user = await requireAccount(db, account);
  if (!user.suspended_at) return `${nameOf(user)} is not suspended.`;
  await context.transaction((tx) => reinstateUser(tx, user.id));
  return `${nameOf(user)} is no longer suspended.`;
}

export async function resetLink(context: CommandContext, account: string): Promise<string> {
  const user = await requireAccount(context.db, account);
  if (user.password_hash === null) {
    throw new OperatorError(`${nameOf(user)} has no password, and signs in with Apple or Google.`);
  }
  return linkFor(context, user, 'reset-password');
}

export async function confirmLink(context: CommandContext, account: string): Promise<string> {
  const user = await requireAccount(context.db, account);
  if (user.email_verified) return `${nameOf(user)} is already confirmed.`;
  return linkFor(context, user, 'verify-email');
}

async function linkFor(context: CommandContext, user: UserRow, purpose: MailPurpose) {
  const { email } = user;
  if (email === null) throw new OperatorError(`${nameOf(user)} has no email address.`);
  const token = await issueMailToken(context.db, { ...user, email }, purpose, context.clock.now());
  return context.publicUrl() + mailLinkPath(purpose, token);
}
