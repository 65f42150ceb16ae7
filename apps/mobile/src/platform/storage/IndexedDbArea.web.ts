import type { StorageArea, StorageWrite, StoredEntry } from '@notebook/client';
import { unwrap, type IDBPDatabase } from 'idb';
import { assertActiveTab } from './activeTab.web';
import { IndexedDbFiles } from './IndexedDbFiles.web';
import { SetAsideWrites, type SetAside } from './SetAsideWrites.web';

export const table = 'values';
/** Holds the id of the last writes set aside that need not be made any more. */
const outdatedKey = 'set-aside-outdated';

export type Connect = () => Promise<IDBPDatabase>;

/** All areas share one table, so an erased account leaves not even a database name behind. */
export class IndexedDbArea implements StorageArea {
  readonly files = new IndexedDbFiles({
    get: async (key) => (await this.connect()).get(table, this.keyOf(key)),
    put: (key, bytes) =>
      this.change((store) =>
        bytes ? store.put(bytes, this.keyOf(key)) : store.delete(this.keyOf(key)),
      ),
  });
  private readonly aside: SetAsideWrites;
  private readonly underWay = new Set<readonly StorageWrite[]>();
  /** What the last page set aside, until it is stored. Reads see it, and it goes before any write. */
  private owed: SetAside | null = null;
  private paying: Promise<void> | null = null;

  constructor(
    private readonly connect: Connect,
    private readonly name: string,
  ) {
    this.aside = new SetAsideWrites(name);
  }

  /** Takes on the writes that the last page had no time or no room for. */
  async catchUp(): Promise<void> {
    const found = this.aside.read();
    if (!found) return;
    const [outdated] = await this.read([outdatedKey]);
    if (outdated === found.id) return this.aside.clear();
    this.owed = found;
    // A full device still opens, with every word, and says so at the next write.
    await this.payOwed().catch(() => {});
  }

  async read(keys: readonly string[]): Promise<(string | undefined)[]> {
    const owed = new Map(this.owed?.writes);
    const { store } = (await this.connect()).transaction(table);
    return Promise.all(
      keys.map((key) =>
        owed.has(key) ? (owed.get(key) ?? undefined) : store.get(this.keyOf(key)),
      ),
    );
  }

  async scan(prefix: string, { after = '', limit = Infinity } = {}): Promise<StoredEntry[]> {
    const owed = this.owed?.writes.filter(([key]) => key.startsWith(prefix) && key > after) ?? [];
    // Each owed write may remove an entry from the page.
    const stored = await this.scanStored(prefix, after, limit + owed.length);
    if (owed.length === 0) return stored;
    return [...new Map<string, string | null>([...stored, ...owed])]
      .filter((entry): entry is [string, string] => entry[1] !== null)
      .sort(([a], [b]) => (a < b ? -1 : 1))
      .slice(0, limit);
  }

  async write(writes: readonly StorageWrite[]): Promise<void> {
    const outdated = this.aside.id;
    this.underWay.add(writes);
    try {
      await this.payOwed();
      await this.store(writes, outdated);
    } finally {
      this.underWay.delete(writes);
    }
  }

  setAside(writes: readonly StorageWrite[]): void {
    const unstored = new Map([this.owed?.writes ?? [], ...this.underWay, writes].flat());
    if (unstored.size > 0) this.aside.keep([...unstored]);
  }

  erase(): Promise<void> {
    this.aside.clear();
    this.owed = null;
    return this.change((store) =>
      store.delete(IDBKeyRange.bound(this.keyOf(''), this.keyOf('\uffff'))),
    );
  }

  private async scanStored(prefix: string, after: string, limit: number): Promise<StoredEntry[]> {
    const end = `${prefix}\uffff`;
    if (after >= end || limit === 0) return [];
    const resumes = after >= prefix && after !== '';
    const range = IDBKeyRange.bound(this.keyOf(resumes ? after : prefix), this.keyOf(end), resumes);
    const count = Number.isFinite(limit) ? limit : undefined;
    const { store } = (await this.connect()).transaction(table);
    const [keys, values] = await Promise.all([
      store.getAllKeys(range, count),
      store.getAll(range, count),
    ]);
    return keys.map((key, index) => [(key as string).slice(this.name.length + 1), values[index]]);
  }

  /** Writes wait on one promise, which keeps them in order. */
  private payOwed(): Promise<void> {
    const pay = async () => {
      if (this.owed) await this.store(this.owed.writes, this.owed.id);
      this.owed = null;
    };
    return (this.paying ??= pay().catch((error) => {
      this.paying = null;
      throw error;
    }));
  }

  /** `outdated` is the id of the writes set aside that these make needless. */
  private async store(writes: readonly StorageWrite[], outdated: string | null) {
    await this.change((store) => {
      // In the same transaction, since a power cut can undo a removal from localStorage.
      if (outdated) store.put(outdated, this.keyOf(outdatedKey));
      for (const [key, value] of writes) {
        if (value === null) store.delete(this.keyOf(key));
        else store.put(value, this.keyOf(key));
      }
    });
    if (outdated && outdated === this.aside.id) this.aside.clear();
  }

  private async change(apply: (store: IDBObjectStore) => void): Promise<void> {
    assertActiveTab();
    const transaction = (await this.connect()).transaction(table, 'readwrite', {
      durability: 'strict',
    });
    try {
      apply(unwrap(transaction.store));
    } catch (error) {
      // Or the part before the failure would be stored, and call the rest outdated.
      transaction.abort();
      await transaction.done.catch(() => {});
      throw error;
    }
    // Without this, a write made as the page closes waits for a reply that never comes.
    transaction.commit();
    await transaction.done;
  }

  private keyOf(key: string): string {
    return `${this.name}/${key}`;
  }
}
