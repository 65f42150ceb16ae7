import { timestampOf, type RememberedBlock } from '@notebook/model';
import type { Context } from '../../foundations/Context';
import type { Transaction } from '../../foundations/db';
import { endFriendship } from '../friends/befriending';
import { lockPeople } from '../relations/friendshipQueries';
import { declineRequests, hasAsked } from '../friends/requestQueries';
import { seatsOf } from '../groups/access';
import { newEpoch } from '../groups/feed/feedCursor';
import { dropInvitationsFrom, invitationsTo } from '../groups/members/invitations';
import { refusal } from '../groups/refusal';
import { isBlocked } from '../relations/blockQueries';

export function block(context: Context, userId: string, otherId: string): Promise<void> {
  return context.transaction(async (tx) => {
    if (otherId === userId) throw refusal('own-address');
    await lockPeople(tx, [userId, otherId]);
    if (await isBlocked(tx, userId, otherId)) return;
    // The list of blocked people shows names, so a stranger's id must not get onto it.
    if (!(await hasMet(tx, userId, otherId))) throw refusal('not-found');
    await addBlock(context, tx, userId, otherId, null);
  });
}

/** Puts back a block that a restore lost. One that the user has lifted since stays lifted. */
export function restoreBlock(
  context: Context,
  userId: string,
  otherId: string,
  { displayName, seenAt }: RememberedBlock,
): Promise<void> {
  return context.transaction(async (tx) => {
    if (otherId === userId) throw refusal('own-address');
    if (!(await lockPeople(tx, [userId, otherId])) || (await isBlocked(tx, userId, otherId)))
      return;
    const restored = tx
      .selectFrom('restores')
      .selectAll()
      .where('restored_at', '>=', seenAt ?? '');
    const lifted = tx
      .selectFrom('lifted_blocks')
      .selectAll()
      .where((eb) => eb.and({ user_id: userId, blocked_id: otherId }))
      .where('lifted_at', '>=', seenAt ?? '');
    if (!(await restored.executeTakeFirst()) || (await lifted.executeTakeFirst())) return;
    // They may have met after the backup. The user is then shown only the name that they knew.
    const knownAs = (await hasMet(tx, userId, otherId)) ? null : displayName;
    await addBlock(context, tx, userId, otherId, knownAs);
  });
}

async function addBlock(
  context: Context,
  tx: Transaction,
  userId: string,
  otherId: string,
  known_as: string | null,
) {
  await tx
    .insertInto('blocks')
    .values({ user_id: userId, blocked_id: otherId, known_as })
    .execute();
  await endFriendship(context, tx, userId, otherId);
  await dropInvitationsFrom(tx, otherId, userId);
  await voidFeeds(context, tx, userId, otherId);
}

export function unblock(context: Context, userId: string, otherId: string): Promise<void> {
  return context.transaction(async (tx) => {
    if (!(await lockPeople(tx, [userId, otherId]))) return;
    // Also where a restore has lost the block, or a device would put it back.
    const lifted_at = timestampOf(context.clock.now());
    await tx
      .insertInto('lifted_blocks')
      .values({ user_id: userId, blocked_id: otherId, lifted_at })
      .onConflict((conflict) =>
        conflict.columns(['user_id', 'blocked_id']).doUpdateSet({ lifted_at }),
      )
      .execute();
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
