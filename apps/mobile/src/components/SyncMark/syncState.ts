import type { SyncObstacle, Workspace } from '@notebook/client';

export type SyncState =
  SyncObstacle | 'storage' | 'damaged' | 'no-account' | 'refused' | 'sending' | 'idle';

/** The one thing most worth saying about sync just now. */
export function syncState({ sync, replica, userId }: Workspace): SyncState {
  if (sync.status === 'storage-failure') return 'storage';
  if (replica.damage.entries().length > 0) return 'damaged';
  if (userId === null) return 'no-account';
  if (sync.obstacle) return sync.obstacle;
  if (sync.outbox.refused.length + sync.shares.refused.length > 0) return 'refused';
  return sync.status === 'sending' ? 'sending' : 'idle';
}

export function isFault(state: SyncState): boolean {
  return ['storage', 'damaged', 'refused', 'unauthorized'].includes(state);
}
