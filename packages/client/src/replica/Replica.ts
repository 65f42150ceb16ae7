import {
  collectionNames,
  historyOf,
  parseJson,
  timestampOf,
  type CollectionName,
  type Documents,
  type Label,
  type Note,
  type Timestamp,
} from '@notebook/model';
import { makeObservable, observable, observableRef, runInAction, when } from 'mobx';
import type { Ports, StorageArea, StoredEntry } from '../ports';
import type { Task } from '../scheduler';
import type { Damage } from './loading/damage';
import { FirstNotes } from './loading/FirstNotes';
import { VersionShelf } from './history/VersionShelf';
import type { Draft, Drafts } from './Draft';
import { Reconciler } from './Reconciler';
import { RecordLoader } from './loading/RecordLoader';
import { RecordStore, type ChangeListener } from './RecordStore';
import { copyIn, isWaiting, withCopy, type Notice } from './ReplicaRecord';
import { Checkpoint } from './storage/Checkpoint';
import { RecordEdits } from './storage/RecordEdits';
import { formatVersion, keys, NewerFormatError } from './storage/storedFormat';
import { StoredMap } from './storage/StoredMap';
import { SyncPosition } from './storage/SyncPosition';
import { WriteQueue } from './storage/WriteQueue';

export interface SaveOptions {
  /** For imports: old notes keep their old dates. */
  keepUpdatedAt?: boolean;
}

type ReplicaPorts = Pick<Ports, 'clock' | 'newId' | 'scheduler'>;

const readRetryMs = 2000;

/** The only writer of personal data. */
export class Replica {
  /** False while older notes are still being read from storage. Observable. */
  loaded = false;
  isClosed = false;
  /** The deleted notes that this device keeps, by id. */
  readonly trash: StoredMap<Note>;
  /** Likewise the tags and speakers, by collection and id. */
  readonly deletedLabels: StoredMap<Label & { deletedAt: Timestamp; withdrawn?: true }>;
  readonly shelf: VersionShelf;
  /** Share commands that wait to be sent: by note id, then by group id, whether to share. */
  readonly shares: StoredMap<Record<string, boolean>>;
  /** What the user has yet to be told of. */
  readonly damage: StoredMap<Damage>;
  readonly checkpoint: Checkpoint;
  readonly drafts: Drafts = {};
  /** These three are for sync. Stores use the methods below. */
  readonly records: RecordStore;
  readonly reconciler: Reconciler;
  readonly position: SyncPosition;
  private readonly writes: WriteQueue;
  private readonly loader: RecordLoader;
  private readonly loading: Task;
  private readFailure: Error | null = null;

  private constructor(
    area: StorageArea,
    private readonly ports: ReplicaPorts,
    stored: { head?: string; cursor?: string; checkpoint?: string; edits: StoredEntry[] },
    /** Tells the server which ops came from this copy of the notebook. */
    readonly deviceId: string,
  ) {
    this.writes = new WriteQueue(area, ports.clock, new RecordEdits(stored.edits));
    this.loading = ports.scheduler.start();
    this.trash = new StoredMap(keys.trash, this.writes);
    this.deletedLabels = new StoredMap(keys.deletedLabels, this.writes);
    this.shelf = new VersionShelf(area, this.writes);
    this.shares = new StoredMap(keys.shares, this.writes);
    this.damage = new StoredMap(keys.damageNotices, this.writes);
    this.position = new SyncPosition(this.writes, stored);
    this.checkpoint = new Checkpoint(this.writes, stored.checkpoint);
    this.records = new RecordStore(this.writes, this.drafts, this.checkpoint, ports.newId);
    this.reconciler = new Reconciler(this.records, this.drafts, ports);
    this.loader = new RecordLoader(area, this.writes, this);
    makeObservable<this, 'readFailure'>(this, { loaded: observable, readFailure: observableRef });
  }

