import { existsSync, mkdtempSync, renameSync, rmSync, statSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { sqliteFileIn } from '../../foundations/db';
import { FolderStore, openFileStore } from '../../foundations/files';
import { OperatorError } from '../../foundations/OperatorError';
import type { Settings } from '../../foundations/settings';
import { copyMissingPhotos, unpackPhotos } from './backupPhotos';
import { finishRestore, readyFileIn, scratchPrefix } from './finishRestore';
import { withFolderLocked } from './lockFolder';
import { copySqlite, inUse, isSoundBackup, openAlone } from './sqliteFiles';
import { withdrawRevived } from './withdrawRevived';

/** The current database is touched only once the backup has proved good, and it is kept. */
export async function restore(
  settings: Settings,
  backup: string,
  confirm: () => Promise<void>,
): Promise<string> {
  const { DATABASE_URL, DATA_DIR } = settings;
  if (DATABASE_URL) {
    throw new OperatorError('DATABASE_URL is set. Use pg_restore, then the after-restore command.');
  }
  const file = databaseOf(backup);
  return withFolderLocked(DATA_DIR, inUse, async () => {
    requireStopped(sqliteFileIn(DATA_DIR));
    await confirm();
    finishRestore(DATA_DIR);
    const files = await openFileStore(settings);
    const scratch = mkdtempSync(join(DATA_DIR, scratchPrefix));
    try {
      const restored = sqliteFileIn(scratch);
      copySqlite(file, restored);
      await unpackPhotos(restored, files);
      const folder = dirname(file);
      if (join(file) === sqliteFileIn(folder))
        await copyMissingPhotos(new FolderStore(folder), files);
      const withdrawn = await withdrawRevived({ DATA_DIR: scratch }, files);
      requireStopped(sqliteFileIn(DATA_DIR));
      renameSync(restored, readyFileIn(DATA_DIR));
      const kept = finishRestore(DATA_DIR);
      return `Restored ${backup}. ${withdrawn}${kept ? ` The old database is now ${kept}` : ''}`;
    } finally {
      rmSync(scratch, { recursive: true, force: true });
    }
  });
}

/** A backup is one file, or a daily one's folder. */
function databaseOf(backup: string): string {
  if (!existsSync(backup)) throw new OperatorError(`There is no file ${backup}`);
  const file = statSync(backup).isDirectory() ? sqliteFileIn(backup) : backup;
  if (isSoundBackup(file)) return file;
  throw new OperatorError(
    `${backup} is damaged, or is no backup of this server. Nothing was changed.`,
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
