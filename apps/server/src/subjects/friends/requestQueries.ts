import { dayInMs, timestampOf, type IncomingRequest, type OutgoingRequest } from '@notebook/model';
import type { ExpressionBuilder } from 'kysely';
import type { Context } from '../../foundations/Context';
import type { Db, Tables, Transaction } from '../../foundations/db';
import { blockedBy, blockersOf } from '../relations/blockQueries';
import { hashAddress } from './storedAddress';

const requestLifetimeMs = 90 * dayInMs;

function verifiedUsers(db: Db) {
  return db.selectFrom('users').where('email_verified', '=', 1);
}

/** Anyone can sign up with someone else's address, so only a verified one counts. */
export async function holderOfAddress(db: Db, address: string): Promise<string | undefined> {
  return (await verifiedUsers(db).select('id').where('email', '=', address).executeTakeFirst())?.id;
}

/** Worked out when it is read, so a request also finds someone who signs up or verifies later. */
async function addressedTo(db: Db, userId: string, among = verifiedUsers(db)) {
  const user = await among.select('email').where('id', '=', userId).executeTakeFirst();
  const address_hash = user?.email ? hashAddress(user.email) : undefined;
  return (eb: ExpressionBuilder<Tables, 'friend_requests'>) =>
    eb.or({ addressee_id: userId, address_hash });
}

/** Requests that the user could accept, declined ones included. */
export async function requestsReaching(db: Db, userId: string) {
  const friends = db.selectFrom('friendships').select('friend_id').where('user_id', '=', userId);
  return db
    .selectFrom('friend_requests')
    .where(await addressedTo(db, userId))
    .where('requester_id', '!=', userId)
    .where('requester_id', 'not in', friends)
    .where('requester_id', 'not in', blockedBy(db, userId))
    .where('requester_id', 'not in', blockersOf(db, userId))
    .innerJoin('users', 'users.id', 'friend_requests.requester_id')
    .select(['friend_requests.id', 'requester_id', 'display_name', 'status'])
    .select('friend_requests.created_at')
    .orderBy('friend_requests.created_at')
    .execute();
}

export async function hasAsked(db: Db, from: string, to: string): Promise<boolean> {
  return (await requestsReaching(db, to)).some((request) => request.requester_id === from);
}

/** One for each person, though they may have asked both by code and by email. */
export async function incomingRequests(db: Db, userId: string): Promise<IncomingRequest[]> {
  const rows = (await requestsReaching(db, userId)).filter((row) => row.status === 'pending');
  return [...new Map(rows.map((row) => [row.requester_id, row])).values()].map((row) => ({
    id: row.id,
    from: { id: row.requester_id, displayName: row.display_name },
    createdAt: row.created_at,
  }));
}

export async function outgoingRequests(db: Db, userId: string): Promise<OutgoingRequest[]> {
  const rows = await db
    .selectFrom('friend_requests')
    .leftJoin('users', 'users.id', 'friend_requests.addressee_id')
    .select(['friend_requests.id', 'address_hint', 'display_name', 'friend_requests.created_at'])
    .where('requester_id', '=', userId)
    .orderBy('friend_requests.created_at')
    .execute();
  return rows.map((row) => ({
    id: row.id,
    to: row.address_hint ?? row.display_name ?? '',
    createdAt: row.created_at,
  }));
}

/** The rows stay, so the sender notices nothing and cannot simply ask again. */
export async function declineRequests(tx: Transaction, from: string, to: string): Promise<void> {
  await tx
    .updateTable('friend_requests')
    .set({ status: 'declined' })
    .where('requester_id', '=', from)
    .where(await addressedTo(tx, to))
    .execute();
}

/** Between new friends, so also one that waits for an address to be confirmed. */
export async function dropRequests(tx: Transaction, from: string, to: string): Promise<void> {
  await tx
    .deleteFrom('friend_requests')
    .where('requester_id', '=', from)
    .where(await addressedTo(tx, to, tx.selectFrom('users')))
    .execute();
}

/** For account deletion, so that those who were asked see the request go. */
export async function dropRequestsFrom(
  { live }: Context,
  tx: Transaction,
  userId: string,
): Promise<void> {
  const rows = await tx
    .deleteFrom('friend_requests')
    .where('requester_id', '=', userId)
    .returning('addressee_id')
    .execute();
  const addressees = rows.flatMap((row) => row.addressee_id ?? []);
  live.publish(tx, addressees, { type: 'social' });
}

export async function dropOldRequests({ db, clock }: Context): Promise<void> {
  await db
    .deleteFrom('friend_requests')
    .where('created_at', '<', timestampOf(clock.now() - requestLifetimeMs))
    .execute();
}
