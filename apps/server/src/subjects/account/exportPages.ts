import type { ExportedCollection, PersonalDocument } from '@notebook/model';
import type { Context } from '../../foundations/Context';
import type { Db } from '../../foundations/db';
import { sliceLimits } from '../../foundations/limits';
import { documentsIn, readDocuments, withServerFields } from '../documents';
import { countFitting } from '../documents/reading/countFitting';
import { sharingHooks } from '../groups';

/** In order of id, so that an edit made meanwhile neither drops nor repeats a document. */
export async function* exportPages(
  { db, turns }: Context,
  ownerId: string,
  collection: ExportedCollection,
): AsyncGenerator<PersonalDocument[]> {
  for (let after = ''; ;) {
    const { docs, last } = await turns.slice(ownerId, () =>
      readPage(db, ownerId, collection, after),
    );
    if (last === undefined) return;
    yield docs;
    after = last;
  }
}

async function readPage(db: Db, ownerId: string, collection: ExportedCollection, after: string) {
  const rows = await documentsIn(db, ownerId, collection)
    .select(['id', 'size'])
    .where('id', '>', after)
    .orderBy('id')
    .limit(sliceLimits.rows)
    .execute();
  const ids = rows.slice(0, countFitting(rows, rows.length, sliceLimits.bytes)).map(({ id }) => id);
  const stored = await readDocuments(db, ownerId, collection, ids);
  const docs = await withServerFields(sharingHooks, db, ownerId, collection, stored);
  return { docs, last: ids.at(-1) };
}
