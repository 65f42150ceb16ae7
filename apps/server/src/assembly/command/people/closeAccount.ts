import type { Transaction } from '../../../foundations/db';
import { deleteAccount, finishErasing } from '../../../subjects/account/deleteAccount';
import { barFromReturning } from '../../../subjects/auth/admission/closedAccounts';
import {
  markSuspendedSessionsDeleted,
  suspendUser,
} from '../../../subjects/auth/admission/suspending';
import { announceChange } from '../../../subjects/groups/announceChange';
import { groupsJoinedBy } from '../../../subjects/groups/feed/feedQueries';
import { unusedGroupCode } from '../../../subjects/groups/members/joining';
import { printable } from '../printable';
import type { CommandContext } from '../withContext';
import { nameOf, requireAccount } from './findAccounts';

export async function closeAccount(context: CommandContext, account: string): Promise<string> {
  const user = await requireAccount(context.db, account);
  await context.confirm(
    `This deletes the account of ${nameOf(user)}, with its notes, photos, posts and the reports about it. It cannot be undone.`,
  );
  // Locked out first: if the deletion is cut short, running the command again finishes it.
  const renewed = await context.transaction(async (tx) => {
    await suspendUser(context, tx, user.id);
    await markSuspendedSessionsDeleted(tx, user.id);
    await barFromReturning(tx, user);
    await tx.deleteFrom('sign_up_codes').execute();
    return renewKnownCodes(context, tx, user.id);
  });
  await deleteAccount(context, user.id);
  await finishErasing(context);
  return [
    `The account of ${nameOf(user)} is closed.`,
    renewed.length > 0 && `These groups have a new invite code: ${printable(renewed.join(', '))}.`,
    context.settings.SIGN_UP === 'invited' &&
      'Printed invitations no longer work. Make a new one with invite.',
  ]
    .filter(Boolean)
    .join('\n');
}

/** Also of a group that they left after being reported there. Resolves to the groups' names. */
async function renewKnownCodes(context: CommandContext, tx: Transaction, userId: string) {
  const reportedIn = tx.selectFrom('reports').select('group_id').where('reported_id', '=', userId);
  const groups = await tx
    .selectFrom('groups')
    .select(['id', 'name'])
    .where('kind', '=', 'group')
    .where((eb) => eb('id', 'in', groupsJoinedBy(tx, userId)).or('id', 'in', reportedIn))
    .orderBy('id')
    .execute();
  for (const { id } of groups) {
    await announceChange(context, tx, id, { invite_code: await unusedGroupCode(tx) });
  }
  return groups.map(({ name }) => name);
}
