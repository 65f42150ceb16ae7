import { existsSync, renameSync, rmSync, statSync } from 'node:fs';
import { dirname, resolve } from 'node:path';
import { openFileStore } from '../../foundations/files';
import { OperatorError } from '../../foundations/OperatorError';
import type { Settings } from '../../foundations/settings';
import { packPhotos } from './backupPhotos';
import { copyChecked, sqliteFileToBackUp } from './sqliteFiles';

const obstacles: Record<string, string> = {
  EACCES: 'this user lacks the permission',
  EROFS: 'the disk is read-only',
  ENOSPC: 'the disk is full',
  SQLITE_FULL: 'the disk is full',
};

export async function backUp(settings: Settings, file: string): Promise<string> {
  const database = sqliteFileToBackUp(settings);
  requireFreeName(file);
  const files = await openFileStore(settings);
  // Only a whole backup ever has the name that was asked for.
  const partial = `${file}.partial`;
  try {
    rmSync(partial, { force: true });
    copyChecked(database, partial);
    const { packed, absent } = await packPhotos(partial, files);
    renameSync(partial, file);
    const photos = packed + absent > 0 ? `, with ${packed} of ${packed + absent} photos` : '';
    return `Backed up to ${file}${photos}`;
  } catch (cause) {
    if (existsSync(partial)) rmSync(partial);
    const obstacle = obstacles[(cause as NodeJS.ErrnoException).code ?? ''];
    throw obstacle
      ? new OperatorError(`Cannot back up to ${file}: ${obstacle}.`, { cause })
      : cause;
  }
}

function requireFreeName(file: string): void {
  const isFolder = (path: string) => existsSync(path) && statSync(path).isDirectory();
  if (isFolder(file) || /[/\\]$/.test(file)) {
    throw new OperatorError(`${file} names a folder. Name a new file in it.`);
  }
  if (existsSync(file)) throw new OperatorError(`${file} already exists. Choose a new name.`);
  // Making it would put a backup that was meant for an unmounted drive on this disk.
  const folder = dirname(resolve(file));
  if (!isFolder(folder)) {
    throw new OperatorError(`There is no folder ${folder}. Create it, or mount its drive.`);
  }
}
