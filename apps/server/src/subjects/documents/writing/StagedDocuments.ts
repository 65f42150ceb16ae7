import {
  collections,
  targetOf,
  versionedBy,
  type CheckedOp,
  type CollectionName,
} from '@notebook/model';
import {
  prepared,
  shortLists,
  type Transaction,
  type Place,
  type Places,
} from '../../../foundations/db';
import { documentsIn } from '../documentQueries';
import type { DocumentRow } from '../DocumentTables';

type Summary = Pick<
  DocumentRow,
  'collection' | 'id' | 'rev' | 'lookup_key' | 'size' | 'has_photos' | 'ops'
>;

const findBy = (column: 'id' | 'lookup_key') =>
  prepared(
    (db, ownerId: Place<string>, collection: Place<CollectionName>, values: Place<string>[]) =>
      documentsIn(db, ownerId, collection)
        .select(['collection', 'id', 'rev', 'lookup_key', 'size', 'has_photos', 'ops'])
        .where(column, 'in', values),
  );

const findByIds = findBy('id');
const findByNames = findBy('lookup_key');

const upsert = prepared((db, rows: Places<DocumentRow>[]) =>
  db
    .insertInto('documents')
    .values(rows)
    .onConflict((conflict) =>
      conflict.columns(['owner_id', 'collection', 'id']).doUpdateSet(({ ref }) => ({
        rev: ref('excluded.rev'),
        seq: ref('excluded.seq'),
        updated_at: ref('excluded.updated_at'),
        lookup_key: ref('excluded.lookup_key'),
        size: ref('excluded.size'),
        has_photos: ref('excluded.has_photos'),
        ops: ref('excluded.ops'),
        body: ref('excluded.body'),
      })),
    ),
);

/** The documents that a batch concerns: read in one go, changed in memory, written in one go. */
export class StagedDocuments {
  readonly changed = new Map<string, DocumentRow>();
  /** Those that name a photo, or did before a change in this batch. */
  private readonly withPhotos = new Set<string>();
  private readonly current = new Map<string, Summary>();
  private readonly nameHolders = new Map<string, string>();

  constructor(
    private readonly tx: Transaction,
    private readonly ownerId: string,
  ) {}

  async load(ops: CheckedOp[]): Promise<void> {
    for (const collection of new Set(ops.map((op) => op.collection))) {
      const own = ops.filter((op) => op.collection === collection);
      await this.loadWith(
        findByIds,
        collection,
        own.map((op) => op.docId),
      );
      const { history, uniqueNames } = collections[collection];
      const keys = own.flatMap(({ content }) => content?.lookupKey ?? []);
      if (history) await this.loadWith(findByIds, history.of, keys);
      if (uniqueNames) await this.loadWith(findByNames, collection, keys);
    }
  }

  revOf(target: string): string | null {
    return this.current.get(target)?.rev ?? null;
  }

  isStray(op: CheckedOp): boolean {
    const versioned = versionedBy(op);
    return versioned !== null && !this.current.has(targetOf(...versioned));
  }

  sizeOf(target: string): number {
    return this.current.get(target)?.size ?? 0;
  }

  opsOf(target: string): string {
    return this.current.get(target)?.ops ?? '';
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

  /** A version or a deletion can take a photo out of a note's history without naming it. */
  mayConcernPhotos({ collection, id, body }: DocumentRow): boolean {
    const isHistory = collections[collection].history !== undefined;
    return isHistory || body === null || this.withPhotos.has(targetOf(collection, id));
  }

  async save(): Promise<void> {
    for (const some of shortLists([...this.changed.values()])) await upsert(this.tx, some);
  }

  private async loadWith(find: typeof findByIds, collection: CollectionName, values: string[]) {
    for (const some of shortLists(values)) {
      for (const row of await find(this.tx, this.ownerId, collection, some)) this.remember(row);
    }
  }

  private remember(row: Summary): string {
    const target = targetOf(row.collection, row.id);
    const oldKey = this.current.get(target)?.lookup_key;
    this.current.set(target, row);
    if (row.has_photos) this.withPhotos.add(target);
    if (collections[row.collection].uniqueNames) {
      if (oldKey) this.nameHolders.delete(targetOf(row.collection, oldKey));
      if (row.lookup_key) this.nameHolders.set(targetOf(row.collection, row.lookup_key), row.id);
    }
    return target;
  }
}
