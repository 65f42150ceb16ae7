import { checksum, collectionNames, type CollectionName, type Documents } from '@notebook/model';
import isEqual from 'fast-deep-equal';
import { runInAction } from 'mobx';
import type { Drafts } from './Draft';
import { RecordTable } from './RecordTable';
import { copyIn, emptyRecord, isEmpty, isWaiting, type RecordOf } from './ReplicaRecord';
import type { Checkpoint } from './storage/Checkpoint';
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
  /** Sets this launch's editions apart from those of any other. */
  private launch: string | undefined;
  private editionCount = 0;

  constructor(
    private readonly writes: WriteQueue,
    private readonly drafts: Drafts,
    private readonly checkpoint: Checkpoint,
    private readonly newId: () => string,
  ) {}

  get<C extends CollectionName>(collection: C, id: string): RecordOf<C> {
    return this.tables[collection].record(id);
  }

  get agreedCount(): number {
    return collectionNames.reduce((sum, name) => sum + this.tables[name].agreedCount, 0);
  }

  /** For a record as storage holds it. The caller makes it part of an action. */
  showStored<C extends CollectionName>(collection: C, id: string, record: RecordOf<C>): void {
    if (!this.tables[collection].set(id, record)) return;
    for (const listener of this.changeListeners) listener(collection, id);
  }

  /** In memory only. */
  show<C extends CollectionName>(collection: C, id: string, changed: RecordOf<C>): void {
    runInAction(() => this.showStored(collection, id, this.withEdition(collection, id, changed)));
  }

  put<C extends CollectionName>(collection: C, id: string, changed: RecordOf<C>): void {
    const record = this.withEdition(collection, id, changed);
    // A new record may hold what another is about to lose: a version, or half of a split note.
    const turn = this.get(collection, id) === emptyRecord ? 'safeguard' : 'change';
    const encode = isEmpty(record) ? null : () => encodeRecord(record);
    const open = this.drafts[collection]?.has(id) && encode ? record : undefined;
    this.writes.set(keys.records(collection) + id, turn, encode, open);
    runInAction(() => this.showStored(collection, id, record));
    if (isWaiting(record)) this.waitingListeners.forEach((listener) => listener(collection, id));
  }

  private withEdition<C extends CollectionName>(collection: C, id: string, record: RecordOf<C>) {
    if (collection !== 'notes') return record;
    const before = this.get(collection, id);
    if (isEqual(copyIn(record), copyIn(before))) return { ...record, edition: before.edition };
    this.checkpoint.touch(id);
    this.launch ??= checksum(this.newId());
    return { ...record, edition: `${this.launch}.${(this.editionCount++).toString(36)}` };
  }
}
