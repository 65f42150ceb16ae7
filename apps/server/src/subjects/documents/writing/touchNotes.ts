import type { Context } from '../../../foundations/Context';
import { prepared, type Transaction, type Place } from '../../../foundations/db';
import { documentsIn } from '../documentQueries';
import { seqOf } from './knownWrites';
import { WriteLog } from './WriteLog';

const moveNote = prepared((db, ownerId: Place<string>, id: Place<string>, seq: Place<number>) =>
  db
    .updateTable('documents')
    .set({ seq })
    .where('owner_id', '=', ownerId)
    .where('collection', '=', 'notes')
    .where('id', '=', id),
);

/** Makes the owner's writes wait for `tx`. Take it before reading a note in order to share it. */
export async function lockDocuments(tx: Transaction, ownerId: string): Promise<void> {
  await WriteLog.open(tx, ownerId);
}

/**
 * Puts notes whose shares changed into their owner's change feed again. Their revisions stay,
 * so an edit on its way is still applied.
 */
export async function touchNotes(
  { live }: Pick<Context, 'live'>,
  tx: Transaction,
  ownerId: string,
  noteIds: string[],
): Promise<void> {
  if (noteIds.length === 0) return;
  const log = await WriteLog.open(tx, ownerId);
  for (const id of noteIds) await moveNote(tx, ownerId, id, log.append().seq);
  await log.save();
  live.publish(tx, [ownerId], { type: 'account' });
}

/** Whether a note was written or touched after the account's revision `head`. */
export async function hasNoteChangedSince(
  tx: Transaction,
  ownerId: string,
  noteId: string,
  head: string,
): Promise<boolean> {
  const note = await documentsIn(tx, ownerId, 'notes')
    .select('seq')
    .where('id', '=', noteId)
    .executeTakeFirst();
  return note !== undefined && note.seq > (seqOf(head) ?? 0);
}
