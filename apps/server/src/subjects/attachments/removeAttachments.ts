import { timestampOf } from '@notebook/model';
import type { Context } from '../../foundations/Context';
import { shortLists, type Db, type Transaction } from '../../foundations/db';
import { documentsIn, lockDocuments } from '../documents';
import { dropAttachments, graceMs, removeLooseFiles } from './files/looseFiles';
import { attachmentsOf, mentionsOfIt } from './mentions/mentionQueries';

const keyed = ['attachments.id', 'file_key'] as const;

/** The photos of deleted notes, but for those that another note names or once named. */
export function eraseAttachments(context: Context, ownerId: string, noteIds: string[]) {
  return context.transaction(async (tx) => {
    await lockDocuments(tx, ownerId);
    for (const some of shortLists(noteIds)) {
      const alive = documentsIn(tx, ownerId, 'notes').where('id', 'in', some).where('size', '>', 0);
      const forgotten = await tx
        .deleteFrom('mentions')
        .where('owner_id', '=', ownerId)
        .where('note_id', 'in', some)
        .where('note_id', 'not in', alive.select('id'))
        .returning('attachment_id')
        .execute();
      for (const ids of shortLists(forgotten.map(({ attachment_id }) => attachment_id))) {
        const unnamed = attachmentsOf(tx, ownerId)
          .where('id', 'in', ids)
          .where(({ not, exists }) => not(exists(mentionsOfIt)));
        await dropAttachments(tx, ownerId, await unnamed.select(keyed).execute());
      }
    }
  });
}

/** Before an account is deleted, with its documents locked. */
export async function dropAllAttachments(tx: Transaction, ownerId: string): Promise<void> {
  await dropAttachments(tx, ownerId, await attachmentsOf(tx, ownerId).select(keyed).execute());
}

export async function removeExpired(context: Context): Promise<void> {
  const { db, clock } = context;
  const longAgo = timestampOf(clock.now() - graceMs);
  await db
    .deleteFrom('mentions')
    .where('place', '=', 'past')
    .where(({ eb, or, not, exists, selectFrom }) => {
      const file = selectFrom('attachments')
        .select('id')
        .whereRef('attachments.owner_id', '=', 'mentions.owner_id')
        .whereRef('attachments.id', '=', 'mentions.attachment_id');
      return or([eb('since', '<=', longAgo), not(exists(file))]);
    })
    .execute();
  const expiredIn = (db: Db) =>
    db
      .selectFrom('attachments')
      .where('stored_at', '<=', longAgo)
      .where(({ not, exists }) => not(exists(mentionsOfIt)));
  for (const { owner_id } of await expiredIn(db).select('owner_id').distinct().execute()) {
    await context.transaction(async (tx) => {
      // Read again under the owner's lock: a note may just have named it.
      await lockDocuments(tx, owner_id);
      const expired = expiredIn(tx).where('owner_id', '=', owner_id).select(keyed);
      await dropAttachments(tx, owner_id, await expired.execute());
    });
  }
  await removeLooseFiles(context);
}
