import type { SyncObstacle, Workspace } from '@notebook/client';

export type SyncState = SyncObstacle | 'storage' | 'no-account' | 'refused' | 'sending' | 'idle';

/** The one thing most worth saying about sync just now. */
export function syncState({ sync, userId }: Workspace): SyncState {
  if (sync.status === 'storage-failure') return 'storage';
  if (userId === null) return 'no-account';
  if (sync.obstacle) return sync.obstacle;
  if (sync.outbox.refused.length + sync.shares.refused.length > 0) return 'refused';
  return sync.status === 'sending' ? 'sending' : 'idle';
}

export function isFault(state: SyncState): boolean {
  return state === 'storage' || state === 'refused' || state === 'unauthorized';
}
