/** What an account stores on its server, in bytes. */
export interface StorageUse {
  /** Words and photos together. */
  used: number;
  photos: number;
  quota: number;
  /** No photo is taken that would bring `used` past this. The rest of the quota is for words. */
  photoQuota: number;
}

export const quotaExceeded = 'quota-exceeded';

/** The server's disk is full, or its database is read-only. */
export const serverFull = 'server-full';

/** The server never had what was deleted, and records no more such deletions for this account. */
export const unknownDeletion = 'unknown-deletion';
