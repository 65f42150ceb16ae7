import { replyLimits, timestampOf, type NewReply } from '@notebook/model';
import type { Context } from '../../../foundations/Context';
import type { Db, Transaction } from '../../../foundations/db';
import type { Seat } from '../access';
import { announcePost, type Live } from '../announceChange';
import { markRead } from '../feed/readMarks';
import type { ReplyRow } from '../GroupTables';
import { refusal } from '../refusal';
import { admitWords, requireWelcome } from './admitWords';
import { requireShare } from './replyQueries';
import { wordsRowOf } from './storedWords';

// The caller of each holds the group's lock, and each can be repeated.

export interface ReplyPlace {
  shareId: string;
  replyId: string;
}

/** Sent again with a higher revision, it was edited before its device knew that it had arrived. */
export async function addReply(
  context: Context,
  tx: Transaction,
  seat: Seat,
  place: ReplyPlace,
  reply: NewReply,
): Promise<void> {
  const { shareId } = place;
  const share = await requireShare(tx, seat, shareId);
  const sent = await findReply(tx, seat, place);
  if (sent && sent.author_id !== seat.user_id) throw refusal('author-only');
  if (sent && reply.revision > sent.revision) return editReply(context, tx, seat, place, reply);
  if (sent) return;
  await requireWelcome(tx, seat, share.owner_id);
  const { count } = await tx
    .selectFrom('replies')
    .select(tx.fn.countAll<number>().as('count'))
    .where('share_id', '=', shareId)
    .executeTakeFirstOrThrow();
  if (count >= replyLimits.perNote) throw refusal('too-many-replies');
  await admitWords(context, tx, seat, [reply.body, reply.question?.text ?? '']);
  const seq = await stampShare(context, tx, seat.id, shareId);
  await tx
    .insertInto('replies')
    .values({
      ...wordsRowOf(reply),
      ...keyOf(seat.id, place),
      question: reply.question ? JSON.stringify(reply.question) : null,
      revision: reply.revision,
      author_id: seat.user_id,
      seq,
      changed_seq: seq,
      created_at: timestampOf(context.clock.now()),
    })
    .execute();
  await markRead(context, tx, seat, [{ shareId, seen: seq }]);
}

export async function editReply(
  context: Context,
  tx: Transaction,
  seat: Seat,
  place: ReplyPlace,
  edit: NewReply,
): Promise<void> {
  const { share, reply } = await requireReply(tx, seat, place);
  if (reply.author_id !== seat.user_id) throw refusal('author-only');
  if (edit.body === reply.body) return;
  if (edit.revision <= reply.revision) throw refusal('edited-since', { revision: reply.revision });
  await requireWelcome(tx, seat, share.owner_id);
  await admitWords(context, tx, seat, [edit.body], reply.body);
  await change(context, tx, seat, place, { body: edit.body, revision: edit.revision });
}

export async function setAmen(
  context: Context,
  tx: Transaction,
  seat: Seat,
  place: ReplyPlace,
  isSaid: boolean,
): Promise<void> {
  const { share, reply } = await requireReply(tx, seat, place);
  if (isSaid)
    for (const id of [share.owner_id, reply.author_id]) await requireWelcome(tx, seat, id);
  const amen = {
    share_id: place.shareId,
    reply_id: place.replyId,
    group_id: seat.id,
    user_id: seat.user_id,
  };
  const query = isSaid
    ? tx
        .insertInto('amens')
        .values(amen)
        .onConflict((conflict) => conflict.doNothing())
        .returning('user_id')
    : tx
        .deleteFrom('amens')
        .where((eb) => eb.and(amen))
        .returning('user_id');
  if (await query.executeTakeFirst()) await change(context, tx, seat, place);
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
  await removeReply(context, tx, seat.id, place);
}

/** Asks nobody's leave. */
export async function removeReply(
  context: Live,
  tx: Transaction,
  groupId: string,
  place: ReplyPlace,
): Promise<void> {
  await tx
    .deleteFrom('replies')
    .where((eb) => eb.and(keyOf(groupId, place)))
    .execute();
  await stampShare(context, tx, groupId, place.shareId);
}

export function findReply(db: Db, seat: Seat, place: ReplyPlace): Promise<ReplyRow | undefined> {
  return db
    .selectFrom('replies')
    .selectAll()
    .where((eb) => eb.and(keyOf(seat.id, place)))
    .executeTakeFirst();
}

function keyOf(groupId: string, { shareId, replyId }: ReplyPlace) {
  return { group_id: groupId, share_id: shareId, id: replyId };
}

async function requireReply(db: Db, seat: Seat, place: ReplyPlace) {
  const share = await requireShare(db, seat, place.shareId);
  const reply = await findReply(db, seat, place);
  if (!reply) throw refusal('not-found');
  return { share, reply };
}

async function change(
  context: Live,
  tx: Transaction,
  seat: Seat,
  place: ReplyPlace,
  fields?: Partial<ReplyRow>,
) {
  const seq = await stampShare(context, tx, seat.id, place.shareId);
  await tx
    .updateTable('replies')
    .set({ ...fields, changed_seq: seq })
    .where((eb) => eb.and(keyOf(seat.id, place)))
    .execute();
}

async function stampShare(context: Live, tx: Transaction, groupId: string, shareId: string) {
  const seq = await announcePost(context, tx, groupId);
  await tx.updateTable('shares').set({ seq }).where('id', '=', shareId).execute();
  return seq;
}
