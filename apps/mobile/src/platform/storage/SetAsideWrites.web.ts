import type { StorageWrite } from '@notebook/client';
import { assertActiveTab } from './activeTab.web';
import { newId } from '../newId';

export interface SetAside {
  id: string;
  writes: readonly StorageWrite[];
}

/** A closing page's IndexedDB transactions are dropped, while localStorage is written at once. */
export class SetAsideWrites {
  /** Of those last kept or read, until they are cleared. */
  id: string | null = null;
  private readonly key: string;

  constructor(areaName: string) {
    this.key = `set-aside/${areaName}`;
  }

  keep(writes: readonly StorageWrite[]): void {
    const id = newId();
    try {
      assertActiveTab();
      localStorage.setItem(this.key, JSON.stringify({ id, writes } satisfies SetAside));
      this.id = id;
    } catch {
      // Too much to keep, as during an import, or not this tab's to write. The writes go on.
    }
  }

  read(): SetAside | null {
    const found = parse(localStorage.getItem(this.key));
    this.id = found?.id ?? null;
    return found;
  }

  clear(): void {
    localStorage.removeItem(this.key);
    this.id = null;
  }
}

function parse(stored: string | null): SetAside | null {
  try {
    return JSON.parse(stored ?? 'null');
  } catch {
    return null;
  }
}
