import Sqlite from 'better-sqlite3';
import { buffer } from 'node:stream/consumers';
import type { FileStore } from '../../foundations/files';
import { OperatorError } from '../../foundations/OperatorError';
import { readFileKey } from '../../subjects/attachments';

// A backup stays one SQLite file. Its photos are in a table that the live database never has.

/** Resolves to how many were packed, and how many the store lacks. */
export function packPhotos(backup: string, files: FileStore) {
  return withFile(backup, async (connection) => {
    const counts = { packed: 0, absent: 0 };
    if (!hasTable(connection, 'attachments')) return counts;
    const keys = connection.prepare<[], string>('select file_key from attachments').pluck().all();
    connection.exec(
      'begin; create table backup_files (file_key text not null, bytes blob not null)',
    );
    const insert = connection.prepare('insert into backup_files values (?, ?)');
    for (const key of keys) {
      const file = await files.get(key);
      if (file) insert.run(key, await buffer(file));
      counts[file ? 'packed' : 'absent']++;
    }
    connection.exec('commit');
    return counts;
  });
}

/** Moves them from a copy of a backup to the store. No key is ever used for other bytes. */
export function unpackPhotos(copy: string, files: FileStore): Promise<void> {
  return withFile(copy, async (connection) => {
    if (!hasTable(connection, 'backup_files')) return;
    type Row = { file_key: string; bytes: Buffer<ArrayBuffer> };
    for (const row of connection.prepare<[], Row>('select * from backup_files').iterate()) {
      if (!readFileKey(row.file_key)) throw new OperatorError('The backup has a damaged photo.');
      await files.put(row.file_key, new Blob([row.bytes]));
    }
    connection.exec('drop table backup_files; vacuum');
  });
}

function hasTable(connection: Sqlite.Database, name: string): boolean {
  return !!connection.prepare('select 1 from sqlite_schema where name = ?').get(name);
}

function withFile<T>(file: string, work: (connection: Sqlite.Database) => Promise<T>): Promise<T> {
  const connection = new Sqlite(file);
  return work(connection).finally(() => connection.close());
}
