export type StoredEntry = readonly [key: string, value: string];

/** A null value removes the key. */
export type StorageWrite = readonly [key: string, value: string | null];

export interface ShownFile {
  uri: string;
  release(): void;
}

/** Photos. A name is made of letters, digits, dots, dashes and underscores. */
export interface Files {
  /** Whole or not at all. Rejects when the device is full or failing. */
  write(name: string, bytes: Uint8Array): Promise<void>;
  read(name: string): Promise<Uint8Array | undefined>;
  /** An address that an image can be drawn from. */
  show(name: string): Promise<ShownFile | undefined>;
  remove(name: string): Promise<void>;
}

export interface StorageArea {
  readonly files: Files;
  read(keys: readonly string[]): Promise<(string | undefined)[]>;
  /** Up to `limit` entries whose keys start with `prefix` and sort after `after`, in key order. */
  scan(prefix: string, page?: { after?: string; limit?: number }): Promise<StoredEntry[]>;
  /**
   * Writes land in the order given, across calls too, and each is atomic. A batch is not:
   * MMKV has no transactions. Rejects when the device is full or failing.
   */
  write(writes: readonly StorageWrite[]): Promise<void>;
  /**
   * For a store whose writes die with the app, as a closing page's do. Keeps these at once, after
   * those under way, and makes them at the next launch unless another write has landed by then.
   */
  setAside?(writes: readonly StorageWrite[]): void;
  /** Leaves the area empty and usable, with nothing of it or its files readable on the device. */
  erase(): Promise<void>;
}

/** Each account has an area of its own. */
export interface Storage {
  open(name: string): Promise<StorageArea>;
}

/** The keychain on phones. */
export interface Secrets {
  read(key: string): Promise<string | null>;
  write(key: string, value: string | null): Promise<void>;
}
