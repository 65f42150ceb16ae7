import type { CollectionName, Page, PersonalDocument } from '@notebook/model';
import Joi from 'joi';
import type { Db } from '../../../foundations/db';
import { pageOf, readPosition, type PageQuery } from '../../../foundations/http';
import { countFitting } from './countFitting';
import { documentsIn, readDocuments } from '../documentQueries';

export interface ListQuery extends PageQuery {
  ownerId?: string;
  sort: 'updatedAt' | '-updatedAt';
}

/** With `noteId`, lists only that note's versions. */
export async function listDocuments(
  db: Db,
  ownerId: string,
  collection: CollectionName,
  { after, limit, sort, noteId }: ListQuery & { noteId?: string },
): Promise<Page<PersonalDocument>> {
  const [direction, beyond] =
    sort === 'updatedAt' ? (['asc', '>'] as const) : (['desc', '<'] as const);
  let query = documentsIn(db, ownerId, collection)
    .select(['id', 'updated_at', 'size'])
    .where('size', '>', 0)
    .orderBy('updated_at', direction)
    .orderBy('id', direction)
    .limit(limit + 1);
  if (noteId) query = query.where('lookup_key', '=', noteId);
  if (after) {
    const position = readPosition<[string, string]>(after, Joi.string(), Joi.string());
    query = query.where(({ eb, refTuple, tuple }) =>
      eb(refTuple('updated_at', 'id'), beyond, tuple(...position)),
    );
  }
  const rows = await query.execute();
  const { items, next } = pageOf(rows, countFitting(rows, limit), (row) => [
    row.updated_at,
    row.id,
  ]);

  const ids = items.map(({ id }) => id);
  const docs = await readDocuments(db, ownerId, collection, ids);
  const docsById = new Map(docs.map((doc) => [doc.id, doc]));
  return { items: ids.flatMap((id) => docsById.get(id) ?? []), next };
}
