import { existsSync, linkSync, mkdirSync, renameSync, rmSync, statSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { sqliteFileIn } from '../../../foundations/db';
import { freeBytes } from '../../../foundations/disk/isWritable';
import { FolderStore } from '../../../foundations/files';
import { OperatorError } from '../../../foundations/OperatorError';
import type { Settings } from '../../../foundations/settings';
import { photoKeysIn } from '../backupPhotos';
import { withFolderLocked } from '../lockFolder';
import { copyChecked, sqliteFileToBackUp } from '../sqliteFiles';
import {
  backupsFolderIn,
  folderForBackup,
  partialFolderIn,
  removeOldBackups,
} from './dailyBackups';

export async function makeDailyBackup(settings: Settings, now = Date.now()): Promise<string> {
  const { DATA_DIR, BACKUP_DAYS } = settings;
  const database = sqliteFileToBackUp(settings);
  if (BACKUP_DAYS === 0)
    throw new OperatorError('BACKUP_DAYS is 0, which turns daily backups off.');
  const [partial, folder] = [partialFolderIn(DATA_DIR), folderForBackup(DATA_DIR, now)];
  return withFolderLocked(backupsFolderIn(DATA_DIR), 'A backup is under way.', async () => {
    rmSync(partial, { recursive: true, force: true });
    removeOldBackups(settings, now);
    requireRoom(settings, database);
    mkdirSync(partial, { mode: 0o700 });
    try {
      copyChecked(database, sqliteFileIn(partial));
      const photos = settings.S3_BUCKET_URL
        ? '. Photos stay in the bucket'
        : await linkPhotos(DATA_DIR, partial);
      // One made in the same second.
      rmSync(folder, { recursive: true, force: true });
      renameSync(partial, folder);
      removeOldBackups(settings, now);
      return `Backed up to ${folder}${photos}`;
    } finally {
      rmSync(partial, { recursive: true, force: true });
    }
  });
}

/** A backup must never be what stops people from writing. */
function requireRoom({ DATA_DIR, DISK_RESERVE_MB }: Settings, database: string): void {
  const parts = [database, `${database}-wal`].filter(existsSync);
  const size = parts.reduce((sum, file) => sum + statSync(file).size, 0);
  if (freeBytes(backupsFolderIn(DATA_DIR)) - size < DISK_RESERVE_MB * 1e6) {
    throw new OperatorError(`The disk has no room for a backup of ${Math.ceil(size / 1e6)} MB.`);
  }
}

/** A hard link takes no room, and keeps a photo that is deleted until this backup ages out. */
async function linkPhotos(dataDir: string, backup: string): Promise<string> {
  const [from, to] = [new FolderStore(dataDir).root, new FolderStore(backup).root];
  const keys = await photoKeysIn(sqliteFileIn(backup));
  let linked = 0;
  for (const key of keys) {
    mkdirSync(dirname(join(to, key)), { recursive: true, mode: 0o700 });
    try {
      linkSync(join(from, key), join(to, key));
      linked++;
    } catch {
      // The count says so, and the notes are worth keeping without it.
    }
  }
  return keys.length > 0 ? `, with ${linked} of ${keys.length} photos` : '';
}