  /** Resolves with the small collections and the notes that top the list; the rest follows. */
  static async open(area: StorageArea, ports: ReplicaPorts): Promise<Replica> {
    const [[format, head, cursor, checkpoint, hint, device], shares, edits] = await Promise.all([
      area.read([
        keys.format,
        keys.head,
        keys.cursor,
        keys.checkpoint,
        keys.firstNotes,
        keys.device,
      ]),
      area.scan(keys.shares),
      area.scan(keys.edits),
    ]);
    if (Number(format) > formatVersion) throw new NewerFormatError(Number(format));
    const deviceId = device && /^[\w-]{1,64}$/.test(device) ? device : ports.newId();
    const replica = new Replica(area, ports, { head, cursor, checkpoint, edits }, deviceId);
    if (deviceId !== device) replica.writes.set(keys.device, 'head', () => deviceId);
    if (Number(format) !== formatVersion)
      replica.writes.set(keys.format, 'head', () => `${formatVersion}`);
    for (const entry of shares) replica.shares.load(entry);

    const hinted = parseJson<unknown>(hint);
    const firstIds: string[] = Array.isArray(hinted) ? hinted : [];
    const firstNotes = new FirstNotes(replica.writes, new Set(firstIds));
    replica.onNoteChange((id, note) => firstNotes.update(id, note));
    if (await replica.loader.loadFirst('notes', firstIds)) replica.finishLoading();
    else void replica.loadRest();
    return replica;
  }

  /** Why the device's store is not working, while it is not. All stays in memory. Observable. */
  get storageFailure(): Error | null {
    return this.writes.failure ?? this.readFailure;
  }

  get laterMaps(): Pick<StoredMap<unknown>, 'prefix' | 'load'>[] {
    return [this.trash, this.deletedLabels, this.shelf.list, this.damage];
  }

  /** Observable for this one document. Documents are plain and never changed in place. */
  get<C extends CollectionName>(collection: C, id: string): Documents[C] | undefined {
    return this.records.tables[collection].doc(id);
  }

  /** As `get`, but not observable: for an index, which tells of changes in its own way. */
  peek<C extends CollectionName>(collection: C, id: string): Documents[C] | undefined {
    return this.records.tables[collection].peek(id);
  }

  /** The same at any launch for as long as the note is, and never again once it has changed. */
  editionOf(noteId: string): string {
    return this.records.tables.notes.edition(noteId);
  }

  /** Observable for the whole collection. */
  all<C extends CollectionName>(collection: C): readonly Documents[C][] {
    return this.records.tables[collection].docs();
  }

  /** As `get`, but does not wait its turn while the notebook is loading. */
  async fetch<C extends CollectionName>(
    collection: C,
    id: string,
  ): Promise<Documents[C] | undefined> {
    await this.loader.fetch(collection, [id]);
    return this.get(collection, id);
  }

  /** Loads these without waiting for their turn. False if that failed or was cancelled. */
  loadAhead(collection: CollectionName, ids: readonly string[], task: Task): Promise<boolean> {
    return this.loader.fetchMany(collection, ids, task).then(
      () => true,
      () => false,
    );
  }

  save<C extends CollectionName>(collection: C, doc: Documents[C], options?: SaveOptions): void {
    if (options?.keepUpdatedAt) return this.change(collection, doc.id, doc);
    this.change(collection, doc.id, { ...doc, updatedAt: timestampOf(this.ports.clock.now()) });
  }

  remove(collection: CollectionName, id: string): void {
    if (this.hasCopy(collection, id)) this.change(collection, id, null);
  }

  /** True also for a deleted note during its undo, which `get` and `all` leave out. */
  hasCopy(collection: CollectionName, id: string): boolean {
    return copyIn(this.records.get(collection, id)) !== null;
  }

  /** The server has yet to hear of this device's copy. Observable. */
  isUnsent(collection: CollectionName, id: string): boolean {
    return isWaiting(this.records.get(collection, id));
  }

  /** Deleted ones too, during their undo. Observable. */
  unsentCopy<C extends CollectionName>(collection: C, id: string): Documents[C] | undefined {
    return this.records.get(collection, id).local ?? undefined;
  }

  unsentIds(collection: CollectionName): ReadonlySet<string> {
    return this.records.tables[collection].waiting;
  }

  /** The server has it, or may have by now. */
  wasSent(collection: CollectionName, id: string): boolean {
    const { base, pending } = this.records.get(collection, id);
    return Boolean(base ?? pending);
  }

  /** What is in Recently deleted leaves the server only once its versions are on this device. */
  awaitsHistory(collection: CollectionName, id: string): boolean {
    const { base, local } = this.records.get(collection, id);
    const isDeletion = local === null && !!base && !!historyOf(collection);
    return isDeletion && !!this.trash.get(id) && !this.shelf.isCollected(id);
  }

