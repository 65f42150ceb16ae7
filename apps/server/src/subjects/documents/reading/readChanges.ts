import { collectionNames, collections, type Change } from '@notebook/model';
import { sql } from 'kysely';
import type { Context } from '../../../foundations/Context';
import {
  prepared,
  type DatabaseKind,
  type Db,
  type Operand,
  type Place,
} from '../../../foundations/db';
import { countFitting } from './countFitting';
import { documentsIn } from '../documentQueries';
import { positionOf, requireKnownHead, unknownHead } from '../writing/knownWrites';
import type { SharingHooks } from '../SharingHooks';
import { ServerFields } from '../ServerFields';

export interface ChangesQuery {
  after: number;
  head: string | null;
  limit: number;
  recent: number;
}

type ChangeRow = Omit<Change, 'doc'> & { body: Buffer | string | null };

const histories = collectionNames.filter((name) => collections[name].history);

const feed = (db: Db, ownerId: Operand<string>, after: Operand<number>, upTo: Operand<number>) =>
  db
    .selectFrom('documents')
    .where('owner_id', '=', ownerId)
    .where('seq', '>', after)
    .where('seq', '<=', upTo)
    .where('collection', 'not in', histories)
    .orderBy('seq');

const sizesIn = prepared(
  (db, ownerId: Place<string>, after: Place<number>, upTo: Place<number>, limit: Place<number>) =>
    feed(db, ownerId, after, upTo).select(['seq', 'size']).limit(limit),
);

// SQLite can hand over the stored bytes, which saves decoding them only to encode them again.
const bodyIn = { sqlite: 'cast(body as blob)', postgres: 'body' };

const changeColumns = (kind: DatabaseKind) =>
  [
    'collection',
    'id as docId',
    'rev',
    sql.raw<ChangeRow['body']>(bodyIn[kind]).as('body'),
  ] as const;

const changesOn = (kind: DatabaseKind) =>
  prepared((db, ownerId: Place<string>, after: Place<number>, upTo: Place<number>) =>
    feed(db, ownerId, after, upTo).select(changeColumns(kind)),
  );

const changesIn = { sqlite: changesOn('sqlite'), postgres: changesOn('postgres') };

/** A `ChangesPage` as JSON. Stored bodies go into it unparsed, which halves a first sync. */
export async function readChanges(
  context: Context,
  sharing: SharingHooks,
  ownerId: string,
  { after, head, limit, recent }: ChangesQuery,
): Promise<Buffer> {
  const { db, databaseKind } = context;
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
    if (recent > 0 && cursor < position.seq) {
      const later = { after: cursor, upTo: position.seq };
      rows.unshift(...(await recentNotes(context, ownerId, Math.min(recent, limit), later)));
    }
    changes = encodeChanges(rows, await ServerFields.read(sharing, db, ownerId, rows));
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

/** Those of the `count` last updated notes that lie in a stretch of the feed, newest first. */
async function recentNotes(
  { db, databaseKind }: Context,
  ownerId: string,
  count: number,
  { after, upTo }: { after: number; upTo: number },
): Promise<ChangeRow[]> {
  const notes = documentsIn(db, ownerId, 'notes');
  const isInStretch = ({ seq }: { seq: number }) => seq > after && seq <= upTo;
  const newest = await notes
    .select(['id', 'seq', 'size'])
    .orderBy('updated_at', 'desc')
    .orderBy('id', 'desc')
    .limit(count)
    .execute();
  const wanted = newest.filter((note) => note.size > 0 && isInStretch(note));
  const ids = wanted.slice(0, countFitting(wanted, count)).map(({ id }) => id);
  if (ids.length === 0) return [];
  const rows = await notes
    .select(['seq', ...changeColumns(databaseKind)])
    .where('id', 'in', ids)
    .execute();
  // One that was written again meanwhile is now past the page's head.
  return rows.filter(isInStretch).sort((a, b) => ids.indexOf(a.docId) - ids.indexOf(b.docId));
}

function encodeChanges(rows: ChangeRow[], serverFields: ServerFields): Buffer[] {
  const close = Buffer.from('}');
  return rows.flatMap(({ collection, docId, rev, body }, at) => {
    // Ids and revisions hold no character that JSON escapes.
    const open = `${at > 0 ? ',' : ''}{"collection":"${collection}","docId":"${docId}","rev":"${rev}","doc":`;
    if (body === null) return Buffer.from(`${open}null}`);
    const bytes = typeof body === 'string' ? Buffer.from(body) : body;
    const added = serverFields.of(collection, docId);
    const start = added ? `${JSON.stringify(added).slice(0, -1)},` : '{';
    return [Buffer.from(open + start), bytes.subarray(1), close];
  });
}
