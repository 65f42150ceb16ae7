import type { Context } from '../../../foundations/Context';
import { lockDocuments, readDocuments, touchNotes } from '../../documents';
import { announcePost } from '../announceChange';
import { sharesOfNotes } from '../shares/shareQueries';
import { requireUnchanged, resumeShare } from '../shares/sharing';
import { suspendShare } from './suspendedShares';

/** Takes a note out of all its groups while its deletion can still be undone. */
export function withdrawNote(context: Context, userId: string, noteId: string): Promise<void> {
  return context.transaction(async (tx) => {
    await lockDocuments(tx, userId);
    for (const share of await sharesOfNotes(tx, userId, [noteId])) {
      if (share.suspension !== null) continue;
      const seq = await announcePost(context, tx, share.group_id);
      await suspendShare(context, tx, { ...share, seq }, 'undoable');
    }
    // Also when nothing was shared, so that a share or an undo still on its way is found stale.
    await touchNotes(context, tx, userId, [noteId]);
  });
}

/** Brings back only what `withdrawNote` took, so a device that is behind shares nothing anew. */
export function undoWithdrawal(
  context: Context,
  userId: string,
  noteId: string,
  head: string | null,
): Promise<void> {
  return context.transaction(async (tx) => {
    await lockDocuments(tx, userId);
    const [note] = await readDocuments(tx, userId, 'notes', [noteId]);
    const shares = await sharesOfNotes(tx, userId, [noteId]);
    const withdrawn = shares.filter((share) => share.suspension === 'undoable');
    if (!note || withdrawn.length === 0) return;
    await requireUnchanged(tx, userId, noteId, head);
    for (const share of withdrawn) await resumeShare(context, tx, share, note);
    await touchNotes(context, tx, userId, [noteId]);
  });
}
