import type { Db } from '../../../foundations/db';

export async function addPhotoFlag(db: Db): Promise<void> {
  await db.schema
    .alterTable('documents')
    .addColumn('has_photos', 'integer', (column) => column.notNull().defaultTo(0))
    .execute();
  await db
    .updateTable('documents')
    .set({ has_photos: 1 })
    .where('body', 'like', '%](photos/%')
    .execute();
}
