import type { Db } from '../db';
import { countFitting } from './countFitting';
import { groupIdsAmong, type NoteSharing } from './NoteSharing';
import { positionOf, requireKnownHead, unknownHead } from './WriteLog';

export interface ChangesQuery {
  after: number;
  head: string | null;
  limit: number;
}

/** A `ChangesPage` as JSON text. Stored bodies go into it as they are, never parsed. */
export async function readChanges(
  db: Db,
  sharing: NoteSharing,
  ownerId: string,
  { after, head, limit }: ChangesQuery,
): Promise<string> {
  // Read first and used as the upper bound, so no revision in the page is newer than its head.
  const position = await positionOf(db, ownerId);
  await requireKnownHead(db, ownerId, position, head);
  if (after > position.seq) throw unknownHead();
  const page = (changes: string[], cursor: number) =>
    `{"changes":[${changes.join()}],"cursor":"${cursor}","more":${cursor < position.seq},"head":${JSON.stringify(position.head)}}`;
  if (after === position.seq) return page([], after);

  const feedUpTo = (seq: number) =>
    db
      .selectFrom('documents')
      .where('owner_id', '=', ownerId)
      .where('seq', '>', after)
      .where('seq', '<=', seq)
      .where('collection', '!=', 'noteVersions')
      .orderBy('seq');
  const sizes = await feedUpTo(position.seq)
    .select(['seq', 'size'])
    .limit(limit + 1)
    .execute();
  const count = countFitting(sizes, limit);
  const cursor = count < sizes.length ? sizes[count - 1]!.seq : position.seq;
  const rows = await feedUpTo(cursor)
    .select(['collection', 'id as docId', 'rev', 'body'])
    .execute();
  const shares = await groupIdsAmong(sharing, db, ownerId, rows);

  const changes = rows.map(({ collection, docId, rev, body }) => {
    const doc =
      body && collection === 'notes'
        ? `{"sharedGroupIds":${JSON.stringify(shares.get(docId) ?? [])},${body.slice(1)}`
        : body;
    // Ids and revisions hold no character that JSON escapes.
    return `{"collection":"${collection}","docId":"${docId}","rev":"${rev}","doc":${doc}}`;
  });
  return page(changes, cursor);
}
