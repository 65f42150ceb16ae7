import type { ListChanges, ListQuery, Page, Reply } from '@notebook/model';
import Joi from 'joi';
import { sql } from 'kysely';
import type { Db } from '../../../foundations/db';
import { pageOf, readPosition, type PageQuery } from '../../../foundations/http';
import { blockedBy } from '../../relations/blockQueries';
import type { Seat } from '../access';
import { sharesFor } from '../feed/feedQueries';
import { readListChanges } from '../feed/readListChanges';
import { refusal } from '../refusal';
import { sentReplyIn } from './storedWords';

/** The oldest first. */
export async function listReplies(
  db: Db,
  seat: Seat,
  shareId: string,
  { after, limit }: PageQuery,
): Promise<Page<Reply>> {
  await requireShare(db, seat, shareId);
  const [afterSeq] = after ? readPosition<[number]>(after, Joi.number().integer()) : [0];
  const rows = await withDetails(db, seat, shareId)
    .where('seq', '>', afterSeq)
    .orderBy('seq')
    .limit(limit + 1)
    .execute();
  const { items, next } = pageOf(rows, limit, (row) => [row.seq]);
  return { items: items.map(replyIn), next };
}

export async function readThread(
  db: Db,
  seat: Seat,
  shareId: string,
  query: ListQuery,
): Promise<ListChanges<Reply>> {
  await requireShare(db, seat, shareId);
  const all = repliesFor(db, seat, shareId);
  return readListChanges(seat, query, {
    changed: (seq, id, limit) =>
      withDetails(db, seat, shareId)
        .where((eb) => eb(eb.refTuple('changed_seq', 'replies.id'), '>', eb.tuple(seq, id)))
        .where('changed_seq', '<=', seat.seq)
        .orderBy('changed_seq')
        .orderBy('replies.id')
        .limit(limit)
        .execute(),
    count: () => all.select(db.fn.countAll<number>().as('count')).executeTakeFirstOrThrow(),
    ids: () => all.select('id').execute(),
    present: replyIn,
  });
}

export async function requireShare(
  db: Db,
  seat: Seat,
  shareId: string,
): Promise<{ owner_id: string }> {
  const share = await sharesFor(db, seat.user_id)
    .select('shares.owner_id')
    .where((eb) => eb.and({ 'shares.id': shareId, group_id: seat.id, hidden: 0 }))
    .executeTakeFirst();
  if (!share) throw refusal('not-found');
  return share;
}

function repliesFor(db: Db, seat: Seat, shareId: string) {
  return db
    .selectFrom('replies')
    .where('share_id', '=', shareId)
    .where('author_id', 'not in', blockedBy(db, seat.user_id));
}

function withDetails(db: Db, seat: Seat, shareId: string) {
  const amens = db
    .selectFrom('amens')
    .select(db.fn.countAll<number>().as('count'))
    .where('amens.share_id', '=', shareId)
    .whereRef('reply_id', '=', sql.ref('replies.id'));
  return repliesFor(db, seat, shareId)
    .innerJoin('users', 'users.id', 'replies.author_id')
    .selectAll('replies')
    .select('display_name')
    .select(amens.where('amens.user_id', 'not in', blockedBy(db, seat.user_id)).as('amen_count'))
    .select(amens.where('amens.user_id', '=', seat.user_id).as('own_amens'));
}

function replyIn(
  row: Awaited<ReturnType<ReturnType<typeof withDetails>['execute']>>[number],
): Reply {
  return {
    ...sentReplyIn(row),
    author: { id: row.author_id, displayName: row.display_name },
    position: row.seq,
    amenCount: row.amen_count ?? 0,
    saidAmen: Boolean(row.own_amens),
  };
}
