import type { Storage, StorageArea, StorageWrite, StoredEntry } from '@notebook/client';
import { createMMKV, type MMKV } from 'react-native-mmkv';
import { FolderFiles } from './FolderFiles';

class MmkvArea implements StorageArea {
  /** MMKV lists keys unordered, and a launch scans page after page. */
  private sortedKeys: string[] | null = null;

  constructor(
    private readonly mmkv: MMKV,
    readonly files: FolderFiles,
  ) {}

  async read(keys: readonly string[]): Promise<(string | undefined)[]> {
    return keys.map((key) => this.mmkv.getString(key));
  }

  async scan(prefix: string, { after = '', limit = Infinity } = {}): Promise<StoredEntry[]> {
    const keys = (this.sortedKeys ??= this.mmkv.getAllKeys().sort());
    const entries: StoredEntry[] = [];
    let at = firstWhere(keys, (key) => key >= prefix && key > after);
    for (; entries.length < limit && keys[at]?.startsWith(prefix); at++) {
      entries.push([keys[at]!, this.mmkv.getString(keys[at]!) ?? '']);
    }
    return entries;
  }

  async write(writes: readonly StorageWrite[]): Promise<void> {
    for (const [key, value] of writes) {
      if (value === null || !this.mmkv.contains(key)) this.sortedKeys = null;
      if (value === null) this.mmkv.remove(key);
      else this.mmkv.set(key, value);
    }
  }

  async erase(): Promise<void> {
    this.sortedKeys = null;
    this.files.erase();
    this.mmkv.clearAll();
  }
}

/** By bisection: `holds` must be false up to some key and true from there on. */
function firstWhere(keys: string[], holds: (key: string) => boolean): number {
  let [low, high] = [0, keys.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (holds(keys[middle]!)) high = middle;
    else low = middle + 1;
  }
  return low;
}

export function createStorage(): Storage {
  const areas = new Map<string, StorageArea>();
  return {
    async open(id) {
      if (!areas.has(id)) {
        // By default one bad checksum makes MMKV discard the whole file.
        const mmkv = createMMKV({ id, recoveryStrategy: 'recover-on-error' });
        areas.set(id, new MmkvArea(mmkv, new FolderFiles(id)));
      }
      return areas.get(id)!;
    },
  };
}
