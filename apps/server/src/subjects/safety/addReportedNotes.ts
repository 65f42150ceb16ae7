import { sql } from 'kysely';
import type { Db } from '../../foundations/db';

/** A share's id is not enough: its author could unshare the note, and share it anew. */
export async function addReportedNotes(db: Db): Promise<void> {
  await db.schema.alterTable('reports').addColumn('note_id', 'text').execute();
  await sql`update reports set note_id = (select note_id from shares where shares.id = share_id)
    where kind = 'note'`.execute(db);
}
