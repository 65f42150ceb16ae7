import { collections, historyOf, surplusHistory, type CollectionName } from '@notebook/model';
import { shortLists, type Transaction } from '../../../foundations/db';
import { documentsIn } from '../documentQueries';
import type { DocumentRow } from '../DocumentTables';
import type { AppliedOps } from '../log/AppliedOps';

/** Versions are in no change feed, so they leave no marker behind. */
export async function pruneHistory(
  tx: Transaction,
  ownerId: string,
  changed: DocumentRow[],
  appliedOps: AppliedOps,
): Promise<void> {
  const histories = new Set(changed.map(({ collection }) => historyOf(collection) ?? collection));
  for (const history of histories) {
    const of = collections[history].history?.of;
    if (!of) continue;
    const versionedIds = new Set<string>();
    const unwanted: string[] = [];
    for (const { collection, id, lookup_key, body } of changed) {
      if (collection === of && body === null) versionedIds.add(id);
      if (collection !== history) continue;
      if (lookup_key) versionedIds.add(lookup_key);
      else unwanted.push(id);
    }
    for (const some of shortLists([...versionedIds])) {
      unwanted.push(...(await surplusOf(tx, ownerId, { history, of }, some)));
    }
    for (const some of shortLists(unwanted)) {
      const removed = await tx
        .deleteFrom('documents')
        .where('owner_id', '=', ownerId)
        .where('collection', '=', history)
        .where('id', 'in', some)
        .returning('ops')
        .execute();
      for (const { ops } of removed) appliedOps.forgetOwn(ops);
    }
  }
}

async function surplusOf(
  tx: Transaction,
  ownerId: string,
  { history, of }: Record<'history' | 'of', CollectionName>,
  ids: string[],
): Promise<string[]> {
  const deleted = await documentsIn(tx, ownerId, of)
    .select('id')
    .where('id', 'in', ids)
    .where('size', '=', 0)
    .execute();
  const versions = await documentsIn(tx, ownerId, history)
    .select(['id', 'seq', 'lookup_key'])
    .where('lookup_key', 'in', ids)
    .execute();
  versions.sort((a, b) => b.seq - a.seq);
  return ids.flatMap((id) => {
    const own = versions.filter(({ lookup_key }) => lookup_key === id).map((version) => version.id);
    const isDeleted = deleted.some((doc) => doc.id === id);
    return surplusHistory(history, own, isDeleted);
  });
}
