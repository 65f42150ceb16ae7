import { collectionNames, collections, type CollectionName } from '@notebook/model';
import { runInAction } from 'mobx';
import type { StorageArea, StoredEntry } from '../../ports';
import type { Task } from '../../scheduler';
import { damageIn, type Damage } from './damage';
import type { RecordStore } from '../RecordStore';
import { emptyRecord, type RecordOf } from '../ReplicaRecord';
import type { Reconciler } from '../Reconciler';
import { withEdits } from '../storage/RecordEdits';
import { decodeRecord, keys } from '../storage/storedFormat';
import type { StoredMap } from '../storage/StoredMap';
import type { SyncPosition } from '../storage/SyncPosition';
import type { WriteQueue } from '../storage/WriteQueue';

const largeCollections = collectionNames.filter((name) => collections[name].large);

const firstPageSize = 20;
const pageSize = 200;

interface Shelf {
  prefix: string;
  load(entry: StoredEntry): void;
  after?: string;
  isRead?: boolean;
}

interface Destination {
  records: RecordStore;
  reconciler: Reconciler;
  position: SyncPosition;
  /** What the device keeps beside its records, and the first screen can do without. */
  laterMaps: readonly Pick<StoredMap<unknown>, 'prefix' | 'load'>[];
  damage: StoredMap<Damage>;
}

/** Brings the stored records into memory. */
export class RecordLoader {
  /** The ids of each large collection that were looked up in storage, until all have been. */
  private readonly lookedUp = new Map(largeCollections.map((name) => [name, new Set<string>()]));
  private readonly shelves: Shelf[];

  constructor(
    private readonly area: StorageArea,
    private readonly writes: WriteQueue,
    private readonly into: Destination,
  ) {
    this.shelves = [
      ...into.laterMaps.map((map): Shelf => ({
        prefix: map.prefix,
        load: (entry) => map.load(entry),
      })),
      ...largeCollections.map((collection) => this.shelfOf(collection)),
    ];
  }

  /** True when storage may hold a record for this id that memory does not. */
  isUnread(collection: CollectionName, id: string): boolean {
    return this.lookedUp.get(collection)?.has(id) === false;
  }

  /** Takes as long for any notebook. Says whether that was all of it. */
  async loadFirst(listed: CollectionName, topIds: readonly string[]): Promise<boolean> {
    const small = collectionNames.filter((name) => !collections[name].large);
    // With more notes than a page, that page could neither finish them nor add to the top.
    const skipped = topIds.length > firstPageSize && keys.records(listed);
    const begun = this.shelves.filter(({ prefix }) => prefix !== skipped);
    await Promise.all([
      this.fetch(listed, topIds),
      ...small.map((collection) => this.loadPage(this.shelfOf(collection))),
      ...begun.map((shelf) => this.loadPage(shelf, firstPageSize)),
    ]);
    return this.shelves.every((shelf) => shelf.isRead);
  }

  /** After a failure, calling it again carries on from where it was. */
  async loadRest(task: Task): Promise<void> {
    for (const shelf of this.shelves) {
      while (!shelf.isRead) {
        await task.pause();
        await task.each(await this.readPage(shelf, pageSize), shelf.load);
      }
    }
  }

  /** Stores whatever was saved under an id that storage turned out not to hold. */
  finish(): void {
    for (const collection of largeCollections) {
      const { waiting } = this.into.records.tables[collection];
      for (const id of [...waiting]) if (this.isUnread(collection, id)) this.load(collection, id);
    }
    this.lookedUp.clear();
    // A record that is gone never means "delete": the server is asked for everything again.
    const { position, records } = this.into;
    if (position.expectsMoreThan(records.agreedCount)) position.rewind();
  }

  async fetch(collection: CollectionName, ids: readonly string[], task?: Task): Promise<void> {
    const unread = ids.filter((id) => this.isUnread(collection, id));
    if (unread.length === 0) return;
    const values = await this.area.read(unread.map((id) => keys.records(collection) + id));
    const load = (at: number) => this.load(collection, unread[at]!, values[at]);
    if (task) await task.each([...unread.keys()], load);
    else runInAction(() => [...unread.keys()].forEach(load));
  }

  async fetchMany(collection: CollectionName, ids: readonly string[], task: Task): Promise<void> {
    for (let at = 0; at < ids.length; at += pageSize) {
      await task.pace();
      await this.fetch(collection, ids.slice(at, at + pageSize), task);
    }
  }

  private shelfOf(collection: CollectionName): Shelf {
    const prefix = keys.records(collection);
    return {
      prefix,
      load: ([key, value]) => this.load(collection, key.slice(prefix.length), value),
    };
  }

  private async loadPage(shelf: Shelf, limit?: number) {
    const entries = await this.readPage(shelf, limit);
    runInAction(() => entries.forEach(shelf.load));
  }

  private async readPage(shelf: Shelf, limit?: number): Promise<StoredEntry[]> {
    const entries = await this.area.scan(shelf.prefix, { after: shelf.after, limit });
    shelf.after = entries.at(-1)?.[0];
    shelf.isRead = entries.length !== limit;
    return entries;
  }

  private load(collection: CollectionName, id: string, value?: string) {
    if (collections[collection].large) {
      if (!this.isUnread(collection, id)) return;
      this.lookedUp.get(collection)!.add(id);
    }
    const edits = value && this.writes.edits.leftFor(keys.records(collection) + id);
    const decoded = value === undefined ? emptyRecord : this.decode(collection, id, value, edits);
    const stored = (decoded ?? emptyRecord) as RecordOf<CollectionName>;
    const { records, reconciler } = this.into;
    if (records.get(collection, id) !== emptyRecord) reconciler.joinStored(collection, id, stored);
    // Written whole, so that the next launch has only its own edits to read.
    else if (edits && decoded) records.put(collection, id, stored);
    else records.showStored(collection, id, stored);
  }

  private decode(collection: CollectionName, id: string, value: string, edits?: string) {
    const decoded = decodeRecord(id, (edits ? withEdits(value, edits) : value) ?? '');
    if (decoded) return decoded;
    // If only its edits are damaged, the record is as it was a little earlier.
    const earlier = edits ? decodeRecord(id, value) : undefined;
    this.setAside(collection, id, earlier ? '' : value, edits);
    if (!earlier) this.writes.set(keys.records(collection) + id, 'last', null);
    return earlier;
  }

  /** What is left of its text stays on the device, and the server's copy is pulled again. */
  private setAside(collection: CollectionName, id: string, value: string, edits = '') {
    this.writes.set(`${keys.damaged}${collection}/${id}`, 'safeguard', () => value + edits);
    const damage = damageIn(collection, id, value, edits);
    if (damage) this.into.damage.set(`${collection}/${id}`, damage);
    this.into.position.rewind();
  }
}
