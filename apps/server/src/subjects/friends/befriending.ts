import { friendLimits, timestampOf, type FriendRequestOutcome } from '@notebook/model';
import { randomUUID } from 'node:crypto';
import type { Context } from '../../foundations/Context';
import type { Transaction } from '../../foundations/db';
import { lockGroup } from '../groups/access';
import { createPair } from '../groups/members/joining';
import { deleteGroup } from '../groups/members/leaving';
import { refusal } from '../groups/refusal';
import { lockAuthors } from '../groups/shares/shareRemoval';
import { isBlocked } from '../relations/blockQueries';
import { findFriendship, friendsOf, lockPeople } from '../relations/friendshipQueries';
import type { FriendRequestRow } from './FriendTables';
import {
  declineRequests,
  dropRequests,
  hasAsked,
  holderOfAddress,
  requestsReaching,
} from './requestQueries';
import { storedAddress } from './storedAddress';

export type Addressee = { addressee_id: string } | { address: string };

/**
 * By email, no answer depends on who has the address, unless that person is the sender's friend
 * or has asked to be.
 */
export function askFriend(
  context: Context,
  userId: string,
  to: Addressee,
): Promise<FriendRequestOutcome> {
  return context.transaction(async (tx) => {
    const otherId = 'address' in to ? await holderOfAddress(tx, to.address) : to.addressee_id;
    const bothExist = await lockPeople(tx, otherId ? [userId, otherId] : [userId]);
    if ('address' in to) await checkAddress(tx, userId, to.address);
    else if (bothExist) await checkPerson(tx, userId, to.addressee_id);
    else throw refusal('unknown-code');

    if (otherId && (await hasAsked(tx, otherId, userId))) {
      await befriend(context, tx, userId, otherId);
      return { status: 'accepted' };
    }
    await storeRequest(context, tx, userId, to, (bothExist && otherId) || null);
    context.live.publish(tx, otherId ? [userId, otherId] : [userId], { type: 'social' });
    return { status: 'pending' };
  });
}

async function checkAddress(tx: Transaction, userId: string, address: string) {
  const own = await tx
    .selectFrom('users')
    .select('email')
    .where('id', '=', userId)
    .executeTakeFirst();
  if (!own) throw refusal('not-found');
  if (own.email === address) throw refusal('own-address');
  const friend = await tx
    .selectFrom('friendships')
    .innerJoin('users', 'users.id', 'friendships.friend_id')
    .select('friend_id')
    .where((eb) => eb.and({ user_id: userId, email: address }))
    .executeTakeFirst();
  if (friend) throw refusal('already-friends');
}

async function checkPerson(tx: Transaction, userId: string, otherId: string) {
  if (otherId === userId) throw refusal('own-address');
  if (await findFriendship(tx, userId, otherId)) throw refusal('already-friends');
  if (await isBlocked(tx, userId, otherId)) throw refusal('blocked-by-you');
}

async function storeRequest(
  { clock }: Context,
  tx: Transaction,
  userId: string,
  to: Addressee,
  reached_id: string | null,
) {
  const request: FriendRequestRow = {
    id: randomUUID(),
    requester_id: userId,
    addressee_id: null,
    address_hash: null,
    address_hint: null,
    ...('address' in to ? storedAddress(to.address) : to),
    reached_id,
    status: 'pending',
    created_at: timestampOf(clock.now()),
  };
  const sent = await tx
    .selectFrom('friend_requests')
    .select(['addressee_id', 'address_hash'])
    .where('requester_id', '=', userId)
    .execute();
  const { addressee_id, address_hash } = request;
  if (sent.some((row) => row.addressee_id === addressee_id && row.address_hash === address_hash)) {
    throw refusal('already-asked');
  }
  if (sent.length >= friendLimits.openRequests) throw refusal('too-many-friends');
  await tx.insertInto('friend_requests').values(request).execute();
}

export function answerRequest(
  context: Context,
  userId: string,
  requestId: string,
  answer: 'accept' | 'decline',
): Promise<void> {
  return context.transaction(async (tx) => {
    const find = async () =>
      (await requestsReaching(tx, userId)).find(({ id }) => id === requestId);
    const request = await find();
    // Looked up again under the locks, since it may just have been withdrawn or answered.
    const stands =
      request && (await lockPeople(tx, [userId, request.requester_id])) && (await find());
    if (!stands) throw refusal('not-found');
    if (answer === 'accept') return befriend(context, tx, userId, stands.requester_id);
    await declineRequests(tx, stands.requester_id, userId);
    context.live.publish(tx, [userId], { type: 'social' });
  });
}

export function withdrawRequest(context: Context, userId: string, id: string): Promise<void> {
  return context.transaction(async (tx) => {
    await lockPeople(tx, [userId]);
    const request = await tx
      .deleteFrom('friend_requests')
      .where((eb) => eb.and({ id, requester_id: userId }))
      .returning('addressee_id')
      .executeTakeFirst();
    if (!request) throw refusal('not-found');
    const otherId = request.addressee_id;
    context.live.publish(tx, otherId ? [userId, otherId] : [userId], { type: 'social' });
  });
}

async function befriend(context: Context, tx: Transaction, userId: string, otherId: string) {
  const group_id = await createPair(context, tx, [userId, otherId]);
  for (const [user_id, friend_id] of [
    [userId, otherId],
    [otherId, userId],
  ] as const) {
    const friends = await friendsOf(tx, user_id);
    if (friends.length >= friendLimits.friends) throw refusal('too-many-friends');
    await tx.insertInto('friendships').values({ user_id, friend_id, group_id }).execute();
    await dropRequests(tx, user_id, friend_id);
  }
  context.live.publish(tx, [userId, otherId], { type: 'social' });
}

/** The caller holds both people's locks. Returns whether they were friends. */
export async function endFriendship(
  context: Context,
  tx: Transaction,
  userId: string,
  otherId: string,
): Promise<boolean> {
  const friendship = await findFriendship(tx, userId, otherId);
  if (!friendship) return false;
  await lockAuthors(tx, friendship.group_id);
  await lockGroup(tx, friendship.group_id);
  await deleteGroup(context, tx, friendship.group_id);
  // One sent to an address that the other took since would otherwise turn up now.
  await declineRequests(tx, userId, otherId);
  await declineRequests(tx, otherId, userId);
  return true;
}
