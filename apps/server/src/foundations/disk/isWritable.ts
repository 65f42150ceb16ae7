import { statfsSync } from 'node:fs';
import type { Db } from '../db';
import type { Settings } from '../settings';

export function freeBytes(folder: string): number {
  const { bavail, bsize } = statfsSync(folder);
  return bavail * bsize;
}

const foundFull = new WeakSet<Settings>();

/** Whether more than the reserve is free on the disk of `DATA_DIR`. */
export function hasRoom(settings: Settings): boolean {
  try {
    const isFull = freeBytes(settings.DATA_DIR) < settings.DISK_RESERVE_MB * 1_000_000;
    if (isFull) foundFull.add(settings);
    return !isFull;
  } catch {
    // With PostgreSQL the folder is made only for the first photo.
    return true;
  }
}

/** True once after any check found the disk full, however briefly, and there is room again. */
export function hasRegainedRoom(settings: Settings): boolean {
  return hasRoom(settings) && foundFull.delete(settings);
}

/** Tries a real write, since a database that is read-only or full still answers queries. */
export async function isWritable(db: Db, settings: Settings): Promise<boolean> {
  if (!hasRoom(settings)) return false;
  // An expired count, which the next sweep removes. SQLite would skip a value that is unchanged.
  const probe = { key_hash: 'writable', used: 0, resets_at: Date.now() };
  return db
    .insertInto('rate_limits')
    .values(probe)
    .onConflict((conflict) => conflict.column('key_hash').doUpdateSet(probe))
    .execute()
    .then(
      () => true,
      () => false,
    );
}
