import { mergeDocuments, referenceKey, timestampOf } from '@notebook/model';
import type { Documents, CollectionName, List, PlanProgress } from '@notebook/model';
import type { WorkspaceCore } from '../../workspace/WorkspaceCore';
import type { PlannedDocument } from './ImportPlan';

/**
 * The notebook's plan or list, with the ticks or passages that only the file's copy has. Null when
 * the file adds nothing to it, or both would not fit.
 */
export function joinDocument(
  { collection, doc }: PlannedDocument,
  { replica, ports }: WorkspaceCore,
): PlannedDocument | null {
  const here = replica.get(collection, doc.id);
  if (!here) return null;
  const additions =
    (collection === 'planProgress' && newTicks(doc as PlanProgress, here as PlanProgress)) ||
    (collection === 'lists' && newItems(doc as List, here as List));
  if (!additions) return null;
  // Dated before all else, the file loses wherever one side has to.
  const local = { ...additions, updatedAt: timestampOf(0) } as Documents[CollectionName];
  const versions = { base: null, local, remote: here };
  const merged = mergeDocuments<CollectionName>(collection, versions, (name, id) =>
    replica.get(name, id),
  );
  if (merged.outcome !== 'merged') return null;
  const updatedAt = timestampOf(ports.clock.now());
  return { collection, doc: { ...merged.doc!, updatedAt }, joins: here };
}

function newTicks(imported: PlanProgress, here: PlanProgress): PlanProgress | null {
  const read = new Set(here.readKeys);
  return imported.readKeys.some((key) => !read.has(key)) ? imported : null;
}

function newItems(imported: List, here: List): List | null {
  const ids = new Set(here.items.map(({ id }) => id));
  const passages = new Set(here.items.map(({ reference }) => referenceKey(reference)));
  const items = imported.items
    .filter(({ id, reference }) => !ids.has(id) && !passages.has(referenceKey(reference)))
    .map((item) => ({ ...item, position: item.position + lastPosition(here) + 1 }));
  return items.length > 0 ? { ...here, items: [...here.items, ...items] } : null;
}

function lastPosition({ items }: List): number {
  return Math.max(0, ...items.map(({ position }) => position));
}
