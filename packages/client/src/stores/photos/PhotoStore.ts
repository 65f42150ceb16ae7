import { toBase64 } from '@exodus/bytes/base64.js';
import { jpegSize, photoIdsIn, photoLimits, replacePhotoIds } from '@notebook/model';
import type { Photo, StorageUse } from '@notebook/model';
import { makeObservable, observableRef, reaction, runInAction } from 'mobx';
import type { PhotoService, SharedSource, ShownFile, StorageArea } from '../../ports';
import type { WorkspaceCore } from '../../workspace/WorkspaceCore';
import { Mentions } from './Mentions';
import { fileNameOf, PhotoDownloads } from './PhotoDownloads';
import { PhotoError } from './PhotoError';
import { PhotoFiles } from './PhotoFiles';
import { PhotoQueue } from './PhotoQueue';
import { PhotoView } from './PhotoView';
import { surplusFiles } from './surplusFiles';

/** A burst of changes costs one question to the server and one look at the cache. */
const reviewDelayMs = 20_000;

/** The files that photo lines name. */
export class PhotoStore {
  /** Null until the server has told. Observable, like every getter here. */
  usage: StorageUse | null = null;
  private readonly service: PhotoService | null;
  private readonly files: PhotoFiles;
  private readonly mentions: Mentions;
  private readonly downloads: PhotoDownloads;
  private readonly queue: PhotoQueue | null;
  private readonly started: Promise<boolean>;
  private isReady = false;
  private cancelReview: (() => void) | null = null;
  /** What keeping all has yet to try since the last review. */
  private toFetch: string[] = [];

  constructor(private readonly workspace: WorkspaceCore) {
    const { ports, area, replica, userId, token } = workspace;
    const service = (this.service = userId === null ? null : ports.services.photos(token));
    const files = (this.files = new PhotoFiles(area, ports.clock));
    const mentions = (this.mentions = new Mentions(replica, {
      onChange: () => this.hearChange(),
      onDropped: (id) => files.touch(id),
      onErased: (id) => this.evict([id]),
    }));
    this.downloads = new PhotoDownloads(service, files, () => this.reviewSoon());
    const fetchNext = () => this.fetchNext();
    this.queue =
      service && new PhotoQueue({ service, files, mentions, clock: ports.clock, fetchNext });
    makeObservable(this, { usage: observableRef });
    workspace.onClose(() => this.close());
    this.started = this.start();
  }

  get unsentCount(): number {
    return this.queue?.unsent.length ?? 0;
  }

  /** Why unsent photos are not on their way. */
  get obstacle(): 'quota' | 'refused' | 'unreachable' | null {
    const { queue } = this;
    if (!queue || queue.unsent.length === 0) return null;
    if (queue.isOverQuota) return 'quota';
    if (queue.isStuck) return 'unreachable';
    return queue.unsent.every((id) => queue.refused.has(id)) ? 'refused' : null;
  }

  hasUnsentIn(text: string): boolean {
    return this.unsentCount > 0 && photoIdsIn(text).some((id) => this.files.unsent.has(id));
  }

  get keepsAll(): boolean {
    return this.workspace.device.get('keepsAllPhotos');
  }

  setKeepsAll(keepsAll: boolean): void {
    this.workspace.device.set('keepsAllPhotos', keepsAll);
    this.review();
  }

  /** Resolves once the file is safe on the device. Only then may its line be written. */
  add(bytes: Uint8Array): Promise<Photo> {
    return this.keep(this.workspace.ports.newId(), bytes);
  }

  /** The file of a photo that a note names already, from an export. */
  async putBack(id: string, bytes: Uint8Array): Promise<Photo> {
    const photo = await this.keep(id, bytes);
    this.hearChange();
    return photo;
  }

  /** Of the files on this device. */
  async heldIds(): Promise<Set<string>> {
    await this.files.load();
    return new Set(this.files.held.keys());
  }

  /** As `add`, for any picture that the device can read, turned clockwise by `degrees`. */
  async addPicture(source: string | Uint8Array, degrees?: number): Promise<Photo> {
    const encoded = await this.workspace.ports.encodePicture(source, degrees).catch(() => null);
    if (!encoded) throw new PhotoError('unreadable');
    return this.add(encoded);
  }

  /** The caller closes it. */
  show(id: string, source?: SharedSource): PhotoView {
    const from = this.unlessOwn(source);
    const name = fileNameOf(id, from);
    return new PhotoView(async (isWanted) => {
      this.files.touch(name);
      const held = await this.files.show(name);
      const bytes = held ? undefined : await this.downloads.fetch(id, from, isWanted);
      return bytes ? ((await this.files.show(name)) ?? fromMemory(bytes)) : held;
    }, this.workspace.ports);
  }

