import type { StorageUse } from '@notebook/model';

/** The group's note through which another member's photo is seen. */
export interface SharedSource {
  groupId: string;
  noteId: string;
  authorId: string;
}

/** One account's files on the server. Calls throw `RefusedError` or `UnreachableError`. */
export interface PhotoService {
  /** Can be repeated. */
  put(id: string, bytes: Uint8Array): Promise<void>;
  /** Undefined if the server has no such file for this account to see. */
  get(id: string, from?: SharedSource): Promise<Uint8Array | undefined>;
  /** Those that the account's notes and their history name, and the server lacks. */
  missing(): Promise<string[]>;
  /** Null where nothing is bounded. */
  usage(): Promise<StorageUse | null>;
}