  /** Lets the screen paint on the way. */
  async saveMany<C extends CollectionName>(
    collection: C,
    docs: readonly Documents[C][],
    options?: SaveOptions,
  ): Promise<void> {
    if (!this.loaded) await this.whenLoaded();
    await this.ports.scheduler.each(docs, (doc) => this.save(collection, doc, options));
  }

  /**
   * Takes in the work done without an account. Resolves once it is stored here, so that the
   * other storage can then be erased. Doing it twice, as after a kill, doubles nothing.
   */
  async adopt(other: Replica): Promise<void> {
    await Promise.all([this.whenLoaded(), other.whenLoaded()]);
    other.flushDrafts();
    for (const collection of collectionNames) {
      // Dated before all else, the newcomer's preferences lose to any that the account chose.
      const date = collection === 'preferences' && { updatedAt: timestampOf(0) };
      await this.ports.scheduler.each(other.records.tables[collection].ids(), (id) => {
        const doc = other.get(collection, id);
        const local = doc ? { ...doc, ...date } : null;
        this.reconciler.join(collection, id, { ...other.records.get(collection, id), local });
      });
    }
    for (const [id, note] of other.trash.entries()) this.trash.set(id, note);
    for (const [key, label] of other.deletedLabels.entries()) this.deletedLabels.set(key, label);
    await this.shelf.adopt(other.shelf);
    await this.flush();
  }

  /** What a merge has to tell the user about this document. Observable. */
  noticeOf(collection: CollectionName, id: string): Notice | undefined {
    return this.records.get(collection, id).notice;
  }

  setNotice(collection: CollectionName, id: string, notice: Notice | undefined): void {
    const record = this.records.get(collection, id);
    if (record.notice === notice || this.loader.isUnread(collection, id)) return;
    this.records.put(collection, id, { ...record, notice });
  }

  /** Hears of every document that is loaded, saved, pulled or removed. */
  onChange(listener: ChangeListener): () => void {
    this.records.changeListeners.add(listener);
    return () => this.records.changeListeners.delete(listener);
  }

  /** As `onChange`, for notes. One that is gone is undefined. */
  onNoteChange(listener: (id: string, note: Note | undefined) => void): () => void {
    const { listeners } = this.records.tables.notes;
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  whenLoaded(): Promise<void> {
    return when(() => this.loaded);
  }

  get openDrafts(): Draft[] {
    return Object.values(this.drafts).flatMap((drafts) => [...drafts.values()]);
  }

  flushDrafts(): void {
    for (const draft of this.openDrafts) draft.store();
  }

  /** Resolves once all that was saved, open drafts included, is in storage. Rejects if it is not. */
  async flush(): Promise<void> {
    this.flushDrafts();
    await this.writes.flush();
    if (this.readFailure) throw this.readFailure;
  }

  /** The app may be about to end, so nothing is left to wait its turn. */
  prepareToEnd(): void {
    this.flushDrafts();
    this.writes.setAside();
  }

  /** Waits for the writes made so far, and says whether they are in storage. */
  isStored(): Promise<boolean> {
    return this.writes.flush().then(
      () => !this.isClosed,
      () => false,
    );
  }

  async close(): Promise<void> {
    this.isClosed = true;
    this.loading.cancel();
    await this.flush().catch(() => {});
    await this.writes.close();
  }

  private change<C extends CollectionName>(collection: C, id: string, copy: Documents[C] | null) {
    const record = withCopy(collection, this.records.get(collection, id), copy);
    if (!this.loader.isUnread(collection, id)) return this.records.put(collection, id, record);
    // Storage may hold this id already. The loader stores the copy once it has looked.
    this.records.show(collection, id, record);
    this.writes.waitFor(this.loader.fetch(collection, [id]).catch((error) => this.failRead(error)));
  }

  private async loadRest() {
    try {
      await this.loader.loadRest(this.loading);
      if (!this.isClosed) this.finishLoading();
    } catch (error) {
      if (this.isClosed) return;
      this.failRead(error);
      this.ports.clock.after(readRetryMs, () => void this.loadRest());
    }
  }

  private failRead(error: unknown) {
    if (!this.loaded) runInAction(() => (this.readFailure = error as Error));
  }

  private finishLoading() {
    this.loader.finish();
    runInAction(() => {
      this.loading.finish();
      this.loaded = true;
      this.readFailure = null;
    });
  }
}
