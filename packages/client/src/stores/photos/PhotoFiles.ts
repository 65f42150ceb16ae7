import { parseJson } from '@notebook/model';
import { observable, runInAction } from 'mobx';
import type { Clock, ShownFile, StorageArea } from '../../ports';

export interface HeldFile {
  size: number;
  /** To within a day. */
  usedAt: number;
  /** `unsent` and `sent` were added here, or are needed to refill the server. */
  state: 'unsent' | 'sent' | 'fetched' | 'shared';
}

export const dayMs = 86_400_000;
const prefix = 'photos/';
const pageSize = 500;

/** The files on this device, and a list of them that is read only after the launch. */
export class PhotoFiles {
  /** By name: a photo's id, or for another member's photo a name that no id can have. */
  readonly held = new Map<string, HeldFile>();
  readonly unsent = observable.set<string>();
  isClosed = false;
  private loading: Promise<void> | null = null;

  constructor(
    private readonly area: StorageArea,
    private readonly clock: Clock,
  ) {}

  load(): Promise<void> {
    return (this.loading ??= this.readList().catch((error) => {
      this.loading = null;
      throw error;
    }));
  }

  /** The entry goes first, so that a kill leaves no file which nothing would ever remove. */
  async keep(name: string, bytes: Uint8Array, state: HeldFile['state']): Promise<void> {
    await this.load();
    // Had it been added here and got lost, it is still not to be evicted.
    const isAdded = state === 'fetched' && this.isAdded(name);
    const file = { size: bytes.length, usedAt: this.clock.now(), state: isAdded ? 'sent' : state };
    await this.store(name, file);
    if (!this.isClosed) await this.area.files.write(name, bytes);
    this.list(name, file);
  }

  isAdded(name: string): boolean {
    const state = this.held.get(name)?.state;
    return state === 'unsent' || state === 'sent';
  }

  read(name: string): Promise<Uint8Array | undefined> {
    return this.area.files.read(name);
  }

  show(name: string): Promise<ShownFile | undefined> {
    return this.area.files.show(name);
  }

  /** If a full device cannot store the change, the server is asked again after the next launch. */
  update(name: string, change: Partial<HeldFile>): void {
    const held = this.held.get(name);
    if (!held) return;
    this.list(name, { ...held, ...change });
    this.store(name, { ...held, ...change }).catch(() => {});
  }

  touch(name: string): void {
    const usedAt = this.clock.now();
    if (usedAt - (this.held.get(name)?.usedAt ?? usedAt) > dayMs) this.update(name, { usedAt });
  }

  async remove(name: string): Promise<void> {
    this.list(name, null);
    await this.area.files.remove(name);
    await this.store(name, null);
  }

  /** Takes in another owner's photos, which this one's server has yet to get. */
  async adopt(other: StorageArea): Promise<void> {
    const theirs = new PhotoFiles(other, this.clock);
    await theirs.load();
    for (const [name, { state }] of theirs.held) {
      const bytes = state !== 'shared' && (await theirs.read(name));
      if (bytes) await this.keep(name, bytes, 'unsent');
    }
  }

  /** A download that ends after sign-out must leave nothing behind. */
  close(): void {
    this.isClosed = true;
  }

  private async readList() {
    for (let after = '', isLast = false; !isLast;) {
      const page = await this.area.scan(prefix, { after, limit: pageSize });
      for (const [key, value] of page) {
        const name = key.slice(prefix.length);
        // A damaged entry may be that of the only copy.
        const unknown: HeldFile = { size: 0, usedAt: this.clock.now(), state: 'unsent' };
        this.list(name, { ...unknown, ...parseJson<HeldFile>(value) });
        after = key;
      }
      isLast = page.length < pageSize;
    }
  }

  private list(name: string, file: HeldFile | null) {
    if (file) this.held.set(name, file);
    else this.held.delete(name);
    runInAction(() =>
      file?.state === 'unsent' ? this.unsent.add(name) : this.unsent.delete(name),
    );
  }

  private async store(name: string, file: HeldFile | null) {
    if (!this.isClosed) await this.area.write([[prefix + name, file && JSON.stringify(file)]]);
  }
}
