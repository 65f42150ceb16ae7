import Sqlite from 'better-sqlite3';
import { existsSync, mkdirSync, mkdtempSync, renameSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { sqliteFileIn } from '../../foundations/db';
import { openFileStore } from '../../foundations/files';
import { OperatorError } from '../../foundations/OperatorError';
import type { Settings } from '../../foundations/settings';
import { unpackPhotos } from './backupPhotos';
import { copySqlite, openAlone } from './sqliteFiles';
import { withdrawRevived } from './withdrawRevived';

/** The current database is touched only once the backup has proved good, and it is kept. */
export async function restore(settings: Settings, backup: string): Promise<string> {
  const { DATABASE_URL, DATA_DIR } = settings;
  if (DATABASE_URL) {
    throw new OperatorError('DATABASE_URL is set. Use pg_restore, then the after-restore command.');
  }
  requireBackup(backup);
  requireStopped(sqliteFileIn(DATA_DIR));
  const files = await openFileStore(settings);
  mkdirSync(DATA_DIR, { recursive: true, mode: 0o700 });
  const scratch = mkdtempSync(join(DATA_DIR, 'restoring-'));
  try {
    const restored = sqliteFileIn(scratch);
    copySqlite(backup, restored);
    await unpackPhotos(restored, files);
    const withdrawn = await withdrawRevived({ DATA_DIR: scratch }, files);
    const kept = setAside(sqliteFileIn(DATA_DIR));
    renameSync(restored, sqliteFileIn(DATA_DIR));
    return `Restored ${backup}. ${withdrawn}${kept ? ` The old database is now ${kept}` : ''}`;
  } finally {
    rmSync(scratch, { recursive: true });
  }
}

function requireBackup(file: string): void {
  if (!existsSync(file)) throw new OperatorError(`There is no file ${file}`);
  let connection: Sqlite.Database | undefined;
  try {
    connection = new Sqlite(file);
    connection.prepare('select 1 from kysely_migration, documents');
    if (connection.pragma('integrity_check', { simple: true }) === 'ok') return;
  } catch {
    // Refused below.
  } finally {
    connection?.close();
  }
  throw new OperatorError(
    `${file} is damaged, or is no backup of this server. Nothing was changed.`,
  );
}

function requireStopped(file: string): void {
  try {
    if (existsSync(file)) openAlone(file).close();
  } catch (error) {
    // Any other failure means a damaged database, which is what a restore is for.
    if (error instanceof OperatorError) throw error;
  }
}

function setAside(file: string): string | null {
  requireStopped(file);
  const kept = `${file}.before-restore-${Date.now()}`;
  // A journal left behind would be replayed into the restored file.
  for (const suffix of ['', '-wal', '-shm']) {
    if (existsSync(file + suffix)) renameSync(file + suffix, kept + suffix);
  }
  return existsSync(kept) ? kept : null;
}
