import type { Context } from '../../foundations/Context';
import type { Db, Transaction } from '../../foundations/db';
import { OperatorError } from '../../foundations/OperatorError';
import { lockGroup } from '../../subjects/groups/access';
import { announceChange } from '../../subjects/groups/announceChange';
import { unusedGroupCode } from '../../subjects/groups/members/joining';
import { reopenGroup } from '../../subjects/groups/suspension/confirming';
import { printable } from './printable';

export async function listWaitingGroups({ db }: Context): Promise<string> {
  const groups = await db
    .selectFrom('groups')
    .selectAll()
    .where('awaits', 'is not', null)
    .orderBy('name')
    .execute();
  const lines = [];
  for (const { id, kind, name, owner_id } of groups) {
    lines.push(`${id}  ${kind === 'pair' ? 'two friends' : printable(name)}`);
    for (const member of await membersOf(db, id)) {
      lines.push(`  ${printable(member.email)}${member.id === owner_id ? ' (owner)' : ''}`);
    }
  }
  return lines.join('\n') || 'No group waits for confirmation.';
}

export async function confirmGroup(context: Context, groupId: string): Promise<string> {
  await withWaitingGroup(context, groupId, (tx) => reopenGroup(context, tx, groupId));
  return 'The members are confirmed, and the group is open again.';
}

export async function handOverGroup(
  context: Context,
  groupId: string,
  email: string,
): Promise<string> {
  await withWaitingGroup(context, groupId, async (tx, kind) => {
    if (kind === 'pair') throw new OperatorError('Two friends have no owner.');
    const member = (await membersOf(tx, groupId)).find((one) => one.email === email.toLowerCase());
    if (!member) throw new OperatorError(`No member of that group has the address ${email}.`);
    const invite_code = await unusedGroupCode(tx);
    await announceChange(context, tx, groupId, {
      owner_id: member.id,
      awaits: 'owner',
      invite_code,
    });
  });
  return `${email} owns the group now, and is asked to confirm its members.`;
}

function withWaitingGroup(
  context: Context,
  groupId: string,
  change: (tx: Transaction, kind: 'group' | 'pair') => Promise<void>,
) {
  return context.transaction(async (tx) => {
    const group = await lockGroup(tx, groupId);
    if (!group?.awaits) throw new OperatorError('No such group is waiting. See waiting-groups.');
    await change(tx, group.kind);
  });
}

function membersOf(db: Db, groupId: string) {
  return db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.user_id')
    .select(['users.id', 'email'])
    .where('group_id', '=', groupId)
    .orderBy('position')
    .execute();
}
