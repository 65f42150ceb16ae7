import { collections, type CollectionName } from '@notebook/model';
import type { Db } from '../../foundations/db';
import type { SharingHooks } from './SharingHooks';

/** The fields of some documents that are not stored with them, and are added on the way out. */
export class ServerFields {
  private constructor(private readonly groupIds: Map<string, string[]>) {}

  static async read(
    sharing: SharingHooks,
    db: Db,
    ownerId: string,
    documents: { collection: CollectionName; docId: string }[],
  ): Promise<ServerFields> {
    const ids = documents
      .filter(({ collection }) => collections[collection].shareable)
      .map(({ docId }) => docId);
    return new ServerFields(await sharing.groupIdsOf(db, ownerId, ids));
  }

  of(collection: CollectionName, id: string): object | undefined {
    return this.areSet(collection, id)
      ? { sharedGroupIds: this.groupIds.get(id) }
      : collections[collection].serverFields;
  }

  areSet(collection: CollectionName, id: string): boolean {
    return Boolean(collections[collection].shareable) && this.groupIds.has(id);
  }
}

export async function withServerFields<T extends { id: string }>(
  sharing: SharingHooks,
  db: Db,
  ownerId: string,
  collection: CollectionName,
  docs: T[],
): Promise<T[]> {
  const named = docs.map(({ id }) => ({ collection, docId: id }));
  const fields = await ServerFields.read(sharing, db, ownerId, named);
  return docs.map((doc) => ({ ...doc, ...fields.of(collection, doc.id) }));
}
