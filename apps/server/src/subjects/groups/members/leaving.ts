import type { Context } from '../../../foundations/Context';
import type { Transaction } from '../../../foundations/db';
import { touchNotes } from '../../documents';
import { findSeat, lockSeat, requireOwner, requireSeat, type Seat } from '../access';
import { announceChange, memberIdsOf, type Live } from '../announceChange';
import { inviteesOf } from './invitations';
import { unusedGroupCode } from './joining';
import { refusal } from '../refusal';
import { restampWords } from './restampWords';
import { lockAuthors, removeShares, touchUnshared } from '../shares/shareRemoval';

export function deleteOwnGroup(context: Context, groupId: string, userId: string): Promise<void> {
  return context.transaction(async (tx) => {
    requireOwner(await requireSeat(tx, groupId, userId));
    await lockAuthors(tx, groupId);
    requireOwner(await lockSeat(tx, groupId, userId));
    await deleteGroup(context, tx, groupId);
  });
}

export function leaveOrRemove(
  context: Context,
  groupId: string,
  userId: string,
  memberId: string,
): Promise<void> {
  return context.transaction(async (tx) => {
    await lockAuthors(tx, groupId, memberId);
    const seat = await lockSeat(tx, groupId, userId);
    if (memberId === userId && seat.kind === 'group') return endMembership(context, tx, seat);
    requireOwner(seat);
    const member = await findSeat(tx, groupId, memberId);
    if (!member) throw refusal('not-found');
    await endMembership(context, tx, member, { renewCode: true });
  });
}

/** The caller holds the group's lock. Authors' notes stay, and lose this group. */
export async function deleteGroup(context: Live, tx: Transaction, groupId: string): Promise<void> {
  const invitees = (await inviteesOf(tx, groupId)).map(({ id }) => id);
  context.live.publish(tx, [...(await memberIdsOf(tx, groupId)), ...invitees], { type: 'social' });
  const shares = await tx
    .selectFrom('shares')
    .select(['owner_id', 'note_id'])
    .where('group_id', '=', groupId)
    .execute();
  await tx.deleteFrom('groups').where('id', '=', groupId).execute();
  await touchUnshared(context, tx, shares);
}

interface Departure {
  /** Someone who was removed must not come back with the code that they know. */
  renewCode?: boolean;
  /** An account that is being deleted has no change feed left to tell. */
  accountEnds?: boolean;
}

/** The caller holds the group's lock. The leaver's notes, replies and prayer requests go with them. */
export async function endMembership(
  context: Live,
  tx: Transaction,
  seat: Seat,
  { renewCode, accountEnds }: Departure = {},
): Promise<void> {
  const { id: groupId, user_id: userId } = seat;
  const longestStanding = await tx
    .selectFrom('memberships')
    .select('user_id')
    .where('group_id', '=', groupId)
    .where('user_id', '!=', userId)
    .orderBy('position')
    .limit(1)
    .executeTakeFirst();
  if (!longestStanding || seat.kind === 'pair') return deleteGroup(context, tx, groupId);

  // Stamped with the number that `announceChange` is about to reach, once the leaver cannot hear it.
  const seq = seat.seq + 1;
  const removed = await removeShares(tx, groupId, seq, { owner_id: userId });
  await restampWords(tx, groupId, userId, seq);
  await tx
    .deleteFrom('memberships')
    .where('group_id', '=', groupId)
    .where('user_id', '=', userId)
    .execute();
  await announceChange(context, tx, groupId, {
    ...(seat.owner_id === userId && { owner_id: longestStanding.user_id }),
    // Whoever inherits an unconfirmed group may be the very person who had been removed from it.
    ...(seat.owner_id === userId && seat.awaits !== null && { awaits: 'operator' }),
    ...(renewCode && { invite_code: await unusedGroupCode(tx) }),
  });
  if (accountEnds) return;
  const noteIds = removed.map((share) => share.note_id);
  await touchNotes(context, tx, userId, noteIds);
  context.live.publish(tx, [userId], { type: 'social' });
}
