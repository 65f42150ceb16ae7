import type { Group } from '@notebook/model';
import type { Transaction } from '../../../foundations/db';
import type { Seat } from '../access';
import { announceChange, type Live } from '../announceChange';
import { newEpoch } from '../feed/feedCursor';
import { refusal } from '../refusal';

export function awaitedBy({ awaits, user_id, owner_id, confirmed_by }: Seat): Group['awaits'] {
  if (awaits === 'friends') return confirmed_by === user_id ? 'friend' : 'you';
  return awaits === 'owner' && owner_id === user_id ? 'you' : awaits;
}

/** The reader may be someone who was removed after the backup was made. */
export function isInDoubt(seat: Seat): boolean {
  return seat.awaits !== null && awaitedBy(seat) !== 'you';
}

/** The caller holds the group's lock. */
export async function confirmMembers(context: Live, tx: Transaction, seat: Seat): Promise<void> {
  const awaited = awaitedBy(seat);
  if (awaited === 'owner' || awaited === 'operator') throw refusal('owner-only');
  if (awaited !== 'you') return;
  if (seat.kind === 'group' || seat.confirmed_by !== null) return reopenGroup(context, tx, seat.id);
  await announceChange(context, tx, seat.id, { confirmed_by: seat.user_id });
}

/** Devices read the feed anew, since their cursors have passed what was shared meanwhile. */
export async function reopenGroup(context: Live, tx: Transaction, groupId: string): Promise<void> {
  await announceChange(context, tx, groupId, { awaits: null, confirmed_by: null });
  await tx
    .updateTable('memberships')
    .set({ epoch: newEpoch() })
    .where('group_id', '=', groupId)
    .execute();
}
