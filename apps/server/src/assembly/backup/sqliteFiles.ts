import Sqlite from 'better-sqlite3';
import { closeSync, existsSync, fsyncSync, openSync, rmSync } from 'node:fs';
import { sqliteFileIn } from '../../foundations/db';
import { OperatorError } from '../../foundations/OperatorError';
import type { Settings } from '../../foundations/settings';

export const inUse = 'The database is in use. Stop the server first.';

export function existingSqliteFile(dataDir: string): string {
  const file = sqliteFileIn(dataDir);
  if (!existsSync(file))
    throw new OperatorError(
      `There is no database in ${dataDir}. Run this as the server's user, with its DATA_DIR, once it has been started.`,
    );
  return file;
}

export function sqliteFileToBackUp({ DATABASE_URL, DATA_DIR }: Settings): string {
  if (!DATABASE_URL) return existingSqliteFile(DATA_DIR);
  throw new OperatorError(
    "DATABASE_URL is set. Back up PostgreSQL with pg_dump, then copy the photos' folder or bucket.",
  );
}

export function isSoundBackup(file: string): boolean {
  let connection: Sqlite.Database | undefined;
  try {
    connection = new Sqlite(file, { fileMustExist: true });
    connection.prepare('select 1 from kysely_migration, documents');
    return connection.pragma('integrity_check', { simple: true }) === 'ok';
  } catch {
    return false;
  } finally {
    connection?.close();
  }
}

/** The copy passes the check that `restore` will make of it. */
export function copyChecked(source: string, target: string): void {
  copySqlite(source, target);
  if (!isSoundBackup(target)) {
    throw new OperatorError('The copy does not open whole: the database or a disk may be damaged.');
  }
}

/** The database as it was at one moment, even while a server writes to it. `target` must be new. */
export function copySqlite(source: string, target: string): void {
  const copy = openSync(target, 'wx', 0o600);
  try {
    const connection = new Sqlite(source, { fileMustExist: true });
    try {
      connection.prepare('vacuum into ?').run(target);
    } finally {
      connection.close();
    }
    fsyncSync(copy);
  } catch (error) {
    rmSync(target);
    throw error;
  } finally {
    closeSync(copy);
  }
}

/** Keeps every other connection out until it is closed. A running server holds one. */
export function openAlone(file: string): Sqlite.Database {
  const connection = new Sqlite(file, { timeout: 0 });
  try {
    connection.exec('pragma locking_mode = exclusive; begin exclusive; commit');
    return connection;
  } catch (error) {
    connection.close();
    const busy = error instanceof Sqlite.SqliteError && error.code === 'SQLITE_BUSY';
    throw busy ? new OperatorError(inUse) : error;
  }
}
