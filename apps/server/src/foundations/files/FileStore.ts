import type { Readable } from 'node:stream';

/** Files that never change, by keys of the form `folder/name`. */
export interface FileStore {
  /** Resolves once the whole file is on disk. */
  put(key: string, content: Blob): Promise<void>;
  get(key: string): Promise<Readable | null>;
  /** Also of a file that is not there. */
  remove(key: string): Promise<void>;
  list(): AsyncIterable<{ key: string; size: number }>;
}
