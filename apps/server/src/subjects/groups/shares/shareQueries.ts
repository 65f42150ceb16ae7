import { prepared, shortLists, type Db, type Place } from '../../../foundations/db';

export async function groupIdsOf(
  db: Db,
  ownerId: string,
  noteIds: string[],
): Promise<Map<string, string[]>> {
  const byNote = new Map<string, string[]>();
  for (const { note_id, group_id, suspension } of await sharesOfNotes(db, ownerId, noteIds)) {
    if (suspension !== null) continue;
    byNote.set(note_id, [...(byNote.get(note_id) ?? []), group_id]);
  }
  return byNote;
}

// Every write and every pull of notes asks this.
const sharesOfSome = prepared((db, ownerId: Place<string>, noteIds: Place<string>[]) =>
  db
    .selectFrom('shares')
    .select(['id', 'owner_id', 'note_id', 'group_id', 'suspension', 'hidden'])
    .where('owner_id', '=', ownerId)
    .where('note_id', 'in', noteIds)
    .orderBy('note_id')
    .orderBy('group_id'),
);

export async function sharesOfNotes(db: Db, ownerId: string, noteIds: string[]) {
  const shares = [];
  for (const some of shortLists(noteIds)) shares.push(...(await sharesOfSome(db, ownerId, some)));
  return shares;
}
