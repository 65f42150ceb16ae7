import { collectionNames, type CollectionName, type Documents } from '@notebook/model';
import { runInAction } from 'mobx';
import type { Drafts } from './Draft';
import { RecordTable } from './RecordTable';
import { emptyRecord, isEmpty, isWaiting, type RecordOf } from './ReplicaRecord';
import { encodeRecord, keys } from './storage/storedFormat';
import type { WriteQueue } from './storage/WriteQueue';

export type ChangeListener = (collection: CollectionName, id: string) => void;

type Tables = { [C in CollectionName]: RecordTable<Documents[C]> };

/** Every record in memory, and on its way to storage. */
export class RecordStore {
  readonly tables = Object.fromEntries(
    collectionNames.map((collection) => [collection, new RecordTable()]),
  ) as unknown as Tables;
  /** Hear of each change to what readers see. */
  readonly changeListeners = new Set<ChangeListener>();
  /** Hear of each write that leaves something to send. */
  readonly waitingListeners = new Set<ChangeListener>();

  constructor(
    private readonly writes: WriteQueue,
    private readonly drafts: Drafts,
  ) {}

  get<C extends CollectionName>(collection: C, id: string): RecordOf<C> {
    return this.tables[collection].record(id);
  }

  get agreedCount(): number {
    return collectionNames.reduce((sum, name) => sum + this.tables[name].agreedCount, 0);
  }

  /** In memory only. */
  show<C extends CollectionName>(collection: C, id: string, record: RecordOf<C>): void {
    runInAction(() => {
      if (!this.tables[collection].set(id, record)) return;
      this.changeListeners.forEach((listener) => listener(collection, id));
    });
  }

  put<C extends CollectionName>(collection: C, id: string, record: RecordOf<C>): void {
    // A new record may hold what another is about to lose: a version, or half of a split note.
    const turn = this.get(collection, id) === emptyRecord ? 'safeguard' : 'change';
    const encode = isEmpty(record) ? null : () => encodeRecord(record);
    const open = this.drafts[collection]?.has(id) && encode ? record : undefined;
    this.writes.set(keys.records(collection) + id, turn, encode, open);
    this.show(collection, id, record);
    if (isWaiting(record)) this.waitingListeners.forEach((listener) => listener(collection, id));
  }
}
