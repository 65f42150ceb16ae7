import Sqlite from 'better-sqlite3';
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { OperatorError } from '../../foundations/OperatorError';

export function lockFileIn(folder: string): string {
  return join(folder, '.lock');
}

/**
 * Keeps every other taker out while `work` runs. Node has no file locks, so this borrows SQLite's,
 * which the system releases when a process dies: none is ever left stale.
 */
export async function withFolderLocked<T>(
  folder: string,
  ifTaken: string,
  work: () => Promise<T>,
): Promise<T> {
  let lock: Sqlite.Database | undefined;
  try {
    mkdirSync(folder, { recursive: true, mode: 0o700 });
    lock = new Sqlite(lockFileIn(folder), { timeout: 1000 });
    lock.exec('pragma journal_mode = memory; begin exclusive');
  } catch (cause) {
    lock?.close();
    const { code, message } = cause as NodeJS.ErrnoException;
    const unusable = `Cannot use the database in DATA_DIR (${folder}): ${message}`;
    throw new OperatorError(code === 'SQLITE_BUSY' ? ifTaken : unusable, { cause });
  }
  try {
    return await work();
  } finally {
    lock.close();
  }
}