  /** Undefined if there is no such file. Throws if the server has to be asked and cannot be. */
  async read(id: string, source?: SharedSource): Promise<Uint8Array | undefined> {
    const from = this.unlessOwn(source);
    return (await this.files.read(fileNameOf(id, from))) ?? this.downloads.fetch(id, from);
  }

  /** The text of a group's note, naming copies of its photos that are this owner's. */
  async copy(body: string, from: SharedSource): Promise<string> {
    if (!this.unlessOwn(from)) return body;
    const copies = new Map<string, string>();
    for (const id of photoIdsIn(body)) {
      const bytes = await this.read(id, from);
      // Left as it is, the id could name a photo of the owner's.
      copies.set(id, bytes ? (await this.add(bytes)).id : this.workspace.ports.newId());
    }
    return replacePhotoIds(body, (id) => copies.get(id)!);
  }

  /** Takes in the photos of work done without an account. */
  async adopt(other: StorageArea): Promise<void> {
    await this.files.adopt(other);
    this.hearChange();
  }

  /** Sends what waits, and says whether the server has just shown that it holds the rest. */
  async confirm(): Promise<boolean> {
    return (await this.started) && (await this.queue?.confirm()) === true;
  }

  /** Offline, the last answer stands. */
  async refreshUsage(): Promise<void> {
    const usage = await this.service?.usage().catch(() => null);
    if (usage) runInAction(() => (this.usage = usage));
  }

  private async keep(id: string, bytes: Uint8Array): Promise<Photo> {
    const size = jpegSize(bytes);
    if (!size) throw new PhotoError('not-jpeg');
    if (bytes.length > photoLimits.bytes) throw new PhotoError('too-large');
    await this.files.keep(id, bytes, 'unsent').catch(() => {
      this.evict([id]);
      throw new PhotoError('device-full');
    });
    return { id, ...size };
  }

  /** Only after the notes, so that a launch costs the same with any number of photos. */
  private async start() {
    const { replica, ports, sync, onClose } = this.workspace;
    await replica.whenLoaded();
    const isListed = await this.files.load().then(
      () => true,
      () => false,
    );
    if (this.files.isClosed || !isListed) return false;
    await this.mentions.start(ports.scheduler);
    if (this.files.isClosed) return false;
    const retry = () => this.queue?.retry();
    onClose(ports.lifecycle.subscribe((event) => /online|foreground/.test(event) && retry()));
    // The socket comes back after a restart of the server, and so after a restore.
    const isThrough = () => [sync.isGettingThrough, sync.liveConnected];
    onClose(reaction(isThrough, ([isUp]) => isUp && retry()));
    // The server can say what it lacks only once it has the words.
    const isSettled = () => sync.status === 'idle';
    onClose(reaction(isSettled, (settled) => settled && this.reviewSoon()));
    this.isReady = true;
    this.review();
    return true;
  }

  private close() {
    this.isReady = false;
    this.cancelReview?.();
    this.queue?.stop();
    this.mentions.stop();
    this.files.close();
  }

  private hearChange() {
    if (!this.isReady) return;
    this.queue?.wake();
    this.reviewSoon();
  }

  private reviewSoon() {
    if (!this.isReady || (this.files.held.size === 0 && !this.keepsAll)) return;
    this.cancelReview ??= this.workspace.ports.clock.after(reviewDelayMs, () => this.review());
  }

  private review() {
    const { files, mentions, keepsAll } = this;
    this.cancelReview?.();
    this.cancelReview = null;
    if (!this.isReady) return;
    this.evict(surplusFiles(files, mentions, { keepsAll, now: this.workspace.ports.clock.now() }));
    this.toFetch = keepsAll ? mentions.inNotes().filter((id) => !files.held.has(id)) : [];
    this.queue?.check();
  }

  private async fetchNext() {
    const id = this.toFetch.at(-1);
    if (id === undefined) return false;
    const bytes = await this.read(id);
    this.toFetch = this.toFetch.filter((other) => other !== id);
    // A full device takes no more. A file that another device has yet to send is tried again.
    if (bytes && !this.files.held.has(id)) this.toFetch = [];
    if (!bytes) this.reviewSoon();
    return true;
  }

  /** A file that cannot be removed now is listed again at the next launch. */
  private evict(names: string[]) {
    for (const name of names) this.files.remove(name).catch(() => {});
  }

  private unlessOwn(source: SharedSource | undefined) {
    return source?.authorId === this.workspace.userId ? undefined : source;
  }
}

/** For a device that has no room to keep the file. */
function fromMemory(bytes: Uint8Array): ShownFile {
  return { uri: `data:image/jpeg;base64,${toBase64(bytes)}`, release() {} };
}
