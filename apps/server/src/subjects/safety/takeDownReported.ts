import { timestampOf } from '@notebook/model';
import type { Context } from '../../foundations/Context';
import type { Transaction } from '../../foundations/db';
import { lockDocuments, touchNotes } from '../documents';
import { lockGroup } from '../groups/access';
import { announcePost } from '../groups/announceChange';
import { removePrayer } from '../groups/prayers/praying';
import { removeReply } from '../groups/replies/replies';
import { sharesOfNotes } from '../groups/shares/shareQueries';
import { removeShares } from '../groups/shares/shareRemoval';
import type { ReportRow } from './SafetyTables';

/** Also resolves every report of the same thing. What is already gone is no error. */
export function takeDownReported(context: Context, report: ReportRow): Promise<void> {
  const { id, kind, reported_id, group_id, share_id, reply_id, note_id } = report;
  return context.transaction(async (tx) => {
    if (note_id) await takeDownNote(context, tx, id, reported_id, note_id);
    if (reply_id && (await lockGroup(tx, group_id))) {
      if (kind === 'prayer') await removePrayer(context, tx, group_id, reply_id);
      else await removeReply(context, tx, group_id, { shareId: share_id!, replyId: reply_id });
    }
    const same = note_id
      ? { note_id }
      : { group_id, share_id: share_id ?? undefined, reply_id: reply_id ?? undefined };
    await tx
      .updateTable('reports')
      .set({ resolved_at: timestampOf(context.clock.now()) })
      .where((eb) => eb.and({ kind, reported_id, ...same }))
      .where('resolved_at', 'is', null)
      .execute();
  });
}

async function takeDownNote(
  context: Context,
  tx: Transaction,
  id: string,
  ownerId: string,
  noteId: string,
) {
  await lockDocuments(tx, ownerId);
  await tx
    .insertInto('takedowns')
    .values({ id, owner_id: ownerId, note_id: noteId })
    .onConflict((conflict) => conflict.columns(['owner_id', 'note_id']).doUpdateSet({ id }))
    .execute();
  for (const share of await sharesOfNotes(tx, ownerId, [noteId])) {
    const seq = await announcePost(context, tx, share.group_id);
    await removeShares(tx, share.group_id, seq, { id: share.id });
  }
  await touchNotes(context, tx, ownerId, [noteId]);
  context.live.publish(tx, [ownerId], { type: 'social' });
}
