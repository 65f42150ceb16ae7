import { existsSync, readdirSync, renameSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { sqliteFileIn } from '../../foundations/db';

export const scratchPrefix = 'restoring-';

/** A restore counts from the moment that its database has this name. */
export function readyFileIn(dataDir: string): string {
  return `${sqliteFileIn(dataDir)}.restored`;
}

/**
 * Puts a ready database in place, and removes what any restore left half made. The server runs it
 * too, for a restore that was killed. Returns the old database's new name. Hold the folder's lock.
 */
export function finishRestore(dataDir: string): string | null {
  for (const name of readdirSync(dataDir).filter((name) => name.startsWith(scratchPrefix))) {
    rmSync(join(dataDir, name), { recursive: true });
  }
  if (!existsSync(readyFileIn(dataDir))) return null;
  const file = sqliteFileIn(dataDir);
  const kept = `${file}.before-restore-${Date.now()}`;
  // A journal left behind would be replayed into the restored file.
  for (const suffix of ['', '-wal', '-shm']) {
    if (existsSync(file + suffix)) renameSync(file + suffix, kept + suffix);
  }
  renameSync(readyFileIn(dataDir), file);
  return existsSync(kept) ? kept : null;
}
