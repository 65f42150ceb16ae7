import { collectionNames, collections, type CollectionName } from '../documents';

/** The collection that holds the earlier versions of this one's documents, if any does. */
export function historyOf(collection: CollectionName): CollectionName | undefined {
  return collectionNames.find((name) => collections[name].history?.of === collection);
}

/**
 * Those of one document's versions that are not kept. They are given by arrival, the latest first,
 * and not by date: a device's clock can be a year off.
 */
export function surplusHistory<T>(history: CollectionName, versions: T[], isDeleted: boolean): T[] {
  return versions.slice(isDeleted ? 0 : collections[history].history!.kept);
}
