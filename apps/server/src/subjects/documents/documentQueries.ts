import type { CollectionName, Documents } from '@notebook/model';
import type { Db, Operand } from '../../foundations/db';

/** As stored: without `ownerId`, and a note without `sharedGroupIds`. Deleted ones are left out. */
export async function readDocuments<C extends CollectionName>(
  db: Db,
  ownerId: string,
  collection: C,
  ids?: string[],
): Promise<Documents[C][]> {
  if (ids?.length === 0) return [];
  const rows = await documentsIn(db, ownerId, collection)
    .select('body')
    .where('body', 'is not', null)
    .$if(ids !== undefined, (query) => query.where('id', 'in', ids!))
    .orderBy('id')
    .execute();
  return rows.map(({ body }) => JSON.parse(body!));
}

export function documentsIn(db: Db, ownerId: Operand<string>, collection: Operand<CollectionName>) {
  return db
    .selectFrom('documents')
    .where('owner_id', '=', ownerId)
    .where('collection', '=', collection);
}
