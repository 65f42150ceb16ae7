import Sqlite from 'better-sqlite3';
import { closeSync, existsSync, fsyncSync, openSync, rmSync } from 'node:fs';
import { sqliteFileIn } from '../../foundations/db';
import { OperatorError } from '../../foundations/OperatorError';

export function existingSqliteFile(dataDir: string): string {
  const file = sqliteFileIn(dataDir);
  if (!existsSync(file))
    throw new OperatorError(`There is no database in ${dataDir}. Set DATA_DIR.`);
  return file;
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
    throw busy ? new OperatorError('The database is in use. Stop the server first.') : error;
  }
}
