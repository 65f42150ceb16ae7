import type { HeldNote } from '@notebook/model';
import type { Context } from '../../../foundations/Context';
import type { Db } from '../../../foundations/db';
import { lockDocuments, readDocuments } from '../../documents';
import { resumeShare, shareFieldsOf } from '../shares/sharing';
import { blockedWordIn } from './blockedWords';

function hiddenShares(db: Db) {
  return db.selectFrom('shares').where('hidden', '=', 1).where('suspension', 'is', null);
}

export async function heldNotesOf({ db, settings }: Context, ownerId: string): Promise<HeldNote[]> {
  if (!settings.BLOCKED_WORDS) return [];
  const own = hiddenShares(db).select('note_id').distinct().where('owner_id', '=', ownerId);
  const held: HeldNote[] = [];
  for (const { note_id: noteId } of await own.execute()) {
    const [note] = await readDocuments(db, ownerId, 'notes', [noteId]);
    const word = note && blockedWordIn(settings, note.title, note.body);
    if (word) held.push({ noteId, word });
  }
  return held;
}

/** Shows the notes again whose word the operator has taken off the list. */
export async function releaseHeldNotes(context: Context): Promise<void> {
  const held = hiddenShares(context.db).select(['id', 'group_id', 'owner_id', 'note_id']);
  for (const share of await held.execute()) {
    await context.transaction(async (tx) => {
      await lockDocuments(tx, share.owner_id);
      const [note] = await readDocuments(tx, share.owner_id, 'notes', [share.note_id]);
      const stillHeld = hiddenShares(tx).select('id').where('id', '=', share.id);
      if (!note || !(await stillHeld.executeTakeFirst())) return;
      const { hidden } = await shareFieldsOf(context, tx, share.owner_id, note);
      if (!hidden) await resumeShare(context, tx, share, note);
    });
  }
}
