import { versionsKeptPerNote } from '@notebook/model';
import { prepared, preparedSlices, type Transaction } from '../db';
import { documentsIn } from './documentQueries';
import type { DocumentRow } from './DocumentTables';

const versionsOf = prepared((db, ownerId: string, noteIds: string[]) =>
  documentsIn(db, ownerId, 'noteVersions')
    .select(['id', 'seq', 'lookup_key'])
    .where('lookup_key', 'in', noteIds),
);

const deletedNotesAmong = prepared((db, ownerId: string, noteIds: string[]) =>
  documentsIn(db, ownerId, 'notes').select('id').where('id', 'in', noteIds).where('size', '=', 0),
);

const removeVersions = prepared((db, ownerId: string, ids: string[]) =>
  db
    .deleteFrom('documents')
    .where('owner_id', '=', ownerId)
    .where('collection', '=', 'noteVersions')
    .where('id', 'in', ids),
);

/** Versions are in no change feed, so they leave no marker behind. */
export async function pruneHistory(
  tx: Transaction,
  ownerId: string,
  changed: DocumentRow[],
): Promise<void> {
  const noteIds = new Set<string>();
  const unwanted: string[] = [];
  for (const { collection, id, lookup_key, body } of changed) {
    if (collection === 'notes' && body === null) noteIds.add(id);
    if (collection !== 'noteVersions') continue;
    if (lookup_key) noteIds.add(lookup_key);
    else unwanted.push(id);
  }
  for (const some of preparedSlices([...noteIds]))
    unwanted.push(...(await surplusOf(tx, ownerId, some)));
  for (const some of preparedSlices(unwanted)) await removeVersions(tx, ownerId, some);
}

async function surplusOf(tx: Transaction, ownerId: string, noteIds: string[]): Promise<string[]> {
  const room = new Map(noteIds.map((id) => [id, versionsKeptPerNote]));
  for (const { id } of await deletedNotesAmong(tx, ownerId, noteIds)) room.set(id, 0);
  // By arrival, not by date: a device's clock can be a year off.
  const newestFirst = (await versionsOf(tx, ownerId, noteIds)).sort((a, b) => b.seq - a.seq);
  return newestFirst.flatMap(({ id, lookup_key }) => {
    const left = room.get(lookup_key!)!;
    room.set(lookup_key!, left - 1);
    return left > 0 ? [] : id;
  });
}
