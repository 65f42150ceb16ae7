import type { WorkspaceCore } from '../../workspace/WorkspaceCore';
import type { ImportPlan } from './ImportPlan';
import { joinDocument } from './joinDocument';

const pullWaitMs = 5000;

export interface SettledPlan extends ImportPlan {
  /** The account may hold these very documents, unseen by this device. */
  mayBeOnServer: boolean;
}

/**
 * Drops what sync has brought since the preview. Our own files keep their ids, so for them it pulls
 * first: taking back a note that only seemed new would delete the real one on every device.
 */
export async function settlePlan(plan: ImportPlan, workspace: WorkspaceCore): Promise<SettledPlan> {
  const mayBeOnServer = plan.keepsIds && !(await catchUp(workspace));
  const { replica } = workspace;
  const isUnused = replica.all('notes').length === 0;
  return {
    ...plan,
    mayBeOnServer,
    notes: plan.notes.filter(({ id }) => !replica.get('notes', id)),
    documents: plan.documents.flatMap((planned) => {
      const { collection, doc } = planned;
      const isNew = !replica.get(collection, doc.id) || (collection === 'preferences' && isUnused);
      return isNew ? planned : (joinDocument(planned, workspace) ?? []);
    }),
  };
}

function catchUp({ sync, replica, ports }: WorkspaceCore): Promise<boolean> {
  return new Promise((resolve) => {
    if (!sync.service) return resolve(true);
    const stopWaiting = ports.clock.after(pullWaitMs, () => resolve(false));
    void sync.syncNow().then(() => {
      stopWaiting();
      resolve(sync.firstPullDone && !sync.obstacle && !replica.storageFailure);
    });
  });
}
