import type { Documents, CollectionName } from '@notebook/model';
import type { Task } from '../../scheduler';
import type { WorkspaceCore } from '../../workspace/WorkspaceCore';
import type { ImportPlan } from './ImportPlan';

const batchSize = 100;

/** Rejects when the device is full. Progress counts what is in storage. */
export async function saveImport(
  plan: ImportPlan,
  { replica }: WorkspaceCore,
  task: Task,
  onProgress: (fraction: number) => void,
): Promise<void> {
  const notes = plan.notes.map((doc) => ({ collection: 'notes' as const, doc }));
  const all = [...plan.documents, ...notes];

  for (let start = 0; start < all.length; start += batchSize) {
    await task.each(all.slice(start, start + batchSize), ({ collection, doc }) => {
      // Sync may have brought it meanwhile.
      if (collection !== 'preferences' && replica.get(collection, doc.id)) return;
      replica.save(collection, doc as Documents[CollectionName], { keepUpdatedAt: true });
    });
    await replica.flush();
    onProgress(Math.min(1, (start + batchSize) / all.length));
    await task.pace();
  }
}
