import Sqlite from 'better-sqlite3';

/** The journal keeps old copies of pages, deleted text included. Gives up if it is in use. */
export function emptyJournal(file: string): void {
  const connection = new Sqlite(file, { timeout: 0, fileMustExist: true });
  try {
    connection.pragma('wal_checkpoint(truncate)');
  } finally {
    connection.close();
  }
}
