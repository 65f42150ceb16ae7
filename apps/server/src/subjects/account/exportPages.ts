import type { ExportedCollection, PersonalDocument } from '@notebook/model';
import type { Db } from '../../foundations/db';
import { documentsIn, withServerFields } from '../documents';
import { sharingHooks } from '../groups';

const pageSize = 100;

/** In order of id, so that an edit made meanwhile neither drops nor repeats a document. */
export async function* exportPages(
  db: Db,
  ownerId: string,
  collection: ExportedCollection,
): AsyncGenerator<PersonalDocument[]> {
  for (let after = ''; ;) {
    const rows = await documentsIn(db, ownerId, collection)
      .select(['id', 'body'])
      .where('id', '>', after)
      .where('body', 'is not', null)
      .orderBy('id')
      .limit(pageSize)
      .execute();
    if (rows.length === 0) return;
    const docs = rows.map(({ body }) => JSON.parse(body!));
    yield await withServerFields(sharingHooks, db, ownerId, collection, docs);
    after = rows.at(-1)!.id;
  }
}
