import type { Context } from '../../foundations/Context';
import type { Transaction } from '../../foundations/db';
import { friendsOf } from '../relations/friendshipQueries';
import { dropRequestsFrom } from '../friends/requestQueries';
import { findSeat, lockGroup, seatsOf } from '../groups/access';
import { announceChange } from '../groups/announceChange';
import { endMembership } from '../groups/members/leaving';
import { restampWords } from '../groups/members/restampWords';

/** Call it before the user's row is deleted, which takes the remaining rows with it. */
export async function removeFromCommunity(
  tx: Transaction,
  context: Context,
  userId: string,
): Promise<void> {
  await dropRequestsFrom(context, tx, userId);
  for (const groupId of await groupIdsOfMember(tx, userId)) {
    await lockGroup(tx, groupId);
    const seat = await findSeat(tx, groupId, userId);
    if (seat) await endMembership(context, tx, seat, { accountEnds: true });
  }
}

/** Members' cached notes and replies carry their author's name, so these are sent again. */
export async function authorRenamed(
  tx: Transaction,
  context: Context,
  userId: string,
): Promise<void> {
  for (const groupId of await groupIdsOfMember(tx, userId)) {
    const seq = await announceChange(context, tx, groupId);
    await restampWords(tx, groupId, userId, seq);
    await tx
      .updateTable('shares')
      .set({ seq })
      .where('group_id', '=', groupId)
      .where('owner_id', '=', userId)
      .execute();
  }
  const friends = await friendsOf(tx, userId);
  context.live.publish(
    tx,
    friends.map(({ id }) => id),
    { type: 'social' },
  );
}

/** In the order in which groups are locked. */
async function groupIdsOfMember(tx: Transaction, userId: string) {
  return (await seatsOf(tx, userId).execute()).map((seat) => seat.id).sort();
}
