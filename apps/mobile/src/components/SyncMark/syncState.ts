import type { SyncObstacle, Workspace } from '@notebook/client';
import { quotaExceeded, serverFull } from '@notebook/model';

type StorageState = 'storage' | 'account-only';
type FullState = 'full' | 'full-for-photos' | 'server-full';

export type SyncState =
  | SyncObstacle
  | StorageState
  | 'damaged'
  | 'no-account'
  | FullState
  | 'refused'
  | 'photos-waiting'
  | 'sending'
  | 'idle';

const faults: SyncState[] = [
  'storage',
  'account-only',
  'damaged',
  'full',
  'full-for-photos',
  'server-full',
  'refused',
  'unauthorized',
];

/** The one thing most worth saying about sync just now. */
export function syncState({ sync, photos, notebook, userId }: Workspace): SyncState {
  if (sync.status === 'storage-failure') return storageState(sync);
  if (notebook.damaged.length > 0) return 'damaged';
  if (userId === null) return 'no-account';
  if (sync.obstacle) return sync.obstacle;
  if (sync.outbox.refused.some(({ refusal }) => refusal?.code === quotaExceeded)) return 'full';
  if (sync.outbox.refused.some(({ refusal }) => refusal?.code === serverFull)) return 'server-full';
  if (photos.obstacle === 'quota') return 'full-for-photos';
  const refusedCount = sync.outbox.refused.length + sync.shares.refused.length;
  if (refusedCount > 0 || photos.obstacle === 'refused') return 'refused';
  if (photos.obstacle) return 'photos-waiting';
  return sync.status === 'sending' || photos.unsentCount > 0 ? 'sending' : 'idle';
}

/** What a failing store comes to: nothing keeps the work, or only the account does. */
export function storageState(sync: Workspace['sync']): StorageState {
  return sync.isGettingThrough && sync.outbox.refused.length === 0 ? 'account-only' : 'storage';
}

export function isFault(state: SyncState): boolean {
  return faults.includes(state);
}
