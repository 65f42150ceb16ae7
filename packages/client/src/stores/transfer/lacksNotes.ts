import type { WorkspaceCore } from '../../workspace/WorkspaceCore';

/** Tries to finish the first download, and says whether an export made now would miss notes. */
export async function lacksNotes({ sync }: Pick<WorkspaceCore, 'sync'>): Promise<boolean> {
  if (!sync.firstPullDone) await sync.syncNow();
  return !sync.firstPullDone;
}
