import type { Transaction } from '../db';
import { LiveHub } from '../live';
import { newEpoch } from './feedCursor';
import { touchUnshared } from './shareRemoval';

/** A backup can revive shares and shown progress that were since withdrawn, so none is kept. */
export async function clearShares(tx: Transaction): Promise<void> {
  const shares = await tx.deleteFrom('shares').returning(['owner_id', 'note_id']).execute();
  await tx.deleteFrom('share_removals').execute();
  await tx.updateTable('memberships').set({ epoch: newEpoch(), chapters_read: null }).execute();
  // Nobody is connected during a restore.
  await touchUnshared({ live: new LiveHub(() => {}) }, tx, shares);
}
