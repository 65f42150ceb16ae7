import type { Invitation, Person } from '@notebook/model';
import type { Db, Transaction } from '../../../foundations/db';
import { findFriendship } from '../../relations/friendshipQueries';
import { findSeat, type Seat } from '../access';
import { announceChange, type Live } from '../announceChange';
import { refusal } from '../refusal';

export async function inviteFriend(
  context: Live,
  tx: Transaction,
  owner: Seat,
  friendId: string,
): Promise<void> {
  if (!(await findFriendship(tx, owner.user_id, friendId))) throw refusal('not-a-friend');
  if (await findSeat(tx, owner.id, friendId)) return;
  await tx
    .insertInto('invitations')
    .values({ group_id: owner.id, user_id: friendId, inviter_id: owner.user_id })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await announceChange(context, tx, owner.id);
  context.live.publish(tx, [friendId], { type: 'social' });
}

export async function isInvited(db: Db, groupId: string, userId: string): Promise<boolean> {
  return (await invitationsTo(db, userId)).some((invitation) => invitation.groupId === groupId);
}

export async function removeInvitation(
  { live }: Live,
  tx: Transaction,
  groupId: string,
  userId: string,
): Promise<void> {
  const { numDeletedRows } = await tx
    .deleteFrom('invitations')
    .where('group_id', '=', groupId)
    .where('user_id', '=', userId)
    .executeTakeFirstOrThrow();
  if (numDeletedRows > 0) live.publish(tx, [userId], { type: 'social' });
}

export async function dropInvitationsFrom(
  tx: Transaction,
  inviterId: string,
  userId: string,
): Promise<void> {
  await tx
    .deleteFrom('invitations')
    .where('user_id', '=', userId)
    .where('inviter_id', '=', inviterId)
    .execute();
}

export async function invitationsTo(db: Db, userId: string): Promise<Invitation[]> {
  const rows = await db
    .selectFrom('invitations')
    .innerJoin('groups', 'groups.id', 'invitations.group_id')
    .innerJoin('users', 'users.id', 'invitations.inviter_id')
    .select(['group_id', 'name', 'inviter_id', 'display_name'])
    .where('user_id', '=', userId)
    .orderBy('name')
    .execute();
  return rows.map((row) => ({
    groupId: row.group_id,
    groupName: row.name,
    from: { id: row.inviter_id, displayName: row.display_name },
  }));
}

export function inviteesOf(db: Db, groupId: string): Promise<Person[]> {
  return db
    .selectFrom('invitations')
    .innerJoin('users', 'users.id', 'invitations.user_id')
    .select(['users.id', 'display_name as displayName'])
    .where('group_id', '=', groupId)
    .execute();
}
