import Sqlite from 'better-sqlite3';

const pagesPerSlice = 64;

/**
 * What SQLite does only outside a transaction, on a connection of its own. None of it is urgent,
 * so a step is left out while the file is in use.
 */
export class SqliteUpkeep {
  constructor(
    private readonly file: string,
    private readonly onFailure: (error: unknown) => void,
  ) {}

  /** The journal keeps old copies of pages, deleted text included. */
  emptyJournal(): void {
    this.attempt((connection) => connection.pragma('wal_checkpoint(truncate)'));
  }

  /** Left to itself, SQLite copies 32 MB of journal in one go, during somebody's save. */
  copyJournal(): void {
    this.attempt((connection) => connection.pragma('wal_checkpoint(passive)'));
  }

  /** Gives a few free pages back to the disk. */
  shrink(): 'shrunk' | 'done' | 'busy' | 'failed' {
    return this.attempt((connection) => {
      const free = () => connection.pragma('freelist_count', { simple: true }) as number;
      const before = free();
      if (before > 0) connection.exec(`pragma incremental_vacuum(${pagesPerSlice})`);
      return free() < before ? 'shrunk' : 'done';
    });
  }

  /** A file from release 0.1.0 must be written anew, once, before it can shrink. */
  allowShrinking(): void {
    this.attempt((connection) => {
      if (connection.pragma('auto_vacuum', { simple: true }) !== 0) return;
      connection.exec('pragma auto_vacuum = incremental; vacuum; pragma wal_checkpoint(truncate)');
    });
  }

  private attempt<T>(step: (connection: Sqlite.Database) => T): T | 'busy' | 'failed' {
    let connection: Sqlite.Database | undefined;
    try {
      connection = new Sqlite(this.file, { timeout: 0, fileMustExist: true });
      return step(connection);
    } catch (error) {
      if (error instanceof Sqlite.SqliteError && error.code === 'SQLITE_BUSY') return 'busy';
      this.onFailure(error);
      return 'failed';
    } finally {
      connection?.close();
    }
  }
}
