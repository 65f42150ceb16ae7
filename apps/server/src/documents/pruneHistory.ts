import { versionsKeptPerNote } from '@notebook/model';
import type { Transaction } from '../db';
import { documentsIn } from './documentQueries';
import type { DocumentRow } from './DocumentTables';

/** Versions are in no change feed, so they leave no marker behind. */
export async function pruneHistory(
  tx: Transaction,
  ownerId: string,
  changed: DocumentRow[],
): Promise<void> {
  const versions = changed.filter((row) => row.collection === 'noteVersions');
  const grown = [...new Set(versions.flatMap((row) => row.lookup_key ?? []))];
  const deletedNotes = changed.filter((row) => row.collection === 'notes' && row.body === null);
  const orphaned = [
    ...deletedNotes.map(({ id }) => id),
    ...(await deletedAmong(tx, ownerId, grown)),
  ];
  const withdrawn = versions.filter((row) => row.body === null).map(({ id }) => id);
  if (versions.length + orphaned.length === 0) return;

  const remove = tx
    .deleteFrom('documents')
    .where('owner_id', '=', ownerId)
    .where('collection', '=', 'noteVersions');
  if (withdrawn.length > 0) await remove.where('id', 'in', withdrawn).execute();
  if (orphaned.length > 0) await remove.where('lookup_key', 'in', orphaned).execute();
  for (const noteId of grown) {
    // By arrival, not by date: a device's clock can be a year off.
    const newestDropped = documentsIn(tx, ownerId, 'noteVersions')
      .select('seq')
      .where('lookup_key', '=', noteId)
      .orderBy('seq', 'desc')
      .limit(1)
      .offset(versionsKeptPerNote);
    await remove.where('lookup_key', '=', noteId).where('seq', '<=', newestDropped).execute();
  }
}

async function deletedAmong(tx: Transaction, ownerId: string, noteIds: string[]) {
  if (noteIds.length === 0) return [];
  const rows = await documentsIn(tx, ownerId, 'notes')
    .select('id')
    .where('id', 'in', noteIds)
    .where('body', 'is', null)
    .execute();
  return rows.map(({ id }) => id);
}
