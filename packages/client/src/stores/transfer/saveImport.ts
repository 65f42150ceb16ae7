import type { Documents, CollectionName } from '@notebook/model';
import type { Task } from '../../scheduler';
import type { WorkspaceCore } from '../../workspace/WorkspaceCore';
import type { ImportPlan, PlannedDocument } from './ImportPlan';
import { joinDocument } from './joinDocument';

const batchSize = 100;

/** Rejects when the device is full. Progress counts what is in storage. */
export async function saveImport(
  plan: ImportPlan,
  workspace: WorkspaceCore,
  task: Task,
  onProgress: (fraction: number) => void,
): Promise<void> {
  const { replica } = workspace;
  const notes = plan.notes.map((doc) => ({ collection: 'notes' as const, doc }));
  const versions = plan.versions.map((doc) => ({ collection: 'noteVersions' as const, doc }));
  const all: PlannedDocument[] = [...plan.documents, ...notes, ...versions];

  for (let start = 0; start < all.length; start += batchSize) {
    await task.each(all.slice(start, start + batchSize), (planned) => {
      const { collection, joins } = planned;
      const here = replica.get(collection, planned.doc.id);
      // Sync may have brought it, or changed it, meanwhile.
      const isAsPlanned = collection === 'preferences' || !here || here === joins;
      const doc = isAsPlanned ? planned.doc : joinDocument(planned, workspace)?.doc;
      if (doc) replica.save(collection, doc as Documents[CollectionName], { keepUpdatedAt: true });
    });
    await replica.flush();
    onProgress(Math.min(1, (start + batchSize) / all.length));
    await task.pace();
  }
}
