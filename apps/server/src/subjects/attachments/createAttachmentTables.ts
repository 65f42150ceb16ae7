import { photoIdsIn, timestampOf } from '@notebook/model';
import type { Db } from '../../foundations/db';
import { belongsTo, required } from '../../foundations/db/columns';

const owner = belongsTo('users.id');

export async function createAttachmentTables(db: Db): Promise<void> {
  const { schema } = db;
  await schema
    .createTable('attachments')
    .addColumn('owner_id', 'text', owner)
    .addColumn('id', 'text', required)
    .addColumn('file_key', 'text', required)
    .addColumn('size', 'integer', required)
    .addColumn('stored_at', 'text', required)
    .addColumn('is_lost', 'integer', required)
    .addPrimaryKeyConstraint('attachments_key', ['owner_id', 'id'])
    .execute();

  await schema
    .createTable('mentions')
    .addColumn('owner_id', 'text', owner)
    .addColumn('note_id', 'text', required)
    .addColumn('attachment_id', 'text', required)
    .addColumn('place', 'text', required)
    .addColumn('since', 'text', required)
    .addPrimaryKeyConstraint('mentions_key', ['owner_id', 'note_id', 'attachment_id'])
    .execute();
  await schema
    .createIndex('mentions_of_attachment')
    .on('mentions')
    .columns(['attachment_id', 'owner_id', 'place'])
    .execute();

  await schema
    .createTable('loose_files')
    .addColumn('file_key', 'text', (column) => column.primaryKey())
    .addColumn('due_at', 'text', required)
    .execute();

  await findMentions(db);
}

/** A phone may have been upgraded before its server. */
async function findMentions(db: Db) {
  const since = timestampOf(Date.now());
  const found = await db
    .selectFrom('documents')
    .select(['owner_id', 'id', 'lookup_key', 'body'])
    .where('collection', 'in', ['notes', 'noteVersions'])
    .where('has_photos', '=', 1)
    .execute();
  const notesFirst = found.sort((a, b) => Number(!!a.lookup_key) - Number(!!b.lookup_key));
  for (const { owner_id, id, lookup_key, body } of notesFirst) {
    const place = lookup_key ? 'history' : 'note';
    for (const attachment_id of photoIdsIn(JSON.parse(body!).body)) {
      await db
        .insertInto('mentions')
        .values({ owner_id, note_id: lookup_key ?? id, attachment_id, place, since })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    }
  }
}
