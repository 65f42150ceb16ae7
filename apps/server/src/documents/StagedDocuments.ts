import { collections, type CollectionName } from '@notebook/model';
import type { Transaction } from '../db';
import { targetOf, type CheckedOp } from './checkOp';
import { documentsIn } from './documentQueries';
import type { DocumentRow } from './DocumentTables';

type Summary = Pick<DocumentRow, 'collection' | 'id' | 'rev' | 'lookup_key'>;

/** The documents that a batch concerns: read in one go, changed in memory, written in one go. */
export class StagedDocuments {
  readonly changed = new Map<string, DocumentRow>();
  private readonly current = new Map<string, Summary>();
  private readonly nameHolders = new Map<string, string>();

  constructor(
    private readonly tx: Transaction,
    private readonly ownerId: string,
  ) {}

  async load(ops: CheckedOp[]): Promise<void> {
    for (const collection of new Set(ops.map((op) => op.collection))) {
      const own = ops.filter((op) => op.collection === collection);
      await this.loadWhere(
        collection,
        'id',
        own.map((op) => op.docId),
      );
      if (!collections[collection].uniqueNames) continue;
      const names = own.flatMap((op) => (op.refusal ? [] : (op.content.lookup_key ?? [])));
      if (names.length > 0) await this.loadWhere(collection, 'lookup_key', names);
    }
  }

  revOf(target: string): string | null {
    return this.current.get(target)?.rev ?? null;
  }

  holderOfName(collection: CollectionName, key: string): string | undefined {
    return this.nameHolders.get(targetOf(collection, key));
  }

  async bodyOf({ collection, docId, target }: CheckedOp): Promise<string | null> {
    if (!this.current.has(target)) return null;
    const row =
      this.changed.get(target) ??
      (await documentsIn(this.tx, this.ownerId, collection)
        .select('body')
        .where('id', '=', docId)
        .executeTakeFirstOrThrow());
    return row.body;
  }

  put(row: DocumentRow): void {
    this.changed.set(this.remember(row), row);
  }

  async save(): Promise<void> {
    await this.tx
      .insertInto('documents')
      .values([...this.changed.values()])
      .onConflict((conflict) =>
        conflict.columns(['owner_id', 'collection', 'id']).doUpdateSet(({ ref }) => ({
          rev: ref('excluded.rev'),
          seq: ref('excluded.seq'),
          updated_at: ref('excluded.updated_at'),
          lookup_key: ref('excluded.lookup_key'),
          size: ref('excluded.size'),
          body: ref('excluded.body'),
        })),
      )
      .execute();
  }

  private async loadWhere(
    collection: CollectionName,
    column: 'id' | 'lookup_key',
    values: string[],
  ) {
    const rows = await documentsIn(this.tx, this.ownerId, collection)
      .select(['collection', 'id', 'rev', 'lookup_key'])
      .where(column, 'in', values)
      .execute();
    for (const row of rows) this.remember(row);
  }

  private remember(row: Summary): string {
    const target = targetOf(row.collection, row.id);
    const oldKey = this.current.get(target)?.lookup_key;
    this.current.set(target, row);
    if (collections[row.collection].uniqueNames) {
      if (oldKey) this.nameHolders.delete(targetOf(row.collection, oldKey));
      if (row.lookup_key) this.nameHolders.set(targetOf(row.collection, row.lookup_key), row.id);
    }
    return target;
  }
}
