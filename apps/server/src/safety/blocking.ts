import type { Context } from '../Context';
import type { Transaction } from '../db';
import { endFriendship } from '../friends/befriending';
import { lockPeople } from '../friends/friendshipQueries';
import { declineRequests, hasAsked } from '../friends/requestQueries';
import { seatsOf } from '../groups/access';
import { newEpoch } from '../groups/feedCursor';
import { dropInvitationsFrom, invitationsTo } from '../groups/invitations';
import { refusal } from '../groups/refusal';
import { isBlocked } from './blockQueries';

export function block(context: Context, userId: string, otherId: string): Promise<void> {
  return context.transaction(async (tx) => {
    if (otherId === userId) throw refusal('own-address');
    await lockPeople(tx, [userId, otherId]);
    if (await isBlocked(tx, userId, otherId)) return;
    // The list of blocked people shows names, so a stranger's id must not get onto it.
    if (!(await hasMet(tx, userId, otherId))) throw refusal('not-found');
    await tx.insertInto('blocks').values({ user_id: userId, blocked_id: otherId }).execute();
    await endFriendship(context, tx, userId, otherId);
    await dropInvitationsFrom(tx, otherId, userId);
    await voidFeeds(context, tx, userId, otherId);
  });
}

export function unblock(context: Context, userId: string, otherId: string): Promise<void> {
  return context.transaction(async (tx) => {
    await lockPeople(tx, [userId, otherId]);
    if (!(await isBlocked(tx, userId, otherId))) return;
    await tx
      .deleteFrom('blocks')
      .where((eb) => eb.and({ user_id: userId, blocked_id: otherId }))
      .execute();
    // What they asked while blocked stays unseen.
    await declineRequests(tx, otherId, userId);
    await voidFeeds(context, tx, userId, otherId);
  });
}

function groupsOfMember(tx: Transaction, userId: string) {
  return tx.selectFrom('memberships').select('group_id').where('user_id', '=', userId);
}

async function hasMet(tx: Transaction, userId: string, otherId: string) {
  const together = seatsOf(tx, userId).where('group_id', 'in', groupsOfMember(tx, otherId));
  return (
    (await together.executeTakeFirst()) !== undefined ||
    (await hasAsked(tx, otherId, userId)) ||
    (await invitationsTo(tx, userId)).some(({ from }) => from.id === otherId)
  );
}

/** The user's devices read the groups that the two have in common anew. */
async function voidFeeds({ live }: Context, tx: Transaction, userId: string, otherId: string) {
  await tx
    .updateTable('memberships')
    .set({ epoch: newEpoch() })
    .where('user_id', '=', userId)
    .where('group_id', 'in', groupsOfMember(tx, otherId))
    .execute();
  live.publish(tx, [userId], { type: 'social' });
}
