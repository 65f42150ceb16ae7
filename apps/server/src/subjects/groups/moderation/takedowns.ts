import type { Db } from '../../../foundations/db';
import { belongsTo, required } from '../../../foundations/db/columns';
import { refusal } from '../refusal';

declare module '../../../foundations/db/Tables' {
  interface Tables {
    /** Notes that the operator took down. `id` is the one that the command was given. */
    takedowns: { id: string; owner_id: string; note_id: string };
  }
}

export async function createTakedownsTable({ schema }: Db): Promise<void> {
  await schema
    .createTable('takedowns')
    .addColumn('id', 'text', required)
    .addColumn('owner_id', 'text', belongsTo('users.id'))
    .addColumn('note_id', 'text', required)
    .addPrimaryKeyConstraint('takedowns_key', ['owner_id', 'note_id'])
    .execute();
}

export async function requireNotTakenDown(db: Db, ownerId: string, noteId: string): Promise<void> {
  const takedown = db
    .selectFrom('takedowns')
    .select('id')
    .where((eb) => eb.and({ owner_id: ownerId, note_id: noteId }));
  if (await takedown.executeTakeFirst()) throw refusal('taken-down');
}
