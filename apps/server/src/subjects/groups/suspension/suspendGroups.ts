import type { Transaction } from '../../../foundations/db';
import { LiveHub } from '../../../foundations/live';
import { newEpoch } from '../feed/feedCursor';
import { unusedGroupCode } from '../members/joining';
import { touchUnshared } from '../shares/shareRemoval';

/** A backup revives members since removed and shares since withdrawn, so each must be confirmed. */
export async function suspendGroups(tx: Transaction): Promise<void> {
  const shares = await tx
    .updateTable('shares')
    .set({ hidden: 1, suspension: 'restore' })
    .where('suspension', 'is', null)
    .returning(['owner_id', 'note_id'])
    .execute();
  await tx
    .updateTable('shares')
    .set({ suspension: 'deletion' })
    .where('suspension', '=', 'undoable')
    .execute();
  await tx.updateTable('prayers').set({ suspended: 1 }).execute();
  await tx.deleteFrom('share_removals').execute();
  await tx.deleteFrom('invitations').execute();
  await tx.updateTable('memberships').set({ epoch: newEpoch(), chapters_read: null }).execute();

  for (const group of await tx.selectFrom('groups').select(['id', 'kind', 'awaits']).execute()) {
    await tx
      .updateTable('groups')
      .set(
        group.kind === 'pair'
          ? { awaits: 'friends', confirmed_by: null }
          : { awaits: group.awaits ?? 'owner', invite_code: await unusedGroupCode(tx) },
      )
      .where('id', '=', group.id)
      .execute();
  }
  // Nobody is connected during a restore.
  await touchUnshared({ live: new LiveHub(() => {}) }, tx, shares);
}
