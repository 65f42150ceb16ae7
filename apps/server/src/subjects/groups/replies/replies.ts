import { replyLimits, timestampOf } from '@notebook/model';
import type { Language, NewReply, Page, Reply } from '@notebook/model';
import Joi from 'joi';
import type { Context } from '../../../foundations/Context';
import type { Db, Transaction } from '../../../foundations/db';
import { pageOf, readPosition, type PageQuery } from '../../../foundations/http';
import { documentBytesOf, quotaOf } from '../../documents';
import { blockedBy } from '../../relations/blockQueries';
import type { Seat } from '../access';
import { announceChange } from '../announceChange';
import { sharesFor } from '../feed/feedQueries';
import { markRead } from '../feed/readMarks';
import { refusal } from '../refusal';
import { replyBytesOf } from './ownReplies';

export interface ReplyPlace {
  shareId: string;
  replyId: string;
}

/** The oldest first. */
export async function listReplies(
  db: Db,
  seat: Seat,
  shareId: string,
  { after, limit }: PageQuery,
): Promise<Page<Reply>> {
  await requireShare(db, seat, shareId);
  const [afterSeq] = after ? readPosition<[number]>(after, Joi.number().integer()) : [0];
  const rows = await db
    .selectFrom('replies')
    .innerJoin('users', 'users.id', 'replies.author_id')
    .selectAll('replies')
    .select('display_name')
    .where('share_id', '=', shareId)
    .where('seq', '>', afterSeq)
    .where('author_id', 'not in', blockedBy(db, seat.user_id))
    .orderBy('seq')
    .limit(limit + 1)
    .execute();
  const { items, next } = pageOf(rows, limit, (row) => [row.seq]);
  return {
    items: items.map((row) => ({
      id: row.id,
      author: { id: row.author_id, displayName: row.display_name },
      body: row.body,
      language: row.language as Language,
      psalmNumbering: row.psalm_numbering ?? undefined,
      createdAt: row.created_at,
    })),
    next,
  };
}

export async function addReply(
  context: Context,
  tx: Transaction,
  seat: Seat,
  place: ReplyPlace,
  reply: NewReply,
): Promise<void> {
  const { shareId } = place;
  await requireShare(tx, seat, shareId);
  const sent = await findReply(tx, seat, place);
  if (sent && sent.author_id !== seat.user_id) throw refusal('author-only');
  if (sent) return;
  const { count } = await tx
    .selectFrom('replies')
    .select(tx.fn.countAll<number>().as('count'))
    .where('share_id', '=', shareId)
    .executeTakeFirstOrThrow();
  if (count >= replyLimits.perNote) throw refusal('too-many-replies');
  const words = (await documentBytesOf(tx, seat.user_id)) + (await replyBytesOf(tx, seat.user_id));
  if (words + Buffer.byteLength(reply.body) > quotaOf(context.settings).quota) {
    throw refusal('quota-exceeded');
  }
  const seq = await stampShare(context, tx, seat, shareId);
  await tx
    .insertInto('replies')
    .values({
      body: reply.body,
      language: reply.language,
      psalm_numbering: reply.psalmNumbering ?? null,
      share_id: shareId,
      id: place.replyId,
      group_id: seat.id,
      author_id: seat.user_id,
      seq,
      created_at: timestampOf(context.clock.now()),
    })
    .execute();
  await markRead(context, tx, seat, [{ shareId, seen: seq }]);
}

export async function deleteReply(
  context: Context,
  tx: Transaction,
  seat: Seat,
  place: ReplyPlace,
): Promise<void> {
  const reply = await findReply(tx, seat, place);
  if (!reply) return;
  if (![reply.author_id, seat.owner_id].includes(seat.user_id)) throw refusal('author-only');
  await tx
    .deleteFrom('replies')
    .where((eb) => eb.and({ share_id: place.shareId, id: place.replyId }))
    .execute();
  await stampShare(context, tx, seat, place.shareId);
}

export function findReply(db: Db, seat: Seat, { shareId, replyId }: ReplyPlace) {
  return db
    .selectFrom('replies')
    .select(['author_id', 'body'])
    .where((eb) => eb.and({ share_id: shareId, id: replyId, group_id: seat.id }))
    .executeTakeFirst();
}

async function requireShare(db: Db, seat: Seat, shareId: string) {
  const share = await sharesFor(db, seat.user_id)
    .select('shares.id')
    .where((eb) => eb.and({ 'shares.id': shareId, group_id: seat.id, hidden: 0 }))
    .executeTakeFirst();
  if (!share) throw refusal('not-found');
}

async function stampShare(context: Context, tx: Transaction, seat: Seat, shareId: string) {
  const seq = await announceChange(context, tx, seat.id);
  await tx.updateTable('shares').set({ seq }).where('id', '=', shareId).execute();
  return seq;
}
