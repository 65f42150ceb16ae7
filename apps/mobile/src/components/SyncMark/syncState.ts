import type { SyncObstacle, Workspace } from '@notebook/client';

type StorageState = 'storage' | 'account-only';

export type SyncState =
  SyncObstacle | StorageState | 'damaged' | 'no-account' | 'refused' | 'sending' | 'idle';

/** The one thing most worth saying about sync just now. */
export function syncState({ sync, notebook, userId }: Workspace): SyncState {
  if (sync.status === 'storage-failure') return storageState(sync);
  if (notebook.damaged.length > 0) return 'damaged';
  if (userId === null) return 'no-account';
  if (sync.obstacle) return sync.obstacle;
  if (sync.outbox.refused.length + sync.shares.refused.length > 0) return 'refused';
  return sync.status === 'sending' ? 'sending' : 'idle';
}

/** What a failing store comes to: nothing keeps the work, or only the account does. */
export function storageState(sync: Workspace['sync']): StorageState {
  return sync.isGettingThrough && sync.outbox.refused.length === 0 ? 'account-only' : 'storage';
}

export function isFault(state: SyncState): boolean {
  return ['storage', 'account-only', 'damaged', 'refused', 'unauthorized'].includes(state);
}
