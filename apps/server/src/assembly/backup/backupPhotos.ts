import Sqlite from 'better-sqlite3';
import { openAsBlob } from 'node:fs';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import type { FileStore, FolderStore } from '../../foundations/files';
import { OperatorError } from '../../foundations/OperatorError';
import { readFileKey } from '../../subjects/attachments';

// A backup stays one SQLite file. Its photos are in a table that the live database never has.

/** Resolves to how many were packed, and how many the store lacks. */
export function packPhotos(backup: string, files: FileStore) {
  return withFile(backup, async (connection) => {
    const counts = { packed: 0, absent: 0 };
    connection.exec(
      'begin; create table backup_files (file_key text not null, bytes blob not null)',
    );
    const insert = connection.prepare('insert into backup_files values (?, ?)');
    for (const key of photoKeys(connection)) {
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

/** Those that the store has are left alone, and so go on sharing their room with daily backups. */
export async function copyMissingPhotos(folder: FolderStore, files: FileStore): Promise<void> {
  const present = new Set<string>();
  for await (const { key } of files.list()) present.add(key);
  for await (const { key } of folder.list()) {
    if (!present.has(key)) await files.put(key, await openAsBlob(join(folder.root, key)));
  }
}

export function photoKeysIn(backup: string): Promise<string[]> {
  return withFile(backup, async (connection) => photoKeys(connection));
}

function photoKeys(connection: Sqlite.Database): string[] {
  if (!hasTable(connection, 'attachments')) return [];
  return connection.prepare<[], string>('select file_key from attachments').pluck().all();
}

function hasTable(connection: Sqlite.Database, name: string): boolean {
  return !!connection.prepare('select 1 from sqlite_schema where name = ?').get(name);
}

function withFile<T>(file: string, work: (connection: Sqlite.Database) => Promise<T>): Promise<T> {
  const connection = new Sqlite(file);
  return work(connection).finally(() => connection.close());
}
