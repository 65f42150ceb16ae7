import { dayInMs, daysRepliesAreKept, timestampOf, type SuspendedShare } from '@notebook/model';
import type { Context } from '../../../foundations/Context';
import type { Db, Transaction } from '../../../foundations/db';
import { blockedBy } from '../../relations/blockQueries';
import type { ShareRow } from '../GroupTables';

export async function suspendedSharesOf(db: Db, ownerId: string): Promise<SuspendedShare[]> {
  const rows = await db
    .selectFrom('shares')
    .select(['note_id', 'group_id', 'suspension'])
    .select((eb) =>
      eb
        .selectFrom('replies')
        .select(eb.fn.countAll<number>().as('count'))
        .whereRef('replies.share_id', '=', 'shares.id')
        .where('author_id', 'not in', blockedBy(db, ownerId))
        .as('reply_count'),
    )
    .where('owner_id', '=', ownerId)
    .where('suspension', 'in', ['undoable', 'deletion', 'restore'])
    .orderBy('shared_at', 'desc')
    .execute();
  return rows.map((row) => ({
    noteId: row.note_id,
    groupId: row.group_id,
    cause: row.suspension === 'restore' ? 'restore' : 'deletion',
    replyCount: row.reply_count!,
  }));
}

/** For a note that is deleted, or about to be. Nothing of the note stays in the row. */
export async function suspendShare(
  { live, clock }: Pick<Context, 'live' | 'clock'>,
  tx: Transaction,
  share: Pick<ShareRow, 'id' | 'owner_id' | 'seq'>,
  suspension: 'undoable' | 'deletion',
): Promise<void> {
  const expires_at = timestampOf(clock.now() + daysRepliesAreKept * dayInMs);
  await tx
    .updateTable('shares')
    .set({ hidden: 1, suspension, expires_at, speaker_ids: '[]', speakers: '[]', seq: share.seq })
    .where('id', '=', share.id)
    .execute();
  live.publish(tx, [share.owner_id], { type: 'social' });
}
