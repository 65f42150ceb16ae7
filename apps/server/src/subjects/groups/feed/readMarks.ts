import type { ReadMark } from '@notebook/model';
import { sql } from 'kysely';
import type { Db, Transaction } from '../../../foundations/db';
import type { Seat } from '../access';
import type { Live } from '../announceChange';

/** The caller holds the group's lock. Marks for notes that have left the group are dropped. */
export async function markRead(
  { live }: Live,
  tx: Transaction,
  seat: Seat,
  marks: ReadMark[],
): Promise<void> {
  if (marks.length === 0) return;
  const { id: group_id, user_id } = seat;
  const seenById = new Map(marks.map(({ shareId, seen }) => [shareId, seen]));
  const shares = await tx
    .selectFrom('shares')
    .select(['id', 'group_id'])
    .where('id', 'in', [...seenById.keys()])
    .execute();
  const seq = seat.reads_seq + 1;
  const rows = shares
    .filter((share) => share.group_id === group_id)
    .map(({ id }) => ({ share_id: id, group_id, user_id, seen: seenById.get(id)!, seq }));
  if (rows.length === 0) return;
  await tx
    .insertInto('share_reads')
    .values(rows)
    .onConflict((conflict) =>
      conflict
        .columns(['share_id', 'user_id'])
        .doUpdateSet({ seen: sql`excluded.seen`, seq })
        .where('share_reads.seen', '<', sql<number>`excluded.seen`),
    )
    .execute();
  await tx
    .updateTable('memberships')
    .set({ reads_seq: seq })
    .where((eb) => eb.and({ group_id, user_id }))
    .execute();
  live.publish(tx, [user_id], { type: 'group', groupId: group_id });
}

export function readMarksSince(db: Db, seat: Seat, readsSeq: number): Promise<ReadMark[]> {
  return db
    .selectFrom('share_reads')
    .select(['share_id as shareId', 'seen'])
    .where('group_id', '=', seat.id)
    .where('user_id', '=', seat.user_id)
    .where('seq', '>', readsSeq)
    .execute();
}
