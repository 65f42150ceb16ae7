import type { Transaction } from '../../../foundations/db';

/** Has devices fetch again whatever shows a member's name or counts their Amen or their prayer. */
export async function restampWords(
  tx: Transaction,
  groupId: string,
  userId: string,
  seq: number,
): Promise<void> {
  const written = { group_id: groupId, author_id: userId };
  const marked = { group_id: groupId, user_id: userId };
  const amens = tx.selectFrom('amens').where((eb) => eb.and(marked));
  const marks = tx
    .selectFrom('prayer_marks')
    .select('prayer_id')
    .where((eb) => eb.and(marked));

  const replies = tx.updateTable('replies').set({ changed_seq: seq });
  await replies.where((eb) => eb.and(written)).execute();
  await replies
    .where((eb) =>
      eb(
        eb.refTuple('share_id', 'id'),
        'in',
        amens.select(['share_id', 'reply_id']).$asTuple('share_id', 'reply_id'),
      ),
    )
    .execute();
  const repliedTo = tx
    .selectFrom('replies')
    .select('share_id')
    .where((eb) => eb.and(written));
  await tx
    .updateTable('shares')
    .set({ seq })
    .where('id', 'in', repliedTo.union(amens.select('share_id')))
    .execute();

  await tx
    .updateTable('prayers')
    .set({ changed_seq: seq })
    .where('group_id', '=', groupId)
    .where((eb) => eb('author_id', '=', userId).or('id', 'in', marks))
    .execute();
  await tx.updateTable('groups').set({ prayer_seq: seq }).where('id', '=', groupId).execute();
}
