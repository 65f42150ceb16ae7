import type { Storage, StorageArea, StorageWrite, StoredEntry } from '@notebook/client';
import { openDB, unwrap, type IDBPDatabase } from 'idb';
import { assertActiveTab } from './activeTab.web';
import { SetAsideWrites } from './SetAsideWrites.web';

const table = 'values';
/** Holds the id of the last writes set aside that need not be made any more. */
const outdatedKey = 'set-aside-outdated';

type Connect = () => Promise<IDBPDatabase>;

/** All areas share one table, so an erased account leaves not even a database name behind. */
class IndexedDbArea implements StorageArea {
  private readonly aside: SetAsideWrites;
  private readonly underWay = new Set<readonly StorageWrite[]>();

  constructor(
    private readonly connect: Connect,
    private readonly name: string,
  ) {
    this.aside = new SetAsideWrites(name);
  }

  /** Makes the writes that the last page had no time for. */
  async catchUp(): Promise<void> {
    const found = this.aside.read();
    if (!found) return;
    const [outdated] = await this.read([outdatedKey]);
    await this.write(outdated === found.id ? [] : found.writes);
  }

  async read(keys: readonly string[]): Promise<(string | undefined)[]> {
    const { store } = (await this.connect()).transaction(table);
    return Promise.all(keys.map((key) => store.get(this.keyOf(key))));
  }

  async scan(prefix: string, { after = '', limit = Infinity } = {}): Promise<StoredEntry[]> {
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

  async write(writes: readonly StorageWrite[]): Promise<void> {
    const outdated = this.aside.id;
    this.underWay.add(writes);
    await this.change((store) => {
      // In the same transaction, since a power cut can undo a removal from localStorage.
      if (outdated) store.put(outdated, this.keyOf(outdatedKey));
      for (const [key, value] of writes) {
        if (value === null) store.delete(this.keyOf(key));
        else store.put(value, this.keyOf(key));
      }
    }).finally(() => this.underWay.delete(writes));
    if (outdated && outdated === this.aside.id) this.aside.clear();
  }

  setAside(writes: readonly StorageWrite[]): void {
    const unstored = [...this.underWay, writes].flat();
    if (unstored.length > 0) this.aside.keep(unstored);
  }

  erase(): Promise<void> {
    this.aside.clear();
    return this.change((store) =>
      store.delete(IDBKeyRange.bound(this.keyOf(''), this.keyOf('\uffff'))),
    );
  }

  private async change(apply: (store: IDBObjectStore) => void): Promise<void> {
    assertActiveTab();
    const transaction = (await this.connect()).transaction(table, 'readwrite', {
      durability: 'strict',
    });
    apply(unwrap(transaction.store));
    // Without this, a write made as the page closes waits for a reply that never comes.
    transaction.commit();
    await transaction.done;
  }

  private keyOf(key: string): string {
    return `${this.name}/${key}`;
  }
}

export function createStorage(): Storage {
  let connection: Promise<IDBPDatabase> | null = null;
  const connect: Connect = () =>
    (connection ??= openDB('bible-study-notebook', 1, {
      upgrade: (database) => database.createObjectStore(table),
      // Safari drops connections while the page is in the background.
      terminated: () => (connection = null),
    }));
  // Asks the browser not to evict the notes when the disk runs low.
  void navigator.storage?.persist?.();
  const areas = new Map<string, Promise<IndexedDbArea>>();

  async function open(name: string) {
    const area = new IndexedDbArea(connect, name);
    // A full device still opens, and says so at the next write.
    await area.catchUp().catch(() => {});
    // Before the replica's own listener, which adds what it has not handed over yet.
    addEventListener('pagehide', () => area.setAside([]));
    return area;
  }

  return {
    open(name) {
      if (!areas.has(name)) areas.set(name, open(name));
      return areas.get(name)!;
    },
  };
}
