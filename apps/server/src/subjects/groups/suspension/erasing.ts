import { timestampOf } from '@notebook/model';
import type { Context } from '../../../foundations/Context';
import type { Transaction } from '../../../foundations/db';
import { lockDocuments, readDocuments } from '../../documents';
import { announcePost, type Live } from '../announceChange';
import type { ShareRow } from '../GroupTables';
import { sharesOfNotes } from '../shares/shareQueries';
import { removeShares } from '../shares/shareRemoval';

/** Removes the replies kept for deleted notes. A note that has come back keeps its own. */
export async function eraseKeptShares(
  context: Context,
  userId: string,
  noteIds: string[],
): Promise<void> {
  const count = await context.transaction(async (tx) => {
    await lockDocuments(tx, userId);
    const shares = await sharesOfNotes(tx, userId, noteIds);
    const sharedIds = [...new Set(shares.map((share) => share.note_id))];
    const alive = new Set(
      (await readDocuments(tx, userId, 'notes', sharedIds)).map(({ id }) => id),
    );
    return erase(
      context,
      tx,
      shares.filter((share) => !alive.has(share.note_id)),
    );
  });
  if (count > 0) context.eraseDeleted();
}

export async function eraseExpiredShares(context: Context): Promise<void> {
  const expired = context.db
    .selectFrom('shares')
    .where('expires_at', '<=', timestampOf(context.clock.now()));
  for (const { owner_id } of await expired.select('owner_id').distinct().execute()) {
    await context.transaction(async (tx) => {
      // Read again under the author's lock: a note may just have been shared again.
      await lockDocuments(tx, owner_id);
      const shares = await tx
        .selectFrom('shares')
        .select(['id', 'group_id', 'owner_id'])
        .where('owner_id', '=', owner_id)
        .where('expires_at', '<=', timestampOf(context.clock.now()))
        .execute();
      await erase(context, tx, shares);
    });
  }
}

async function erase(
  context: Live,
  tx: Transaction,
  shares: Pick<ShareRow, 'id' | 'group_id' | 'owner_id'>[],
) {
  // Groups are locked in one order. A device that missed the suspension still hears of this.
  for (const groupId of [...new Set(shares.map((share) => share.group_id))].sort()) {
    const seq = await announcePost(context, tx, groupId);
    for (const { id, group_id } of shares) {
      if (group_id === groupId) await removeShares(tx, groupId, seq, { id });
    }
  }
  if (shares[0]) context.live.publish(tx, [shares[0].owner_id], { type: 'social' });
  return shares.length;
}
