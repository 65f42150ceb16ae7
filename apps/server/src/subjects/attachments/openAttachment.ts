import type { Readable } from 'node:stream';
import type { Context } from '../../foundations/Context';
import type { Db } from '../../foundations/db';
import { sharesVisibleTo } from '../groups';
import { attachmentsOf } from './mentions/mentionQueries';

/** Since ids belong to their owners, two notes may mean different files by one. */
export interface SharedThrough {
  groupId?: string;
  noteId?: string;
}

/** The reader's own file, or one that a note shared with them names and its author owns. */
export async function openAttachment(
  { db, files }: Context,
  readerId: string,
  id: string,
  through: SharedThrough,
): Promise<{ content: Readable; size: number } | null> {
  const own = attachmentsOf(db, readerId).selectAll().where('id', '=', id);
  const row =
    (!through.noteId && (await own.executeTakeFirst())) ||
    (await findShared(db, readerId, id, through));
  if (!row) return null;
  const file = await files.get(row.file_key);
  const is_lost = file ? 0 : 1;
  if (is_lost !== row.is_lost) {
    await db
      .updateTable('attachments')
      .set({ is_lost })
      .where((eb) => eb.and({ owner_id: row.owner_id, id, file_key: row.file_key }))
      .execute();
  }
  return file && { content: file, size: row.size };
}

function findShared(db: Db, readerId: string, id: string, { groupId, noteId }: SharedThrough) {
  return sharesVisibleTo(db, readerId)
    .innerJoin('mentions', (join) =>
      join
        .onRef('mentions.owner_id', '=', 'shares.owner_id')
        .onRef('mentions.note_id', '=', 'shares.note_id'),
    )
    .innerJoin('attachments', (join) =>
      join
        .onRef('attachments.owner_id', '=', 'mentions.owner_id')
        .onRef('attachments.id', '=', 'mentions.attachment_id'),
    )
    .selectAll('attachments')
    .where('mentions.attachment_id', '=', id)
    .where('mentions.place', '=', 'note')
    .$if(!!noteId, (query) =>
      query.where('shares.group_id', '=', groupId!).where('shares.note_id', '=', noteId!),
    )
    .orderBy('attachments.stored_at')
    .limit(1)
    .executeTakeFirst();
}
