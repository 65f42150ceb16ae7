import type { Context } from '../../foundations/Context';
import {
  prepared,
  type Db,
  type Transaction,
  type Operand,
  type Place,
} from '../../foundations/db';
import type { GroupRow, MembershipRow } from './GroupTables';
import { refusal } from './refusal';

/** A group together with one member's place in it. Holding one is the proof of access. */
export type Seat = GroupRow & MembershipRow;

export function seatsOf(db: Db, userId: Operand<string>) {
  return db
    .selectFrom('memberships')
    .innerJoin('groups', 'groups.id', 'memberships.group_id')
    .where('memberships.user_id', '=', userId)
    .selectAll(['groups', 'memberships']);
}

const seatsIn = prepared((db, groupId: Place<string>, userId: Place<string>) =>
  seatsOf(db, userId).where('memberships.group_id', '=', groupId),
);

export async function findSeat(db: Db, groupId: string, userId: string): Promise<Seat | undefined> {
  return (await seatsIn(db, groupId, userId))[0];
}

/** A group that never existed is refused like any other, so that ids tell nothing. */
export async function requireSeat(db: Db, groupId: string, userId: string): Promise<Seat> {
  const seat = await findSeat(db, groupId, userId);
  if (!seat) throw refusal('no-access');
  return seat;
}

export function requireOwner(seat: Seat): void {
  if (seat.owner_id !== seat.user_id) throw refusal('owner-only');
}

/** Every change to a group holds this lock, so what is read after it stays true until commit. */
export function lockGroup(tx: Transaction, groupId: string): Promise<GroupRow | undefined> {
  return tx
    .updateTable('groups')
    .set((eb) => ({ seq: eb.ref('seq') }))
    .where('id', '=', groupId)
    .returningAll()
    .executeTakeFirst();
}

export async function lockSeat(tx: Transaction, groupId: string, userId: string): Promise<Seat> {
  await lockGroup(tx, groupId);
  return requireSeat(tx, groupId, userId);
}

export interface GroupRequest {
  session: { userId: string };
  params: { id: string };
}

export function asMember<T>(
  context: Context,
  { session, params }: GroupRequest,
  change: (tx: Transaction, seat: Seat) => Promise<T>,
): Promise<T> {
  return context.transaction(async (tx) =>
    change(tx, await lockSeat(tx, params.id, session.userId)),
  );
}

export function asOwner<T>(
  context: Context,
  request: GroupRequest,
  change: (tx: Transaction, seat: Seat) => Promise<T>,
): Promise<T> {
  return asMember(context, request, (tx, seat) => {
    requireOwner(seat);
    return change(tx, seat);
  });
}
