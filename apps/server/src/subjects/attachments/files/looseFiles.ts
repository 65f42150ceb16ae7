import { timestampOf } from '@notebook/model';
import type { Context } from '../../../foundations/Context';
import { shortLists, type Db } from '../../../foundations/db';
import type { AttachmentRow } from '../AttachmentTables';

export const dayMs = 86_400_000;
/** How long a file outlives its last mention. */
export const graceMs = 180 * dayMs;

export async function loosen(db: Db, fileKeys: string[], dueAt = 0): Promise<void> {
  for (const some of shortLists(fileKeys)) {
    await db
      .insertInto('loose_files')
      .values(some.map((file_key) => ({ file_key, due_at: timestampOf(dueAt) })))
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
}

/** Nobody can fetch them from now on. `removeLooseFiles` takes them off the disk. */
export async function dropAttachments(
  db: Db,
  ownerId: string,
  rows: Pick<AttachmentRow, 'id' | 'file_key'>[],
): Promise<void> {
  for (const some of shortLists(rows)) {
    const ids = some.map(({ id }) => id);
    await db
      .deleteFrom('attachments')
      .where('owner_id', '=', ownerId)
      .where('id', 'in', ids)
      .execute();
  }
  await loosen(
    db,
    rows.map(({ file_key }) => file_key),
  );
}

export async function removeLooseFiles({ db, files, clock }: Context): Promise<void> {
  const due = db
    .selectFrom('loose_files')
    .select('file_key')
    .where('due_at', '<=', timestampOf(clock.now()))
    .limit(20);
  for (let rows; (rows = await due.execute()).length > 0;) {
    const keys = rows.map(({ file_key }) => file_key);
    await Promise.all(keys.map((key) => files.remove(key)));
    await db.deleteFrom('loose_files').where('file_key', 'in', keys).execute();
  }
}
