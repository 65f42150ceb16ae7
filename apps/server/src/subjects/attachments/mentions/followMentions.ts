import { photoIdsIn, timestampOf } from '@notebook/model';
import type { Context } from '../../../foundations/Context';
import { prepared, shortLists, type Place, type Transaction } from '../../../foundations/db';
import { documentsIn, type DocumentRow } from '../../documents';
import type { MentionRow } from '../AttachmentTables';

type Places = Map<string, MentionRow['place']>;

// Every write of a note with photos asks this.
const standingIn = prepared((db, ownerId: Place<string>, noteIds: Place<string>[]) =>
  db
    .selectFrom('mentions')
    .select(['note_id', 'attachment_id', 'place'])
    .where('owner_id', '=', ownerId)
    .where('note_id', 'in', noteIds)
    .where('place', '!=', 'past'),
);

/** Keeps `mentions` in step with the notes and versions that a batch wrote. */
export async function followMentions(
  { clock }: Context,
  tx: Transaction,
  ownerId: string,
  changed: DocumentRow[],
): Promise<void> {
  const byNote = new Map<string, DocumentRow[]>();
  for (const row of changed) {
    const noteId = row.collection === 'noteVersions' ? row.lookup_key : row.id;
    if (!noteId || (row.collection !== 'notes' && row.collection !== 'noteVersions')) continue;
    byNote.set(noteId, [...(byNote.get(noteId) ?? []), row]);
  }
  for (const noteIds of shortLists([...byNote.keys()])) {
    const standing = await standingIn(tx, ownerId, noteIds);
    for (const noteId of noteIds) {
      const own = standing.filter(({ note_id }) => note_id === noteId);
      const before: Places = new Map(own.map((row) => [row.attachment_id, row.place]));
      if (byNote.get(noteId)!.every((row) => leavesAlone(row, before))) continue;
      const after = await placesIn(tx, ownerId, noteId);
      for (const id of before.keys()) if (!after.has(id)) after.set(id, 'past');
      const key = { owner_id: ownerId, note_id: noteId, since: timestampOf(clock.now()) };
      const moved = [...after].filter(([id, place]) => before.get(id) !== place);
      await save(
        tx,
        moved.map(([attachment_id, place]) => ({ ...key, attachment_id, place })),
      );
    }
  }
}

/** True for typing between the photos. */
function leavesAlone(row: DocumentRow, before: Places): boolean {
  const { collection, body } = row;
  const ids = idsIn(row);
  // A new version may push an old one out, and a deleted note takes all of them along.
  if (collection !== 'notes' || body === null) return ids.length + before.size === 0;
  const inNote = [...before.values()].filter((place) => place === 'note').length;
  return inNote === ids.length && ids.every((id) => before.get(id) === 'note');
}

async function placesIn(tx: Transaction, ownerId: string, noteId: string): Promise<Places> {
  const versions = documentsIn(tx, ownerId, 'noteVersions').where('lookup_key', '=', noteId);
  const note = documentsIn(tx, ownerId, 'notes').where('id', '=', noteId);
  const places: Places = new Map();
  for (const [query, place] of [
    [versions, 'history'],
    [note, 'note'],
  ] as const) {
    const rows = await query.select(['has_photos', 'body']).where('has_photos', '=', 1).execute();
    for (const row of rows) {
      for (const id of idsIn(row)) places.set(id, place);
    }
  }
  return places;
}

function idsIn({ has_photos, body }: Pick<DocumentRow, 'has_photos' | 'body'>): string[] {
  return has_photos ? photoIdsIn(JSON.parse(body!).body) : [];
}

async function save(tx: Transaction, rows: MentionRow[]) {
  for (const some of shortLists(rows)) {
    await tx
      .insertInto('mentions')
      .values(some)
      .onConflict((conflict) =>
        conflict.columns(['owner_id', 'note_id', 'attachment_id']).doUpdateSet(({ ref }) => ({
          place: ref('excluded.place'),
          since: ref('excluded.since'),
        })),
      )
      .execute();
  }
}
