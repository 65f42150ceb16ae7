import type { Change } from '@notebook/model';
import { sql } from 'kysely';
import type { Context } from '../Context';
import { prepared, type Db } from '../db';
import { countFitting } from './countFitting';
import { positionOf, requireKnownHead, unknownHead } from './knownWrites';
import { groupIdsAmong, type NoteSharing } from './NoteSharing';

export interface ChangesQuery {
  after: number;
  head: string | null;
  limit: number;
}

type ChangeRow = Omit<Change, 'doc'> & { body: Buffer | string | null };

const feed = (db: Db, ownerId: string, after: number, upTo: number) =>
  db
    .selectFrom('documents')
    .where('owner_id', '=', ownerId)
    .where('seq', '>', after)
    .where('seq', '<=', upTo)
    .where('collection', '!=', 'noteVersions')
    .orderBy('seq');

const sizesIn = prepared((db, ownerId: string, after: number, upTo: number, limit: number) =>
  feed(db, ownerId, after, upTo).select(['seq', 'size']).limit(limit),
);

const changesWith = (body: string) =>
  prepared((db, ownerId: string, after: number, upTo: number) =>
    feed(db, ownerId, after, upTo).select([
      'collection',
      'id as docId',
      'rev',
      sql.raw<ChangeRow['body']>(body).as('body'),
    ]),
  );

// SQLite can hand over the stored bytes, which saves decoding them only to encode them again.
const changesIn = { sqlite: changesWith('cast(body as blob)'), postgres: changesWith('body') };

/** A `ChangesPage` as JSON. Stored bodies go into it as they are, never parsed. */
export async function readChanges(
  { db, databaseKind }: Context,
  sharing: NoteSharing,
  ownerId: string,
  { after, head, limit }: ChangesQuery,
): Promise<Buffer> {
  // Read first and used as the upper bound, so no revision in the page is newer than its head.
  const position = await positionOf(db, ownerId);
  await requireKnownHead(db, ownerId, position, head);
  if (after > position.seq) throw unknownHead();

  let cursor = position.seq;
  let changes: Buffer[] = [];
  if (after < position.seq) {
    const sizes = await sizesIn(db, ownerId, after, position.seq, limit + 1);
    const count = countFitting(sizes, limit);
    if (count < sizes.length) cursor = sizes[count - 1]!.seq;
    const rows = await changesIn[databaseKind](db, ownerId, after, cursor);
    changes = encodeChanges(rows, await groupIdsAmong(sharing, db, ownerId, rows));
  }
  const rest = JSON.stringify({
    cursor: String(cursor),
    more: cursor < position.seq,
    head: position.head,
  });
  return Buffer.concat([
    Buffer.from('{"changes":['),
    ...changes,
    Buffer.from(`],${rest.slice(1)}`),
  ]);
}

function encodeChanges(rows: ChangeRow[], shares: Map<string, string[]>): Buffer[] {
  const close = Buffer.from('}');
  return rows.flatMap(({ collection, docId, rev, body }, at) => {
    // Ids and revisions hold no character that JSON escapes.
    const open = `${at > 0 ? ',' : ''}{"collection":"${collection}","docId":"${docId}","rev":"${rev}","doc":`;
    if (body === null) return Buffer.from(`${open}null}`);
    const bytes = typeof body === 'string' ? Buffer.from(body) : body;
    if (collection !== 'notes') return [Buffer.from(open), bytes, close];
    const shared = `{"sharedGroupIds":${JSON.stringify(shares.get(docId) ?? [])},`;
    return [Buffer.from(open + shared), bytes.subarray(1), close];
  });
}
