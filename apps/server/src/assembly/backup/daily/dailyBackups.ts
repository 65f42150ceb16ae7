import { dayInMs, timestampOf } from '@notebook/model';
import { existsSync, readdirSync, renameSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import type { Settings } from '../../../foundations/settings';

/** A folder laid out as `DATA_DIR` is, and named for its time in UTC: `2027-01-06T190500Z`. */
export interface DailyBackup {
  folder: string;
  madeAt: number;
}

const nameShape = /^(\d{4}-\d\d-\d\dT\d\d)(\d\d)(\d\dZ)$/;

export function backupsFolderIn(dataDir: string): string {
  return join(dataDir, 'backups');
}

/** Where one is while it is made or removed, so that only a whole backup has a dated name. */
export function partialFolderIn(dataDir: string): string {
  return join(backupsFolderIn(dataDir), '.partial');
}

export function folderForBackup(dataDir: string, now: number): string {
  return join(backupsFolderIn(dataDir), timestampOf(now).replace(/:|\.\d+/g, ''));
}

/** The newest first. */
export function dailyBackupsIn(dataDir: string): DailyBackup[] {
  const root = backupsFolderIn(dataDir);
  return (existsSync(root) ? readdirSync(root) : [])
    .filter((name) => nameShape.test(name))
    .map((name) => ({
      folder: join(root, name),
      madeAt: Date.parse(name.replace(nameShape, '$1:$2:$3')),
    }))
    .sort((a, b) => b.madeAt - a.madeAt);
}

/** One that a fast clock dated in the future does not put off the next. */
export function isBackupDue(dataDir: string, now: number): boolean {
  return !dailyBackupsIn(dataDir).some(({ madeAt }) => madeAt <= now && now - madeAt < dayInMs);
}

/** The newest stays whatever its age: backups may be failing because the database is damaged. */
export function removeOldBackups({ DATA_DIR, BACKUP_DAYS }: Settings, now: number): void {
  const past = dailyBackupsIn(DATA_DIR).filter(({ madeAt }) => madeAt <= now);
  for (const { folder, madeAt } of past.slice(1)) {
    if (now - madeAt < BACKUP_DAYS * dayInMs) continue;
    renameSync(folder, partialFolderIn(DATA_DIR));
    rmSync(partialFolderIn(DATA_DIR), { recursive: true });
  }
}
